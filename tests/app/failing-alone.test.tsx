import { screen } from '@testing-library/react-native';

import * as review from '@/core/review/review-briefing';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, see } from '../support/app';
import { publishPlan, resetGround } from '../support/ground';

let spies: jest.SpyInstance[];

beforeEach(async () => {
  await resetGround('2027-01-15T08:00:00.000Z');
  await publishPlan(planXml());
  await launchApp();
  spies = [
    jest.spyOn(review, 'reviewBriefing').mockImplementation(() => {
      throw new Error('A fault in the briefing');
    }),
    jest.spyOn(console, 'error').mockImplementation(() => {}),
  ];
  await press('CK101');
  await see('This section could not be shown');
});

afterEach(() => spies.forEach((spy) => spy.mockRestore()));

test('a briefing that fails leaves the trip log usable', async () => {
  await press('Trip');

  await press(/Set current time for off-block/i);

  expect(await screen.findByText('In progress')).toBeVisible();
});

test('a section that failed can be tried again', async () => {
  spies[0].mockRestore();

  await press('Try again');

  expect(await screen.findByText('Flight plan')).toBeVisible();
});
