import { cardAlerts, cardPlanOf } from '@/core/review/flight-card';

import { at } from '../readers/messages/messages';
import { briefingWith, revision } from './flight';

test.each([
  ['15 09:00', []],
  ['15 11:00', ['thunderstorm']],
])('on the stand at %s, the card has %j for a storm from 15:00', (now, names) => {
  const { weather } = briefingWith('TAF LPFR 150500Z 1506/1606 CAVOK TEMPO 1515/1517 TSRA');
  const roles = cardAlerts(cardPlanOf(revision), weather, [], at(now));
  expect(roles.flatMap(({ alerts }) => alerts.map(({ name }) => name))).toEqual(names);
});
