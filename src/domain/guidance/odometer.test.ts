import { createGpsNoise } from '../../../test/gpsNoise';
import {
  ORIGIN,
  buildFix,
  buildRoute,
  getPoint,
} from '../../../test/routeBuilders';
import { measureRoute } from './measuredRoute';
import { advanceOdometer, createOdometer } from './odometer';

const route = measureRoute(
  buildRoute([ORIGIN, getPoint(300, 0), getPoint(300, 400)]),
);

/** Each sample is the time since the draw in seconds, a position and an optional accuracy. */
function measureWalk(...samples) {
  return samples.reduce(
    (odometer, [elapsedS, position, accuracyM = 5]) =>
      advanceOdometer(
        odometer,
        route,
        buildFix(position, { accuracyM }),
        elapsedS * 1000,
      ),
    createOdometer(ORIGIN, 0),
  );
}

it('counts nothing for 10 minutes of drift', () => {
  const addDrift = createGpsNoise(1, 5, 30);
  const samples = Array.from({ length: 600 }, (_, elapsedS) => [
    elapsedS,
    addDrift(ORIGIN),
  ]);

  expect(measureWalk(...samples)).toMatchObject({ distanceM: 0, durationS: 0 });
});

it('ignores an inaccurate fix', () => {
  expect(measureWalk([60, getPoint(900, 0), 150]).distanceM).toBe(0);
});

it('does not count the time before the user sets off', () => {
  const { durationS } = measureWalk(
    [5400, getPoint(40, 0)],
    [5500, getPoint(160, 0)],
  );

  expect(durationS).toBeCloseTo(30 + 100);
});

it('follows the route through a gap in the fixes', () => {
  expect(measureWalk([540, getPoint(300, 400)])).toMatchObject({
    distanceM: expect.closeTo(700),
    durationS: 540,
  });
});

it('counts a shortcut at its own length', () => {
  const { distanceM } = measureWalk(
    [200, getPoint(270, 0)],
    [225, getPoint(300, 40)],
  );

  expect(distanceM).toBeCloseTo(270 + 50);
});
