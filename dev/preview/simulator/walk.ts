import type { Coordinates } from '../../../src/domain/geo/coordinates';
import { getBearingDeg, getDistanceM } from '../../../src/domain/geo/geo';
import { getDistanceToPathM, movePoint } from './geometry';

export const WALKING_SPEED_MPS = 1.4;
export const START_DELAY_S = 2;
const OFF_ROUTE_DISTANCE_M = 65;
const SEARCH_STEP_M = 10;
const SEARCH_STEP_DEG = 15;

export interface Walk {
  position: Coordinates;
  headingDeg: number;
  /** The latest route's polyline, followed by the destination pin. */
  path: Coordinates[];
  /** Index of the first point of `path` that has not been reached. */
  nextPointIndex: number;
  /** 'offRoute' is stationary until the next route arrives. */
  walkStatus: 'paused' | 'walking' | 'walkingBack' | 'offRoute';
  /** Remaining time before movement starts. */
  startDelayS: number;
}

export function getRemainingPath(walk: Walk): Coordinates[] {
  return [walk.position, ...walk.path.slice(walk.nextPointIndex)];
}

export function isUnderway({ walkStatus }: Walk): boolean {
  return walkStatus === 'walking' || walkStatus === 'walkingBack';
}

export function isMoving(walk: Walk): boolean {
  return isUnderway(walk) && walk.startDelayS === 0;
}

/** Replaces the path. The walk starts if `shouldAutoStart` is set or if it awaited a reroute. */
export function followPath(
  walk: Walk,
  path: Coordinates[],
  shouldAutoStart: boolean,
): Walk {
  const shouldStart = shouldAutoStart || walk.walkStatus === 'offRoute';
  return {
    ...walk,
    path,
    nextPointIndex: 0,
    walkStatus: shouldStart ? 'walking' : 'paused',
    startDelayS: shouldStart ? START_DELAY_S : 0,
  };
}

export function advanceWalk(
  walk: Walk,
  elapsedS: number,
  speedMps: number,
): Walk {
  if (!isUnderway(walk)) {
    return walk;
  }
  if (walk.startDelayS > 0) {
    return { ...walk, startDelayS: Math.max(0, walk.startDelayS - elapsedS) };
  }
  const move = walk.walkStatus === 'walking' ? moveAlongPath : moveBack;
  return move(walk, elapsedS * speedMps);
}

function moveBack(walk: Walk, distanceM: number): Walk {
  return reversePath(moveAlongPath(reversePath(walk), distanceM));
}

function reversePath(walk: Walk): Walk {
  return {
    ...walk,
    path: [...walk.path].reverse(),
    nextPointIndex: walk.path.length - walk.nextPointIndex,
  };
}

export function moveAlongPath(walk: Walk, distanceM: number): Walk {
  const nextPoint = walk.path[walk.nextPointIndex];
  if (!nextPoint) {
    return { ...walk, walkStatus: 'paused' };
  }
  const segmentM = getDistanceM(walk.position, nextPoint);
  if (distanceM >= segmentM) {
    return moveAlongPath(
      { ...walk, position: nextPoint, nextPointIndex: walk.nextPointIndex + 1 },
      distanceM - segmentM,
    );
  }
  const headingDeg = getBearingDeg(walk.position, nextPoint);
  return {
    ...walk,
    headingDeg,
    position: movePoint(walk.position, headingDeg, distanceM),
  };
}

/** Moves to a nearby point that is at least OFF_ROUTE_DISTANCE_M from every segment. */
export function leaveRoute(walk: Walk): Walk {
  for (let radiusM = SEARCH_STEP_M; ; radiusM += SEARCH_STEP_M) {
    for (let headingDeg = 0; headingDeg < 360; headingDeg += SEARCH_STEP_DEG) {
      const position = movePoint(walk.position, headingDeg, radiusM);
      if (getDistanceToPathM(position, walk.path) >= OFF_ROUTE_DISTANCE_M) {
        return { ...walk, position, headingDeg, walkStatus: 'offRoute' };
      }
    }
  }
}

export function jumpToArrival(walk: Walk): Walk {
  return {
    ...walk,
    position: walk.path.at(-1) ?? walk.position,
    nextPointIndex: walk.path.length,
    walkStatus: 'paused',
  };
}
