import {
  getAngleBetweenDeg,
  getWalkingCourseDeg,
  isStanding,
} from '../geo/direction';
import { getErrorMarginM } from '../geo/errorMargin';
import type { LocationFix } from '../geo/locationFix';
import type { PolylineMatch } from '../geo/polyline';

/** This many consecutive fixes must agree, so that noise changes no direction. */
const WINDOW_FIX_COUNT = 4;

/** With the lag of the window, the user has then walked about 20 m backwards. */
const MIN_BACKWARD_M = 15;
const MIN_FORWARD_M = 3;

/** Which way the user moves along the route. */
export interface TravelDirection {
  isBackward: boolean;
  /** Distances along the route of the latest fixes. */
  recentAlongM: number[];
  /** The farthest point in the current direction that a whole window has reached. */
  farthestAlongM: number;
}

export const INITIAL_TRAVEL_DIRECTION: TravelDirection = {
  isBackward: false,
  recentAlongM: [],
  farthestAlongM: 0,
};

export function updateTravelDirection(
  direction: TravelDirection,
  match: PolylineMatch,
  fix: LocationFix,
): TravelDirection {
  const recentAlongM = [...direction.recentAlongM, match.alongM].slice(
    -WINDOW_FIX_COUNT,
  );
  if (recentAlongM.length < WINDOW_FIX_COUNT) {
    return { ...direction, recentAlongM };
  }

  const { farthestAlongM } = direction;
  const minAlongM = Math.min(...recentAlongM);
  const maxAlongM = Math.max(...recentAlongM);
  const isBackward = direction.isBackward
    ? minAlongM - farthestAlongM < MIN_FORWARD_M
    : farthestAlongM - maxAlongM >=
        Math.max(MIN_BACKWARD_M, getErrorMarginM(fix)) &&
      mayBeMovingBackward(fix, match);

  return {
    isBackward,
    recentAlongM,
    farthestAlongM: isBackward
      ? Math.min(farthestAlongM, maxAlongM)
      : Math.max(farthestAlongM, minAlongM),
  };
}

/** The phone measures speed and course by the Doppler shift, which drift does not affect. */
function mayBeMovingBackward(
  fix: LocationFix,
  { bearingDeg }: PolylineMatch,
): boolean {
  const courseDeg = getWalkingCourseDeg(fix);

  return courseDeg === null
    ? !isStanding(fix)
    : getAngleBetweenDeg(bearingDeg, courseDeg) > 90;
}
