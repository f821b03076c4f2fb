import type { Tour } from './tour';

async function scrollTo({ page }: Tour, text: string): Promise<void> {
  const target = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await target.evaluate((element) => element.scrollIntoView());
}

async function readBriefing(tour: Tour): Promise<void> {
  const { shoot, press } = tour;
  await shoot('briefing');
  await press(/^See all/);
  await shoot('needs-attention');
  await press('Back');

  await press(/^Flight plan/);
  await shoot('flight-plan');
  await scrollTo(tour, 'Fuel');
  await shoot('flight-plan-fuel');
  await press('Back');

  await press(/^Weather/);
  await scrollTo(tour, 'Destination');
  await shoot('weather');
  await press(/^ENGM/);
  await shoot('airfield');
  await press('Back');
  await press('Back');

  await press(/^Area/);
  await shoot('area');
  await press('Back');

  await press(/^Route map/);
  await shoot('route-map');
  await press('Back');
}

async function supposeDelay({ shoot, press }: Tour): Promise<void> {
  await press('If we are late');
  await shoot('if-we-are-late');
  await press(/^4 h 00 late/);
  await shoot('briefing-as-if-late');
  await press('Back to planned times');
}

async function recalculate({ shoot, press, type }: Tour): Promise<void> {
  await press(/^Recalculate/);
  await type('Zero fuel weight', '62400');
  await shoot('recalculate-over-limit');
  await type('Zero fuel weight', '59900');
  await press('Save recalculation');
  await shoot('recalculate');
  await press('Back');
}

async function signOff({ page, shoot, press, see }: Tour): Promise<void> {
  await press(/^Sign off/);
  await press('Captain');
  await press('Briefing reviewed');
  await press('Sign off');
  await shoot('sign-off-refused');

  await press(/ops notices? first$/);
  await shoot('ops-notices');
  for (const readMark of await page.getByRole('checkbox', { name: /^Read: / }).all()) await readMark.click();
  await press('Back');

  await press('Sign off');
  await see('Briefing signed off');
  await press(/^Sign off/);
  await shoot('signed');
  await press('Back');
}

export async function tourBriefing(tour: Tour): Promise<void> {
  await readBriefing(tour);
  await supposeDelay(tour);
  await recalculate(tour);
  await signOff(tour);
}

export async function tourMinima({ shoot, press, type }: Tour): Promise<void> {
  await press('Add override');
  await type('Airfield', 'ENGM');
  await type('Amber visibility', '1000');
  await shoot('minima-override');
  await press('Save override');
  await shoot('minima');
}
