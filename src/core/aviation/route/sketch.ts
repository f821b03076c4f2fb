import type { Waypoint } from '@/core/aviation/plan/plan-schema';
import type { Size } from '@/core/aviation/route/geometry';
import { graticuleOf, type GridLine } from '@/core/aviation/route/graticule';
import { placeLabels, type Fix, type Label } from '@/core/aviation/route/labels';
import { fitProjection, type Coordinates } from '@/core/aviation/route/projection';

type Sketch = { fixes: Fix[]; start: Fix; finish: Fix; grid: GridLine[]; labels: Label[] };

export type SketchedWaypoint = Coordinates & { ident: string };

export function withPositions(waypoints: readonly Waypoint[]): SketchedWaypoint[] {
  return waypoints.flatMap(({ ident, latitude, longitude }) =>
    latitude === null || longitude === null ? [] : { ident, latitude, longitude },
  );
}

// Null when there is no leg to draw
export function sketchRoute(waypoints: readonly SketchedWaypoint[], size: Size): Sketch | null {
  const projection = fitProjection(waypoints, size);
  const fixes = waypoints.map((waypoint) => ({ ident: waypoint.ident, ...projection.pointOf(waypoint) }));
  const [start, ...rest] = fixes;
  const finish = rest.at(-1);
  if (!start || !finish) return null;

  const grid = graticuleOf(projection, size);
  return { fixes, start, finish, grid, labels: placeLabels(fixes, [start, finish], grid, size) };
}
