import { afterClear, afterUndo, canUndo, withStroke } from '@/scratch-pad/stroke-history';

const dot = { tool: 'pen', points: [1, 1] };
const line = { tool: 'pen', points: [1, 1, 9, 9] };
const drawn = { strokes: [dot, line], cleared: [] };

test('undo takes back the last stroke', () => {
  expect(afterUndo(drawn).strokes).toEqual([dot]);
});

test('undo brings back all that was cleared', () => {
  expect(afterUndo(afterClear(drawn))).toEqual(drawn);
});

test('undo reaches a clear through the strokes drawn after it', () => {
  const redrawn = withStroke(afterClear(drawn), dot);

  expect(afterUndo(afterUndo(redrawn))).toEqual(drawn);
});

test('an untouched sheet has nothing to undo', () => {
  expect(canUndo({ strokes: [], cleared: [] })).toBe(false);
});
