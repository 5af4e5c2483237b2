import fc from 'fast-check';
import { ORIGIN, getPoint } from '../../../test/routeBuilders';
import {
  getBearingDeg,
  getDistanceM,
  normalizeDegrees,
  normalizeSignedDegrees,
  projectOntoSegment,
} from './geo';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

const WEST_OF_ANTIMERIDIAN = { lat: 0, lng: 179.9995 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lng: -179.9995 };

describe('getDistanceM', () => {
  it.each([
    ['a degree of latitude', { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111_195],
    [
      '0.01° of longitude at 60° north',
      { lat: 60, lng: 0 },
      { lat: 60, lng: 0.01 },
      556,
    ],
    ['antipodal points', { lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 20_015_087],
    [
      'across the antimeridian',
      WEST_OF_ANTIMERIDIAN,
      EAST_OF_ANTIMERIDIAN,
      111,
    ],
  ])('measures %s', (_, from, to, expectedM) => {
    expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });

  it('is symmetric for any two positions', () => {
    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(getDistanceM(to, from));
      }),
    );
  });
});

describe('getBearingDeg', () => {
  it.each([
    [100, 0, 0],
    [100, 100, 45],
    [0, 100, 90],
    [-100, 0, 180],
    [0, -100, 270],
  ])(
    'gives %d m north and %d m east a bearing of %d°',
    (northM, eastM, expectedDeg) => {
      expect(getBearingDeg(ORIGIN, getPoint(northM, eastM))).toBeCloseTo(
        expectedDeg,
      );
    },
  );

  it('points east across the antimeridian', () => {
    expect(
      getBearingDeg(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN),
    ).toBeCloseTo(90);
  });

  it('is in [0, 360) for any two positions', () => {
    fc.assert(
      fc.property(positionArbitrary, positionArbitrary, (from, to) => {
        expect(getBearingDeg(from, to)).toBeGreaterThanOrEqual(0);
        expect(getBearingDeg(from, to)).toBeLessThan(360);
      }),
    );
  });
});

describe('angle normalization', () => {
  it.each([
    [360, 0],
    [-360, 0],
    [-1, 359],
    [1085, 5],
    [-1e-15, 0],
  ])('maps %d° to an unsigned %d°', (angleDeg, expectedDeg) => {
    expect(normalizeDegrees(angleDeg)).toBe(expectedDeg);
  });

  it.each([
    [179, 179],
    [180, -180],
    [-180, -180],
    [-181, 179],
  ])('maps %d° to a signed %d°', (angleDeg, expectedDeg) => {
    expect(normalizeSignedDegrees(angleDeg)).toBe(expectedDeg);
  });
});

describe('projectOntoSegment', () => {
  it.each([
    ['beside the segment', getPoint(25, 10), 0.25, 10],
    ['before the start', getPoint(-30, 40), 0, 50],
    ['past the end', getPoint(120, 0), 1, 20],
  ])('projects a position %s', (_, position, fraction, offsetM) => {
    expect(projectOntoSegment(position, ORIGIN, getPoint(100, 0))).toEqual({
      fraction: expect.closeTo(fraction),
      offsetM: expect.closeTo(offsetM),
    });
  });

  it('treats a zero-length segment as a point', () => {
    expect(projectOntoSegment(getPoint(30, 40), ORIGIN, ORIGIN)).toEqual({
      fraction: 0,
      offsetM: expect.closeTo(50),
    });
  });

  it('projects onto a segment that crosses the antimeridian', () => {
    const position = getPoint(10, 0, { lat: 0, lng: 180 });

    expect(
      projectOntoSegment(position, WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN),
    ).toEqual({
      fraction: expect.closeTo(0.5),
      offsetM: expect.closeTo(10),
    });
  });
});
