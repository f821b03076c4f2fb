import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';

import { Root } from '@/root';
import { runInBackground } from '@/services/background-task';
import { openFirebase } from '@/services/firebase';
import { phoneServices } from '@/services/phone-services';
import { sendInBackground } from '@/sync/app-runtime';

const setting = z.string('This build lacks a setting from .env.example').min(1);

// Expo writes these into the bundle, so each is named in full.
const firebaseSettings = z.object({ apiKey: setting, projectId: setting, functionsUrl: setting }).parse({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});

const services = phoneServices(
  (tokens) => openFirebase(firebaseSettings, tokens),
  firebaseSettings.functionsUrl,
);

runInBackground(() => sendInBackground(services));
registerRootComponent(() => createElement(Root, { services }));
