import type { CrewUpdates } from '@/core/api/crew-calls';
import { minimaInUse } from '@/core/records/entries/personal';
import { opsNoticesFor, type Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { snapshotOf } from '@/core/review/snapshot';
import type { PilotStores } from '@/store/pilot-stores';
import type { SyncContext } from '@/sync/sync-context';

// Changes that the pilot has not looked at add up, so a second update hides none of them.
export function keepEarlierSnapshot(stores: PilotStores, flight: Flight): void {
  const { pilot, plans, briefings, company, entries } = stores;
  const revision = plans.get(flight.id, currentRevision(flight, pilot.id).revisionId);

  const isFirstUpdate = briefings.statusOf(flight.id).lastUpdatedUtc === null;
  if (!revision || isFirstUpdate || briefings.earlier.get(flight.id)?.isSeen === false) return;
  const itemsJson = snapshotOf({
    briefing: briefings.briefingOf(revision),
    opsNotices: opsNoticesFor(flight, company.opsNotices()),
    minima: minimaInUse(company.minima(), entries.of(pilot.id)),
  });
  briefings.earlier.save(flight.id, { itemsJson, isSeen: false });
}

// Ops notices and minima change the briefing of every open flight, whichever call brings them.
export function receiveCompanyParts(
  { stores, services }: SyncContext,
  answers: Pick<CrewUpdates, 'opsNotices' | 'minima'>,
): void {
  if (answers.opsNotices?.items || answers.minima?.items) {
    const briefed = stores.briefings.updates.ids().flatMap((id) => stores.flights.get(id) ?? []);
    for (const flight of briefed.filter(({ receivedUtc }) => !receivedUtc))
      keepEarlierSnapshot(stores, flight);
  }
  stores.company.accept(answers, services.now());
}
