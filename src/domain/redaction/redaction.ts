import type { Coordinates } from '../geo/coordinates';
import { getDistanceM, isWithinLimit } from '../geo/geo';
import { getNameVariants } from './nameVariants';
import type { RouteStep, WalkingRoute } from '../guidance/route';
import { normalizeText, splitTokens } from '../textNormalization';

/** This near, the provider may name the place in a form that we cannot match. */
const REDACTION_RADIUS_M = 100;

/** "Pass by X (on the right)" and its Japanese forms. */
const LANDMARK_LINE_PATTERN = /\bpass(ing)? by\b|を通過|を通り過ぎ/i;

/** "Turn left at Saffron" names "Saffron Soho", whereas "at Saffron Walk" does not. */
const ONE_WORD_LANDMARK_PATTERN =
  /\b(?:at|after|before|past|towards?) (\w+)(?:['’]s)?(?= \(| on\b| onto | to |[,.]| towards? |$)/gm;

/** The words that "&" stands for, and the "s" of a possessive. */
const OPTIONAL_TOKENS = new Set(['and', 'n', 'und', 'et', 'y', 'e', 'и', 's']);

/** "Mueller" is "Müller", which is normalized to "muller". */
const UMLAUT_DIGRAPH_PATTERN = /([aou])e/g;

/**
 * Returns true if `text` contains `placeName` or a short form of it, ignoring
 * case, width, accents, punctuation and spacing.
 */
export function containsPlaceName(text: string, placeName: string): boolean {
  const normalizedName = normalizeText(placeName);
  if (splitTokens(normalizedName).length === 0) {
    return containsSymbols(text, placeName);
  }

  const normalizedText = normalizeText(text);
  const textTokens = splitTokens(normalizedText);
  const landmarkWords = Array.from(
    normalizedText.matchAll(ONE_WORD_LANDMARK_PATTERN),
    match => match[1],
  );
  return getNameVariants(normalizedName)
    .map(splitTokens)
    .some(
      nameTokens =>
        containsTokens(textTokens, nameTokens) ||
        containsTokens(unifySpelling(textTokens), unifySpelling(nameTokens)) ||
        landmarkWords.some(word => word === nameTokens[0]),
    );
}

/** Removes all text that could identify `place`. Maneuvers are kept. */
export function redactRoute(
  route: WalkingRoute,
  place: Coordinates & { name: string },
): WalkingRoute {
  const steps = route.steps.map((step, index): RouteStep => {
    const instruction = removeLandmarkLines(step.instruction);
    const isUnsafe =
      isManeuverNearPlace(route, index, place) ||
      containsPlaceName(instruction, place.name);

    return isUnsafe && instruction !== ''
      ? { ...step, instruction: '', isRedacted: true }
      : { ...step, instruction };
  });
  const warnings = route.warnings?.filter(
    warning => !containsPlaceName(warning, place.name),
  );

  return { ...route, steps, ...(warnings && { warnings }) };
}

/** Matches a name of only punctuation or emoji, which tokens omit. */
function containsSymbols(text: string, placeName: string): boolean {
  const symbols = compactText(placeName);

  return symbols !== '' && compactText(text).includes(symbols);
}

/** Removes differences of width, spacing and emoji presentation (U+FE0F). */
function compactText(text: string): string {
  return text.normalize('NFKD').replace(/\s|\ufe0f/g, '');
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

/** Gives alternative spellings, such as "&" and "and", the same tokens. */
function unifySpelling(tokens: string[]): string[] {
  return tokens
    .filter(token => !OPTIONAL_TOKENS.has(token))
    .map(token => token.replace(UMLAUT_DIGRAPH_PATTERN, '$1'));
}

function removeLandmarkLines(instruction: string): string {
  return instruction
    .split('\n')
    .filter(line => !LANDMARK_LINE_PATTERN.test(line))
    .join('\n')
    .trim();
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
