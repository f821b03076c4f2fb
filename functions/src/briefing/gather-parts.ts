import { sortBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { ChartDoc, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { sigmetSchema, type Notice, type Sigmet } from '@/core/aviation/notices/notice-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';
import { weatherReportSchema, type WeatherReport } from '@/core/aviation/weather/weather-schema';

import { nullOnFailure, type Backend } from '../backend/backend';
import { chartsOf } from './chart-store';
import { messagesAt, type CachedMessage } from './message-cache';
import type { MessageCollection } from './message-store';
import { AIRFIELD_NOTICE_KINDS, AREA_NOTICE_KINDS, noticesFor } from './notice-parts';
import { companyParts, withoutCoverage, type Part } from './part-answer';
import { coverageOf, readPlaces, type PlaceRecord, type RoutePlace } from './place-store';
import { airfieldPlaces, firPlaces, nationwidePlaces } from './route-places';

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
type Survey = { places: RoutePlace[]; records: Map<string, PlaceRecord> };

type Found = Survey & { stored: CachedMessage[]; now: Instant };

// Read before the messages, so that coverage never vouches for a set that came after they were read.
async function survey(db: Firestore, places: RoutePlace[]): Promise<Survey> {
  const codes = places.flatMap((place) => place.codes);
  return { places, records: await readPlaces(db, codes) };
}

function weatherPart({ places, records, stored, now }: Found): Part<WeatherReport> {
  const items = stored.map((report) => weatherReportSchema.parse(report.item));
  return { items, coverage: coverageOf(records, places, ['METAR', 'TAF'], now) };
}

function airfieldNoticePart({ places, records, stored, now }: Found): Part<Notice> {
  return {
    items: noticesFor(places, stored, AIRFIELD_NOTICE_KINDS),
    coverage: coverageOf(records, places, AIRFIELD_NOTICE_KINDS, now),
  };
}

function sigmetPart({ places, records, stored, now }: Found): Part<Sigmet> {
  const items = stored.map((sigmet) => sigmetSchema.parse(sigmet.item));
  return { items, coverage: coverageOf(records, places, ['SIGMET'], now) };
}

export async function gatherParts(backend: Backend, plan: PlanRevision, now: Instant): Promise<Parts> {
  const { db } = backend;

  async function find(name: MessageCollection, where: Promise<Survey>): Promise<Found> {
    const surveyed = await where;
    const found = await Promise.all(
      [...surveyed.records].map(([code, record]) => messagesAt(backend, name, code, record, now)),
    );
    return { ...surveyed, now, stored: sortBy(found.flat(), ['id']) };
  }

  const airfields = survey(db, airfieldPlaces(plan));
  const airfieldNotices = find('notices', airfields);
  // Without the airfields' NOTAMs a FIR could be missing, so the parts for FIRs wait for them.
  const firs = airfieldNotices.then(({ records, stored }) => survey(db, firPlaces(plan, records, stored)));

  async function areaPart(found: Found): Promise<Part<Notice>> {
    const nationwide = nationwidePlaces(plan, found.places);
    const { stored } = await find('notices', survey(db, nationwide));
    const places = stored.length > 0 ? [...found.places, ...nationwide] : found.places;
    return {
      items: noticesFor(places, [...found.stored, ...stored], AREA_NOTICE_KINDS),
      // A nationwide notice says nothing of how fresh a FIR's own are.
      coverage: coverageOf(
        found.records,
        uniqBy(places, ({ icao }) => icao),
        AREA_NOTICE_KINDS,
        now,
      ),
    };
  }

  const [weather, notices, area, sigmets, charts, company] = await Promise.all([
    nullOnFailure(find('weather', airfields).then(weatherPart)),
    nullOnFailure(airfieldNotices.then(airfieldNoticePart)),
    nullOnFailure(find('notices', firs).then(areaPart)),
    nullOnFailure(find('sigmets', firs).then(sigmetPart)),
    nullOnFailure(withoutCoverage(chartsOf(db, plan.flightId))),
    companyParts(db, now),
  ]);
  return { weather, notices, area, sigmets, charts, ...company };
}
