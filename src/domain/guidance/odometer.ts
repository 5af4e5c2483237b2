import { z } from 'zod';
import { WALKING_SPEED_MPS } from '../draw/walkingTime';
import { coordinatesSchema, type Coordinates } from '../geo/coordinates';
import { getErrorMarginM } from '../geo/errorMargin';
import { getDistanceM } from '../geo/geo';
import { isFixAccurate, type LocationFix } from '../geo/locationFix';
import { findMatches, selectMatch } from '../geo/polyline';
import type { MeasuredRoute } from './measuredRoute';

/** A movement counts once it exceeds the error margin by this much, so that drift adds nothing. */
const MIN_MOVEMENT_M = 20;

/** A lower average speed includes a pause, which is not walking time. */
const MIN_WALKING_SPEED_MPS = 0.7;
const MAX_WALKING_SPEED_MPS = 2.5;

/** What the user had walked on reaching `position` at `timestampMs`. */
export const odometerSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  position: coordinatesSchema,
  timestampMs: z.number(),
});

export type Odometer = z.infer<typeof odometerSchema>;

export function createOdometer(
  { lat, lng }: Coordinates,
  nowMs: number,
): Odometer {
  return {
    distanceM: 0,
    durationS: 0,
    position: { lat, lng },
    timestampMs: nowMs,
  };
}

/**
 * Adds the movement to `fix`. The user is taken to have followed `route` if the
 * time allows it, which covers gaps without fixes: a locked phone or a restart.
 */
export function advanceOdometer(
  odometer: Odometer,
  route: MeasuredRoute,
  fix: LocationFix,
  nowMs: number,
): Odometer {
  const straightLineM = getDistanceM(odometer.position, fix);
  if (
    !isFixAccurate(fix) ||
    straightLineM < MIN_MOVEMENT_M + getErrorMarginM(fix)
  ) {
    return odometer;
  }

  const elapsedS = Math.max(0, nowMs - odometer.timestampMs) / 1000;
  const viaRouteM = getDistanceViaRouteM(route, odometer.position, fix);
  const distanceM =
    viaRouteM <= elapsedS * MAX_WALKING_SPEED_MPS
      ? Math.max(viaRouteM, straightLineM)
      : straightLineM;
  const durationS =
    distanceM >= elapsedS * MIN_WALKING_SPEED_MPS
      ? elapsedS
      : distanceM / WALKING_SPEED_MPS;

  return {
    ...createOdometer(fix, nowMs),
    distanceM: odometer.distanceM + distanceM,
    durationS: odometer.durationS + durationS,
  };
}

function getDistanceViaRouteM(
  { segments }: MeasuredRoute,
  from: Coordinates,
  to: LocationFix,
): number {
  const toleranceM = getErrorMarginM(to);
  const start = selectMatch(findMatches(segments, from), 0, toleranceM);
  const end = selectMatch(findMatches(segments, to), start.alongM, toleranceM);

  return Math.hypot(end.alongM - start.alongM, end.offsetM - start.offsetM);
}
