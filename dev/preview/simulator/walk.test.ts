import { getDistanceM } from '../../../src/domain/geo/geo';
import { getOffset, movePoint } from './geometry';
import {
  advanceWalk,
  followPath,
  jumpToArrival,
  leaveRoute,
  START_DELAY_S,
  type Walk,
} from './walk';

const origin = { lat: 35.68, lng: 139.76 };
const corner = movePoint(origin, 0, 100);
const destination = movePoint(corner, 90, 100);

function buildWalk(overrides: Partial<Walk> = {}): Walk {
  return {
    position: origin,
    headingDeg: 0,
    path: [origin, corner, destination],
    nextPointIndex: 0,
    walkStatus: 'walking',
    startDelayS: 0,
    ...overrides,
  };
}

describe('advanceWalk', () => {
  it('moves by elapsedS times speedMps', () => {
    const walk = advanceWalk(buildWalk(), 4, 10);

    expect(getDistanceM(origin, walk.position)).toBeCloseTo(40, 1);
  });

  it('continues past a corner within one update', () => {
    const walk = advanceWalk(buildWalk(), 13, 10);

    expect(getDistanceM(walk.position, destination)).toBeCloseTo(70, 1);
  });

  it('sets the heading to the bearing of the current segment', () => {
    expect(advanceWalk(buildWalk(), 13, 10).headingDeg).toBeCloseTo(90, 1);
  });

  it('walks back around a corner', () => {
    const pastCorner = advanceWalk(buildWalk(), 13, 10);

    const walk = advanceWalk(
      { ...pastCorner, walkStatus: 'walkingBack' },
      5,
      10,
    );

    expect(getDistanceM(origin, walk.position)).toBeCloseTo(80, 1);
  });

  it('pauses at the destination', () => {
    expect(advanceWalk(buildWalk(), 60, 10)).toMatchObject({
      position: destination,
      walkStatus: 'paused',
    });
  });

  it.each(['paused', 'offRoute'] as const)(
    'does not move while %s',
    walkStatus => {
      expect(advanceWalk(buildWalk({ walkStatus }), 4, 10).position).toEqual(
        origin,
      );
    },
  );
});

describe('followPath', () => {
  const path = [origin, destination];

  it('starts moving only after START_DELAY_S', () => {
    const delayedWalk = advanceWalk(
      followPath(buildWalk(), path, true),
      START_DELAY_S,
      10,
    );

    const walk = advanceWalk(delayedWalk, 1, 10);

    expect(getDistanceM(origin, walk.position)).toBeCloseTo(10, 1);
  });

  it('pauses if shouldAutoStart is false', () => {
    expect(followPath(buildWalk(), path, false).walkStatus).toBe('paused');
  });

  it('follows a reroute even if shouldAutoStart is false', () => {
    expect(followPath(leaveRoute(buildWalk()), path, false).walkStatus).toBe(
      'walking',
    );
  });
});

describe('leaveRoute', () => {
  it('ends at least 60 m from both legs of a route that doubles back', () => {
    const north = movePoint(origin, 0, 1000);
    const path = [
      origin,
      north,
      movePoint(north, 90, 80),
      movePoint(origin, 90, 80),
    ];

    const walk = leaveRoute(
      buildWalk({ path, position: movePoint(origin, 0, 500) }),
    );

    expect(getOffset(origin, walk.position).eastM).toBeLessThanOrEqual(-60);
  });
});

describe('jumpToArrival', () => {
  it('moves to the last point of the path', () => {
    expect(jumpToArrival(buildWalk()).position).toEqual(destination);
  });
});
