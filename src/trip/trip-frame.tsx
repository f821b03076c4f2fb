import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

import { Pinned } from '@/components/pinned';
import { Segments } from '@/components/segments';
import { TRIP_CHOICES, useTripRoutes } from '@/trip/use-trip-routes';

function ChoiceRow(): ReactNode {
  const { show } = useTripRoutes();
  // Not read from the address, which is a form's while one lies over Trip.
  const { state } = Navigator.useContext();
  const chosen = TRIP_CHOICES.find(({ value }) => value === state.routes[state.index]?.name);

  return (
    <Pinned className="px-gutter">
      <Segments
        kind="subtabs"
        label="Trip"
        options={TRIP_CHOICES}
        value={chosen?.value ?? null}
        onChange={show}
      />
    </Pinned>
  );
}

export function TripFrame(): ReactNode {
  return (
    <Navigator>
      <ChoiceRow />
      <Navigator.Slot />
    </Navigator>
  );
}
