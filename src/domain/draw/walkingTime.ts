const WALKING_SPEED_MPS = 80 / 60;

export function estimateWalkDurationS(distanceM: number): number {
  return distanceM / WALKING_SPEED_MPS;
}
