import type { Coordinates } from './coordinates';

const EARTH_RADIUS_M = 6_371_000;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);

/** Larger than the floating-point error of any distance computed here. */
const DISTANCE_TOLERANCE_M = 0.001;

interface SegmentProjection {
  /** Position of the nearest point: 0 at the segment's start, 1 at its end. */
  fraction: number;
  /** Distance to the nearest point. */
  offsetM: number;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const deltaLngRad = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLngRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLngRad);

  return normalizeDegrees((Math.atan2(east, north) * 180) / Math.PI);
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  const deltaLng = normalizeSignedDegrees(end.lng - start.lng);

  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: normalizeSignedDegrees(start.lng + fraction * deltaLng),
  };
}

/** Returns `distanceM <= limitM`, regardless of floating-point error. */
export function isWithinLimit(distanceM: number, limitM: number): boolean {
  return distanceM <= limitM + DISTANCE_TOLERANCE_M;
}

/** Returns `distanceM >= limitM`, regardless of floating-point error. */
export function hasReachedLimit(distanceM: number, limitM: number): boolean {
  return distanceM >= limitM - DISTANCE_TOLERANCE_M;
}

/** Returns the length of a degree of longitude at `position`, in degrees of latitude. */
export function getLngScale(position: Coordinates): number {
  return Math.cos(toRadians(position.lat));
}

/**
 * Finds the point of a segment that is nearest to `position`. The earth is
 * treated as flat around `position`, which is accurate at walking distances.
 * A caller with many segments passes `lngScale`, which is costly to compute.
 */
export function projectOntoSegment(
  position: Coordinates,
  start: Coordinates,
  end: Coordinates,
  lngScale = getLngScale(position),
): SegmentProjection {
  // Both axes are in degrees of latitude, with `start` as the origin.
  const endX = normalizeSignedDegrees(end.lng - start.lng) * lngScale;
  const endY = end.lat - start.lat;
  const x = normalizeSignedDegrees(position.lng - start.lng) * lngScale;
  const y = position.lat - start.lat;

  const squaredLength = endX * endX + endY * endY;
  const lineFraction =
    squaredLength === 0 ? 0 : (x * endX + y * endY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, lineFraction));
  const offsetX = x - fraction * endX;
  const offsetY = y - fraction * endY;
  const offsetDeg = Math.sqrt(offsetX * offsetX + offsetY * offsetY);

  return { fraction, offsetM: offsetDeg * METERS_PER_DEGREE };
}
