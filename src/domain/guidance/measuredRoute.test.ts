import { ORIGIN, buildRoute, getPoint } from '../../../test/routeBuilders';
import { getRemainingWalk, getStepIndex, measureRoute } from './measuredRoute';

const cornerRoute = buildRoute([ORIGIN, getPoint(100, 0), getPoint(100, 100)]);

describe('measureRoute', () => {
  it('locates step ends by position when the step distances are wrong', () => {
    const steps = cornerRoute.steps.map(step => ({ ...step, distanceM: 0 }));

    const { stepEndsM } = measureRoute({ ...cornerRoute, steps });

    expect(stepEndsM.map(Math.round)).toEqual([100, 200]);
  });

  it('locates a step end between two points of the polyline', () => {
    const route = buildRoute([ORIGIN, getPoint(30, 0), getPoint(100, 0)]);

    const { stepEndsM } = measureRoute({
      ...route,
      polyline: [ORIGIN, getPoint(100, 0)],
    });

    expect(stepEndsM.map(Math.round)).toEqual([30, 100]);
  });

  it('locates a step end that the route has already passed once', () => {
    const route = buildRoute([
      ORIGIN,
      getPoint(100, 0),
      getPoint(40, 0),
      getPoint(40, 50),
    ]);

    expect(measureRoute(route).stepEndsM.map(Math.round)).toEqual([
      100, 160, 210,
    ]);
  });

  it('keeps the fields of the route', () => {
    const route = { ...cornerRoute, warnings: ['Use caution'] };

    expect(measureRoute(route)).toMatchObject(route);
  });
});

describe('getStepIndex', () => {
  it.each([
    [0, 0],
    [103.9, 0],
    [104.1, 1],
    [500, 1],
  ])('at %d m is %d when the turn is at 100 m', (progressM, expectedIndex) => {
    expect(getStepIndex(measureRoute(cornerRoute), progressM)).toBe(
      expectedIndex,
    );
  });

  it('reaches a last step of only 2 m', () => {
    const route = measureRoute(
      buildRoute([ORIGIN, getPoint(100, 0), getPoint(100, 2)]),
    );

    expect(getStepIndex(route, route.lengthM)).toBe(1);
  });
});

describe('getRemainingWalk', () => {
  const route = measureRoute({ ...cornerRoute, totalM: 220, durationS: 160 });

  it.each([null, 0])('equals the totals at a progress of %s', progressM => {
    expect(getRemainingWalk(route, progressM)).toEqual({
      distanceM: 220,
      durationS: 160,
    });
  });

  it('decreases in proportion to the progress', () => {
    expect(getRemainingWalk(route, 150)).toEqual({
      distanceM: expect.closeTo(55),
      durationS: expect.closeTo(40),
    });
  });

  it('is zero at the end', () => {
    expect(getRemainingWalk(route, route.lengthM)).toEqual({
      distanceM: 0,
      durationS: 0,
    });
  });

  it('is zero on a one-point route', () => {
    expect(getRemainingWalk(measureRoute(buildRoute([ORIGIN])), 0)).toEqual({
      distanceM: 0,
      durationS: 0,
    });
  });
});
