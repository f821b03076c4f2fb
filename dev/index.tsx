import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Root } from '@/root';

const RootOnEmulators = lazy(async () => {
  const { devServices } = await (Platform.OS === 'web'
    ? import('./browser/services')
    : import('./phone-services'));
  const services = await devServices();
  return { default: (): ReactNode => <Root services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <RootOnEmulators />
  </Suspense>
));
