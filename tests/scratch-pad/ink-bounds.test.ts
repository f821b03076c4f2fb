import { inkBounds } from '@/scratch-pad/drawing';

test('a preview frames the pen’s strokes and not the eraser’s', () => {
  const strokes = [
    { tool: 'pen', points: [100, 200, 700, 900] },
    { tool: 'eraser', points: [0, 0, 1000, 1500] },
  ];

  expect(inkBounds(strokes)).toEqual({ x: 80, y: 180, width: 640, height: 740 });
});

test('a lone dot is not blown up to fill a preview', () => {
  expect(inkBounds([{ tool: 'pen', points: [500, 500] }])).toEqual({
    x: 300,
    y: 300,
    width: 400,
    height: 400,
  });
});
