import { getShortestRotationDeg } from '../geo/direction';
import { selectMatch, type PolylineMatch } from '../geo/polyline';
import { getStepIndex, type MeasuredRoute } from './measuredRoute';

/** A user on the opposite pavement is about this far from the polyline. */
const STREET_WIDTH_M = 15;

/** Moving back this far, beyond the error margin, is not GPS jitter. */
const MIN_BACKTRACK_M = 15;

const MIN_OPPOSITE_ANGLE_DEG = 135;

export interface ProgressState {
  /** Distance along the polyline; null until a fix has been on the route. */
  progressM: number | null;
  /** Highest `progressM` since the last backtrack. */
  peakProgressM: number;
}

export const INITIAL_PROGRESS_STATE: ProgressState = {
  progressM: null,
  peakProgressM: 0,
};

/**
 * Moves the progress to one of a fix's `matches`, which must not be empty. Where
 * several legs are near, it stays on the current one until another is clearly
 * nearer. The first fix goes to the earliest leg that it could be on.
 */
export function updateProgress(
  { progressM, peakProgressM }: ProgressState,
  route: MeasuredRoute,
  matches: PolylineMatch[],
  errorMarginM: number,
): ProgressState {
  if (progressM === null) {
    return startProgressAt(selectMatch(matches, 0, errorMarginM));
  }

  const match = selectMatch(matches, progressM, errorMarginM + STREET_WIDTH_M);

  const isBacktrack =
    peakProgressM - match.alongM > errorMarginM + MIN_BACKTRACK_M;
  if (isBacktrack) {
    // Where the route doubles back, moving backwards on one leg is more likely
    // to be moving forwards on the other.
    return startProgressAt(
      findOppositeMatch(matches, match, errorMarginM) ?? match,
    );
  }

  // Only a backtrack returns to an earlier step, so instructions do not flicker.
  const isOnEarlierStep =
    getStepIndex(route, match.alongM) < getStepIndex(route, progressM);

  return {
    progressM: isOnEarlierStep ? progressM : match.alongM,
    peakProgressM: Math.max(peakProgressM, match.alongM),
  };
}

function startProgressAt({ alongM }: PolylineMatch): ProgressState {
  return { progressM: alongM, peakProgressM: alongM };
}

/** Finds a match that runs against `current` and is about as near to the fix. */
function findOppositeMatch(
  matches: PolylineMatch[],
  current: PolylineMatch,
  errorMarginM: number,
): PolylineMatch | undefined {
  return matches.find(
    ({ offsetM, bearingDeg }) =>
      offsetM <= current.offsetM + errorMarginM &&
      Math.abs(getShortestRotationDeg(current.bearingDeg, bearingDeg)) >=
        MIN_OPPOSITE_ANGLE_DEG,
  );
}
