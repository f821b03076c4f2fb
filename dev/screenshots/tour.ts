import path from 'node:path';

import { chromium, type Page, type ViewportSize } from 'playwright-core';
import which from 'which';

import { Refusal } from '@/core/aviation/refusal';
import { DOUBLE_TAP_MS } from '@/utils/double-tap';

import type { Login } from '../emulators/admin';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
export const SCREENS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
};

const ENTRANCE_MS = 600;
const REPAINT_MS = 250;

export type Tour = {
  page: Page;
  // Saves the screen as it is now, light and dark.
  shoot: (name: string) => Promise<void>;
  // Presses the visible button, tab, choice or checkbox with this name. Text must match whole.
  press: (name: string | RegExp) => Promise<void>;
  type: (label: string, text: string) => Promise<void>;
  // Waits until this text shows.
  see: (text: string | RegExp) => Promise<void>;
  signIn: (login: Login) => Promise<void>;
  pageErrors: string[];
  close: () => Promise<void>;
};

export function findChromium(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : CHROMIUM_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Refusal('Chromium is missing. Put it on the PATH, or its path in CHROMIUM.');
  return found;
}

type TourOptions = { address: string; folder: string; screen?: ViewportSize };

export async function openTour({ address, folder, screen = SCREENS.phone }: TourOptions): Promise<Tour> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL: address,
    viewport: screen,
    deviceScaleFactor: 2,
    timezoneId: 'Pacific/Chatham',
  });
  page.setDefaultNavigationTimeout(300_000);

  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // The browser logs each request that is refused or made offline, which the app handles.
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) pageErrors.push(message.text());
  });
  // Metro's sockets lead nowhere, so saving a file doesn't reload the page in mid-tour.
  await page.routeWebSocket(/./, () => {});
  await page.goto('/');

  let shotCount = 0;
  const tour: Tour = {
    page,
    pageErrors,
    shoot: async (name) => {
      shotCount += 1;
      await page.waitForTimeout(ENTRANCE_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_MS);
        const file = `${String(shotCount).padStart(2, '0')}-${name}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(folder, file) });
      }
    },
    press: async (name) => {
      // Keeps two presses from being a double tap. Holding the press instead would miss a control that a toast moves.
      await page.waitForTimeout(DOUBLE_TAP_MS);
      await (['button', 'tab', 'radio', 'checkbox', 'switch'] as const)
        .map((role) => page.getByRole(role, { name, exact: true }))
        .reduce((either, other) => either.or(other))
        // A sheet comes after the screen that it covers.
        .last()
        .click();
    },
    type: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    signIn: async ({ email, password }) => {
      await tour.type('E-mail', email);
      await tour.type('Password', password);
      await tour.press('Sign in');
      await page.getByRole('heading', { name: 'Flights', exact: true }).waitFor();
    },
    close: () => browser.close(),
  };
  return tour;
}
