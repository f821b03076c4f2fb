import { forecastFor } from '@/core/aviation/weather/forecast';
import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { readTaf } from '@/core/aviation/weather/taf-groups';

import { between, reportFrom, TAF } from '../../readers/messages/messages';

const taf = (groups) => reportFrom(`TAF ZZZZ 101100Z 1012/1112 24005KT ${groups}`);
const forecast = (groups, from, to) => forecastFor(taf(groups), between(from, to), []);
const decidingLine = ({ lines }) => lines.find(({ isDeciding }) => isDeciding)?.text;

describe('BECMG', () => {
  test.each([
    ['visibility', '0600 FG OVC001', '600 m'],
    ['ceiling', '9999 OVC001', 'ceiling 100 ft'],
  ])('keeps the %s when it changes only the wind', (_, opening, reason) => {
    expect(forecast(`${opening} BECMG 1014/1016 30012KT`, '10 18:00')).toMatchObject({
      colour: 'red',
      reason,
    });
  });

  test.each([
    ['10 13:59', 'green'],
    ['10 14:00', 'red'],
  ])('for the worse counts from its start: %s is %s', (time, colour) => {
    expect(forecast('CAVOK BECMG 1014/1016 0600 FG', time).colour).toBe(colour);
  });

  test.each([
    ['10 15:59', 'red'],
    ['10 16:00', 'green'],
  ])('for the better counts from its end: %s is %s', (time, colour) => {
    expect(forecast('0600 FG VV001 BECMG 1014/1016 CAVOK', time).colour).toBe(colour);
  });

  test.each(['SCT030', 'NSC', 'CAVOK'])('replaces all old cloud with %s', (sky) => {
    expect(forecast(`9999 BKN001 OVC003 BECMG 1014/1016 ${sky}`, '10 18:00').colour).toBe('green');
  });

  test('for the worse may still come after a shorter one inside it', () => {
    expect(forecast('CAVOK BECMG 1012/1016 0400 FG BECMG 1013/1014 8000', '10 15:00').colour).toBe('red');
  });

  test('at the very start of the forecast still counts from its end when better', () => {
    const groups = '0600 FG NSC BECMG 1012/1013 5000';
    expect(['10 12:59', '10 13:00'].map((time) => forecast(groups, time).colour)).toEqual(['red', 'green']);
  });

  test('follows the order of time, not of the text', () => {
    expect(forecast('CAVOK BECMG 1020/1022 0600 FG BECMG 1014/1016 5000', '10 23:00').colour).toBe('red');
  });
});

describe('FM', () => {
  test.each([
    ['10 14:29', 'red'],
    ['10 14:30', 'green'],
  ])('replaces everything from its minute: %s is %s', (time, colour) => {
    expect(forecast('0600 FG VV001 FM101430 24005KT CAVOK', time).colour).toBe(colour);
  });

  test('carries nothing over', () => {
    expect(forecast('CAVOK FM101400 24005KT 9999', '10 15:00').reason).toBe('ceiling not known');
  });

  test('moves into the next month and year', () => {
    const text = 'TAF ZZZZ 311700Z 3118/0124 24005KT CAVOK FM010600 24005KT 0500 FG VV001';
    const { groups } = readTaf(reportFrom(text, '2026-12-31T17:05:00.000Z'));
    expect(groups[1].period).toEqual(between('01 06:00', '02 00:00'));
  });
});

describe('TEMPO and PROB', () => {
  test.each(['TEMPO', 'PROB30', 'PROB40 TEMPO', 'INTER'])('%s shows as such', (name) => {
    expect(forecast(`CAVOK ${name} 1014/1016 0600 FG`, '10 13:00', '10 15:00')).toMatchObject({
      colour: 'red',
      label: `Green, ${name} red`,
    });
  });

  test('with fog and no visibility are not green', () => {
    expect(forecast('CAVOK TEMPO 1014/1016 FZFG', '10 15:00').label).toBe('Green, TEMPO grey');
  });

  test('with a period of no length may come at any time', () => {
    expect(forecast('CAVOK TEMPO 1018/1018 0300 FG', '10 15:00').colour).toBe('red');
  });

  test('never improve the forecast', () => {
    expect(forecast('1200 BR NSC TEMPO 1012/1112 CAVOK', '10 15:00').label).toBe('Amber');
  });

  test('count for nothing outside the window', () => {
    expect(forecast('CAVOK TEMPO 1014/1016 0600 FG', '10 16:00', '10 18:00').label).toBe('Green');
  });

  test('leave alone what they do not name', () => {
    expect(forecast('CAVOK TEMPO 1014/1016 24025G40KT', '10 15:00').label).toBe('Green');
  });

  test('take hour 24 as the end of the day', () => {
    expect(forecast('CAVOK TEMPO 1022/1024 BKN003', '10 23:59').label).toBe('Green, TEMPO amber');
  });
});

describe('a forecast in doubt', () => {
  test('is green for a window that it covers exactly', () => {
    expect(forecast('CAVOK', '10 12:00', '11 12:00').colour).toBe('green');
  });

  test.each([
    ['10 11:59', '10 14:00', 'TAF covers only part of our time'],
    ['11 10:00', '11 12:01', 'TAF covers only part of our time'],
    ['12 10:00', '12 12:00', 'TAF does not cover our time'],
  ])('is grey from %s to %s: %s', (from, to, reason) => {
    expect(forecast('CAVOK', from, to)).toMatchObject({ colour: 'none', reason });
  });

  test('stays red for the part that it covers', () => {
    expect(forecast('0600 FG NSC', '11 11:00', '11 13:00').colour).toBe('red');
  });

  test.each([
    'BECMG1100/1102 VRB02KT',
    'BECMG 1100/1 102 5000',
    'BCMG 1014/1016 0600 FG',
    'TEMPO 1014/1016 BKN01',
    'TEMPO 1014/1016 600 FG',
    'TEMPO 2014/2016 5000',
    'TEMPO 1016/1014 5000',
    'TEMPO 1014/1016',
    '0600 FG',
  ])('is grey with the damaged group %s', (group) => {
    expect(forecast(`9999 SCT030 ${group}`, '10 15:00')).toMatchObject({
      colour: 'none',
      reason: 'a group is damaged',
    });
  });

  test('counts the fog of a group whose times are unreadable at any time', () => {
    expect(forecast('CAVOK TEMPO 1106/11011 0600 FG', '10 15:00').label).toBe('Grey, TEMPO red');
  });

  test('counts on no improvement whose times are unreadable', () => {
    expect(forecast('0600 FG VV001 BECMG 10/1016 CAVOK', '11 06:00').colour).toBe('red');
  });

  test('reads a change group that stands behind a remark', () => {
    expect(forecast('CAVOK RMK AUTO TEMPO 1014/1016 0600 FG', '10 15:00').colour).toBe('red');
  });

  test.each(['TAF ZZZZ 101100Z NIL', 'TAF AMD ZZZZ 101100Z 1012/1112 CNL', 'TAF ZZZZ 101100Z 24005KT CAVOK'])(
    'is grey for %s',
    (text) => {
      expect(forecastFor(reportFrom(text), between('10 15:00'), []).colour).toBe('none');
    },
  );

  test.each([
    'TX08/1014Z TNM01/1105Z',
    'WS020/27040KT 620503 QNH2992INS',
    'AMD NOT SKED',
    'RMK NXT FCST BY 101800Z',
    'LAST NO AMDS AFT 1019 NEXT 1106',
  ])('is not made of %s', (groups) => {
    expect(forecast(`CAVOK ${groups}`, '10 15:00').colour).toBe('green');
  });
});

describe('the raw TAF', () => {
  test('has one change group a line', () => {
    const { lines } = forecastFor(reportFrom(TAF), between('10 15:00'), []);
    expect(lines.map(({ text }) => text)).toEqual(TAF.split('\n'));
  });

  test('marks the likeliest group of the worst colour in the window', () => {
    const groups = 'CAVOK TEMPO 1014/1016 0700 FG PROB30 1014/1016 0200 FG TEMPO 1020/1022 0100 FG';
    expect(decidingLine(forecast(groups, '10 15:00'))).toBe('TEMPO 1014/1016 0700 FG');
  });

  test('marks the group that stated a value which later groups kept', () => {
    const groups = 'CAVOK BECMG 1013/1014 BKN003 BECMG 1015/1016 30012KT';
    expect(decidingLine(forecast(groups, '10 18:00'))).toBe('BECMG 1013/1014 BKN003');
  });

  test('flags only the damaged line', () => {
    const { lines } = forecast('CAVOK BECMG1100/1102 VRB02KT', '10 15:00');
    expect(lines.map(({ isUnreadable }) => isUnreadable)).toEqual([false, true]);
  });
});

test('marks a forecast that only a lower override makes green', () => {
  const minima = [{ ...DEFAULT_MINIMA, scope: 'user', amberCeilFt: 300 }];
  expect(forecastFor(taf('5000 SCT030 TEMPO 1014/1016 BKN004'), between('10 15:00'), minima)).toMatchObject({
    colour: 'green',
    ownMinima: { are: 'lower' },
  });
});
