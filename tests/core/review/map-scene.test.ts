import { at, recorded, timeOver } from '../../support/trip-entries';
import { mapSceneOf } from '@/core/review/map-scene';

import { briefingWith, reviewOf, revision } from './flight';

const sceneOf = (plan, entries = []) =>
  mapSceneOf(plan, reviewOf(briefingWith(), { revision: plan }), entries);

test('the last logged position is the furthest waypoint with a time', () => {
  const entries = recorded(timeOver('BIRCH', at('11:47')), timeOver('ALDER', at('11:01')));
  expect(sceneOf(revision, entries).lastPosition).toEqual({
    name: 'BIRCH 11:47Z',
    coordinates: [-6.4, 46.3],
  });
});

test('a waypoint with no position is counted as left out, and one at 0° is drawn', () => {
  const [first, second, third, ...rest] = revision.waypoints;
  const waypoints = [first, { ...second, latitude: null }, { ...third, latitude: 0, longitude: 0 }, ...rest];
  expect(sceneOf({ ...revision, waypoints }).leftOut).toBe('Not drawn: 1 waypoint with no position');
});

test('one position is too few for a map', () => {
  const waypoints = revision.waypoints.map((point, index) =>
    index > 0 ? { ...point, latitude: null } : point,
  );
  expect(sceneOf({ ...revision, waypoints })).toBeNull();
});
