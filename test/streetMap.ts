import {
  getDistanceToPathM,
  movePoint,
} from '../dev/preview/simulator/geometry';
import type { Coordinates } from '../src/domain/geo/coordinates';
import { getAngleBetweenDeg } from '../src/domain/geo/direction';
import { getBearingDeg, getDistanceM, toRadians } from '../src/domain/geo/geo';
import { buildSegments } from '../src/domain/geo/polyline';
import type { WalkingRoute } from '../src/domain/guidance/route';

const BLOCK_LENGTH_M = 50;
const MIN_SIDE_STREET_M = 30;
const SIDE_STREET_LENGTHS_M = [5, 15, 30, 60, 90, 120, 180, 300];

/** Streets that leave a junction at a smaller angle would be one street. */
const MIN_STREET_ANGLE_DEG = 40;

/** Crossroads this near are one open space, which a person steps across. */
const MAX_STEP_ACROSS_M = 2.5;

export interface Junction {
  position: Coordinates;
  neighbors: Junction[];
  /** The neighbor on the way to the route's end, which only the route server may read. */
  towardsEnd: Junction | null;
}

/**
 * Surrounds `route` with wrong ways to go: a crossroads at its start, at each of
 * its turns and at least every block. Returns the junction at its start.
 */
export function buildStreetMap(route: WalkingRoute): Junction {
  const segments = buildSegments(route.polyline);
  const start = createJunction(segments[0]!.start);
  const crossroads = [{ junction: start, bearingDeg: segments[0]!.bearingDeg }];
  let latest = start;

  for (const { start: segmentStart, lengthM, bearingDeg } of segments) {
    const blockCount = Math.max(1, Math.floor(lengthM / BLOCK_LENGTH_M));
    for (let index = 1; index <= blockCount; index++) {
      const junction = addNeighbor(
        latest,
        movePoint(segmentStart, bearingDeg, (lengthM * index) / blockCount),
      );
      const blockM = getDistanceM(
        crossroads.at(-1)!.junction.position,
        junction.position,
      );
      if (blockM >= BLOCK_LENGTH_M || isStepEnd(route, junction.position)) {
        crossroads.push({ junction, bearingDeg });
      }
      latest.towardsEnd = junction;
      latest = junction;
    }
  }

  for (const { junction, bearingDeg } of crossroads) {
    addSideStreets(route, junction, bearingDeg);
    junction.neighbors.push(
      ...crossroads
        .map(other => other.junction)
        .filter(other => canStepAcross(junction, other)),
    );
  }
  return start;
}

/** Returns the points from `junction` to the route's end. */
export function findPathToEnd(junction: Junction | null): Coordinates[] {
  return junction
    ? [junction.position, ...findPathToEnd(junction.towardsEnd)]
    : [];
}

/** Returns each point that is `distanceM` of walking from `from`, by way of `to`. */
export function findPointsAhead(
  from: Junction,
  to: Junction,
  distanceM: number,
): Coordinates[] {
  const remainingM = distanceM - getDistanceM(from.position, to.position);
  const onwardStreets = to.neighbors.filter(neighbor => neighbor !== from);

  return remainingM > 0 && onwardStreets.length > 0
    ? onwardStreets.flatMap(next => findPointsAhead(to, next, remainingM))
    : [
        movePoint(
          from.position,
          getBearingDeg(from.position, to.position),
          distanceM,
        ),
      ];
}

function createJunction(position: Coordinates): Junction {
  return { position, neighbors: [], towardsEnd: null };
}

function addNeighbor(junction: Junction, position: Coordinates): Junction {
  const neighbor = createJunction(position);
  neighbor.neighbors.push(junction);
  junction.neighbors.push(neighbor);
  return neighbor;
}

function addSideStreets(
  route: WalkingRoute,
  junction: Junction,
  arrivalBearingDeg: number,
): void {
  for (const turnDeg of [0, 90, 180, 270]) {
    const bearingDeg = arrivalBearingDeg + turnDeg;
    const isFree = junction.neighbors.every(
      ({ position }) =>
        getAngleBetweenDeg(
          getBearingDeg(junction.position, position),
          bearingDeg,
        ) >= MIN_STREET_ANGLE_DEG,
    );
    const end = findSideStreetEnd(route, junction.position, bearingDeg);
    if (isFree && end) {
      addNeighbor(junction, end).towardsEnd = junction;
    }
  }
}

/** A side street ends before it would run along or across the route without a junction. */
function findSideStreetEnd(
  { polyline }: WalkingRoute,
  start: Coordinates,
  bearingDeg: number,
): Coordinates | null {
  let end = null;
  for (const lengthM of SIDE_STREET_LENGTHS_M) {
    const point = movePoint(start, bearingDeg, lengthM);
    if (
      getDistanceToPathM(point, polyline) <
      lengthM * Math.sin(toRadians(MIN_STREET_ANGLE_DEG))
    ) {
      break;
    }
    end = lengthM >= MIN_SIDE_STREET_M ? point : null;
  }
  return end;
}

function canStepAcross(from: Junction, to: Junction): boolean {
  return (
    from !== to &&
    !from.neighbors.includes(to) &&
    getDistanceM(from.position, to.position) <= MAX_STEP_ACROSS_M
  );
}

function isStepEnd({ steps }: WalkingRoute, position: Coordinates): boolean {
  return steps.some(
    step => getDistanceM({ lat: step.endLat, lng: step.endLng }, position) < 1,
  );
}
