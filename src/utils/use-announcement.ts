import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so a message that appears is spoken from here.
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
