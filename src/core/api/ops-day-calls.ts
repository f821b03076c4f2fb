import { z } from 'zod';

import { placeSchema, type FeedMessage } from '@/core/api/ops-messages';
import {
  briefedPlaceSchema,
  PLACES_PER_CALL,
  type BriefedPlace,
  type HeldPlace,
  type PlaceMessages,
} from '@/core/api/ops-places';
import type { ChartDoc, Coverage, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import type { FlightKey, PlanRevision } from '@/core/aviation/plan/plan-schema';
import { instantSchema, type Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import type { Minima } from '@/core/aviation/weather/minima';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import type { TimeFieldName } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/report-types';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import type { LogTimes } from '@/core/records/trip/trip-log';

// While these stay the same, the flight need not be read again.
const flightStampSchema = z.object({ flightId: idSchema, version: idSchema, entryCount: z.int() });
export type FlightStamp = z.infer<typeof flightStampSchema>;

// The ops actions that follow the day's flights
export const dayRequestSchemas = {
  findChanges: z.object({
    known: z.array(flightStampSchema).max(20_000),
    lastReadUtc: instantSchema.nullable(),
  }),
  readCompany: z.object({}),
  readHeldPlaces: z.object({
    places: z.array(briefedPlaceSchema.extend({ knownVersion: idSchema.optional() })).max(PLACES_PER_CALL),
  }),
  listPlace: z.object({ icao: placeSchema }),
  findFlightsHit: z.object({ messageIds: z.array(idSchema).max(200_000) }),
};

export type PilotProgress = Pick<User, 'id' | 'email' | 'name'> & {
  role: string | null;
  // False once the account is disabled or is no longer crew
  canSignIn: boolean;
  // The last Update data, and what it could not give
  briefing: { gatheredUtc: Instant; isForCurrentPlan: boolean; failedParts: PartName[] } | null;
  unreadNotices: Pick<OpsNotice, 'id' | 'title'>[];
  signedUtc: Instant | null;
};

// The ids are those of notices and SIGMETs.
export type FetchedBriefing = { pilotId: string; weather: WeatherReport[]; ids: string[] };
export type SignedBriefing = { signOff: EntryOf<'signOff'>; itemsJson: string };

// What it takes to judge a flight as its crew's phones would
export type FlightBasis = {
  revision: PlanRevision;
  entries: Entry[];
  places: BriefedPlace[];
  opsNotices: OpsNotice[];
  fetched: FetchedBriefing[];
  // These two only from a sign-off until off-block
  signed: SignedBriefing[];
  charts: ChartDoc[];
};

export type FlightProgress = Pick<
  FlightReport,
  'flightId' | 'etdUtc' | 'state' | 'isCancelled' | keyof FlightKey
> &
  Pick<
    FlightReport,
    'ofpNumber' | 'registration' | 'aircraftType' | 'massUnit' | 'fuelOrder' | 'signOffs' | 'flags'
  > & {
    crew: PilotProgress[];
    times: LogTimes;
    // Actual where there is one, and otherwise the plan's, moved by the latest time recorded
    estimates: Record<TimeFieldName, Instant>;
    lastWaypoint: ReportedWaypoint | null;
    // Pilots who recorded on the flight after they were taken off it, and so may really have flown it
    uncountedPilots: string[];
    // Null for a flight that has landed, is cancelled or is long past
    basis: FlightBasis | null;
  };

export type FlightHit = FlightKey & {
  flightId: string;
  etdUtc: Instant;
  warning: string;
  hasLeft: boolean;
  isSigned: boolean;
};

export type DayAnswers = {
  // The flights of the day before and after now, by departure, and the briefings fetched since the last read
  findChanges: {
    readUtc: Instant;
    flights: FlightStamp[];
    fetches: { flightId: string; gatheredUtc: Instant; pilotId: string }[];
  };
  readCompany: { readUtc: Instant; minima: Minima[]; opsNotices: OpsNotice[] };
  // In the order asked, and null where one can't be read. A version that the caller has comes without messages.
  readHeldPlaces: ((Omit<HeldPlace, 'messages'> & { messages?: PlaceMessages }) | null)[];
  listPlace: { messages: FeedMessage[]; coverage: Coverage[] };
  // One for each open flight and each warning that these messages give it, by departure
  findFlightsHit: FlightHit[];
};
