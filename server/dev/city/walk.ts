import {
  getDistanceM,
  offsetCoordinates,
  wrapLongitude,
  type Coordinates,
} from '../../src/geo.js';
import {
  createRandom,
  getCyclicItem,
  pickInteger,
  type Random,
} from '../random.js';
import type { Axis } from './streets.js';

const MIN_LEG_M = 50;

/** A straight part of a walk. Consecutive legs meet at a right angle. */
export interface Leg {
  start: Coordinates;
  end: Coordinates;
  axis: Axis;
  /** 0, 90, 180 or 270. */
  bearingDeg: number;
}

/** Splits the signed `offsetM` into `count` parts, with a detour if it is too short to split. */
function splitOffset(offsetM: number, count: number, random: Random): number[] {
  if (Math.abs(offsetM) < 2 * MIN_LEG_M) {
    const detourM = offsetM < 0 ? MIN_LEG_M : -MIN_LEG_M;
    return [detourM, offsetM - detourM];
  }
  const weights = Array.from({ length: count }, () => 1 + random());
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map(weight => (offsetM * weight) / totalWeight);
}

/**
 * Plans a walk with 3 to 6 turns. Its last leg is on an east-west street, where
 * every place has its address.
 */
export function planWalk(origin: Coordinates, destination: Coordinates): Leg[] {
  const random = createRandom(JSON.stringify([origin, destination]));
  const corner = { lat: destination.lat, lng: origin.lng };
  const northM =
    Math.sign(destination.lat - origin.lat) * getDistanceM(origin, corner);
  const eastM =
    Math.sign(wrapLongitude(destination.lng - origin.lng)) *
    getDistanceM(corner, destination);

  const fitsMoreLegs =
    Math.min(Math.abs(northM), Math.abs(eastM)) >= 4 * MIN_LEG_M;
  const legCount = fitsMoreLegs ? pickInteger(random, 4, 7) : 4;
  const offsetsM = {
    northSouth: splitOffset(northM, Math.floor(legCount / 2), random),
    eastWest: splitOffset(eastM, Math.ceil(legCount / 2), random),
  };

  const legs: Leg[] = [];
  for (let index = 0; index < legCount; index++) {
    const start = legs.at(-1)?.end ?? origin;
    const axis = (legCount - index) % 2 === 1 ? 'eastWest' : 'northSouth';
    const offsetM = getCyclicItem(offsetsM[axis], Math.floor(index / 2));
    const end =
      axis === 'eastWest'
        ? offsetCoordinates(start, 0, offsetM)
        : offsetCoordinates(start, offsetM, 0);
    legs.push({
      start,
      end: index === legCount - 1 ? destination : end,
      axis,
      bearingDeg: (axis === 'eastWest' ? 90 : 0) + (offsetM < 0 ? 180 : 0),
    });
  }
  return legs;
}
