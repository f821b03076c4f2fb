import fc from 'fast-check';

import { MAX_STROKES_CHARACTERS } from '@/core/records/entries/note-bodies';
import { readDrawing, roomIn, sheetHeightFor, writeDrawing } from '@/scratch-pad/drawing';

const SEEDED = { seed: 12, numRuns: 200 };

const anyPoint = fc.tuple(fc.nat(1000), fc.nat(3000));
const anyDrawing = fc.record({
  height: fc.integer({ min: 1, max: 3000 }),
  strokes: fc.array(
    fc.record({
      tool: fc.constantFrom('pen', 'eraser'),
      points: fc.array(anyPoint, { minLength: 1 }).map((points) => points.flat()),
    }),
  ),
});

const longestStroke = (count) => ({ tool: 'eraser', points: Array(count).fill([1000, 3000]).flat() });
const jsonOf = (...strokes) => writeDrawing({ height: 3000, strokes });

test('any drawing is read back as it was written', () => {
  fc.assert(
    fc.property(anyDrawing, (drawing) => {
      expect(readDrawing(writeDrawing(drawing))).toEqual(drawing);
    }),
    SEEDED,
  );
});

test('a drawing cut short anywhere is not read as a smaller one', () => {
  fc.assert(
    fc.property(anyDrawing, fc.nat(), (drawing, cut) => {
      const json = writeDrawing(drawing);

      expect(readDrawing(json.slice(0, cut % json.length))).toBeNull();
    }),
    SEEDED,
  );
});

test('other text and other JSON are not drawings', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(readDrawing(text)).toBeNull();
    }),
    SEEDED,
  );
});

test.each([
  ['no points', { tool: 'pen', points: [] }],
  ['half a point', { tool: 'pen', points: [1, 2, 3] }],
  ['text for a number', { tool: 'pen', points: [1, '2 L9 9'] }],
  ['an unknown tool', { tool: 'brush', points: [1, 2] }],
])('a stroke with %s is refused', (_, stroke) => {
  expect(readDrawing(jsonOf(stroke))).toBeNull();
});

test('a new sheet has the shape of the space it is started in', () => {
  expect(sheetHeightFor({ width: 360, height: 540 })).toBe(1500);
});

test('a stroke that takes all the room left still fits a note', () => {
  const first = longestStroke(50_000);
  const last = longestStroke(roomIn(jsonOf(first)).points);

  expect(jsonOf(first, last).length).toBeLessThanOrEqual(MAX_STROKES_CHARACTERS);
});

test('a drawing is nearly full while it still has room', () => {
  const room = roomIn(jsonOf(longestStroke(81_000)));

  expect(room.isNearlyFull).toBe(true);
  expect(room.points).toBeGreaterThan(8000);
});
