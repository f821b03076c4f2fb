// An SVG path that curves through the middle of each step, so a fast stroke has no corners.
// It runs on the UI thread while the finger moves, and in React once the stroke is kept.
export function strokePath(points: readonly number[]): string {
  'worklet';
  let path = '';
  for (let index = 0; index < points.length; index += 2) {
    const x = points[index] ?? 0;
    const y = points[index + 1] ?? 0;
    const nextX = points[index + 2] ?? x;
    const nextY = points[index + 3] ?? y;
    // A line too short to see gives a tap its round ends, and so its dot.
    path += index === 0 ? `M${x} ${y}h0.1` : `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  }
  return path;
}
