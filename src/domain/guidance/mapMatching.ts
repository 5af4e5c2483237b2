import { getAngleBetweenDeg, getWalkingCourseDeg } from '../geo/direction';
import { getErrorMarginM } from '../geo/errorMargin';
import type { LocationFix } from '../geo/locationFix';
import type { PolylineMatch, Segment } from '../geo/polyline';

const MAX_ALIGNED_ANGLE_DEG = 45;
const MIN_OPPOSITE_ANGLE_DEG = 135;

/**
 * Near a corner or a hairpin, only the course tells whether the user has turned
 * yet. Moves `match` to a part of the route that runs their way, if one is near.
 */
export function alignWithCourse(
  match: PolylineMatch,
  otherMatches: PolylineMatch[],
  segments: Segment[],
  fix: LocationFix,
): PolylineMatch {
  const courseDeg = getWalkingCourseDeg(fix);
  const isAligned = ({ bearingDeg }: PolylineMatch | Segment) =>
    courseDeg === null ||
    getAngleBetweenDeg(courseDeg, bearingDeg) <= MAX_ALIGNED_ANGLE_DEG;
  if (isAligned(match)) {
    return match;
  }

  const errorMarginM = getErrorMarginM(fix);
  const turn = segments.find(
    segment =>
      segment.startM >= match.alongM &&
      segment.startM <= match.alongM + errorMarginM &&
      isAligned(segment),
  );
  if (turn) {
    return { ...match, alongM: turn.startM, bearingDeg: turn.bearingDeg };
  }
  return (
    findOppositeMatch(otherMatches.filter(isAligned), match, errorMarginM) ??
    match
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
