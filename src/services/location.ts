import {
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Services } from '@/services/types';

export const location: Services['location'] = {
  async askPermission() {
    await requestForegroundPermissionsAsync();
  },
  async roughPosition() {
    const { granted } = await getForegroundPermissionsAsync();
    // The last known fix is close enough, and wakes no receiver. It rejects when location is switched off.
    const fix = granted ? await getLastKnownPositionAsync().catch(() => null) : null;
    return fix && { latitude: Math.round(fix.coords.latitude), longitude: Math.round(fix.coords.longitude) };
  },
};
