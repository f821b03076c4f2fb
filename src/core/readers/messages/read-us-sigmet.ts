import { minutesInDay } from 'date-fns/constants';

import { foldText } from '@/core/aviation/message-text';
import { dayTimeDigits, readDayTime } from '@/core/aviation/message-time';
import { hazardOf } from '@/core/aviation/notices/hazard';
import { sigmetId } from '@/core/aviation/notices/ids';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';
import { Refusal } from '@/core/aviation/refusal';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { RawMessage } from '@/core/readers/messages/split-messages';
import { centresOver } from '@/core/readers/messages/us-centres';

// Captures the end's day, which a convective SIGMET leaves out, its time, and the list of states.
const HEADING = /VALID UNTIL (\d\d)?(\d{4})Z?((?: (?:[A-Z]{2}|AND|CSTL|WTRS|ADJ|SIGMET)\b)*)/;
const VALID_MINUTES = { convective: 120, other: 240 };

// 1355 -> the last 13:55 that is at most three hours after `issued`
function readClockTime(digits: string, issued: Instant): Instant | null {
  const latest = minutesAfter(issued, VALID_MINUTES.convective + 60);
  const day = digits <= dayTimeDigits(latest).slice(2) ? latest : minutesAfter(latest, -minutesInDay);
  return readDayTime(dayTimeDigits(day).slice(0, 2) + digits, latest, 0);
}

// Over the mainland US a SIGMET names states and no FIR, so each centre over them gets one.
export function readUsSigmet({ text, bulletin }: RawMessage, now: Instant): Sigmet[] {
  const [, day, clock, states = ''] = HEADING.exec(foldText(text)) ?? [];
  const sent = /^WSUS\d\d \w{4} (\d{6})/.exec(bulletin ?? '')?.[1];
  const issued = sent ? readDayTime(sent, now) : null;
  const validTo = clock && (day ? readDayTime(day + clock, now) : readClockTime(clock, issued ?? now));
  if (!validTo) throw new Refusal('it has no end such as VALID UNTIL 1355Z');
  const firs = centresOver(states.split(' '));
  if (firs.length === 0) throw new Refusal('it names no state');
  const usualStart = minutesAfter(validTo, -VALID_MINUTES[day ? 'other' : 'convective']);
  const validFrom = issued && issued < validTo ? issued : usualStart;
  const message = { hazard: hazardOf(text), text, validFrom, validTo };
  return firs.map((fir) => ({ id: sigmetId({ fir, text, validTo }), fir, ...message }));
}
