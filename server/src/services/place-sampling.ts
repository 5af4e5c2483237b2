import type { SearchResult } from '../clients/google-maps/places.client.js';
import { getDistanceM, type Coordinates } from '../geo.js';
import type { Place } from '../schemas/places.schemas.js';

/** Enough places that the app still has a choice after its own exclusions. */
export const MIN_CANDIDATE_COUNT = 10;

/** The places nearest to one random point. */
export interface Sample extends SearchResult {
  origin: Coordinates;
}

function getCoveredAreaM2({ origin, places }: Sample): number {
  const radiusM = Math.max(
    1,
    ...places.map(place => getDistanceM(origin, place)),
  );
  return Math.PI * radiusM ** 2;
}

export function removeDuplicates(places: Place[]): Place[] {
  return [...new Map(places.map(place => [place.placeId, place])).values()];
}

/**
 * Corrects the bias of `samples`. The chance that a sample holds a place is
 * proportional to the area that the sample covers, which favours sparse
 * districts. So each match is kept with probability (smallest covered area /
 * its sample's covered area). If that leaves under MIN_CANDIDATE_COUNT, the
 * matches that were dropped by the narrowest margin are kept too.
 */
export function thinSamples(
  samples: Sample[],
  isMatch: (place: Place) => boolean,
  random: () => number,
): Place[] {
  const smallestAreaM2 = Math.min(...samples.map(getCoveredAreaM2));
  const ranked = samples
    .flatMap(sample => {
      const areaM2 = getCoveredAreaM2(sample);
      return sample.places
        .filter(isMatch)
        .map(place => ({ place, score: random() * areaM2 }));
    })
    .sort((a, b) => a.score - b.score);

  const keptById = new Map<string, Place>();
  for (const { place, score } of ranked) {
    if (score < smallestAreaM2 || keptById.size < MIN_CANDIDATE_COUNT) {
      keptById.set(place.placeId, place);
    }
  }
  return [...keptById.values()];
}
