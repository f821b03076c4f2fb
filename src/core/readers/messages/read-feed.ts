import { formatFigure } from '@/core/aviation/figures';
import { readFullTime } from '@/core/aviation/message-time';
import { withDistinctIds } from '@/core/aviation/notices/ids';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import type { Feed } from '@/core/readers/messages/feed';
import { BULLETIN_HEADING } from '@/core/readers/messages/line-kinds';
import { readFaaNotam } from '@/core/readers/messages/read-faa-notam';
import { readNotam } from '@/core/readers/messages/read-notam';
import { readSigmet } from '@/core/readers/messages/read-sigmet';
import { readAshtam, readSnowtam } from '@/core/readers/messages/read-snow-and-ash';
import { readUsSigmet } from '@/core/readers/messages/read-us-sigmet';
import { readWeather } from '@/core/readers/messages/read-weather';
import { splitMessages, type RawMessage } from '@/core/readers/messages/split-messages';

const MAX_MESSAGE_CHARACTERS = 20_000;
const QUOTED_CHARACTERS = 40;

const MAX_PROBLEMS = 10_000;

// Raw text with any mix of messages. `now` supplies the month and year that most of them leave out.
// A message that can't be read becomes a problem, and the rest are still read.
export function readFeed(text: string, now: Instant): Feed {
  const parts: Partial<Feed>[] = [];
  const problems: string[] = [];
  for (const message of splitMessages(text)) {
    try {
      const part = readMessage(message, receiptOf(message, now));
      if (message.isCutShort)
        throw new Refusal('its opening bracket never closes, so it may have been cut short');
      parts.push(part);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`${whereIs(message)}: ${error.message}`);
    }
    if (problems.length === MAX_PROBLEMS) {
      problems.push(`Reading stopped at the limit of ${formatFigure(MAX_PROBLEMS)} unreadable messages`);
      break;
    }
  }
  return {
    weather: parts.flatMap((part) => part.weather ?? []),
    notices: withDistinctIds(parts.flatMap((part) => part.notices ?? [])),
    sigmets: parts.flatMap((part) => part.sigmets ?? []),
    withdrawals: parts.flatMap((part) => part.withdrawals ?? []),
    problems,
    skipped: parts.flatMap((part) => part.skipped ?? []),
  };
}

function whereIs({ lineNumber, text }: RawMessage): string {
  const [opening] = text.slice(0, QUOTED_CHARACTERS).split('\n');
  return `Line ${lineNumber}, "${opening}"`;
}

function readMessage(message: RawMessage, now: Instant): Partial<Feed> {
  const { kind, text } = message;
  if (kind === 'unknown') throw new Refusal('it is not a METAR, TAF, NOTAM, SNOWTAM, ASHTAM or SIGMET');
  if (kind === 'notShown')
    return {
      skipped: [`${whereIs(message)}: AIRMETs, outlooks, advisories and track messages are not shown`],
    };
  if (text.length > MAX_MESSAGE_CHARACTERS) throw new Refusal('it is longer than 20,000 characters');

  switch (kind) {
    case 'weather':
      return { weather: [readWeatherInBulletin(message, now)] };
    case 'notam':
      return readNotam(text, now);
    case 'faaNotam':
      return readFaaNotam(text, now);
    case 'snowtam':
      return { notices: [readSnowtam(text, now)] };
    case 'ashtam':
      return { notices: readAshtam(text, now) };
    case 'sigmet':
      return readSigmet(text, now);
    case 'usSigmet':
      // Its names are used again within days, so a lasting mark would shut out a later SIGMET.
      return /^CANCEL/i.test(text)
        ? {
            skipped: [
              `${whereIs(message)}: the SIGMET stays until its end, or until a complete set leaves it out`,
            ],
          }
        : { sigmets: readUsSigmet(message, now) };
  }
}

// NOAA keeps a silent station's last report for years, and only its date line shows that.
// The line's time may be a made-up midnight, so only its day counts.
function receiptOf({ dateLine }: RawMessage, now: Instant): Instant {
  const dated = dateLine && readFullTime(dateLine.replace(/\D/g, '').slice(2, 8) + '2359');
  return dated && dated < now ? dated : now;
}

// A bulletin's heading can mark all of its reports as corrected, and gives "ESSA NIL" its time.
function readWeatherInBulletin({ text, bulletin }: RawMessage, now: Instant): WeatherReport {
  const [, dayTime, mark = ''] = BULLETIN_HEADING.exec(bulletin ?? '') ?? [];
  if (!dayTime) return readWeather(text, now);
  const isAmongForecasts = /^F[CT]/.test(bulletin ?? '');
  const report = readWeather(text.replace(/^([A-Z\s]+)\sNIL$/i, `$1 ${dayTime}Z NIL`), now, isAmongForecasts);
  return { ...report, isCorrection: report.isCorrection || /^[CA]/.test(mark) };
}
