import fc from 'fast-check';
import { ORIGIN, getPoint } from '../../../test/routeBuilders';
import { getDistanceM, projectOntoSegment } from './geo';
import { buildSegments, findMatches } from './polyline';

fc.configureGlobal({ seed: 1, numRuns: 200 });

/** A coarse grid makes repeated points and overlapping segments common. */
const gridDistanceArbitrary = fc
  .integer({ min: -3, max: 3 })
  .map(index => index * 50);
const offsetArbitrary = fc.tuple(gridDistanceArbitrary, gridDistanceArbitrary);
const offsetsArbitrary = fc.array(offsetArbitrary, {
  minLength: 1,
  maxLength: 10,
});
const originArbitrary = fc.record({
  lat: fc.integer({ min: -70, max: 70 }),
  lng: fc.constantFrom(-180, -73, 0, 179.9995),
});

type Offset = [northM: number, eastM: number];

function getMinOffsetM(offsets: Offset[], position: Offset, origin = ORIGIN) {
  const segments = buildSegments(
    offsets.map(offset => getPoint(...offset, origin)),
  );
  const matches = findMatches(segments, getPoint(...position, origin));

  return Math.min(...matches.map(match => match.offsetM));
}

describe('buildSegments', () => {
  it('skips repeated points', () => {
    const corner = getPoint(100, 0);

    const segments = buildSegments([
      ORIGIN,
      ORIGIN,
      corner,
      corner,
      getPoint(100, 50),
    ]);

    expect(segments).toMatchObject([
      { startM: 0, lengthM: expect.closeTo(100) },
      { startM: expect.closeTo(100), lengthM: expect.closeTo(50) },
    ]);
  });
});

describe('findMatches', () => {
  it('finds one match on a straight line of many points', () => {
    const segments = buildSegments(
      [0, 10, 20, 30, 40].map(northM => getPoint(northM, 0)),
    );

    expect(findMatches(segments, getPoint(25, 15))).toMatchObject([
      { alongM: expect.closeTo(25), offsetM: expect.closeTo(15) },
    ]);
  });

  it('finds a match on each leg inside a corner', () => {
    const segments = buildSegments([
      ORIGIN,
      getPoint(100, 0),
      getPoint(100, 100),
    ]);

    expect(findMatches(segments, getPoint(90, 20))).toMatchObject([
      { alongM: expect.closeTo(90) },
      { alongM: expect.closeTo(120) },
    ]);
  });

  it('matches any position to a one-point polyline at the haversine distance', () => {
    fc.assert(
      fc.property(originArbitrary, offsetArbitrary, (origin, offset) => {
        const position = getPoint(...offset, origin);

        expect(findMatches(buildSegments([origin]), position)).toMatchObject([
          {
            alongM: 0,
            offsetM: expect.closeTo(getDistanceM(origin, position), 1),
          },
        ]);
      }),
    );
  });

  it('includes the nearest point of any polyline', () => {
    fc.assert(
      fc.property(offsetsArbitrary, offsetArbitrary, (offsets, position) => {
        const segments = buildSegments(
          offsets.map(offset => getPoint(...offset)),
        );
        const segmentOffsetsM = segments.map(
          ({ start, end }) =>
            projectOntoSegment(getPoint(...position), start, end).offsetM,
        );

        expect(getMinOffsetM(offsets, position)).toBeCloseTo(
          Math.min(...segmentOffsetsM),
        );
      }),
    );
  });

  it('finds the same offset anywhere, including on the antimeridian', () => {
    fc.assert(
      fc.property(
        offsetsArbitrary,
        offsetArbitrary,
        originArbitrary,
        (offsets, position, origin) => {
          expect(getMinOffsetM(offsets, position, origin)).toBeCloseTo(
            getMinOffsetM(offsets, position),
            1,
          );
        },
      ),
    );
  });
});
