import { mapValues } from 'es-toolkit';

import type { PartItem } from '@/core/api/part-pages';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { isNoticeInForce, minimaInUse } from '@/core/records/entries/personal';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision } from '@/core/records/flight/revisions';
import { signOffBy } from '@/core/records/flight/sign-off';
import { REMEMBERED_MINUTES, type SignedBriefing } from '@/core/review/signed-notices';
import { snapshotOf } from '@/core/review/snapshot';
import type { StoredPart } from '@/store/part-store';
import type { PilotStores } from '@/store/pilot-stores';
import { fetchItems } from '@/sync/fetch-items';
import { entriesOfFlight } from '@/sync/record';
import { handleFailure, type SyncContext } from '@/sync/sync-context';

async function fetchSigned(
  context: SyncContext,
  flight: Flight,
  signOff: EntryOf<'signOff'>,
  revision: PlanRevision,
): Promise<string> {
  const { briefings } = context.stores;

  async function signed<Name extends PartName>(
    name: Name,
    held: StoredPart<unknown> | null = null,
  ): Promise<PartItem<Name>[]> {
    const version = signOff.partVersions?.[name];
    return version ? fetchItems(context, flight.id, name, version, held) : [];
  }

  const { weather, notices, area, sigmets, charts } = mapValues(briefings.parts, (part) =>
    part.get(flight.id),
  );
  return snapshotOf({
    briefing: {
      ...briefings.briefingOf(revision),
      weather: await signed('weather', weather),
      notices: [...(await signed('notices', notices)), ...(await signed('area', area))],
      sigmets: await signed('sigmets', sigmets),
      charts: await signed('charts', charts),
    },
    opsNotices: [
      ...flight.opsNotices.filter(
        (notice) =>
          notice.publishedUtc <= signOff.madeUtc &&
          [signOff.madeUtc, flight.lastUpdatedUtc].some((time) => isNoticeInForce(notice, time)),
      ),
      ...(await signed('opsNotices')),
    ],
    minima: minimaInUse(await signed('minima'), []),
  });
}

// A pilot who signed on another phone, or has signed out since, gets what they signed back from the ground.
export async function restoreSignedSnapshot(context: SyncContext, flight: Flight): Promise<void> {
  const { pilot, plans, briefings } = context.stores;
  const revision = plans.get(flight.id, currentRevision(flight, pilot.id).revisionId);
  const signOff =
    revision && signOffBy(entriesOfFlight(context.stores, flight), pilot.id, revision.revisionId);
  if (!revision || !signOff?.partVersions || briefings.signed.get(flight.id)?.signOffId === signOff.id)
    return;
  try {
    briefings.signed.save(flight.id, {
      signOffId: signOff.id,
      itemsJson: await fetchSigned(context, flight, signOff, revision),
    });
  } catch (error) {
    handleFailure(context, 'The signed briefing was not fetched', error);
  }
}

// What this pilot signed, of the flights that are open or were closed within a day
export function recentlySigned(stores: PilotStores, now: Instant): SignedBriefing[] {
  const { pilot, flights, plans, briefings } = stores;
  const since = minutesAfter(now, -REMEMBERED_MINUTES);
  return flights
    .all()
    .filter(({ receivedUtc }) => receivedUtc === null || receivedUtc > since)
    .flatMap((flight) =>
      entriesOfKind(entriesOfFlight(stores, flight), 'signOff')
        .filter(({ ownerId, madeUtc }) => ownerId === pilot.id && madeUtc > since)
        .flatMap((signOff) => {
          const kept = briefings.signed.get(flight.id);
          const itemsJson = kept?.signOffId === signOff.id ? kept.itemsJson : signOff.itemsJson;
          const revision = plans.get(flight.id, signOff.revisionId);
          return revision && itemsJson ? { revision, signedUtc: signOff.madeUtc, itemsJson } : [];
        }),
    );
}
