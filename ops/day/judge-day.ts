import { attempt, compact, once, sortBy, zipWith } from 'es-toolkit';

import { isReadable, type OpsAnswers } from '@/core/api/ops-answers';
import type { DayAnswers, FetchedBriefing, FlightBasis, FlightProgress } from '@/core/api/ops-day-calls';
import {
  briefingFrom,
  holdPlaces,
  placeKey,
  type BriefedPlace,
  type HeldPlace,
  type HeldPlaces,
} from '@/core/api/ops-places';
import type { Briefing, Coverage } from '@/core/aviation/briefing/briefing-schema';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { Instant } from '@/core/aviation/time';
import { isNoticeInForce } from '@/core/records/entries/personal';
import { holdsUntil, type HoldsUntil } from '@/core/review/holds-until';
import { warningsAfterUpdate } from '@/core/review/judge-flight';
import { loadChange } from '@/core/review/load-change';
import type { AttentionItem, Change } from '@/core/review/review-types';
import { snapshotOf } from '@/core/review/snapshot';
import { compareSnapshots } from '@/core/review/what-changed';

import type { OpsSession } from '../session';

export type FlightWarning = AttentionItem & { fetchedByIds: string[] };

type Findings = {
  // What the phone would show in red, by company minima
  warnings: FlightWarning[];
  // For each pilot who has signed, worst first
  changesSinceSignOff: { pilotName: string; changes: Change[] }[];
  holdsUntil: HoldsUntil | null;
};

export type JudgedFlight = Omit<FlightProgress, 'basis'> & Findings;

export type Day = {
  now: Instant;
  // By scheduled departure
  flights: JudgedFlight[];
  // Of the places that open flights are briefed for
  coverage: Coverage[];
  // Flights and places
  unreadable: string[];
};

type Ground = DayAnswers['readCompany'] & { places: HeldPlaces };

function asFetched(briefing: Briefing, { weather, ids }: FetchedBriefing): Briefing {
  const fetchedIds = new Set(ids);
  const isFetched = ({ id }: Notice | Sigmet): boolean => fetchedIds.has(id);
  return {
    ...briefing,
    weather,
    notices: briefing.notices.filter(isFetched),
    sigmets: briefing.sigmets.filter(isFetched),
  };
}

// Reports come twice an hour, so those with nothing to flag would mark every signed flight.
function isNews({ kind, level, link }: Change): boolean {
  return kind !== 'ended' && !(link.page === 'weather' && level === 'info');
}

function judge(basis: FlightBasis, ground: Ground): Findings {
  const { revision, entries } = basis;
  const { minima, readUtc: now } = ground;
  const briefing = { ...briefingFrom(revision, basis.places, ground.places, now), charts: basis.charts };
  const flight = { revision, entries, briefing, minima };
  const { review, warnings } = warningsAfterUpdate(flight, now);

  const onPhones = (warnings.length > 0 ? basis.fetched : []).map((fetched) => ({
    pilotId: fetched.pilotId,
    keys: warningsAfterUpdate({ ...flight, briefing: asFetched(briefing, fetched) }, now).warnings.map(
      ({ key }) => key,
    ),
  }));
  const opsNotices = [...basis.opsNotices, ...ground.opsNotices].filter((notice) =>
    isNoticeInForce(notice, now),
  );
  const snapshot = once(() => snapshotOf({ briefing, opsNotices, minima }));

  return {
    warnings: warnings.map((warning) => ({
      ...warning,
      fetchedByIds: onPhones.filter(({ keys }) => keys.includes(warning.key)).map(({ pilotId }) => pilotId),
    })),
    holdsUntil: holdsUntil(review),
    changesSinceSignOff: basis.signed.map(({ signOff, itemsJson }) => ({
      pilotName: signOff.ownerName,
      changes: compact([
        loadChange({ signOff, plan: revision.plan, entries }),
        ...compareSnapshots(itemsJson, snapshot(), review, now).items.filter(isNews),
      ]),
    })),
  };
}

// Gives a function that judges flights against what the ground now holds. It remembers each place's messages, and
// asks for them again only when they have changed.
export function dayJudge(
  ops: Pick<OpsSession, 'call'>,
): (statuses: OpsAnswers['readStatuses']) => Promise<Day> {
  let places: HeldPlaces = new Map();

  async function read(wanted: BriefedPlace[]): Promise<(HeldPlace | null)[]> {
    const known = wanted.map((place) => places.get(placeKey(place)));
    const answers = await ops.call('readHeldPlaces', {
      places: zipWith(wanted, known, (place, held) => ({ ...place, knownVersion: held?.version })),
    });
    return zipWith(answers, known, (answer, held) => {
      const messages = answer?.messages ?? held?.messages;
      return answer && messages ? { ...answer, messages } : null;
    });
  }

  return async (statuses) => {
    const flights = statuses.filter(isReadable);
    const company = await ops.call('readCompany', {});
    places = await holdPlaces(
      flights.flatMap(({ basis }) => basis?.places ?? []),
      read,
    );
    // A flight that can't be judged still shows, and is named.
    const unjudgedIds: string[] = [];
    const judged = sortBy(flights, ['etdUtc', 'flightId']).map(({ basis, ...progress }): JudgedFlight => {
      const [error, findings] = attempt(() => basis && judge(basis, { ...company, places }));
      if (error) unjudgedIds.push(progress.flightId);
      return { ...progress, warnings: [], changesSinceSignOff: [], holdsUntil: null, ...findings };
    });
    return {
      now: company.readUtc,
      flights: judged,
      coverage: [...places.values()].flatMap((held) => held?.coverage ?? []),
      unreadable: [
        ...statuses.filter((status) => !isReadable(status)).map(({ flightId }) => flightId),
        ...unjudgedIds,
        ...[...places.keys()].filter((key) => !places.get(key)),
      ],
    };
  };
}
