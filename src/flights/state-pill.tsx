import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { STATE_LABELS, type FlightState } from '@/core/records/flight/flight-state';
import type { FlightStatus } from '@/store/flight-status';
import type { Tone } from '@/theme/tones';

const LOOKS: Record<FlightState, { tone: Tone; icon?: IconName }> = {
  assigned: { tone: 'plain' },
  briefed: { tone: 'action' },
  signedOff: { tone: 'good', icon: 'check' },
  inProgress: { tone: 'action', icon: 'navigation' },
  closed: { tone: 'quiet', icon: 'lock' },
};

export function StatePill({ status: { flight, state, isReassigned } }: { status: FlightStatus }): ReactNode {
  if (state !== 'closed' && flight.isCancelled) return <Pill tone="caution" icon="slash" label="Cancelled" />;
  if (state !== 'closed' && isReassigned) return <Pill tone="caution" icon="user-x" label="Reassigned" />;
  return <Pill label={STATE_LABELS[state]} {...LOOKS[state]} />;
}
