import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { openingSection, sectionLink } from '@/flights/sections';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export default function OpeningSectionRoute(): ReactNode {
  const { flight, state } = useOpenFlight();
  return <Redirect href={sectionLink(flight.id, openingSection(state))} />;
}
