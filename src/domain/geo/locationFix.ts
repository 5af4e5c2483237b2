import type { Coordinates } from './coordinates';

const MAX_FIX_AGE_MS = 30_000;
const MAX_FIX_ACCURACY_M = 100;

export interface LocationFix extends Coordinates {
  /** Radius of the horizontal uncertainty. */
  accuracyM: number;
  timestampMs: number;
  /** Direction of travel, clockwise from true north; null if unknown. */
  courseDeg: number | null;
  speedMps: number | null;
}

export function isFixAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}
