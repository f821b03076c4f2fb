import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { RowEntrance } from '@/components/row-entrance';
import { ScrollBody } from '@/components/scroll-body';
import { BlankState } from '@/components/states';
import { SwipeRow } from '@/components/swipe-row';
import { delayBodies, delaysOf } from '@/core/records/trip/delays';
import { DelayCard } from '@/trip/delays/delay-card';
import { DepartureCard } from '@/trip/delays/departure-card';
import { DifferenceCards } from '@/trip/difference-cards';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function DelaysPage(): ReactNode {
  const { offBlockPlan, entries, log, isReadOnly, record } = useOpenTrip();
  const { openForm, editDelay } = useTripRoutes();
  const delays = delaysOf(entries);

  return (
    <>
      <ScrollBody>
        <DepartureCard
          delays={delays}
          scheduledUtc={offBlockPlan.header.etdUtc}
          offBlockUtc={log.offBlockUtc}
        />
        <DifferenceCards kinds={['delay']} />
        {delays.length === 0 && (
          <BlankState
            icon="clock"
            title="No delays recorded"
            detail={isReadOnly ? undefined : 'Add one for each cause, with its code and minutes.'}
          />
        )}
        {delays.map((delay, index) => (
          <RowEntrance key={delay.id} index={index}>
            {isReadOnly ? (
              <DelayCard delay={delay} />
            ) : (
              <SwipeRow
                deleteLabel={`Delete delay ${delay.code}`}
                onDelete={() => record(...delayBodies(delays, delay.id, null))}
              >
                {(deleteAction) => (
                  <DelayCard delay={delay} onPress={() => editDelay(delay.id)} {...deleteAction} />
                )}
              </SwipeRow>
            )}
          </RowEntrance>
        ))}
      </ScrollBody>
      {!isReadOnly && (
        <FootBar>
          <Button icon="plus" label="Add delay" onPress={() => openForm('delay')} />
        </FootBar>
      )}
    </>
  );
}
