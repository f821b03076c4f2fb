import { minutesAfter, type Instant } from '@/core/aviation/time';
import { readPlan } from '@/core/readers/plan/read-plan';
import { tripPoints } from '@/core/records/trip/trip-points';

import { demoFlights } from '../demo/flights';
import { planXml } from '../demo/plan-xml';
import type { EmulatorAddresses } from '../emulators/addresses';
import { setServerTime } from '../emulators/admin';
import type { Tour } from './tour';

// The NavLog moves on to the next waypoint by itself.
const SCROLL_MS = 1000;

const RECONNECTED_LATE_MINUTES = 14;

const PLANNED = tripPoints(readPlan(planXml(demoFlights(new Date().toISOString()).next)), []);

function plannedAt(label: string): { plannedUtc: Instant; plannedKg: number | null } {
  const { plannedUtc, plannedKg = null } = PLANNED.find((point) => point.label === label) ?? {};
  if (!plannedUtc) throw new Error(`The demo flight has no time for ${label}`);
  return { plannedUtc, plannedKg };
}

// Gauges read to the nearest 10 kg.
function gaugeAt(label: string, overPlanKg: number): string {
  return String(Math.round(((plannedAt(label).plannedKg ?? 0) + overPlanKg) / 10) * 10);
}

async function flyTo({ page }: Tour, label: string, lateMinutes: number): Promise<void> {
  await page.clock.setSystemTime(minutesAfter(plannedAt(label).plannedUtc, lateMinutes));
  // The app reads the clock again when it comes back to the front.
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

async function saveFuel({ page, press, type }: Tour, control: string, kg: string): Promise<void> {
  await press(new RegExp(`^${control}`));
  await type('Fuel on board', kg);
  await press('Save');
  await page.waitForTimeout(SCROLL_MS);
}

async function logMoment(tour: Tour, label: string, lateMinutes: number, kg: string): Promise<void> {
  await flyTo(tour, label, lateMinutes);
  await tour.press(`Set current time for ${label.toLowerCase()}`);
  await saveFuel(tour, `${label} fuel`, kg);
}

async function depart(tour: Tour): Promise<void> {
  const { shoot, press, type } = tour;
  await press('Trip');
  await shoot('trip-log-blank');
  await press(/^Uplift/);
  await press('Litres');
  await type('Uplift', '6100');
  await type('Density', '0.803');
  await shoot('trip-uplift');
  await press('Save');
  await press('Add to record');
  await type('Details', 'As filed, FL070 at first, squawk 4421');
  await shoot('trip-record-form');
  await press('Save');
  await logMoment(tour, 'Off-block', 18, gaugeAt('Off-block', 100));
  await logMoment(tour, 'Takeoff', 15, gaugeAt('Takeoff', 130));
  await shoot('trip-log');
}

async function explainDelay({ shoot, press, type }: Tour): Promise<void> {
  await press('Delays');
  await shoot('trip-delays-empty');
  await press('Add delay');
  await press('Find a code');
  await type('Search codes', 'late');
  await shoot('trip-delay-codes');
  await press(/^93/);
  await type('Minutes', '12');
  await type('Remark', 'Held for de-icing at Copenhagen');
  await shoot('trip-delay-form');
  await press('Save delay');
  await shoot('trip-delays');
}

async function cruise(tour: Tour): Promise<void> {
  const { shoot, press, type } = tour;
  await press('NavLog');
  await flyTo(tour, 'TOC', 14);
  await saveFuel(tour, 'TOC', gaugeAt('TOC', 90));

  await flyTo(tour, 'SKUAS', 12);
  await saveFuel(tour, 'SKUAS', gaugeAt('SKUAS', 140).slice(0, -1));
  await shoot('trip-fuel-slip');
  await press('Correct it');
  await type('Fuel on board', gaugeAt('SKUAS', -1200));
  await press('Save');

  await tour.page.waitForTimeout(SCROLL_MS);
  await shoot('trip-navlog-low-fuel');
  await press(/^Expected at/);
  await shoot('trip-holding');
  await press('Back');

  await press(/^SKUAS/);
  await type('Fuel on board', gaugeAt('SKUAS', 140));
  await shoot('trip-waypoint-form');
  await press('Save');
  await flyTo(tour, 'NORVI', 11);
  await saveFuel(tour, 'NORVI', gaugeAt('NORVI', 150));
  await shoot('trip-navlog');
}

async function arrive(tour: Tour): Promise<void> {
  const { page, shoot, press, see } = tour;
  await press('Log');
  await shoot('trip-log-in-flight');
  await logMoment(tour, 'Landing', 9, gaugeAt('Landing', 110));
  await logMoment(tour, 'On-block', 10, gaugeAt('Landing', 20));
  await press('Summary');
  await shoot('trip-summary');
  await page.getByText('Fuel used').scrollIntoViewIfNeeded();
  await shoot('trip-summary-flown');

  await press('Close flight');
  await shoot('trip-close-review');
  await press('Close flight');
  await shoot('trip-close-question');
  await press('Close and send');
  await see('Upload pending');
  await shoot('trip-closed-offline');
}

// Flies the open flight offline from off-block to the close, with the clocks moved along the plan.
export async function tourTrip(tour: Tour, emulators: EmulatorAddresses): Promise<void> {
  const { page, shoot, press, see } = tour;
  await page.context().setOffline(true);
  await depart(tour);
  await explainDelay(tour);
  await cruise(tour);
  await arrive(tour);

  await flyTo(tour, 'On-block', RECONNECTED_LATE_MINUTES);
  setServerTime(emulators, minutesAfter(plannedAt('On-block').plannedUtc, RECONNECTED_LATE_MINUTES));
  await page.context().setOffline(false);
  await see('Received by the ground');
  await press('Log');
  await shoot('trip-log-closed');
}
