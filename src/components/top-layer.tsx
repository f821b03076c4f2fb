import type { ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type TopLayerProps = {
  // Android's Back, or VoiceOver's escape gesture
  onBack: () => void;
  children: ReactNode;
};

// Lies over every screen and form.
export function TopLayer({ onBack, children }: TopLayerProps): ReactNode {
  // iOS changes one modal at a time, so an answer could neither close a form nor open the next sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View collapsable={false} className="flex-1" onAccessibilityEscape={onBack}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
