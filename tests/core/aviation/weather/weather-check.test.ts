import { judgeConditions } from '@/core/aviation/weather/judgement';
import { checkMetar, checkTaf, NO_LIMITS } from '@/core/aviation/weather/weather-check';
import { describeTimedAlert } from '@/core/aviation/weather/weather-wording';

import { between, reportFrom } from '../../readers/messages/messages';

const RUNWAY_19 = { ...NO_LIMITS, runway: { name: '19', variationDeg: 0 } };
const metar = (groups) => reportFrom(`METAR ZZZA 101220Z ${groups}`);
const observed = (groups, limits = NO_LIMITS) =>
  checkMetar(metar(groups), limits).alerts.map(describeTimedAlert);

describe('the wind on runway 19', () => {
  test.each([
    ['19020G30KT', { headKt: 20, tailKt: 0, crossKt: 0 }],
    ['28045G60KT', { headKt: 0, tailKt: 0, crossKt: 60 }],
    ['01008G14KT', { headKt: 0, tailKt: 14, crossKt: 0 }],
    ['22020KT', { headKt: 17, tailKt: 0, crossKt: 10 }],
    ['28010MPS', { headKt: 0, tailKt: 0, crossKt: 19 }],
    ['VRB12KT', { headKt: 0, tailKt: 12, crossKt: 12 }],
    ['///12KT', { headKt: 0, tailKt: 12, crossKt: 12 }],
    ['26020KT 220V310', { headKt: 0, tailKt: 10, crossKt: 20 }],
    ['36010KT 340V040', { headKt: 0, tailKt: 10, crossKt: 5 }],
  ])('from %s is %j', (wind, components) => {
    expect(checkMetar(metar(`${wind} CAVOK`), RUNWAY_19).runwayWind).toEqual(components);
  });

  test.each([
    [-30, 15],
    [null, 10],
  ])('with a variation of %s has a crosswind of %d kt from 190/30', (variationDeg, crossKt) => {
    const limits = { ...NO_LIMITS, runway: { name: '19', variationDeg } };
    expect(checkMetar(metar('19030KT CAVOK'), limits).runwayWind).toMatchObject({ crossKt });
  });

  test.each([
    ['28024KT', []],
    ['28025KT', ['crosswind 25 kt']],
    ['01009KT', []],
    ['01010KT', ['tailwind 10 kt']],
    ['19020G34KT', []],
    ['19020G35KT', ['wind 35 kt']],
  ])('from %s raises %j', (wind, alerts) => {
    expect(observed(`${wind} CAVOK`, RUNWAY_19)).toEqual(alerts);
  });

  test('is not known when the report gives none', () => {
    expect(checkMetar(metar('/////KT CAVOK'), RUNWAY_19).runwayWind).toBeNull();
  });
});

test('with no runway, 25 kt from anywhere is a caution', () => {
  expect(observed('19025KT CAVOK')).toEqual(['wind 25 kt']);
});

test.each([
  ['9999 VCTS NSC', ['thunderstorm']],
  ['4000+TSRAGR NSC', ['thunderstorm', 'hail']],
  ['4000 -FZDZ PL NSC', ['freezing drizzle', 'ice pellets']],
  ['0400 +SHSN NSC', ['heavy snow']],
  ['9999 NSC Q1010 WS ALL RWY', ['wind shear']],
  ['9999 NSC Q1010 TEMPO TSRA', ['thunderstorm, trend 12:20–14:20Z']],
  ['0400 FZFG -SN NSC', []],
  ['4000 SGRA NSC', []],
  ['9999 NSC Q1010 RETSRA', []],
  ['9999 NSC Q1010 RMK TS DSNT PK WND 28045KT', []],
])('%s has the hazards %j', (groups, hazards) => {
  expect(observed(`24005KT ${groups}`)).toEqual(hazards);
});

test.each(['5000 -SN BKN008 M01/M01 Q1020 R/SNOCLO', '5000 VA NSC'])('%s is a warning', (groups) => {
  expect(checkMetar(metar(groups), NO_LIMITS).alerts).toMatchObject([{ level: 'warning' }]);
});

describe("against the plan's 6,000 m and 1,600 ft", () => {
  const limits = { ...NO_LIMITS, requiredVisibilityM: 6000, requiredCeilingFt: 1600 };

  test.each([
    ['6000 OVC016', []],
    ['5000 SCT008', ['visibility 5,000 m (plan needs 6,000 m)']],
    ['9999 OVC015', ['ceiling 1,500 ft (plan needs 1,600 ft)']],
  ])('%s raises %j', (groups, alerts) => {
    expect(observed(groups, limits)).toEqual(alerts);
  });
});

describe('a forecast for 16:00 to 18:00', () => {
  const forecast = (groups) =>
    checkTaf(
      reportFrom(`TAF ZZZA 101100Z 1012/1112 ${groups}`),
      between('10 16:00', '10 18:00'),
      RUNWAY_19,
    ).alerts.map(describeTimedAlert);

  test.each([
    ['19005KT CAVOK TEMPO 1017/1020 TSRA', ['thunderstorm, TEMPO 17:00–20:00Z']],
    ['19005KT CAVOK TEMPO 1019/1020 TSRA', []],
    ['19005KT 4000 TSRA NSC BECMG 1013/1014 20005KT', ['thunderstorm, forecast 16:00–18:00Z']],
    ['19005KT 4000 TSRA NSC BECMG 1013/1014 NSW', []],
    ['28030KT CAVOK BECMG 1013/1014 BKN020', ['crosswind 30 kt, forecast 16:00–18:00Z']],
    ['28030KT CAVOK FM101400 19005KT CAVOK', []],
    ['28026KT CAVOK PROB30 1016/1017 28033KT', ['crosswind 33 kt, PROB30 16:00–17:00Z']],
    ['19005KT P6SM SKC WS020/28045KT', ['wind shear, forecast 16:00–18:00Z']],
  ])('of %s raises %j', (groups, alerts) => {
    expect(forecast(groups)).toEqual(alerts);
  });
});

test.each([
  ['1 1/2SM CLR', '1 1/2 SM'],
  ['M1/4SM CLR', 'below 1/4 SM'],
  ['3/16SM CLR', '3/16 SM'],
  ['P6SM CLR', 'over 6 SM'],
  ['10SM CLR', '10 SM'],
  ['3000 NSC RMK VIS 2SM', '3,000 m'],
])('%s is shown as %s', (groups, reason) => {
  expect(judgeConditions(metar(groups), []).reason).toBe(reason);
});
