import type { Coordinates } from './coordinates';
import {
  getBearingDeg,
  getDistanceM,
  getLngScale,
  interpolatePoint,
  projectOntoSegment,
} from './geo';

export interface Segment {
  start: Coordinates;
  end: Coordinates;
  /** Distance along the polyline at `start`. */
  startM: number;
  lengthM: number;
  bearingDeg: number;
}

/** A point of a polyline that a position may correspond to. */
export interface PolylineMatch {
  /** Distance along the polyline. */
  alongM: number;
  /** Distance from the position. */
  offsetM: number;
  /** Direction of the polyline at the point. */
  bearingDeg: number;
}

/** In ranking matches, 3 m along the polyline cost as much as 1 m of offset. */
const ALONG_DISTANCE_WEIGHT = 1 / 3;

/**
 * Skips repeated points. A polyline with only one distinct point yields one
 * zero-length segment, so that every position has a match.
 */
export function buildSegments(polyline: Coordinates[]): Segment[] {
  let startM = 0;
  const segments = polyline.map((start, index) => {
    const end = polyline[index + 1] ?? start;
    const lengthM = getDistanceM(start, end);
    const bearingDeg = getBearingDeg(start, end);
    const segment = { start, end, startM, lengthM, bearingDeg };
    startM += lengthM;
    return segment;
  });
  const nonZeroSegments = segments.filter(segment => segment.lengthM > 0);

  return nonZeroSegments.length > 0 ? nonZeroSegments : segments.slice(0, 1);
}

/** Returns the point at `alongM`, or the polyline's end for a larger value. */
export function getPointAt(segments: Segment[], alongM: number): Coordinates {
  const segment =
    segments.find(({ startM, lengthM }) => alongM <= startM + lengthM) ??
    segments.at(-1);
  if (segment === undefined) {
    throw new RangeError('segments must not be empty');
  }
  const { start, end, startM, lengthM } = segment;

  return alongM < startM + lengthM
    ? interpolatePoint(start, end, (alongM - startM) / lengthM)
    : end;
}

/**
 * Returns every local minimum of the distance from `position`: one match for
 * each time that the polyline approaches it and moves away again.
 */
export function findMatches(
  segments: Segment[],
  position: Coordinates,
): PolylineMatch[] {
  const matches: PolylineMatch[] = [];
  const lastSegment = segments.at(-1);
  const lngScale = getLngScale(position);
  let wasApproaching = true;

  for (const segment of segments) {
    const { start, end, startM, lengthM, bearingDeg } = segment;
    const { fraction, offsetM } = projectOntoSegment(
      position,
      start,
      end,
      lngScale,
    );
    // A segment approaches `position` up to `fraction` and moves away after it.
    const hasApproached = wasApproaching || fraction > 0;
    const isStillApproaching = fraction === 1 && segment !== lastSegment;
    if (hasApproached && !isStillApproaching) {
      const alongM = startM + fraction * lengthM;
      matches.push({ alongM, offsetM, bearingDeg });
    }
    wasApproaching = isStillApproaching;
  }
  return matches;
}

export function getMinOffsetM(matches: PolylineMatch[]): number {
  return matches.reduce(
    (minM, { offsetM }) => Math.min(minM, offsetM),
    Infinity,
  );
}

/**
 * Selects the match that best fits both the position and `expectedAlongM`,
 * among those whose offset exceeds the smallest by `toleranceM` at most.
 * `matches` must not be empty.
 */
export function selectMatch(
  matches: PolylineMatch[],
  expectedAlongM: number,
  toleranceM: number,
): PolylineMatch {
  const minOffsetM = getMinOffsetM(matches);
  const getCost = ({ alongM, offsetM }: PolylineMatch) =>
    offsetM + ALONG_DISTANCE_WEIGHT * Math.abs(alongM - expectedAlongM);

  return matches
    .filter(match => match.offsetM <= minOffsetM + toleranceM)
    .reduce((best, match) => (getCost(match) < getCost(best) ? match : best));
}
