import type { Listing } from '../clients/google-maps/place.parser.js';
import { getDistanceM } from '../geo.js';

const SAME_PIN_DISTANCE_M = 15;

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[\s\p{P}]/gu, '');
}

function isSamePlace(a: Listing, b: Listing): boolean {
  return (
    getDistanceM(a, b) <= SAME_PIN_DISTANCE_M &&
    normalizeName(a.name) === normalizeName(b.name)
  );
}

/** Sorts the listing with the most ratings first, since it is the most likely to be maintained. */
function compareReliability(a: Listing, b: Listing): number {
  return (
    (b.ratingCount ?? 0) - (a.ratingCount ?? 0) ||
    Number(b.openNowAtDraw) - Number(a.openNowAtDraw) ||
    a.placeId.localeCompare(b.placeId)
  );
}

/**
 * Keeps one listing of each name and pin. The choice does not depend on the order
 * of `listings`, so the app can exclude a visited place by its ID in later searches.
 */
export function removeDuplicates(listings: Listing[]): Listing[] {
  return listings
    .toSorted(compareReliability)
    .filter(
      (listing, index, sorted) =>
        !sorted.slice(0, index).some(other => isSamePlace(listing, other)),
    );
}
