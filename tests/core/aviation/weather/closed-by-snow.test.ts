import { judgeConditions } from '@/core/aviation/weather/judgement';

import { reportFrom } from '../../readers/messages/messages';

test('an airfield that is closed by snow is red in any visibility', () => {
  const report = reportFrom('METAR ZZZA 101220Z 31005KT 5000 -SN BKN008 M01/M01 Q1020 R/SNOCLO');

  expect(judgeConditions(report, [])).toMatchObject({ colour: 'red', reason: 'closed by snow' });
});
