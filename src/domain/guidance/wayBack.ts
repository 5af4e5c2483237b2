import { getErrorMarginM } from '../geo/errorMargin';
import { getDistanceM } from '../geo/geo';
import type { LocationFix } from '../geo/locationFix';
import { getPointAt, selectMatch, type PolylineMatch } from '../geo/polyline';
import type { MeasuredRoute } from './measuredRoute';

const MAX_RETRACE_RATIO = 2;

/**
 * Returns the distance along `route` at which a user who left it at `exitAtM` is
 * to rejoin it. Buildings may block the way to the nearest point, so the user
 * retraces their steps unless that is much farther.
 */
export function findRejoinPointM(
  route: MeasuredRoute,
  matches: PolylineMatch[],
  exitAtM: number | null,
  fix: LocationFix,
): number {
  const nearest = selectMatch(matches, exitAtM ?? 0, getErrorMarginM(fix));
  const shouldRetrace =
    exitAtM !== null &&
    getDistanceM(fix, getPointAt(route.segments, exitAtM)) <=
      MAX_RETRACE_RATIO * nearest.offsetM;

  return shouldRetrace ? exitAtM : nearest.alongM;
}
