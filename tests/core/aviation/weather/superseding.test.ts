import { supersedesWeather } from '@/core/aviation/weather/superseding';

import { METAR, reportFrom } from '../../readers/messages/messages';

test.each([
  ['the later report', 'SPECI ZZZZ 101225Z CAVOK', 'METAR COR ZZZZ 101220Z 0400 FG'],
  ['the correction', 'METAR COR ZZZZ 101220Z CAVOK', 'METAR ZZZZ 101220Z 0400 FG'],
  ['the second correction', 'METAR ZZZZ 101220Z CCB CAVOK', 'METAR ZZZZ 101220Z CCA 0400 FG'],
  ['the amendment', 'TAF AMD ZZZZ 101100Z 1012/1112 CAVOK', 'TAF ZZZZ 101100Z 1012/1112 0400 FG'],
  ['the worse of two from one minute', 'METAR ZZZZ 101220Z 0400 NSC', 'SPECI ZZZZ 101220Z 9999 NSC'],
  ['an observation over a later NIL', 'METAR ZZZZ 101150Z 0400 FG', 'METAR ZZZZ 101220Z NIL'],
  ['a cancellation over its TAF', 'TAF AMD ZZZZ 101200Z 1012/1112 CNL', 'TAF ZZZZ 101100Z 1012/1112 CAVOK'],
])('keeps %s, whichever arrives first', (_, winnerText, loserText) => {
  const [winner, loser] = [reportFrom(winnerText), reportFrom(loserText)];
  expect([supersedesWeather(winner, loser), supersedesWeather(loser, winner)]).toEqual([true, false]);
});

test('does not replace a report with itself', () => {
  expect(supersedesWeather(reportFrom(METAR), reportFrom(METAR))).toBe(false);
});
