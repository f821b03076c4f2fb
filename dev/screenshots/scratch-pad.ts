import type { Tour } from './tour';

// A taxi route to a runway, in hundredths of the canvas's width. A lone point is a tap.
const TAXI_SKETCH = [
  '70,14 69,60 70,112',
  '83,14 83,62 84,112',
  '10,96 24,95 25,110 11,111 10,96',
  '18,92 18,70 22,64 44,63 49,58 49,30 53,24 64,24',
  '58,19 64,24 58,30',
  '41,44 57,44',
  '41,47 57,47',
  '14,22 18,17 18,33',
  '31,19 26,17 23,21 26,25 31,22 31,18 30,33',
  '77,30',
  '77,55',
  '77,80',
];

async function drawSketch({ page }: Tour): Promise<void> {
  const canvas = await page.getByLabel('Drawing canvas').boundingBox();
  if (!canvas) throw new Error('The canvas is not on the screen');

  for (const stroke of TAXI_SKETCH) {
    for (const [index, point] of stroke.split(' ').entries()) {
      const [x = 0, y = 0] = point.split(',').map((value) => (Number(value) * canvas.width) / 100);
      await page.mouse.move(canvas.x + x, canvas.y + y, { steps: 3 });
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

// Starts in any section of a flight, and ends in its Scratch Pad.
export async function tourScratchPad(tour: Tour): Promise<void> {
  const { shoot, press, type, see } = tour;
  await press('Scratch Pad');
  await shoot('scratch-pad-empty');
  await press('Write');
  await type('Note', 'Handling at Oslo on 131.9\nStand 46, crew bus from door 3');
  await shoot('note');
  await press('Save note');
  await press('Draw');
  await see('Eraser');
  await drawSketch(tour);
  await shoot('drawing');
  await press('Save');
  await shoot('scratch-pad');
}
