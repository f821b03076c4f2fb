import { mapValues } from 'es-toolkit';

import { COLOURS } from '@/theme/colours';

import { PAGE_COLOURS } from '../../ops/pages/page';
import { rankedPlot } from '../../ops/pages/plots';

test("the ground's pages have the app's colours", () => {
  expect(PAGE_COLOURS).toEqual(
    mapValues(PAGE_COLOURS, (_, role) => [COLOURS.light[role], COLOURS.dark[role]]),
  );
});

test("a pilot's words stay text in a plot", () => {
  expect(rankedPlot([{ label: '<img src=x>', value: 1 }], 'kg').html).toContain('&lt;img src=x&gt;');
});
