import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ViewportSize } from 'playwright-core';

import { Refusal } from '@/core/aviation/refusal';

import { loadDemoDay } from '../demo/load-demo-day';
import type { EmulatorAddresses } from '../emulators/addresses';
import { startEmulators } from '../emulators/start';
import { startMetro, type Metro } from '../metro';
import { runScript } from '../run-script';
import { tourBoard } from './board';
import { tourBriefing, tourMinima } from './briefing';
import { tourChartsAndPdf } from './charts-and-pdf';
import { tourAfterFlight, tourBeforeFlight, tourImportAndSignOut } from './flights';
import { tourScratchPad } from './scratch-pad';
import { findChromium, openTour, SCREENS, type Tour } from './tour';
import { tourTrip } from './trip';

// One flight from sign-in to sign-out. Each step starts where the one before it ended.
// No step reloads the page: under Playwright's clock, a freshly loaded date library gives local times.
const STEPS: ((tour: Tour, emulators: EmulatorAddresses) => Promise<void>)[] = [
  tourBeforeFlight,
  tourBriefing,
  tourChartsAndPdf,
  tourScratchPad,
  tourTrip,
  tourAfterFlight,
  tourMinima,
  tourImportAndSignOut,
  tourBoard,
];

async function flyTour(address: string, emulators: EmulatorAddresses, screen: ViewportSize): Promise<void> {
  const folder = path.join(__dirname, '../../screenshots', `${screen.width}x${screen.height}`);
  await rm(folder, { recursive: true, force: true });
  const tour = await openTour({ address, folder, screen });
  try {
    for (const step of STEPS) await step(tour, emulators);
  } catch (error) {
    await tour.shoot('stopped-here');
    throw error;
  } finally {
    await tour.close();
    tour.pageErrors.forEach((pageError) => console.error(pageError));
    console.log(`The screenshots are in ${folder}`);
  }
  if (tour.pageErrors.length > 0) throw new Refusal('The page reported the errors above.');
}

async function takeScreenshots(): Promise<void> {
  const { values } = parseArgs({ options: { small: { type: 'boolean' }, tablet: { type: 'boolean' } } });
  const phone = values.small ? SCREENS.small : SCREENS.phone;
  findChromium();
  const { addresses, stop } = await startEmulators();
  let metro: Metro | undefined;
  try {
    await loadDemoDay(addresses, new Date().toISOString());
    metro = await startMetro(addresses, { isInteractive: false });
    await flyTour(metro.address, addresses, values.tablet ? SCREENS.tablet : phone);
  } finally {
    metro?.process.kill();
    await stop();
  }
}

runScript(takeScreenshots);
