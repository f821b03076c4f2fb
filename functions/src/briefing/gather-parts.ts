import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ChartDoc, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { sigmetSchema, type Notice, type Sigmet } from '@/core/aviation/notices/notice-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';
import { weatherReportSchema, type WeatherReport } from '@/core/aviation/weather/weather-schema';

import { nullOnFailure } from '../backend/backend';
import { chartsOf } from './chart-store';
import {
  messageCollection,
  messagesInForce,
  type MessageCollection,
  type StoredMessage,
} from './message-store';
import { companyMinima } from './minima-store';
import { AIRFIELD_NOTICE_KINDS, AREA_NOTICE_KINDS, noticesFor, type NoticeKinds } from './notice-parts';
import { currentOpsNotices } from './ops-notice-store';
import { withoutCoverage, type Part } from './part-answer';
import { coverageOf, readPlaces, type PlaceRecord, type RoutePlace } from './place-store';
import { airfieldPlaces, firPlaces } from './route-places';

type Parts = {
  weather: Part<WeatherReport> | null;
  notices: Part<Notice> | null;
  area: Part<Notice> | null;
  sigmets: Part<Sigmet> | null;
  charts: Part<ChartDoc> | null;
  opsNotices: Part<OpsNotice> | null;
  minima: Part<Minima> | null;
};

// The airfields or the FIRs of a route, with what has been published for them
type Survey = { places: RoutePlace[]; codes: string[]; records: Map<string, PlaceRecord> };

type Found = Survey & { stored: QueryDocumentSnapshot<StoredMessage>[] };

// Read before the messages, so that coverage never vouches for a set that came after they were read.
async function survey(db: Firestore, places: RoutePlace[]): Promise<Survey> {
  const codes = places.flatMap((place) => place.codes);
  return { places, codes, records: await readPlaces(db, codes) };
}

function weatherPart({ places, records, stored }: Found): Part<WeatherReport> {
  const items = stored.map((report) => weatherReportSchema.parse(report.get('item')));
  return { items, coverage: coverageOf(records, places, ['METAR', 'TAF']) };
}

function noticePart({ places, records, stored }: Found, kinds: NoticeKinds): Part<Notice> {
  return { items: noticesFor(places, stored, kinds), coverage: coverageOf(records, places, kinds) };
}

function sigmetPart({ places, records, stored }: Found): Part<Sigmet> {
  const items = stored.map((sigmet) => sigmetSchema.parse(sigmet.get('item')));
  return { items, coverage: coverageOf(records, places, ['SIGMET']) };
}

export async function gatherParts(db: Firestore, plan: PlanRevision, now: Instant): Promise<Parts> {
  async function find(name: MessageCollection, where: Promise<Survey>): Promise<Found> {
    const surveyed = await where;
    return { ...surveyed, stored: await messagesInForce(messageCollection(db, name), surveyed.codes, now) };
  }

  const airfields = survey(db, airfieldPlaces(plan));
  const airfieldNotices = find('notices', airfields);
  // Without the airfields' NOTAMs a FIR could be missing, so the parts for FIRs wait for them.
  const firs = airfieldNotices.then(({ stored }) => survey(db, firPlaces(plan, stored)));

  const [weather, notices, area, sigmets, charts, opsNotices, minima] = await Promise.all([
    nullOnFailure(find('weather', airfields).then(weatherPart)),
    nullOnFailure(airfieldNotices.then((found) => noticePart(found, AIRFIELD_NOTICE_KINDS))),
    nullOnFailure(find('notices', firs).then((found) => noticePart(found, AREA_NOTICE_KINDS))),
    nullOnFailure(find('sigmets', firs).then(sigmetPart)),
    nullOnFailure(withoutCoverage(chartsOf(db, plan.flightId))),
    nullOnFailure(withoutCoverage(currentOpsNotices(db, now))),
    nullOnFailure(withoutCoverage(companyMinima(db))),
  ]);
  return { weather, notices, area, sigmets, charts, opsNotices, minima };
}
