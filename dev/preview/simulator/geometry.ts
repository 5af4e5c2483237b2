import type { Coordinates } from '../../../src/domain/geo/coordinates';
import {
  getDistanceM,
  METERS_PER_DEGREE,
  projectOntoSegment,
  toRadians,
} from '../../../src/domain/geo/geo';

function getMetersPerLngDegree({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Projects `point` onto a plane around `origin`, which is accurate at walking distances. */
export function getOffset(origin: Coordinates, point: Coordinates) {
  return {
    eastM: (point.lng - origin.lng) * getMetersPerLngDegree(origin),
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function movePoint(
  origin: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const northM = distanceM * Math.cos(toRadians(bearingDeg));
  const eastM = distanceM * Math.sin(toRadians(bearingDeg));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / getMetersPerLngDegree(origin),
  };
}

export function getPathLengthM(path: Coordinates[]): number {
  return path.reduce(
    (totalM, point, index) =>
      totalM + getDistanceM(point, path[index + 1] ?? point),
    0,
  );
}

export function getDistanceToPathM(
  point: Coordinates,
  path: Coordinates[],
): number {
  const distancesM = path.map(
    (start, index) =>
      projectOntoSegment(point, start, path[index + 1] ?? start).offsetM,
  );
  return Math.min(...distancesM);
}
