import { judgeConditions, observedNow } from '@/core/aviation/weather/judgement';
import { DEFAULT_MINIMA, minimaFor } from '@/core/aviation/weather/minima';

import { at, reportFrom } from '../../readers/messages/messages';

const metar = (groups) => reportFrom(`METAR ZZZZ 101200Z 24005KT ${groups}`);
const judge = (groups, minima = []) => judgeConditions(metar(groups), minima);
const entry = (scope, icao, values = {}) => ({ ...DEFAULT_MINIMA, scope, icao, ...values });

describe('thresholds', () => {
  test.each([
    ['0799', 'red'],
    ['0800', 'amber'],
    ['1499', 'amber'],
    ['1500', 'green'],
  ])('colour %s m %s', (metres, colour) => {
    expect(judge(`${metres} NSC`).colour).toBe(colour);
  });

  test.each([
    [199, 'red'],
    [200, 'amber'],
    [499, 'amber'],
    [500, 'green'],
  ])('colour a ceiling of %d ft %s', (ceilingFt, colour) => {
    expect(judgeConditions({ ...metar('9999 OVC050'), ceilingFt }, []).colour).toBe(colour);
  });

  test.each([
    ['1/4SM', 'amber'],
    ['M1/4SM', 'red'],
  ])('colour %s %s at a limit of exactly that distance', (visibility, colour) => {
    expect(judge(`${visibility} CLR`, [entry('company', '*', { redVisM: 402 })]).colour).toBe(colour);
  });
});

describe('the deciding value', () => {
  test.each([
    ['1200 BKN030', 'amber', '1,200 m'],
    ['1200 OVC001', 'red', 'ceiling 100 ft'],
    ['M1/4SM CLR', 'red', 'below 1/4 SM'],
    ['CAVOK', 'green', '10 km or more'],
    ['//// OVC003', 'amber', 'ceiling 300 ft'],
    ['//// OVC030', 'none', 'visibility not known'],
    ['9999 VV///', 'none', 'ceiling not known'],
    ['//// //////', 'none', 'visibility and ceiling not known'],
  ])('of %s is %s, %s', (groups, colour, reason) => {
    expect(judge(groups)).toMatchObject({ colour, reason });
  });
});

describe('minima', () => {
  const byPrecedence = [
    entry('user', 'ZZZZ'),
    entry('company', 'ZZZZ'),
    entry('user', '*'),
    entry('company', '*'),
  ];

  test.each(byPrecedence)('of scope $scope for $icao beat all that come after them', (winner) => {
    const rest = byPrecedence.slice(byPrecedence.indexOf(winner)).reverse();
    expect(minimaFor('ZZZZ', rest)).toBe(winner);
  });

  test('of another airfield leave the defaults in force', () => {
    expect(minimaFor('ZZZZ', [entry('user', 'ZZZB')])).toBe(DEFAULT_MINIMA);
  });

  test.each([
    ['are marked where a lower override changes the colour', 1000, '1200', true],
    ['are not marked where a lower override changes nothing', 1000, '5000', false],
    ['are not marked for a higher override', 6000, '5000', false],
  ])('%s', (_, amberVisM, metres, isMarked) => {
    expect(judge(`${metres} NSC`, [entry('user', '*', { amberVisM })]).ownMinima?.are === 'lower').toBe(
      isMarked,
    );
  });
});

describe('an ageing METAR', () => {
  const seenAt = (time, groups) => observedNow({ metar: metar(groups), observed: judge(groups) }, at(time));

  test('is still green at 90 minutes', () => {
    expect(seenAt('10 13:30', 'CAVOK').colour).toBe('green');
  });

  test('turns from green to grey at 91 minutes', () => {
    expect(seenAt('10 13:31', 'CAVOK')).toMatchObject({ colour: 'none', reason: 'observed 1 h 31 ago' });
  });

  test('stays red and says its age', () => {
    expect(seenAt('10 15:00', '0300 NSC')).toMatchObject({ colour: 'red', reason: '300 m, 3 h 00 ago' });
  });
});
