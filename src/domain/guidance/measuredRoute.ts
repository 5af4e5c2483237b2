import {
  buildSegments,
  findMatches,
  selectMatch,
  type Segment,
} from '../geo/polyline';
import type { WalkingRoute } from './route';

/** Allows for a step's end and the polyline being rounded differently. */
const STEP_END_TOLERANCE_M = 5;

/**
 * A step lasts this far past its end, so that its turn is still shown to a user
 * who waits at the corner or overshoots it.
 */
const STEP_EXIT_DISTANCE_M = 4;

export interface MeasuredRoute extends WalkingRoute {
  segments: Segment[];
  /** Length of the polyline, which can differ from the provider's `totalM`. */
  lengthM: number;
  /** Distance along the polyline at the end of each step; never decreases. */
  stepEndsM: number[];
}

export function measureRoute(route: WalkingRoute): MeasuredRoute {
  const segments = buildSegments(route.polyline);
  const lengthM = segments.reduce((sumM, segment) => sumM + segment.lengthM, 0);

  const stepEndsM: number[] = [];
  for (const step of route.steps) {
    const stepStartM = stepEndsM.at(-1) ?? 0;
    // `distanceM` decides where the polyline passes the step's end repeatedly.
    const { alongM } = selectMatch(
      findMatches(segments, { lat: step.endLat, lng: step.endLng }),
      stepStartM + step.distanceM,
      STEP_END_TOLERANCE_M,
    );
    stepEndsM.push(Math.max(stepStartM, alongM));
  }

  return { ...route, segments, lengthM, stepEndsM };
}

/** Returns the index of the step at `progressM`; 0 for a route without steps. */
export function getStepIndex(route: MeasuredRoute, progressM: number): number {
  const index = route.stepEndsM.findIndex(
    endM => progressM < Math.min(endM + STEP_EXIT_DISTANCE_M, route.lengthM),
  );

  return index === -1 ? Math.max(0, route.steps.length - 1) : index;
}

/** Scales the provider's totals by the fraction of the polyline that remains. */
export function getRemainingWalk(
  route: MeasuredRoute,
  progressM: number | null,
): { distanceM: number; durationS: number } {
  const fraction =
    progressM === null || route.lengthM === 0
      ? 1
      : Math.max(0, 1 - progressM / route.lengthM);

  return {
    distanceM: route.totalM * fraction,
    durationS: route.durationS * fraction,
  };
}
