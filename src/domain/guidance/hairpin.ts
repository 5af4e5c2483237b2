import { getAngleBetweenDeg, getWalkingCourseDeg } from '../geo/direction';
import { getErrorMarginM } from '../geo/errorMargin';
import type { LocationFix } from '../geo/locationFix';
import type { PolylineMatch } from '../geo/polyline';

const MAX_ALIGNED_ANGLE_DEG = 45;
const MIN_OPPOSITE_ANGLE_DEG = 135;

/**
 * The legs of a hairpin are nearer to each other than GPS is accurate, so the
 * course decides: one leg, the other, or crosswise the bend between them.
 */
export function resolveHairpin(
  match: PolylineMatch,
  matches: PolylineMatch[],
  fix: LocationFix,
): PolylineMatch {
  const courseDeg = getWalkingCourseDeg(fix);
  const opposite = findOppositeMatch(matches, match, getErrorMarginM(fix));
  if (courseDeg === null || opposite === undefined) {
    return match;
  }

  const alignedMatch = [match, opposite].find(
    ({ bearingDeg }) =>
      getAngleBetweenDeg(courseDeg, bearingDeg) <= MAX_ALIGNED_ANGLE_DEG,
  );
  return (
    alignedMatch ?? { ...match, alongM: (match.alongM + opposite.alongM) / 2 }
  );
}

/** Finds a match that runs against `current` and is about as near to the fix. */
export function findOppositeMatch(
  matches: PolylineMatch[],
  current: PolylineMatch,
  errorMarginM: number,
): PolylineMatch | undefined {
  return matches.find(
    ({ offsetM, bearingDeg }) =>
      offsetM <= current.offsetM + errorMarginM &&
      getAngleBetweenDeg(current.bearingDeg, bearingDeg) >=
        MIN_OPPOSITE_ANGLE_DEG,
  );
}
