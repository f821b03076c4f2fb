import Constants from 'expo-constants';

import { runInBackground } from '@/services/background-task';
import { openFirebase } from '@/services/firebase';
import { phoneServices } from '@/services/phone-services';
import type { Services } from '@/services/types';
import { sendInBackground } from '@/sync/app-runtime';

import { emulatorSettings, onEmulators } from './emulators/app-settings';

// The phone's real services, with the emulators for a server.
export async function devServices(): Promise<Services> {
  const metro = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = phoneServices(
    (tokens) => onEmulators(openFirebase(emulatorSettings(metro), tokens), metro),
    metro.origin,
  );
  runInBackground(() => sendInBackground(services));
  return services;
}
