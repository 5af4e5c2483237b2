import { isWithinLimit } from '../geo/geo';

/** A user on the opposite pavement is about this far from the polyline. */
export const STREET_WIDTH_M = 15;

const MAX_ON_ROUTE_OFFSET_M = 40;

/** The user rejoins this far inside the offset at which they strayed. */
const REJOIN_HYSTERESIS_M = 10;

/** Either of these tells a real change from an outlying fix. */
const CONFIRMATION_FIX_COUNT = 4;
const CONFIRMATION_DURATION_MS = 3000;

export interface DeviationState {
  /** Start of the current period beyond `MAX_ON_ROUTE_OFFSET_M`, which leads to a reroute. */
  offRouteSinceMs: number | null;
  /** What remains of the way to a route that starts at a distance, as it does indoors. */
  approachM: number;
  /** True while the user has clearly left the route. */
  hasStrayed: boolean;
  /** Consecutive fixes that contradict `hasStrayed`. */
  contraryFixCount: number;
}

export const INITIAL_DEVIATION_STATE: DeviationState = {
  offRouteSinceMs: null,
  approachM: 0,
  hasStrayed: false,
  contraryFixCount: 0,
};

export function isOnRoute(offsetM: number): boolean {
  return isWithinLimit(offsetM, MAX_ON_ROUTE_OFFSET_M);
}

/** Applies an accurate fix that is `offsetM` from the route. */
export function updateDeviation(
  state: DeviationState,
  offsetM: number,
  errorMarginM: number,
  nowMs: number,
): DeviationState {
  const approachM = Math.min(state.approachM, offsetM);
  const strayOffsetM =
    approachM + Math.min(STREET_WIDTH_M + errorMarginM, MAX_ON_ROUTE_OFFSET_M);
  const isContrary = state.hasStrayed
    ? offsetM <= strayOffsetM - REJOIN_HYSTERESIS_M
    : offsetM > strayOffsetM;
  const contraryFixCount = isContrary ? state.contraryFixCount + 1 : 0;
  const isConfirmed = contraryFixCount >= CONFIRMATION_FIX_COUNT;

  return {
    offRouteSinceMs: isOnRoute(offsetM)
      ? null
      : (state.offRouteSinceMs ?? nowMs),
    approachM,
    hasStrayed: isConfirmed ? !state.hasStrayed : state.hasStrayed,
    contraryFixCount: isConfirmed ? 0 : contraryFixCount,
  };
}

/**
 * Returns true if the fix received at `latestFixAtMs` suffices to invert
 * `hasStrayed`. A phone may report no further fix while the user stands.
 */
export function isChangeConfirmedByTime(
  state: DeviationState,
  latestFixAtMs: number,
  nowMs: number,
): boolean {
  const sinceMs = state.hasStrayed ? latestFixAtMs : state.offRouteSinceMs;

  return (
    state.contraryFixCount > 0 &&
    sinceMs !== null &&
    nowMs - sinceMs >= CONFIRMATION_DURATION_MS
  );
}
