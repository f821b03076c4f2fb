import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { FailedState } from '@/components/states';

type ErrorBoundaryProps = {
  children: ReactNode;
  // Puts the message in a frame of its own, where there is none around it
  frame?: (message: ReactNode) => ReactNode;
};

// An error boundary: what is inside may fail, and the rest of the app carries on.
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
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
