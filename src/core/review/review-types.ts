import type { Alert } from '@/core/aviation/alert';
import type { Coverage } from '@/core/aviation/briefing/briefing-schema';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';
import type { NoticeGroups } from '@/core/aviation/notices/rank-notices';
import type { SigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import type { Instant, TimeWindow } from '@/core/aviation/time';
import type { Forecast } from '@/core/aviation/weather/forecast';
import type { Judgement } from '@/core/aviation/weather/judgement';
import type { Minima } from '@/core/aviation/weather/minima';
import type { AirfieldLimits, WeatherCheck } from '@/core/aviation/weather/weather-check';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

// An actual time beats the rest. Both counts of minutes are from the planned off-block.
export type Timing = {
  delayMinutes?: number;
  overdueMinutes?: number;
  offBlockUtc?: Instant | null;
  takeoffUtc?: Instant | null;
};

// The times that the briefing is judged for
export type FlightTimes = {
  offBlockUtc: Instant;
  takeoffUtc: Instant;
  landingUtc: Instant;
  basis: 'plan' | 'overdue' | 'delay' | 'offBlock' | 'takeoff';
  // How much later than the plan
  shiftMinutes: number;
  hasLeft: boolean;
};

// What was published of one kind for one place, and how many items of it the phone holds
export type PlaceCoverage = Coverage & { count: number };

// One for each role of an airfield
export type AirfieldReview = {
  airfield: Airfield;
  roleLabel: string;
  // An ETOPS alternate ranks with the alternates.
  ranksAs: Airfield['role'];
  window: TimeWindow;
  limits: AirfieldLimits;
  metar: WeatherReport | null;
  observed: Judgement;
  metarCheck: WeatherCheck;
  taf: WeatherReport | null;
  forecast: Forecast;
  tafCheck: WeatherCheck;
  notices: NoticeGroups;
  coverage: Record<'METAR' | 'TAF' | 'NOTAM' | 'SNOWTAM', PlaceCoverage>;
};

export type SigmetReview = {
  sigmet: Sigmet;
  isInForce: boolean;
  area: SigmetExtent['area'];
  isClear: boolean;
  // "On our route from ATLAP to GUNPA, 12:43–13:25Z, at our level"
  whereabouts: string;
};

export type FirReview = {
  fir: string;
  window: TimeWindow;
  notices: NoticeGroups;
  sigmets: SigmetReview[];
  coverage: Record<'FIR_NOTAM' | 'ASHTAM' | 'SIGMET', PlaceCoverage>;
};

// Where in the briefing an item can be read in full
export type BriefingLink = {
  page: 'plan' | 'airfield' | 'weather' | 'area' | 'charts' | 'opsNotices' | 'recalculate' | 'minima';
  // An airfield or a FIR
  place?: string;
  // A notice, a SIGMET or a chart. On the weather page, the role of the airfield.
  itemId?: string;
};

export type AttentionItem = {
  key: string;
  // Red, amber and grey. A note is listed only so that it is not hidden.
  level: Alert | 'unknown' | 'note';
  title: string;
  detail: string;
  link: BriefingLink;
};

// An attention item with the part of the flight that it concerns, which orders those of one level
export type Finding = AttentionItem & {
  concerns: Airfield['role'] | 'limits' | 'aircraft' | 'area' | 'data';
};

// Nothing in it depends on the clock, so it is worked out only when the data changes.
export type Review = {
  times: FlightTimes;
  minima: Minima[];
  airfields: AirfieldReview[];
  firs: FirReview[];
  // What the notices, the SIGMETs and the aircraft's defects add to Needs attention
  findings: Finding[];
};

export type Change = {
  key: string;
  // "ended" ran out as it said it would, and "withdrawn" went before its time.
  kind: 'new' | 'changed' | 'withdrawn' | 'ended';
  level: Alert | 'info';
  title: string;
  detail: string;
  link: BriefingLink;
};

export type Changes = {
  // Worst first
  items: Change[];
  unchangedCount: number;
  // False when items only ran out, since the earlier briefing already said that they would
  hasChanged: boolean;
};
