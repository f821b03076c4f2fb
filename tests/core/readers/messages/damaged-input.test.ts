import fc from 'fast-check';

import { classifyNotice } from '@/core/aviation/notices/classify-notice';
import { noticeSchema, sigmetSchema, withdrawalSchema } from '@/core/aviation/notices/notice-schema';
import { rankNotices } from '@/core/aviation/notices/rank-notices';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { judgeConditions } from '@/core/aviation/weather/judgement';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';
import { weatherFromParts } from '@/core/readers/messages/read-weather';

import { ALL_KINDS, between, NOTAM, noticeFrom, NOW, read, reportFrom, TAF } from './messages';

const RUNS = { seed: 633, numRuns: 300 };
const WINDOW = between('10 20:00', '10 22:00');

const noise = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.string({ unit: fc.constantFrom(...'0123456789/-=() \nZ'), maxLength: 6 }),
  fc.constantFrom(...ALL_KINDS.join(' ').split(' ')),
);

// The text with a few stretches replaced, and perhaps cut short
function damaged(text) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(8), noise);
  const applyEdit = (result, [start, length, insert]) =>
    result.slice(0, start) + insert + result.slice(start + length);
  return fc
    .tuple(fc.array(edit, { maxLength: 4 }), fc.nat(2 * text.length))
    .map(([edits, length]) => edits.reduce(applyEdit, text).slice(0, length));
}

// Throws if any item is malformed or can't be judged.
function readAndJudge(text) {
  const feed = read(text);
  for (const report of weatherReportSchema.array().parse(feed.weather)) forecastFor(report, WINDOW, []);
  rankNotices(noticeSchema.array().parse(feed.notices), [WINDOW]);
  sigmetSchema.array().parse(feed.sigmets);
  withdrawalSchema.array().parse(feed.withdrawals);
  return Object.values(feed).flat();
}

test.each(ALL_KINDS.map((text) => [text.slice(0, 16), text]))(
  'gives a result or a problem for a damaged %s',
  (_, whole) => {
    fc.assert(
      fc.property(damaged(whole), (text) => {
        const outcomes = readAndJudge(text);
        if (/\d{6}Z|\d{10}-|[A-E]\) /.test(text) && !text.includes('#')) expect(outcomes).not.toEqual([]);
      }),
      RUNS,
    );
  },
);

test('shows every word of a damaged TAF', () => {
  fc.assert(
    fc.property(damaged(TAF), (text) => {
      const report = weatherFromParts({ icao: 'ZZZA', type: 'TAF', obsTimeUtc: NOW, text });
      const shown = forecastFor(report, WINDOW, []).lines.map((line) => line.text);
      expect(shown.join(' ')).toBe(report.raw);
    }),
    RUNS,
  );
});

test('never colours fog green, wherever its METAR is cut', () => {
  const whole = 'METAR ZZZA 101220Z 24005KT 0400 R27/1800 FG FEW001 BKN002 05/05 Q1010 BECMG 9999 NSC';
  const reports = [...whole].flatMap((_, length) => reportFrom(whole.slice(0, length)) ?? []);
  expect(new Set(reports.map((report) => judgeConditions(report, []).colour))).toEqual(
    new Set(['none', 'red']),
  );
});

// A pattern that backtracks would not finish on a text of this length.
describe.each([
  ' ',
  '\n',
  '1',
  '/',
  'A',
  '=',
  '-',
  'TAF ',
  'ZZZZ ',
  'RWY 09, ',
  'AD IS ',
  'CLSD ',
  'ILS ',
  'A) ',
  'FM101200 ',
])('%j, repeated', (unit) => {
  const run = (length) => unit.repeat(length / unit.length);

  test('is read to the end behind each kind of message', () => {
    const texts = ALL_KINDS.flatMap((whole) => [19_000, 100_000].map((length) => `${whole} ${run(length)}.`));
    expect(texts.map(readAndJudge)).not.toContainEqual([]);
  });

  test('does not hide a closure in a notice of any length', () => {
    const notice = { ...noticeFrom(NOTAM), qCode: null, text: `${run(100_000)}. RWY 09 CLSD` };
    expect(classifyNotice(notice).rank).toBe(1);
  });
});
