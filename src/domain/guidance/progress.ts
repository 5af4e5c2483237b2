import { getErrorMarginM } from '../geo/errorMargin';
import type { LocationFix } from '../geo/locationFix';
import { selectMatch, type PolylineMatch } from '../geo/polyline';
import { STREET_WIDTH_M } from './deviation';
import { findOppositeMatch, resolveHairpin } from './hairpin';
import { getStepIndex, type MeasuredRoute } from './measuredRoute';
import {
  INITIAL_TRAVEL_DIRECTION,
  updateTravelDirection,
  type TravelDirection,
} from './travelDirection';

/** A larger change between two fixes is a shortcut or a gap in the fixes, not walking. */
const MAX_CONTINUOUS_PROGRESS_M = 50;

interface Progress {
  /** Distance along the polyline. */
  progressM: number;
  direction: TravelDirection;
}

export interface ProgressState extends Pick<Progress, 'direction'> {
  /** Null until a fix has been matched to the route. */
  progressM: number | null;
}

export const INITIAL_PROGRESS_STATE: ProgressState = {
  progressM: null,
  direction: INITIAL_TRAVEL_DIRECTION,
};

/**
 * Moves the progress to one of a fix's `matches`, which must not be empty. Where
 * several legs are near, it stays on the current one until another is clearly
 * nearer. The first fix goes to the earliest leg that it could be on.
 */
export function updateProgress(
  state: ProgressState,
  route: MeasuredRoute,
  matches: PolylineMatch[],
  fix: LocationFix,
): Progress {
  const errorMarginM = getErrorMarginM(fix);
  const { progressM } = state;
  if (progressM === null) {
    return startProgressAt(selectMatch(matches, 0, errorMarginM).alongM);
  }

  const isContinuous = ({ alongM }: PolylineMatch) =>
    Math.abs(alongM - progressM) <= MAX_CONTINUOUS_PROGRESS_M;
  const nearest = selectMatch(
    matches,
    progressM,
    errorMarginM + STREET_WIDTH_M,
  );
  if (!isContinuous(nearest)) {
    return startProgressAt(nearest.alongM);
  }

  const match = resolveHairpin(nearest, matches.filter(isContinuous), fix);
  const direction = updateTravelDirection(state.direction, match, fix);
  if (direction.isBackward) {
    // Where the route doubles back, moving backwards on one leg is more likely
    // to be moving forwards on the other.
    const oppositeMatch = findOppositeMatch(matches, match, errorMarginM);
    return oppositeMatch
      ? startProgressAt(oppositeMatch.alongM)
      : { progressM: match.alongM, direction };
  }

  // Noise does not return to an earlier step, so instructions do not flicker.
  const isOnEarlierStep =
    getStepIndex(route, match.alongM) < getStepIndex(route, progressM);

  return { progressM: isOnEarlierStep ? progressM : match.alongM, direction };
}

function startProgressAt(progressM: number): Progress {
  return { progressM, direction: INITIAL_TRAVEL_DIRECTION };
}
