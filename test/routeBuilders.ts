import type { Coordinates } from '../src/domain/geo/coordinates';
import { getShortestRotationDeg } from '../src/domain/geo/direction';
import {
  METERS_PER_DEGREE,
  getBearingDeg,
  getDistanceM,
  normalizeSignedDegrees,
  toRadians,
} from '../src/domain/geo/geo';
import type { LocationFix } from '../src/domain/geo/locationFix';
import type { RouteStep, WalkingRoute } from '../src/domain/guidance/route';

const WALKING_SPEED_MPS = 1.3;
const MIN_TURN_DEG = 30;

const INSTRUCTION_PREFIXES = {
  depart: 'Head along',
  straight: 'Continue onto',
  turn_left: 'Turn left onto',
  turn_right: 'Turn right onto',
};

export const ORIGIN: Coordinates = { lat: 35.68, lng: 139.76 };

/** Moves `northM` along the meridian of `origin`, then `eastM` along a parallel. */
export function getPoint(
  northM: number,
  eastM: number,
  origin = ORIGIN,
): Coordinates {
  const lat = origin.lat + northM / METERS_PER_DEGREE;
  const eastDeg = eastM / (METERS_PER_DEGREE * Math.cos(toRadians(lat)));

  return { lat, lng: normalizeSignedDegrees(origin.lng + eastDeg) };
}

export type Offset = [northM: number, eastM: number];

/** Returns where a person who walks through `offsets` is at each second. */
export function interpolateOffsets(offsets: Offset[]): Offset[] {
  return offsets.flatMap(([northM, eastM], index) => {
    const [endNorthM, endEastM] = offsets[index + 1] ?? [northM, eastM];
    const lengthM = Math.hypot(endNorthM - northM, endEastM - eastM);
    const durationS = Math.max(1, Math.round(lengthM / WALKING_SPEED_MPS));

    return Array.from({ length: durationS }, (_, elapsedS): Offset => [
      northM + ((endNorthM - northM) * elapsedS) / durationS,
      eastM + ((endEastM - eastM) * elapsedS) / durationS,
    ]);
  });
}

/** Builds an accurate fix, taken now, without a course or a speed. */
export function buildFix(
  { lat, lng }: Coordinates,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    lat,
    lng,
    accuracyM: 5,
    timestampMs: Date.now(),
    courseDeg: null,
    speedMps: null,
    ...overrides,
  };
}

/** Builds a route with one step for each segment, on "Street 1", "Street 2"... */
export function buildRoute(points: Coordinates[]): WalkingRoute {
  const steps = points.flatMap((start, index): RouteStep[] => {
    const end = points[index + 1];
    if (end === undefined) {
      return [];
    }
    const maneuver = getManeuver(points[index - 1], start, end);
    return [
      {
        instruction: `${INSTRUCTION_PREFIXES[maneuver]} Street ${index + 1}`,
        maneuver,
        distanceM: Math.round(getDistanceM(start, end)),
        endLat: end.lat,
        endLng: end.lng,
      },
    ];
  });
  const totalM = steps.reduce((sumM, step) => sumM + step.distanceM, 0);

  return {
    polyline: points,
    steps,
    totalM,
    durationS: Math.round(totalM / WALKING_SPEED_MPS),
  };
}

function getManeuver(
  previous: Coordinates | undefined,
  start: Coordinates,
  end: Coordinates,
): keyof typeof INSTRUCTION_PREFIXES {
  if (previous === undefined) {
    return 'depart';
  }
  const turnDeg = getShortestRotationDeg(
    getBearingDeg(previous, start),
    getBearingDeg(start, end),
  );
  if (Math.abs(turnDeg) < MIN_TURN_DEG) {
    return 'straight';
  }
  return turnDeg < 0 ? 'turn_left' : 'turn_right';
}
