import type { LocationFix } from './locationFix';

/** Phones report accuracies of 3 m that do not hold between buildings. */
const MIN_ERROR_MARGIN_M = 10;

/**
 * Returns how far the user may plausibly be from `fix`. `accuracyM` is a 68 %
 * confidence radius; twice that radius covers over 95 % of fixes.
 */
export function getErrorMarginM(fix: LocationFix): number {
  return Math.max(MIN_ERROR_MARGIN_M, 2 * fix.accuracyM);
}
