import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

// On iOS a stroke that starts at the left edge would otherwise be taken for Back.
export function useNoBackSwipe(): void {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    // A swipe that the flight's stack turns down goes to the stack around it, which would leave the flight.
    const flightScreen = navigation.getParent();
    flightScreen?.setOptions({ gestureEnabled: false });
    return () => flightScreen?.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
}
