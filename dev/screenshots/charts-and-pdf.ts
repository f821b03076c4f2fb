import type { Tour } from './tour';

// Starts and ends in the next flight's Briefing, with its data updated.
export async function tourChartsAndPdf({ page, shoot, press }: Tour): Promise<void> {
  await press(/^Charts and docs/);
  await shoot('charts');
  await press(/^Significant weather/);
  await shoot('chart');
  await page.getByRole('img', { name: /^Significant weather/ }).dblclick();
  await shoot('chart-zoomed');
  await press('Rotate chart');
  await shoot('chart-rotated');
  await press('Back');
  await press('Back');

  await press(/^PDF/);
  await shoot('pdf');
  await Promise.all([page.waitForEvent('download'), press('Share PDF')]);
  await press('Back');
}
