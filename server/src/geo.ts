const EARTH_RADIUS_M = 6_371_008.8;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Circle {
  center: Coordinates;
  radiusM: number;
}

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Wraps `degrees`, which is at least -540, into the range [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isInCircle(point: Coordinates, circle: Circle): boolean {
  return getDistanceM(circle.center, point) <= circle.radiusM;
}

/** Moves `origin` on a local plane, which is accurate at walking distances. */
export function offsetCoordinates(
  origin: Coordinates,
  northM: number,
  eastM: number,
): Coordinates {
  const lat = origin.lat + toDegrees(northM / EARTH_RADIUS_M);
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  return {
    lat: Math.max(-90, Math.min(90, lat)),
    lng: wrapLongitude(origin.lng + (toDegrees(eastM / parallelRadiusM) % 360)),
  };
}

/** Returns a point that is uniformly distributed over the area of `circle`. */
export function pickPointInCircle(
  circle: Circle,
  random: () => number,
): Coordinates {
  const distanceM = circle.radiusM * Math.sqrt(random());
  const angle = 2 * Math.PI * random();
  return offsetCoordinates(
    circle.center,
    distanceM * Math.cos(angle),
    distanceM * Math.sin(angle),
  );
}
