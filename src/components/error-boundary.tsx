import { Component, type ContextType, type ReactNode } from 'react';
import { View } from 'react-native';

import { FailedState } from '@/components/states';
import { ErrorLogContext } from '@/utils/error-message';

type ErrorBoundaryProps = {
  children: ReactNode;
  // Puts the message in a frame of its own, where there is none around it
  frame?: (message: ReactNode) => ReactNode;
};

// What is inside may fail, and the rest of the app carries on.
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  static override contextType = ErrorLogContext;

  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const logError = this.context as ContextType<typeof ErrorLogContext>;
    logError('A screen failed', error);
  }

  override render(): ReactNode {
    const { children, frame } = this.props;
    if (!this.state.hasFailed) return children;

    const message = (
      <FailedState
        title="This page could not be shown"
        detail="Everything you saved is safe, and the rest of the app still works."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
    return frame ? frame(message) : <View className="grow p-gutter">{message}</View>;
  }
}
