import type { Coordinates } from './coordinates';
import { getDistanceM, isWithinLimit } from './geo';
import { getNameVariants } from './nameVariants';
import type { RouteStep, WalkingRoute } from './route';
import { normalizeText, splitTokens } from './textNormalization';

export { normalizeText };

/** This near, the provider may name the venue in a form that we cannot match. */
const REDACTION_RADIUS_M = 100;

/** "Pass by X (on the right)" and its Japanese forms. */
const LANDMARK_LINE_PATTERN = /^\s*pass(ing)?\b|を通過|を通り過ぎ/i;

/** Words that "&" and "+" stand for. */
const CONJUNCTIONS = new Set(['and', 'n', 'und', 'et', 'y', 'e', 'и']);

/**
 * Returns true if `text` contains `venueName` or a short form of it, ignoring
 * case, width, accents, punctuation and spacing.
 */
export function containsVenueName(text: string, venueName: string): boolean {
  const normalizedText = normalizeText(text);
  const normalizedName = normalizeText(venueName).trim();
  if (splitTokens(normalizedName).length === 0) {
    // The name consists of punctuation or emoji, which tokens omit.
    return normalizedName !== '' && normalizedText.includes(normalizedName);
  }

  const textTokens = splitTokens(normalizedText);
  return getNameVariants(normalizedName)
    .map(splitTokens)
    .some(
      nameTokens =>
        containsTokens(textTokens, nameTokens) ||
        containsTokens(
          removeConjunctions(textTokens),
          removeConjunctions(nameTokens),
        ),
    );
}

/** Removes all text that could identify `venue`. Maneuvers are kept. */
export function redactRoute(
  route: WalkingRoute,
  venue: Coordinates & { name: string },
): WalkingRoute {
  const steps = route.steps.map((step, index): RouteStep => {
    const instruction = removeLandmarkLines(step.instruction);
    const isUnsafe =
      isManeuverNearVenue(route, index, venue) ||
      containsVenueName(instruction, venue.name);

    return isUnsafe && instruction !== ''
      ? { ...step, instruction: '', isRedacted: true }
      : { ...step, instruction };
  });
  const warnings = route.warnings?.filter(
    warning => !containsVenueName(warning, venue.name),
  );

  return { ...route, steps, ...(warnings && { warnings }) };
}

/** Returns true if consecutive `textTokens` spell the name, however it is split. */
function containsTokens(textTokens: string[], nameTokens: string[]): boolean {
  const name = nameTokens.join('');

  return textTokens.some((_, startIndex) => {
    let candidate = '';
    for (const token of textTokens.slice(startIndex)) {
      candidate += token;
      if (candidate.length >= name.length) {
        break;
      }
    }
    return candidate === name;
  });
}

function removeConjunctions(tokens: string[]): string[] {
  return tokens.filter(token => !CONJUNCTIONS.has(token));
}

function removeLandmarkLines(instruction: string): string {
  return instruction
    .split('\n')
    .filter(line => !LANDMARK_LINE_PATTERN.test(line))
    .join('\n')
    .trim();
}

function isManeuverNearVenue(
  route: WalkingRoute,
  stepIndex: number,
  venue: Coordinates,
): boolean {
  const previousStep = route.steps[stepIndex - 1];
  const stepStart = previousStep
    ? { lat: previousStep.endLat, lng: previousStep.endLng }
    : route.polyline[0];

  return (
    stepStart === undefined ||
    isWithinLimit(getDistanceM(stepStart, venue), REDACTION_RADIUS_M)
  );
}
