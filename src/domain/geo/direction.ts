import { normalizeDegrees, normalizeSignedDegrees } from './geo';
import { isFixAccurate, type LocationFix } from './locationFix';

/** Below this speed, the GPS course is mostly noise. */
const MIN_WALKING_SPEED_MPS = 0.5;

const CLOCK_POSITION_COUNT = 12;

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

type RelativeDirection = (typeof RELATIVE_DIRECTIONS)[number];
type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns a rotation in [-180, 180), positive clockwise, for any two angles. */
export function getShortestRotationDeg(fromDeg: number, toDeg: number): number {
  return normalizeSignedDegrees(toDeg - fromDeg);
}

/** Returns an angle in [0, 180]. */
export function getAngleBetweenDeg(
  firstDeg: number,
  secondDeg: number,
): number {
  return Math.abs(getShortestRotationDeg(firstDeg, secondDeg));
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const index = getSectorIndex(bearingDeg, COMPASS_POINTS.length);

  return COMPASS_POINTS[index] ?? 'north';
}

export function getRelativeDirection(
  relativeBearingDeg: number,
): RelativeDirection {
  const index = getSectorIndex(relativeBearingDeg, RELATIVE_DIRECTIONS.length);

  return RELATIVE_DIRECTIONS[index] ?? 'ahead';
}

/** Returns 1 to 12, where 12 is straight ahead and 3 is to the right. */
export function getClockPosition(relativeBearingDeg: number): number {
  const index = getSectorIndex(relativeBearingDeg, CLOCK_POSITION_COUNT);

  return index === 0 ? CLOCK_POSITION_COUNT : index;
}

/** Returns the GPS course, or null unless `fix` shows that the user is moving. */
export function getWalkingCourseDeg(fix: LocationFix): number | null {
  const isMoving =
    isFixAccurate(fix) && (fix.speedMps ?? 0) >= MIN_WALKING_SPEED_MPS;

  return isMoving ? fix.courseDeg : null;
}

/** Returns false if the speed is unknown. */
export function isStanding({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps < MIN_WALKING_SPEED_MPS;
}

/** Divides the circle into equal sectors, with sector 0 centred on 0 degrees. */
function getSectorIndex(angleDeg: number, sectorCount: number): number {
  const sectorDeg = 360 / sectorCount;

  return Math.round(normalizeDegrees(angleDeg) / sectorDeg) % sectorCount;
}
