import type { Coordinates } from '../geo/coordinates';
import { getErrorMarginM } from '../geo/errorMargin';
import { getDistanceM } from '../geo/geo';
import {
  isFixAccurate,
  isFixFresh,
  type LocationFix,
} from '../geo/locationFix';
import { findMatches, getMinOffsetM } from '../geo/polyline';
import {
  INITIAL_DEPARTURE_STATE,
  updateDeparture,
  type DepartureState,
} from './departure';
import {
  INITIAL_DEVIATION_STATE,
  isChangeConfirmedByTime,
  isOnRoute,
  updateDeviation,
  type DeviationState,
} from './deviation';
import { getWalkToPlaceM, isNearPlace } from './lastStretch';
import type { MeasuredRoute } from './measuredRoute';
import {
  INITIAL_PROGRESS_STATE,
  updateProgress,
  type ProgressState,
} from './progress';
import {
  isRerouteDue,
  type RerouteRequest,
  type RerouteStatus,
} from './reroute';
import {
  INITIAL_ROUTE_END_STATE,
  updateRouteEnd,
  type RouteEndState,
} from './routeEnd';
import { INITIAL_TRAVEL_DIRECTION } from './travelDirection';
import { findRejoinPointM } from './wayBack';

const SIGNAL_TIMEOUT_MS = 30_000;

export interface GuidanceState extends ProgressState, RouteEndState {
  departure: DepartureState;
  deviation: DeviationState;
  /** The position to display and to reroute from; not always the latest fix. */
  fix: LocationFix | null;
  isLatestFixInaccurate: boolean;
  /** When the latest fix was received, or the location watcher started. */
  awaitingFixSinceMs: number;
  isSignalWeak: boolean;
  /** False while the progress is unknown or may be out of date. */
  isLocated: boolean;
  /** The progress at the latest fix that was on the polyline, within its error margin. */
  exitAtM: number | null;
  isNearPlace: boolean;
  rerouteRequest: RerouteRequest | null;
}

export function createGuidanceState(nowMs: number): GuidanceState {
  return {
    ...INITIAL_PROGRESS_STATE,
    ...INITIAL_ROUTE_END_STATE,
    departure: INITIAL_DEPARTURE_STATE,
    deviation: INITIAL_DEVIATION_STATE,
    fix: null,
    isLatestFixInaccurate: false,
    awaitingFixSinceMs: nowMs,
    isSignalWeak: false,
    isLocated: false,
    exitAtM: null,
    isNearPlace: false,
    rerouteRequest: null,
  };
}

export function applyFix(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
  nowMs: number,
): GuidanceState {
  const displayedFix = selectFix(state.fix, fix, nowMs);
  const stateWithFix = {
    ...state,
    fix: displayedFix,
    isLatestFixInaccurate: !isFixAccurate(fix),
    awaitingFixSinceMs: nowMs,
    isSignalWeak: !isFixAccurate(fix),
    isLocated: state.isLocated && isFixAccurate(displayedFix),
  };

  return locateOnRoute(stateWithFix, route, destination, fix, nowMs);
}

/** Applies what depends on time alone. Returns `state` itself if nothing changes. */
export function applyTime(
  state: GuidanceState,
  route: MeasuredRoute,
  nowMs: number,
): GuidanceState {
  const { fix, deviation, isSignalWeak, awaitingFixSinceMs } = state;
  if (isSignalWeak) {
    return state;
  }
  if (nowMs - awaitingFixSinceMs >= SIGNAL_TIMEOUT_MS) {
    return { ...state, isSignalWeak: true };
  }
  if (fix && isChangeConfirmedByTime(deviation, awaitingFixSinceMs, nowMs)) {
    const confirmed = { ...deviation, hasStrayed: !deviation.hasStrayed };
    return matchFix({ ...state, deviation: confirmed }, route, fix, nowMs);
  }
  return state;
}

/** Starts on a route that was requested from about `state.fix`, by a draw or a reroute. */
export function applyNewRoute(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  nowMs: number,
): GuidanceState {
  const resetState = {
    ...recordRerouteStatus(state, 'succeeded'),
    ...INITIAL_PROGRESS_STATE,
    departure: INITIAL_DEPARTURE_STATE,
    // However far away the route starts, the user has not strayed from it.
    deviation: { ...INITIAL_DEVIATION_STATE, approachM: Infinity },
    exitAtM: null,
    // The user may have reached the end while the request was in flight.
    routeEndReachedAtMs: state.isAtRouteEnd ? state.routeEndReachedAtMs : null,
  };

  return state.fix
    ? locateOnRoute(resetState, route, destination, state.fix, nowMs)
    : resetState;
}

/** Restarts the timers: time without a watcher says nothing about the user. */
export function resumeGuidance(
  state: GuidanceState,
  nowMs: number,
): GuidanceState {
  return {
    ...state,
    deviation: {
      ...state.deviation,
      offRouteSinceMs: null,
      contraryFixCount: 0,
    },
    isLatestFixInaccurate: false,
    awaitingFixSinceMs: nowMs,
    isSignalWeak: false,
    isLocated:
      state.isLocated && state.fix !== null && isFixFresh(state.fix, nowMs),
  };
}

/** Returns the position from which to request a new route now; null if none is due. */
export function findRerouteOrigin(
  state: GuidanceState,
  nowMs: number,
): Coordinates | null {
  const { fix, deviation, rerouteRequest } = state;
  const isDue =
    fix !== null &&
    !state.isAtRouteEnd &&
    !state.isLatestFixInaccurate &&
    isRerouteDue(deviation.offRouteSinceMs, rerouteRequest, fix, nowMs);

  return isDue ? fix : null;
}

export function recordRerouteRequest(
  state: GuidanceState,
  origin: Coordinates,
  nowMs: number,
): GuidanceState {
  return {
    ...state,
    rerouteRequest: { sentAtMs: nowMs, origin, status: 'pending' },
  };
}

export function recordRerouteStatus(
  state: GuidanceState,
  status: RerouteStatus,
): GuidanceState {
  const { rerouteRequest } = state;

  return {
    ...state,
    rerouteRequest: rerouteRequest && { ...rerouteRequest, status },
  };
}

/** Prefers `latest`, unless it is inaccurate and `current` is accurate and fresh. */
function selectFix(
  current: LocationFix | null,
  latest: LocationFix,
  nowMs: number,
): LocationFix {
  const isCurrentUsable =
    current !== null && isFixAccurate(current) && isFixFresh(current, nowMs);

  return isCurrentUsable && !isFixAccurate(latest) ? current : latest;
}

/** Updates every field that depends on where `fix` is on `route`. */
function locateOnRoute(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
  nowMs: number,
): GuidanceState {
  // An inaccurate fix is evidence neither of progress nor of leaving the route.
  const matchedState = isFixAccurate(fix)
    ? matchFix(state, route, fix, nowMs)
    : state;
  const { isAtRouteEnd, routeEndReachedAtMs } = updateRouteEnd(
    matchedState,
    route,
    destination,
    fix,
    nowMs,
  );
  const { progressM } = matchedState;
  const toPlaceM = isAtRouteEnd
    ? getDistanceM(state.fix ?? fix, destination)
    : getWalkToPlaceM(route, progressM ?? 0, destination);

  return {
    ...matchedState,
    isAtRouteEnd,
    routeEndReachedAtMs,
    isNearPlace: isNearPlace(toPlaceM, state.isNearPlace),
  };
}

function matchFix(
  state: GuidanceState,
  route: MeasuredRoute,
  fix: LocationFix,
  nowMs: number,
): GuidanceState {
  const errorMarginM = getErrorMarginM(fix);
  const matches = findMatches(route.segments, fix);
  const offsetM = getMinOffsetM(matches);
  const deviation = updateDeviation(
    state.deviation,
    offsetM,
    errorMarginM,
    nowMs,
  );
  if (deviation.hasStrayed) {
    return {
      ...state,
      deviation,
      progressM: findRejoinPointM(route, matches, state.exitAtM, fix),
      direction: INITIAL_TRAVEL_DIRECTION,
      departure: INITIAL_DEPARTURE_STATE,
      isLocated: true,
    };
  }

  const nearMatches = matches.filter(match => isOnRoute(match.offsetM));
  if (nearMatches.length === 0) {
    const isApproaching = deviation.contraryFixCount === 0;
    return { ...state, deviation, isLocated: state.isLocated || isApproaching };
  }

  const { progressM, direction } = updateProgress(
    state,
    route,
    nearMatches,
    fix,
  );
  const departure = state.isLocated ? state.departure : INITIAL_DEPARTURE_STATE;
  return {
    ...state,
    deviation,
    progressM,
    direction,
    departure: updateDeparture(departure, progressM, fix),
    exitAtM: offsetM <= errorMarginM ? progressM : state.exitAtM,
    isLocated: true,
  };
}
