import type { Coordinates } from '../geo/coordinates';
import { getBearingDeg, getDistanceM, interpolatePoint } from '../geo/geo';
import { getPointAt } from '../geo/polyline';
import type { MeasuredRoute } from './measuredRoute';

/** Long enough to smooth kerbs and crossings, short enough to swing only near a corner. */
export const LOOK_AHEAD_M = 12;

/**
 * Returns the direction in which to follow `route` from `progressM`. The first
 * `errorMarginM` of the offset of `position` are ignored, so that drift does not
 * deflect the result. Near the route's end it leads on to `destination`.
 */
export function getRouteBearingDeg(
  route: MeasuredRoute,
  destination: Coordinates,
  progressM: number,
  position: Coordinates,
  errorMarginM: number,
): number {
  const routePoint = getPointAt(route.segments, progressM);
  const offsetM = getDistanceM(position, routePoint);
  const start =
    offsetM > errorMarginM
      ? interpolatePoint(position, routePoint, errorMarginM / offsetM)
      : routePoint;
  const targetM = progressM + LOOK_AHEAD_M;

  return getBearingDeg(
    start,
    targetM < route.lengthM ? getPointAt(route.segments, targetM) : destination,
  );
}
