import { weakMapMemoize } from 'reselect';

import { readDayTime } from '@/core/aviation/message-time';
import { minutesBetween, touches, type Instant, type TimeWindow } from '@/core/aviation/time';
import {
  readSky,
  readVisibility,
  UNKNOWN_VISIBILITY,
  type Sky,
  type Visibility,
} from '@/core/aviation/weather/conditions';
import { readHazards, type Hazard } from '@/core/aviation/weather/hazards';
import { splitHeading } from '@/core/aviation/weather/heading';
import { isKnownGroup } from '@/core/aviation/weather/known-groups';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import { readWinds, type Wind } from '@/core/aviation/weather/wind';

export type TafGroup = {
  change: 'BASE' | 'FM' | 'BECMG' | 'TEMPO' | 'PROB';
  // As a pilot would name it: "PROB30 TEMPO"
  name: string;
  text: string;
  // Null when its times can't be read. BASE and FM run to the end of the forecast.
  period: TimeWindow | null;
  // Null when the group does not state it
  visibility: Visibility | null;
  sky: Sky | null;
  hazards: Hazard[] | null;
  // A military forecast may add a later wind to the first.
  winds: Wind[];
  // Some of it is damaged. What could be read is still above.
  isUnreadable: boolean;
};

// The texts of the groups and the remarks, joined by spaces, are the whole raw TAF.
export type Taf = { validity: TimeWindow | null; groups: TafGroup[]; remarks: string };

// A TAF runs 30 hours at most, and is issued a little ahead.
const MAX_HOURS_FROM_ISSUE = 48;

// RMK, or the notes that US, Canadian and Australian forecasts add without it
const REMARKS = / (?:RMK|AMD (?:NOT|LTD|\d)|COR \d|LAST NO|LIMITED MET|AUTOMATED|NXT|BY [A-Z]{4}$|T M?\d\d )/;
// The space before a change group. PROB30 TEMPO is one group.
const NEXT_CHANGE = / (?=FM ?\d|BECMG|PROB)|(?<!PROB ?\d\d) (?=TEMPO|INTER)/;
// Captures a change group's keywords and its times, even from a damaged one.
const CHANGE = /^(FM|BECMG|(?:PROB ?\d{0,2})? ?(?:TEMPO|INTER)?)[A-Z]? ?(\d{4}\/\d{4}|\d{6}(?:Z|\b))?/;
const WELL_FORMED_CHANGE = /^(?:FM\d{6}Z?|(?:BECMG|PROB\d\d|(?:PROB\d\d )?(?:TEMPO|INTER)) \d{4}\/\d{4}) /;
// A US military forecast adds WND 06006KT AFT 0308, whose day and hour would pass for a visibility.
const LATER_WIND =
  / WND (?:\w{5,9}KT|\d{3}V\d{3}|VRB)(?: \d{3}V\d{3})?(?: (?:AFT|AFTER|TIL|TILL) ?\d{2,6}Z?\b| \d{4}\/\d{4})?/g;

// Fog at the airfield itself, and not shallow, in patches or nearby
const FOG = / (?:FZ)?FG\b/;

// Each role and each delay asks for the same forecast again.
export const readTaf = weakMapMemoize(({ raw, obsTimeUtc }: WeatherReport): Taf => {
  const afterHeading = splitHeading(raw)?.groups ?? raw;
  const heading = raw.slice(0, raw.length - afterHeading.length);
  const remarksAt = startOfRemarks(afterHeading);
  const [opening = '', ...changes] = afterHeading.slice(0, remarksAt).split(NEXT_CHANGE);

  const [validityText = ''] = /^ \d{4}\/\d{4}/.exec(opening) ?? [];
  const validity = readPeriod(validityText.trim(), obsTimeUtc);
  const base = withConditions(opening.slice(validityText.length), {
    change: 'BASE',
    name: 'TAF',
    text: heading + opening,
    period: validity,
    isUnreadable: validity === null,
  });
  const groups = [base, ...changes.map((text) => readChange(text, obsTimeUtc, validity))];
  return { validity, groups, remarks: afterHeading.slice(remarksAt).trim() };
});

// A change group behind a remark must not pass for part of it.
function startOfRemarks(groups: string): number {
  const index = groups.search(REMARKS);
  const hidesForecast = /TEMPO|BECMG|PROB\d|(?:BKN|OVC|VV)\d|FG\b/.test(groups.slice(index));
  return index < 0 || hidesForecast ? groups.length : index;
}

function readChange(text: string, issued: Instant, validity: TimeWindow | null): TafGroup {
  const [head = '', keywords = '', times = ''] = CHANGE.exec(text) ?? [];
  const change = changeNamed(keywords);
  const stated = change === 'FM' ? readFrom(times, issued, validity) : readPeriod(times, issued);
  // Times outside the forecast or a spell of no length are a mistake, and nobody knows what was meant.
  const isInForecast = stated && validity && touches(validity, stated.fromUtc, stated.toUtc);
  const isEmptySpell = (change === 'TEMPO' || change === 'PROB') && stated?.fromUtc === stated?.toUtc;
  const period = isInForecast && !isEmptySpell ? stated : null;
  const isUnreadable = period === null || !WELL_FORMED_CHANGE.test(text);
  return withConditions(text.slice(head.length), {
    change,
    name: keywords.trim(),
    text,
    period,
    isUnreadable,
  });
}

function changeNamed(keywords: string): TafGroup['change'] {
  if (keywords === 'FM' || keywords === 'BECMG') return keywords;
  return /TEMPO|INTER/.test(keywords) ? 'TEMPO' : 'PROB';
}

function withConditions(
  rest: string,
  group: Omit<TafGroup, 'visibility' | 'sky' | 'hazards' | 'winds'>,
): TafGroup {
  const conditions = ` ${rest.trim()}`.replace(LATER_WIND, '');
  // The whole miles of 1 1/2SM are a word of their own.
  const words = conditions
    .replace(/ \d (?=\d\/\d)/g, ' ')
    .trim()
    .split(' ');
  return {
    ...group,
    // Fog with no figure can't leave a good visibility as it was.
    visibility: readVisibility(conditions) ?? (FOG.test(conditions) ? UNKNOWN_VISIBILITY : null),
    sky: readSky(conditions),
    hazards: readHazards(conditions),
    winds: readWinds(rest),
    isUnreadable: group.isUnreadable || !words.every(isKnownGroup) || statesTwoVisibilities(words),
  };
}

// The sign of a change group that has lost its heading
function statesTwoVisibilities(words: string[]): boolean {
  return words.filter((word) => /^\d{4}$|SM$/.test(word)).length > 1;
}

// 1012/1118
function readPeriod(times: string, issued: Instant): TimeWindow | null {
  if (!times.includes('/')) return null;
  const [fromUtc, toUtc] = times.split('/').map((hour) => readTimeNear(`${hour}00`, issued));
  return fromUtc && toUtc && fromUtc <= toUtc ? { fromUtc, toUtc } : null;
}

// 101230
function readFrom(time: string, issued: Instant, validity: TimeWindow | null): TimeWindow | null {
  const fromUtc = /^\d{6}/.test(time) && readTimeNear(time.slice(0, 6), issued);
  return fromUtc && validity ? { fromUtc, toUtc: validity.toUtc } : null;
}

function readTimeNear(dayTime: string, issued: Instant): Instant | null {
  const time = readDayTime(dayTime, issued, MAX_HOURS_FROM_ISSUE);
  return time && minutesBetween(time, issued) <= MAX_HOURS_FROM_ISSUE * 60 ? time : null;
}
