import { demoFlights } from '../demo/flights';
import { DEMO_LOGINS } from '../demo/logins';
import { planXml } from '../demo/plan-xml';
import type { Tour } from './tour';

async function importFile({ page, press }: Tour, text: string): Promise<void> {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), press('Import plan')]);
  await picker.setFiles({ name: 'plan.xml', mimeType: 'text/xml', buffer: Buffer.from(text) });
}

// Ends in the next flight's Briefing, with its data updated.
export async function tourBeforeFlight({ shoot, press, see, signIn }: Tour): Promise<void> {
  await see('Flight briefing and trip log');
  await shoot('sign-in');
  await signIn(DEMO_LOGINS.captain);
  // Flights arrive in any order, and until this one does, a later one has the card.
  await see('CK211');
  await press('Update data');
  await see('Review and sign');
  await shoot('flights');
  await press('Review and sign');
  await see('Ready offline');
}

// From the closed flight, by the second sector, to Settings › Minima.
export async function tourAfterFlight({ shoot, press }: Tour): Promise<void> {
  await press('Back');
  await shoot('flights-after-close');

  await press('Update data');
  await press('Review and sign');
  await press(/^What changed/);
  await shoot('new-plan');
  await press('Back');
  await press(/^Airfield NOTAMs/);
  await shoot('notams-second-sector');
  await press('Back');
  await press('Back');

  await press('Settings');
  await press(/^Minima/);
}

export async function tourImportAndSignOut(tour: Tour): Promise<void> {
  const { page, shoot, press, see, signIn } = tour;
  const sparePlan = planXml(demoFlights(new Date().toISOString()).spare);

  await press('Back');
  await press('Flights');
  await page.context().setOffline(true);
  await importFile(tour, sparePlan);
  await see('Not sent yet');
  await shoot('flights-offline');
  await importFile(tour, sparePlan);
  await see('In the file');
  await shoot('import-duplicate');
  await press('Cancel');

  await press('Settings');
  await shoot('settings-unsent');
  await press('Sign out');
  await shoot('sign-out-unsent');
  await press('Stay signed in');
  await page.context().setOffline(false);
  await see('Everything is sent');
  await shoot('settings');
  await press('Sign out');
  await press('Sign out now');

  await signIn(DEMO_LOGINS.standby);
  await see('No flights.');
  await shoot('flights-empty');
  await importFile(tour, sparePlan.slice(0, 900));
  await see('Invalid flight plan file');
  await shoot('import-refused');
}
