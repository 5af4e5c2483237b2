import type { Coordinates } from '../geo/coordinates';
import { getDistanceM, hasReachedLimit, isWithinLimit } from '../geo/geo';
import type { LocationFix } from '../geo/locationFix';
import type { PolylineMatch } from '../geo/polyline';

const MAX_ON_ROUTE_OFFSET_M = 40;
const MIN_OFF_ROUTE_DURATION_MS = 10_000;
const MIN_REROUTE_INTERVAL_MS = 20_000;

/** A request from the same position would only return the same route. */
const MIN_REROUTE_MOVEMENT_M = 20;

export interface OffRouteState {
  /** Start of the current off-route period; null while on the route. */
  offRouteSinceMs: number | null;
  /** The latest reroute request, whatever its outcome. */
  rerouteRequest: { sentAtMs: number; origin: Coordinates | null } | null;
  /** Origin of the latest successful reroute. */
  rerouteOrigin: Coordinates | null;
}

export const INITIAL_OFF_ROUTE_STATE: OffRouteState = {
  offRouteSinceMs: null,
  rerouteRequest: null,
  rerouteOrigin: null,
};

export function isOnRoute(match: PolylineMatch): boolean {
  return isWithinLimit(match.offsetM, MAX_ON_ROUTE_OFFSET_M);
}

export function isRerouteDue(
  { offRouteSinceMs, rerouteRequest, rerouteOrigin }: OffRouteState,
  fix: LocationFix,
  nowMs: number,
): boolean {
  const hasStayedOffRoute =
    offRouteSinceMs !== null &&
    nowMs - offRouteSinceMs >= MIN_OFF_ROUTE_DURATION_MS;
  const hasIntervalElapsed =
    rerouteRequest === null ||
    nowMs - rerouteRequest.sentAtMs >= MIN_REROUTE_INTERVAL_MS;
  // A displacement within the accuracy radius may be drift, as it is indoors.
  const minMovementM = Math.max(MIN_REROUTE_MOVEMENT_M, fix.accuracyM);
  const hasMoved =
    rerouteOrigin === null ||
    hasReachedLimit(getDistanceM(rerouteOrigin, fix), minMovementM);

  return hasStayedOffRoute && hasIntervalElapsed && hasMoved;
}
