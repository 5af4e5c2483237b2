import type { Coordinates } from '../geo/coordinates';
import { getDistanceM } from '../geo/geo';
import type { MeasuredRoute } from './measuredRoute';
import type { ProgressState } from './progress';
import type { RouteEndState } from './routeEnd';

const ENTRY_DISTANCE_M = 80;
const EXIT_DISTANCE_M = 120;

/** Returns true if little is left to walk: along the route, and from its end to the place. */
export function isNearPlace(
  state: ProgressState & RouteEndState & { isNearPlace: boolean },
  route: MeasuredRoute,
  destination: Coordinates,
  position: Coordinates,
): boolean {
  const routeEnd = route.polyline.at(-1) ?? destination;
  const remainingM = state.isAtRouteEnd
    ? getDistanceM(position, destination)
    : route.lengthM -
      (state.progressM ?? 0) +
      getDistanceM(routeEnd, destination);

  return remainingM <= (state.isNearPlace ? EXIT_DISTANCE_M : ENTRY_DISTANCE_M);
}
