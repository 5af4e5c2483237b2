import type { Coordinates } from '../geo/coordinates';
import { getDistanceM } from '../geo/geo';
import type { MeasuredRoute } from './measuredRoute';

const ENTRY_DISTANCE_M = 80;
const EXIT_DISTANCE_M = 120;

/** Returns the distance along the rest of `route`, and from its end to `destination`. */
export function getWalkToPlaceM(
  route: MeasuredRoute,
  progressM: number,
  destination: Coordinates,
): number {
  const routeEnd = route.polyline.at(-1) ?? destination;

  return route.lengthM - progressM + getDistanceM(routeEnd, destination);
}

export function isNearPlace(toPlaceM: number, wasNear: boolean): boolean {
  return toPlaceM <= (wasNear ? EXIT_DISTANCE_M : ENTRY_DISTANCE_M);
}
