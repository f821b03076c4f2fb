import { screen } from '@testing-library/react-native';

import type { EntryBody } from '@/core/records/entries/entry-schema';

import type { PlanSpec } from '../../dev/demo/plan-spec';
import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, type } from './app';
import { publishPlan, readReport, resetGround, storeDocument } from './ground';
import { CAPTAIN, FIRST_OFFICER } from './people';
import { at, byFirstOfficer, recorded } from './trip-entries';

type TripOptions = { plan?: Partial<PlanSpec>; xml?: string; now?: string };

// The captain's phone, on one of Trip's five choices in a flight that ops have published for both pilots
export async function openTrip(
  choice: string,
  { plan, xml = planXml(plan), now = at('08:00') }: TripOptions = {},
) {
  await resetGround(at('08:00'));
  const flightId = await publishPlan(xml, [CAPTAIN, FIRST_OFFICER]);
  const app = await launchApp({ now });
  await app.open(`/flights/${flightId}/trip/${choice}`);

  return {
    app,
    flightId,
    async stamp(moment: 'off-block' | 'takeoff' | 'landing' | 'on-block', now: string) {
      await app.setTime(now);
      await press(`Set current time for ${moment}`);
    },
    // The ground's report, once the phone has sent everything
    async report() {
      await app.sent();
      return readReport(flightId);
    },
    async firstOfficerSends(...bodies: EntryBody[]) {
      for (const entry of recorded(...bodies.map(byFirstOfficer))) {
        await storeDocument(`uploads/${entry.id}`, { ...entry, flightId });
      }
    },
  };
}

// Opens the form behind a control, types into it and saves.
export async function enter(control: RegExp, { time, fuel }: { time?: string; fuel?: string }) {
  await press(control);
  if (time !== undefined) await type('Actual time (UTC)', time);
  if (fuel !== undefined) await type('Fuel on board', fuel);
  await press('Save');
}

export async function closeFlight() {
  await press('Close flight');
  // The first press may only have chosen the page, whose button has the same name.
  if (!screen.queryByText('Close and send')) await press('Close flight');
  await press('Close and send');
}
