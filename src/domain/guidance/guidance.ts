import type { Coordinates } from '../geo/coordinates';
import { getErrorMarginM } from '../geo/errorMargin';
import {
  isFixAccurate,
  isFixFresh,
  type LocationFix,
} from '../geo/locationFix';
import {
  INITIAL_OFF_ROUTE_STATE,
  isOnRoute,
  isRerouteDue,
  type OffRouteState,
} from './offRoute';
import { findMatches } from '../geo/polyline';
import {
  INITIAL_PROGRESS_STATE,
  updateProgress,
  type ProgressState,
} from './progress';
import {
  INITIAL_ROUTE_END_STATE,
  updateRouteEnd,
  type RouteEndState,
} from './routeEnd';
import type { MeasuredRoute } from './measuredRoute';

const SIGNAL_TIMEOUT_MS = 30_000;

export interface GuidanceState
  extends ProgressState, OffRouteState, RouteEndState {
  /** The position to display and to reroute from; not always the latest fix. */
  fix: LocationFix | null;
  isLatestFixInaccurate: boolean;
  /** When the latest fix was received, or the location watcher started. */
  awaitingFixSinceMs: number;
}

export function createGuidanceState(nowMs: number): GuidanceState {
  return {
    ...INITIAL_PROGRESS_STATE,
    ...INITIAL_OFF_ROUTE_STATE,
    ...INITIAL_ROUTE_END_STATE,
    fix: null,
    isLatestFixInaccurate: false,
    awaitingFixSinceMs: nowMs,
  };
}

export function applyFix(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
  nowMs: number,
): GuidanceState {
  const stateWithFix = {
    ...state,
    fix: selectFix(state.fix, fix, nowMs),
    isLatestFixInaccurate: !isFixAccurate(fix),
    awaitingFixSinceMs: nowMs,
  };

  return locateOnRoute(stateWithFix, route, destination, nowMs);
}

/** A request that fails needs no further call: it becomes due again by itself. */
export function recordRerouteRequest(
  state: GuidanceState,
  nowMs: number,
): GuidanceState {
  return { ...state, rerouteRequest: { sentAtMs: nowMs, origin: state.fix } };
}

/** Switches to the route that the latest reroute request returned. */
export function applyNewRoute(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  nowMs: number,
): GuidanceState {
  const resetState = {
    ...state,
    ...INITIAL_PROGRESS_STATE,
    // The user may have reached the end while the request was in flight.
    routeEndReachedAtMs: state.isAtRouteEnd ? state.routeEndReachedAtMs : null,
    offRouteSinceMs: null,
    rerouteOrigin: state.rerouteRequest?.origin ?? state.fix,
  };

  return locateOnRoute(resetState, route, destination, nowMs);
}

/** Restarts the timers: time without a watcher says nothing about the user. */
export function resumeGuidance(
  state: GuidanceState,
  nowMs: number,
): GuidanceState {
  return {
    ...state,
    offRouteSinceMs: null,
    isLatestFixInaccurate: false,
    awaitingFixSinceMs: nowMs,
  };
}

/** Returns true if a new route should be requested from `state.fix` now. */
export function shouldReroute(state: GuidanceState, nowMs: number): boolean {
  return (
    !state.isAtRouteEnd &&
    state.fix !== null &&
    isFixAccurate(state.fix) &&
    isRerouteDue(state, state.fix, nowMs)
  );
}

export function isSignalWeak(state: GuidanceState, nowMs: number): boolean {
  return (
    state.isLatestFixInaccurate ||
    nowMs - state.awaitingFixSinceMs >= SIGNAL_TIMEOUT_MS
  );
}

/** Prefers `latest`, unless it is inaccurate and `current` is still good. */
function selectFix(
  current: LocationFix | null,
  latest: LocationFix,
  nowMs: number,
): LocationFix {
  const isCurrentGood =
    current !== null && isFixAccurate(current) && isFixFresh(current, nowMs);

  return isCurrentGood && !isFixAccurate(latest) ? current : latest;
}

/** Updates every field that depends on where `state.fix` is on `route`. */
function locateOnRoute(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  nowMs: number,
): GuidanceState {
  const { fix } = state;
  if (fix === null) {
    return state;
  }

  // An inaccurate fix is evidence neither of progress nor of leaving the route.
  const matchedState = isFixAccurate(fix)
    ? matchFix(state, route, fix, nowMs)
    : state;

  return {
    ...matchedState,
    ...updateRouteEnd(matchedState, route, destination, fix, nowMs),
  };
}

function matchFix(
  state: GuidanceState,
  route: MeasuredRoute,
  fix: LocationFix,
  nowMs: number,
): GuidanceState {
  const matches = findMatches(route.segments, fix).filter(isOnRoute);
  if (matches.length === 0) {
    return { ...state, offRouteSinceMs: state.offRouteSinceMs ?? nowMs };
  }

  return {
    ...state,
    ...updateProgress(state, route, matches, getErrorMarginM(fix)),
    offRouteSinceMs: null,
  };
}
