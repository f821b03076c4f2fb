import { compact, union, uniq } from 'es-toolkit';

import type { DayAnswers } from '@/core/api/ops-day-calls';
import { feedMessageSchema, filedKindOf } from '@/core/api/ops-messages';
import { firPlace, type BriefedPlace, type PlaceMessages } from '@/core/api/ops-places';
import type { OpsRequest } from '@/core/api/ops-requests';
import { feedKindSchema, type FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { sigmetSchema } from '@/core/aviation/notices/notice-schema';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';

import { nullOnFailure, type Backend } from '../backend/backend';
import { jsonDigest } from '../backend/digest';
import { messagesAt, type CachedMessage } from '../briefing/message-cache';
import { COLLECTION_OF, type MessageCollection } from '../briefing/message-store';
import { AIRFIELD_NOTICE_KINDS, AREA_NOTICE_KINDS, noticesFor } from '../briefing/notice-parts';
import { coverageOf, faaCodeOf, firsNamedIn, readPlaces, type PlaceRecord } from '../briefing/place-store';
import { airfieldPlaces, nationwidePlaces } from '../briefing/route-places';

type Records = Map<string, PlaceRecord>;

// Those that Update data asks for, less the FIRs that only the airfields' NOTAMs name
export function briefedPlaces(plan: PlanDocument): BriefedPlace[] {
  const firs = plan.firs.map(firPlace);
  return [
    ...airfieldPlaces(plan).map((place) => ({ ...place, isFir: false })),
    ...firs,
    ...nationwidePlaces(plan, firs).map((place) => ({ ...place, isFir: true })),
  ];
}

async function filedUnder(
  backend: Backend,
  name: MessageCollection,
  codes: string[],
  records: Records,
): Promise<CachedMessage[]> {
  const found = codes.map((code) => messagesAt(backend, name, code, records.get(code) ?? {}, backend.now()));
  return (await Promise.all(found)).flat();
}

async function messagesOf(backend: Backend, place: BriefedPlace, records: Records): Promise<PlaceMessages> {
  const filed = (name: MessageCollection): Promise<CachedMessage[]> =>
    filedUnder(backend, name, place.codes, records);
  const stored = await filed('notices');
  if (place.isFir) {
    const sigmets = (await filed('sigmets')).map(({ item }) => sigmetSchema.parse(item));
    return { weather: [], notices: noticesFor([place], stored, AREA_NOTICE_KINDS), sigmets, firs: [] };
  }
  return {
    weather: (await filed('weather')).map(({ item }) => weatherReportSchema.parse(item)),
    notices: noticesFor([place], stored, AIRFIELD_NOTICE_KINDS),
    sigmets: [],
    firs: union(
      place.codes.flatMap((code) => records.get(code)?.firs ?? []),
      firsNamedIn(stored.map(({ item }) => item)),
    ),
  };
}

export async function readHeldPlaces(
  backend: Backend,
  { places }: OpsRequest<'readHeldPlaces'>,
): Promise<DayAnswers['readHeldPlaces']> {
  const records = await readPlaces(
    backend.db,
    places.flatMap(({ codes }) => codes),
  );
  const answers = places.map(async (place) => {
    const stamps = place.codes.map((code) =>
      Object.values(records.get(code)?.changes ?? {})
        .map((changes) => changes.at(-1)?.stamp)
        .sort(),
    );
    const kinds: FeedKind[] = place.isFir
      ? [...AREA_NOTICE_KINDS, 'SIGMET']
      : ['METAR', 'TAF', ...AIRFIELD_NOTICE_KINDS];
    const held = {
      version: jsonDigest(stamps),
      coverage: coverageOf(records, [place], kinds, backend.now()),
    };
    return held.version === place.knownVersion
      ? held
      : { ...held, messages: await messagesOf(backend, place, records) };
  });
  return Promise.all(answers.map(nullOnFailure));
}

const MESSAGE_KINDS = { weather: 'weather', notices: 'notice', sigmets: 'sigmet' } as const;
const FILED_KINDS = uniq(feedKindSchema.options.map(filedKindOf));

export async function listPlace(
  backend: Backend,
  { icao }: OpsRequest<'listPlace'>,
): Promise<DayAnswers['listPlace']> {
  const iata = (await readPlaces(backend.db, [icao])).get(icao)?.faaCode ?? null;
  const codes = compact([icao, faaCodeOf({ icao, iata })]);
  const records = await readPlaces(backend.db, codes);
  const found = uniq(Object.values(COLLECTION_OF)).map(async (name) => {
    const stored = await filedUnder(backend, name, codes, records);
    return stored.map(({ item }) => feedMessageSchema.parse({ kind: MESSAGE_KINDS[name], item }));
  });
  return {
    messages: (await Promise.all(found)).flat(),
    coverage: coverageOf(records, [{ icao, codes }], FILED_KINDS, backend.now()),
  };
}
