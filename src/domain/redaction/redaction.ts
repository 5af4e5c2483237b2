import type { Coordinates } from '../geo/coordinates';
import { getDistanceM, isWithinLimit } from '../geo/geo';
import { isLandmarkLine, isStairsLine } from '../guidance/providerText';
import type { RouteStep, WalkingRoute } from '../guidance/route';
import { containsPlaceName } from './nameMatching';

/** This near, the provider may name the place in a form that we cannot match. */
const REDACTION_RADIUS_M = 100;

/** Removes all text that could identify `place`. Maneuvers and stairs are kept. */
export function redactRoute(
  route: WalkingRoute,
  place: Coordinates & { name: string },
): WalkingRoute {
  const steps = route.steps.map(parseExtraLines).map((step, index) => {
    const isUnsafe =
      isManeuverNearPlace(route, index, place) ||
      containsPlaceName(step.instruction, place.name);

    return isUnsafe && step.instruction !== ''
      ? { ...step, instruction: '', isRedacted: true }
      : step;
  });
  const warnings = route.warnings?.filter(
    warning => !containsPlaceName(warning, place.name),
  );

  return { ...route, steps, ...(warnings && { warnings }) };
}

/** Drops the lines that name landmarks, and converts one about stairs to `hasStairs`. */
function parseExtraLines(step: RouteStep): RouteStep {
  const lines = step.instruction.split('\n');
  const instruction = lines
    .filter(line => !isLandmarkLine(line) && !isStairsLine(line))
    .join('\n')
    .trim();

  return {
    ...step,
    instruction,
    ...(lines.some(isStairsLine) && { hasStairs: true }),
  };
}

function isManeuverNearPlace(
  route: WalkingRoute,
  stepIndex: number,
  place: Coordinates,
): boolean {
  const previousStep = route.steps[stepIndex - 1];
  const stepStart = previousStep
    ? { lat: previousStep.endLat, lng: previousStep.endLng }
    : route.polyline[0];

  return (
    stepStart === undefined ||
    isWithinLimit(getDistanceM(stepStart, place), REDACTION_RADIUS_M)
  );
}
