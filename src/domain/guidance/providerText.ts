import type { Language } from '../language';

interface TextPatterns {
  /** A line that names a place along the way. */
  landmarkLine: RegExp;
  stairsLine: RegExp;
  /** Each captures the street that a step follows. */
  streets: RegExp[];
  /** The words before the street that repeat the turn. */
  turnPrefix: RegExp;
}

const PATTERNS_BY_LANGUAGE: Record<Language, TextPatterns> = {
  en: {
    landmarkLine: /\bpass(ing)? by\b/i,
    stairsLine: /\btake the (stairs|steps)\b/i,
    streets: [/^.*?\b(?:on|onto|along) (.+?)(?: towards? .*)?$/],
    turnPrefix: /^\w+ (left|right) (?=(onto|at|toward) )/,
  },
  ja: {
    landmarkLine: /を通過|を通り過ぎ/,
    stairsLine: /階段/,
    streets: [/^(.+)を[東西南北]+に/, /折して(.+)に入る/],
    turnPrefix: /^[左右]折して/,
  },
};

/** A stored route may be in another language than the app, so every language applies. */
const PATTERNS = Object.values(PATTERNS_BY_LANGUAGE);

export function isLandmarkLine(line: string): boolean {
  return PATTERNS.some(({ landmarkLine }) => landmarkLine.test(line));
}

export function isStairsLine(line: string): boolean {
  return PATTERNS.some(({ stairsLine }) => stairsLine.test(line));
}

/** Returns "Oak Lane" for "Head north on Oak Lane toward Mill Road". */
export function findStreetName(text: string): string | null {
  const [firstLine = ''] = text.split('\n');
  const names = PATTERNS.flatMap(({ streets }) => streets).flatMap(
    pattern => pattern.exec(firstLine)?.[1] ?? [],
  );

  return names[0] ?? null;
}

/** Returns "onto Oak Lane" for "Turn left onto Oak Lane". */
export function removeTurnPrefix(text: string): string {
  return PATTERNS.reduce(
    (result, { turnPrefix }) => result.replace(turnPrefix, ''),
    text,
  );
}
