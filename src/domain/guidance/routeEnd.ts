import { ARRIVAL_RADIUS_M, hasArrived } from './arrival';
import type { Coordinates } from '../geo/coordinates';
import { getErrorMarginM } from '../geo/errorMargin';
import { getDistanceM, isWithinLimit } from '../geo/geo';
import { isFixAccurate, type LocationFix } from '../geo/locationFix';
import type { ProgressState } from './progress';
import type { MeasuredRoute } from './measuredRoute';

const ENTRY_DISTANCE_M = 30;

/** The fix's error margin is added, so that drift indoors is not an exit. */
const EXIT_DISTANCE_M = 40;

/** With more of the route left, the user is on an earlier leg near the end. */
const MAX_REMAINING_ROUTE_M = 50;

/** Longer than walking `ENTRY_DISTANCE_M` takes, so arrival is then overdue. */
const ARRIVAL_TIMEOUT_MS = 45_000;

export interface RouteEndState {
  /** True while the user may confirm arrival manually. */
  isAtRouteEnd: boolean;
  /** When the user first reached the end of the current route. */
  routeEndReachedAtMs: number | null;
}

export const INITIAL_ROUTE_END_STATE: RouteEndState = {
  isAtRouteEnd: false,
  routeEndReachedAtMs: null,
};

/**
 * Detects that the route has taken the user as far as it can without automatic
 * arrival: routes end on a street, and the pin may be deep inside a building.
 */
export function updateRouteEnd(
  state: RouteEndState & ProgressState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
  nowMs: number,
): RouteEndState {
  const routeEnd = route.polyline.at(-1) ?? destination;
  const isOnEarlierLeg =
    state.progressM !== null &&
    route.lengthM - state.progressM > MAX_REMAINING_ROUTE_M;
  // Indoors, a fix at the pin may be too inaccurate for automatic arrival.
  const isAtPin = isWithinLimit(
    getDistanceM(fix, destination),
    ARRIVAL_RADIUS_M,
  );
  const hasReachedEnd =
    isAtPin || (!isOnEarlierLeg && isAtOrPastEnd(fix, routeEnd, destination));
  const routeEndReachedAtMs =
    state.routeEndReachedAtMs ?? (hasReachedEnd ? nowMs : null);
  if (routeEndReachedAtMs === null) {
    return INITIAL_ROUTE_END_STATE;
  }

  const detourM = getDetourM(fix, routeEnd, destination);
  if (state.isAtRouteEnd) {
    const isAtRouteEnd = detourM <= EXIT_DISTANCE_M + getErrorMarginM(fix);
    return { isAtRouteEnd, routeEndReachedAtMs };
  }

  const isArrivalExpected =
    !isAtPin &&
    hasArrived({ ...fix, ...routeEnd }, destination) &&
    nowMs - routeEndReachedAtMs < ARRIVAL_TIMEOUT_MS;
  const isAtRouteEnd =
    !isArrivalExpected && isWithinLimit(detourM, ENTRY_DISTANCE_M);
  return { isAtRouteEnd, routeEndReachedAtMs };
}

/** "Past" is between the end and the pin, as after a relaunch indoors. */
function isAtOrPastEnd(
  fix: LocationFix,
  routeEnd: Coordinates,
  destination: Coordinates,
): boolean {
  const gapM = getDistanceM(routeEnd, destination);
  const toRouteEndM = getDistanceM(fix, routeEnd);
  const isAtEnd = isWithinLimit(toRouteEndM, ENTRY_DISTANCE_M);
  const isPastEnd = toRouteEndM < gapM && getDistanceM(fix, destination) < gapM;

  return isFixAccurate(fix) && (isAtEnd || isPastEnd);
}

/**
 * Returns the one-way length of the detour to `position` on the way from `from`
 * to `to`: 0 on the line between them, and d at d metres beyond either end.
 */
function getDetourM(
  position: Coordinates,
  from: Coordinates,
  to: Coordinates,
): number {
  const viaPositionM =
    getDistanceM(from, position) + getDistanceM(position, to);

  return (viaPositionM - getDistanceM(from, to)) / 2;
}
