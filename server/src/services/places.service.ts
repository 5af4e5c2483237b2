import type { FastifyBaseLogger } from 'fastify';
import type {
  PlaceFilters,
  PlaceQuery,
  PlacesClient,
} from '../clients/google-maps/places.client.js';
import { getDistanceM, isInCircle, pickPointInCircle } from '../geo.js';
import type { Place } from '../schemas/places.schemas.js';
import type { BudgetService } from './budget.service.js';
import {
  MIN_CANDIDATE_COUNT,
  removeDuplicates,
  thinSamples,
  type Sample,
} from './place-sampling.js';

interface Dependencies {
  placesClient: PlacesClient;
  budgetService: BudgetService;
  sampleCount: number;
  random: () => number;
  log: Pick<FastifyBaseLogger, 'warn'>;
}

interface Candidates {
  places: Place[];
  /** Open places in the circle that were found but failed the filters. */
  filteredCount: number;
}

function passesFilters(
  place: Place,
  { cuisines, maxPrice = Infinity, minRating = 0 }: PlaceFilters,
): boolean {
  return (
    (cuisines.length === 0 ||
      cuisines.some(cuisine => place.cuisines?.includes(cuisine))) &&
    (place.priceLevel ?? 0) <= maxPrice &&
    (place.rating ?? 0) >= minRating
  );
}

/**
 * Google returns 20 places at most, so a search from the circle's center would
 * offer the same 20 every day. This service searches from random points instead.
 */
export function createPlacesService({
  placesClient,
  budgetService,
  sampleCount,
  random,
  log,
}: Dependencies) {
  function logSearchFailure(error: unknown): undefined {
    log.warn({ err: error }, 'An additional place search failed');
  }

  /** The search covers the whole circle, so an unsaturated sample is complete. */
  async function fetchSample(
    query: PlaceQuery,
    deadline: AbortSignal,
  ): Promise<Sample> {
    const origin = pickPointInCircle(query.circle, random);
    const radiusM =
      query.circle.radiusM + getDistanceM(origin, query.circle.center);
    budgetService.consumeBudget('searches');
    const result = await placesClient.searchNearest(
      { ...query, circle: { center: origin, radiusM } },
      deadline,
    );
    return { ...result, origin };
  }

  /** Only the first search must succeed. With fewer samples the draw is less fair. */
  async function fetchSamples(
    query: PlaceQuery,
    deadline: AbortSignal,
  ): Promise<Sample[]> {
    const first = await fetchSample(query, deadline);
    const remainingCount = first.isSaturated ? sampleCount - 1 : 0;
    const remaining = await Promise.all(
      Array.from({ length: remainingCount }, () =>
        fetchSample(query, deadline).catch(logSearchFailure),
      ),
    );
    return [first, ...remaining.filter(sample => sample !== undefined)];
  }

  return {
    async searchPlaces(
      query: PlaceQuery,
      deadline: AbortSignal,
    ): Promise<Candidates> {
      const isOpenInCircle = (place: Place) =>
        place.openNowAtDraw && isInCircle(place, query.circle);
      const isMatch = (place: Place) =>
        isOpenInCircle(place) && passesFilters(place, query.filters);

      function selectCandidates(found: Place[]): Candidates {
        const openPlaces = removeDuplicates(found).filter(isOpenInCircle);
        const places = openPlaces.filter(isMatch);
        return { places, filteredCount: openPlaces.length - places.length };
      }

      const samples = await fetchSamples(query, deadline);
      const sampledPlaces = samples.flatMap(sample => sample.places);
      const candidates = selectCandidates(sampledPlaces);
      if (samples.some(sample => !sample.isSaturated)) {
        return candidates;
      }
      if (candidates.places.length >= MIN_CANDIDATE_COUNT) {
        return { ...candidates, places: thinSamples(samples, isMatch, random) };
      }

      // Most sampled places are closed or filtered out. Text Search can skip those.
      try {
        budgetService.consumeBudget('searches');
        const { places } = await placesClient.searchOpen(query, deadline);
        return selectCandidates([...sampledPlaces, ...places]);
      } catch (error) {
        // An empty result would tell the user that nothing matches.
        if (candidates.places.length === 0) {
          throw error;
        }
        logSearchFailure(error);
        return candidates;
      }
    },
  };
}
