import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import type { TimeWindow } from '@/core/aviation/time';

type DayTest = (day: Date) => boolean;
// Minutes from the start of the day. The end passes 1440 when the hours run over midnight.
type Hours = { start: number; end: number };
// With no days, a rule holds every day.
type Rule = { days: DayTest[]; hours: Hours[] };

const WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

const CLOCK = '([01]\\d|2[0-4])([0-5]\\d)';
const HOURS = new RegExp(`^${CLOCK}-${CLOCK}$`);
const DATE = `(${MONTHS.join('|')})?(0[1-9]|[12]\\d|3[01])`;
const DATES = new RegExp(`^${DATE}(?:-${DATE})?$`);
const MONTH_BEFORE_DAY = new RegExp(`\\b(${MONTHS.join('|')}) (?=\\d\\d\\b)`, 'g');

const SPAN = new RegExp(
  `(?<!-)\\b(${WEEKDAYS.join('|')}) (\\d{4})-(${WEEKDAYS.join('|')}) (\\d{4})\\b(?!-)`,
  'g',
);

// Null for one that can't be read, or that goes by sunrise, sunset or holidays. Each is asked about for many windows.
const readSchedule = memoize((schedule: string): { rules: Rule[]; exceptedDays: DayTest[] } | null => {
  const [included = '', ...exceptions] = foldText(schedule).split(/\bEXC(?:EPT)?\b/);
  const rules = readRules(included);
  // An exception with hours of its own may add hours as well as take them away.
  if (!rules?.every(({ hours }) => hours.length > 0) || /\d{4}|H24|S[RS]\b/.test(exceptions.join()))
    return null;
  return { rules, exceptedDays: readExceptedDays(exceptions.join(' EXC ')) };
});

// Item D, such as "MON-FRI 2200-0500". A schedule that can't be read counts as in force.
export function isScheduledIn(schedule: string, window: TimeWindow): boolean {
  const read = readSchedule(schedule);
  if (!read) return true;
  const { rules, exceptedDays } = read;

  const [from, to] = [Date.parse(window.fromUtc), Date.parse(window.toUtc)];
  // From the day before, whose hours may run over midnight
  for (
    let midnight = from - (from % millisecondsInDay) - millisecondsInDay;
    midnight <= to;
    midnight += millisecondsInDay
  ) {
    const isToday = (test: DayTest): boolean => test(new Date(midnight));
    const isInWindow = ({ start, end }: Hours): boolean =>
      midnight + start * millisecondsInMinute <= to && midnight + end * millisecondsInMinute > from;
    const applies = ({ days, hours }: Rule): boolean =>
      (days.length === 0 || days.some(isToday)) && hours.some(isInWindow);
    // An exception is sure to belong only to the rule that it follows.
    if ((exceptedDays.some(isToday) ? rules.slice(0, -1) : rules).some(applies)) return true;
  }
  return false;
}

// "EXC TUE JAN 19" may spare one Tuesday or all of them, so it spares none.
function readExceptedDays(text: string): DayTest[] {
  return namesWeekday(text) && /\d/.test(text) ? [] : (readRules(text)?.[0]?.days ?? []);
}

function namesWeekday(text: string): boolean {
  return WEEKDAYS.some((name) => text.includes(name));
}

// Each rule is some days and then their hours. Null when any word is not understood.
function readRules(text: string): Rule[] | null {
  let rule: Rule = { days: [], hours: [] };
  const rules = [rule];
  const readDates = datesReader();
  for (const word of wordsOf(text)) {
    const hours = readHours(word);
    if (hours) {
      // In "MON 2200-2359 0000-0500", the second spell may be Tuesday's.
      if (rule.days.length > 0 && rule.hours.some(({ start }) => start > hours.start)) return null;
      rule.hours.push(hours);
      continue;
    }
    if (rule.hours.length > 0) {
      rule = { days: [], hours: [] };
      rules.push(rule);
    }
    if (word === 'DAILY' || word === 'DLY') continue;
    const days = readWeekdays(word) ?? readDates(word);
    if (!days) return null;
    rule.days.push(days);
  }
  return rules;
}

// "JAN 30 - FEB 02, 0730 TO 1500" -> JAN30-FEB02, 0730-1500
function wordsOf(text: string): string[] {
  // After weekdays, a closing DAILY says that the last hours are not theirs alone.
  return (namesWeekday(text) ? text : text.replace(/ (?:DAILY|DLY) ?$/, ''))
    .replace(/ ?- ?| (?:TO|TIL) /g, '-')
    .replace(SPAN, dayByDay)
    .replace(MONTH_BEFORE_DAY, '$1')
    .split(/[ ,.]/)
    .filter((word) => !['', 'AND', 'EVERY', 'UTC'].includes(word));
}

// MON 0645-THU 1600 -> MON 0645-2400 TUE H24 WED H24 THU 0000-1600
function dayByDay(_span: string, firstDay: string, start: string, lastDay: string, end: string): string {
  if (firstDay === lastDay && start < end) return `${firstDay} ${start}-${end}`;
  const laterDays = [...WEEKDAYS, ...WEEKDAYS].slice(WEEKDAYS.indexOf(firstDay) + 1);
  const wholeDays = laterDays.slice(0, laterDays.indexOf(lastDay)).map((day) => `${day} H24`);
  return [`${firstDay} ${start}-2400`, ...wholeDays, `${lastDay} 0000-${end}`].join(' ');
}

function readHours(word: string): Hours | null {
  if (word === 'H24') return { start: 0, end: minutesInDay };
  const match = HOURS.exec(word);
  if (!match) return null;
  const start = Number(match[1]) * 60 + Number(match[2]);
  const end = Number(match[3]) * 60 + Number(match[4]);
  return { start, end: end > start ? end : end + minutesInDay };
}

function readWeekdays(word: string): DayTest | null {
  const weekdays = word.split('-').map((name) => WEEKDAYS.indexOf(name));
  const [first = -1, last = first] = weekdays;
  if (weekdays.length > 2 || weekdays.includes(-1)) return null;
  return (day) => isInCycle(day.getUTCDay(), first, last);
}

// A month holds for the dates after it: "OCT 06 13 20". Dates with no month hold in any month, and so
// do those that run back to a lower day.
function datesReader(): (word: string) => DayTest | null {
  let month: string | undefined;
  let lastDay = 0;
  return (word) => {
    const match = DATES.exec(word);
    if (!match) return null;
    const [first, last] = [Number(match[2]), Number(match[4] ?? match[2])];
    const firstMonth = match[1] ?? (first >= lastDay ? month : undefined);
    const lastMonth = match[3] ?? (last >= first ? firstMonth : undefined);
    [month, lastDay] = [lastMonth, last];

    if (!lastMonth) return (day) => isInCycle(day.getUTCDate(), first, last);
    if (!firstMonth) return null;
    const [start, end] = [MONTHS.indexOf(firstMonth) * 100 + first, MONTHS.indexOf(lastMonth) * 100 + last];
    return (day) => isInCycle(day.getUTCMonth() * 100 + day.getUTCDate(), start, end);
  };
}

// FRI-MON and DEC 30-JAN 02 wrap round.
function isInCycle(value: number, first: number, last: number): boolean {
  return first <= last ? value >= first && value <= last : value >= first || value <= last;
}
