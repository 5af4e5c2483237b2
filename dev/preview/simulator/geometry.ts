import type { Coordinates } from '../../../src/domain/coordinates';
import { getDistanceM } from '../../../src/domain/geo';

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getMetersPerLngDegree({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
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
  const northM = distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const eastM = distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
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
  const distancesM = path.map((start, index) => {
    const segment = getOffset(start, path[index + 1] ?? start);
    const { eastM, northM } = getOffset(start, point);
    const squaredLength = segment.eastM ** 2 + segment.northM ** 2;
    const dotProduct = eastM * segment.eastM + northM * segment.northM;
    const fraction =
      dotProduct > 0 ? Math.min(1, dotProduct / squaredLength) : 0;
    return Math.hypot(
      eastM - fraction * segment.eastM,
      northM - fraction * segment.northM,
    );
  });
  return Math.min(...distancesM);
}
