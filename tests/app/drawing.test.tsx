import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { writeDrawing } from '@/scratch-pad/drawing';
import { Ink } from '@/scratch-pad/ink';

import { press, see } from '../support/app';
import { drawStroke, layOut } from '../support/gestures';
import { openScratchPad, sentNotes } from '../support/scratch-pad-app';

// A canvas 500 wide is half the sheet, so each figure doubles.
const LINE = 'M20 20h0.1Q200 100 200 100';
const drawLine = () => drawStroke([10, 10], [100, 50]);
const drawAnother = () => drawStroke([300, 300], [400, 400]);

// The kept strokes of the picture on top
const inkOnScreen = () =>
  screen
    .UNSAFE_getAllByType(Ink)
    .at(-1)
    .findAllByType(Path)
    .map(({ props }) => props.d);

async function openCanvas(control) {
  await press(control);
  await layOut('Drawing canvas', 500, 750);
}

async function startWithLine() {
  const app = await openScratchPad();
  await openCanvas('Draw');
  await drawLine();
  return app;
}

function drawingOf(pointCount) {
  const strokes = [{ tool: 'pen', points: Array(2 * pointCount).fill(1000) }];
  return { kind: 'drawing', strokesJson: writeDrawing({ height: 1500, strokes }) };
}

test('acceptance 12: a saved drawing is restored when the app is reopened', async () => {
  const app = await openScratchPad();
  await app.setOnline(false);
  await see('No notes yet');
  await openCanvas('Draw');
  await drawLine();
  await press('Save');

  await app.reopen();
  expect(inkOnScreen()).toEqual([LINE]);

  await openCanvas('Drawing, 15 Jan 08:00Z');
  expect(inkOnScreen()).toEqual([LINE]);
});

test('pen and eraser strokes reach the ground as JSON', async () => {
  const app = await startWithLine();
  await press('Eraser');
  await drawAnother();
  await press('Save');

  const [note] = await sentNotes(app);
  expect(JSON.parse(note.strokesJson)).toEqual({
    height: 1500,
    strokes: [
      { tool: 'pen', points: [20, 20, 200, 100] },
      { tool: 'eraser', points: [600, 600, 800, 800] },
    ],
  });
});

test('a drawing that was never saved is offered again after the app is killed', async () => {
  const app = await startWithLine();

  await app.reopen();
  await openCanvas('Drawing, Unsaved draft');

  expect(inkOnScreen()).toEqual([LINE]);
});

test('a slip onto Clear can be undone', async () => {
  await startWithLine();

  await press('Clear');
  expect(inkOnScreen()).toEqual([]);

  await press('Undo');
  expect(inkOnScreen()).toEqual([LINE]);
});

test('Back asks before it leaves unsaved strokes', async () => {
  const app = await startWithLine();

  await app.back();
  await press('Keep editing');

  expect(app.pathname()).toMatch(/drawing$/);
  expect(inkOnScreen()).toEqual([LINE]);
});

test('discarding new strokes leaves the drawing as it was saved', async () => {
  const app = await startWithLine();
  await press('Save');
  await openCanvas(/^Drawing,/);
  await drawAnother();

  await app.back();
  await press('Discard');

  await screen.findByRole('button', { name: 'Drawing, 15 Jan 08:00Z' });
  expect(inkOnScreen()).toEqual([LINE]);
});

test('a drawing deleted from its canvas leaves no draft behind', async () => {
  await openScratchPad(drawingOf(1));
  await openCanvas(/^Drawing,/);
  await drawAnother();

  await press('Delete drawing');
  await press('Delete');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('the canvas says that it is nearly full before it is', async () => {
  await openScratchPad(drawingOf(82_000));

  await openCanvas(/^Drawing,/);

  expect(screen.getByText('This drawing is nearly full. Save it and start another.')).toBeOnTheScreen();
});

test('a stroke that fills the drawing is cut short, and the drawing still saves', async () => {
  const app = await openScratchPad(drawingOf(89_990));
  await openCanvas(/^Drawing,/);

  await drawStroke(...[1, 2, 3, 4, 5, 6, 7, 8].map((step) => [step * 50, 600]));
  await see('This drawing is full. Save it and start another.');
  await press('Save');

  expect(await sentNotes(app)).toHaveLength(2);
});

test('a damaged drawing leaves the other notes readable', async () => {
  await openScratchPad({ kind: 'drawing', strokesJson: '{"height":15' }, { kind: 'text', text: 'Stand 14' });

  await see('This drawing is damaged.');

  expect(screen.getByText('Stand 14')).toBeOnTheScreen();
});

test('the back swipe is off in both stacks while the canvas is open, and only then', async () => {
  const app = await openScratchPad();
  const screensWithoutSwipe = () =>
    screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.gestureEnabled === false);

  await openCanvas('Draw');
  expect(screensWithoutSwipe()).toHaveLength(2);

  await app.back();
  expect(screensWithoutSwipe()).toHaveLength(0);
});
