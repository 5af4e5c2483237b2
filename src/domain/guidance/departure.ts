import type { LocationFix } from '../geo/locationFix';

const MIN_DEPARTURE_M = 15;

/**
 * "Left" and "right" mean nothing until the user walks along the route, so
 * guidance starts with a departure each time that they join it.
 */
export interface DepartureState {
  /** Lowest progress since the user joined the route. */
  joinedAtM: number | null;
  hasDeparted: boolean;
}

export const INITIAL_DEPARTURE_STATE: DepartureState = {
  joinedAtM: null,
  hasDeparted: false,
};

export function updateDeparture(
  state: DepartureState,
  progressM: number,
  fix: LocationFix,
): DepartureState {
  const joinedAtM = Math.min(state.joinedAtM ?? progressM, progressM);
  const departureM = Math.max(MIN_DEPARTURE_M, fix.accuracyM);

  return {
    joinedAtM,
    hasDeparted: state.hasDeparted || progressM - joinedAtM >= departureM,
  };
}
