import type { Coordinates } from '../geo/coordinates';
import { getDistanceM, hasReachedLimit } from '../geo/geo';
import type { LocationFix } from '../geo/locationFix';

const MIN_OFF_ROUTE_DURATION_MS = 10_000;
const MIN_REROUTE_INTERVAL_MS = 20_000;

/** A request from the same position would only get the same response. */
const MIN_REROUTE_MOVEMENT_M = 20;

export type RerouteStatus = 'pending' | 'succeeded' | 'noRoute' | 'failed';

export interface RerouteRequest {
  sentAtMs: number;
  origin: Coordinates;
  status: RerouteStatus;
}

export function isRerouteDue(
  offRouteSinceMs: number | null,
  latestRequest: RerouteRequest | null,
  fix: LocationFix,
  nowMs: number,
): boolean {
  const hasStayedOffRoute =
    offRouteSinceMs !== null &&
    nowMs - offRouteSinceMs >= MIN_OFF_ROUTE_DURATION_MS;

  return (
    hasStayedOffRoute &&
    (latestRequest === null || canRepeatRequest(latestRequest, fix, nowMs))
  );
}

function canRepeatRequest(
  { sentAtMs, origin, status }: RerouteRequest,
  fix: LocationFix,
  nowMs: number,
): boolean {
  const hasResponse = status === 'succeeded' || status === 'noRoute';
  // A displacement within the accuracy radius may be drift, as it is indoors.
  const minMovementM = Math.max(MIN_REROUTE_MOVEMENT_M, fix.accuracyM);
  const hasMoved = hasReachedLimit(getDistanceM(origin, fix), minMovementM);

  return (
    nowMs - sentAtMs >= MIN_REROUTE_INTERVAL_MS && (hasMoved || !hasResponse)
  );
}
