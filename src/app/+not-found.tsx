import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function UnknownLinkRoute(): ReactNode {
  return <Redirect href="/" />;
}
