import type { ReactNode } from 'react';

import { PageFrame } from '@/components/page-frame';
import { BlankState } from '@/components/states';
import { goBack } from '@/utils/go-back';

export function WaypointGone(): ReactNode {
  return (
    <PageFrame isModal title="Waypoint">
      <BlankState
        icon="map-pin"
        title="This waypoint is no longer in the plan"
        action={{ label: 'Back to the flight', variant: 'soft', onPress: goBack }}
      />
    </PageFrame>
  );
}
