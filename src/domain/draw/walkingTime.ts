export const WALKING_SPEED_MPS = 80 / 60;

/** Ratios of a walking route's length to the straight-line distance. */
const TYPICAL_DETOUR_FACTOR = 1.3;
const UPPER_DETOUR_FACTOR = 1.4;

export function estimateWalkDurationS(straightLineM: number): number {
  return (straightLineM * TYPICAL_DETOUR_FACTOR) / WALKING_SPEED_MPS;
}

/** Returns a duration that few walks to a place within `radiusM` exceed. */
export function estimateUpperWalkDurationS(radiusM: number): number {
  return (radiusM * UPPER_DETOUR_FACTOR) / WALKING_SPEED_MPS;
}
