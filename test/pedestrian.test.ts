import fc from 'fast-check';
import { movePoint } from '../dev/preview/simulator/geometry';
import { ORIGIN, buildRoute } from './routeBuilders';
import { simulateWalk } from './simulateWalk';

fc.configureGlobal({ seed: 1, numRuns: 8, endOnFailure: true });

const INATTENTION_M = 70;

/** Each is a series of legs, as a bearing relative to the route's general direction and a length. */
const SHAPES = {
  corner: [[90, 50]],
  diagonal: [[45, 50]],
  jog: [[90, 3]],
  hairpin: [
    [90, 35],
    [0, 3],
    [-90, 70],
  ],
};

const routeArbitrary = fc
  .record({
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    sections: fc.array(
      fc.record({
        shape: fc.constantFrom(...Object.values(SHAPES)),
        side: fc.constantFrom(-1, 1),
        straightM: fc.integer({ min: 40, max: 70 }),
      }),
      { minLength: 2, maxLength: 3 },
    ),
  })
  .map(({ bearingDeg, sections }) => {
    const points = [ORIGIN];
    for (const { shape, side, straightM } of sections) {
      for (const [turnDeg, lengthM] of [[0, straightM], ...shape]) {
        points.push(
          movePoint(points.at(-1), bearingDeg + side * turnDeg, lengthM),
        );
      }
    }
    return buildRoute([...points, movePoint(points.at(-1), bearingDeg, 50)]);
  });

const scenarioArbitrary = fc
  .record({ route: routeArbitrary, seed: fc.integer({ min: 1, max: 1e9 }) })
  .map(({ route, seed }) => ({
    route,
    seed,
    destination: route.polyline.at(-1),
  }));

describe('a pedestrian who knows only what Navigate shows', () => {
  it("arrives without a reroute, within 1.15 times the route's length", () =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const walk = await simulateWalk(scenario);

        expect(walk).toMatchObject({ hasArrived: true, rerouteCount: 0 });
        expect(walk.walkedM).toBeLessThan(1.15 * scenario.route.totalM);
      }),
    ));

  it.each([
    { kind: 'wrongStart', isOffline: false },
    { kind: 'wrongStart', isOffline: true },
    { kind: 'missedTurn', isOffline: false },
    { kind: 'missedTurn', isOffline: true },
  ])(
    'recovers from a $kind when isOffline is $isOffline',
    ({ kind, isOffline }) =>
      fc.assert(
        fc.asyncProperty(scenarioArbitrary, async scenario => {
          const mistake = { kind, inattentionM: INATTENTION_M };

          const walk = await simulateWalk({ ...scenario, mistake, isOffline });

          fc.pre(walk.hasMadeMistake);
          expect(walk.hasArrived).toBe(true);
          expect(walk.walkedM).toBeLessThan(
            1.15 * scenario.route.totalM + 3 * INATTENTION_M,
          );
        }),
        { numRuns: 3 },
      ),
  );
});
