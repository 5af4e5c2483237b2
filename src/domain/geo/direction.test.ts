import fc from 'fast-check';
import { ORIGIN, buildFix } from '../../../test/routeBuilders';
import {
  getClockPosition,
  getCompassPoint,
  getShortestRotationDeg,
  getWalkingCourseDeg,
} from './direction';
import { normalizeDegrees } from './geo';

describe('getShortestRotationDeg', () => {
  it.each([
    [358, 359, 1],
    [359, 1, 2],
    [1, 359, -2],
    [1079, 1, 2],
    [-1079, 359, -2],
  ])('from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
    expect(getShortestRotationDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it('reaches any angle from any other within half a turn', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer(), (fromDeg, toDeg) => {
        const rotationDeg = getShortestRotationDeg(fromDeg, toDeg);

        expect(Math.abs(rotationDeg)).toBeLessThanOrEqual(180);
        expect(normalizeDegrees(fromDeg + rotationDeg)).toBe(
          normalizeDegrees(toDeg),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getCompassPoint', () => {
  it.each([
    [22, 'north'],
    [23, 'northEast'],
    [90, 'east'],
    [135, 'southEast'],
    [180, 'south'],
    [225, 'southWest'],
    [-90, 'west'],
    [337, 'northWest'],
    [338, 'north'],
  ])('of %d° is %s', (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });
});

describe('getClockPosition', () => {
  it.each([
    [14, 12],
    [16, 1],
    [90, 3],
    [180, 6],
    [-90, 9],
    [344, 11],
    [346, 12],
  ])("of %d° is %d o'clock", (relativeBearingDeg, expectedPosition) => {
    expect(getClockPosition(relativeBearingDeg)).toBe(expectedPosition);
  });
});

describe('getWalkingCourseDeg', () => {
  it.each([
    [1.3, 90],
    [0.5, 90],
    [0.4, null],
    [null, null],
  ])('at a speed of %s m/s is %s', (speedMps, expectedDeg) => {
    expect(
      getWalkingCourseDeg(buildFix(ORIGIN, { courseDeg: 90, speedMps })),
    ).toBe(expectedDeg);
  });

  it('is null for an inaccurate fix', () => {
    const fix = buildFix(ORIGIN, {
      courseDeg: 90,
      speedMps: 1.3,
      accuracyM: 101,
    });

    expect(getWalkingCourseDeg(fix)).toBeNull();
  });
});
