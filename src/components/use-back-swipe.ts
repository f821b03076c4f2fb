import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

// From iOS 26 a swipe to the right anywhere on a screen goes back, which would take a stroke or a pan for Back.
export function useBackSwipe(allowed: 'fromEdge' | 'never'): void {
  const navigation = useNavigation();

  useEffect(() => {
    const option = allowed === 'never' ? 'gestureEnabled' : 'fullScreenGestureEnabled';
    navigation.setOptions({ [option]: false });
    // A swipe that this stack turns down goes to the stack around it.
    const parent = navigation.getParent();
    parent?.setOptions({ [option]: false });
    return () => parent?.setOptions({ [option]: undefined });
  }, [navigation, allowed]);
}
