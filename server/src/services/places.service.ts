import type { Listing } from '../clients/google-maps/place.parser.js';
import type {
  PlaceQuery,
  PlacesClient,
} from '../clients/google-maps/places.client.js';
import { getDistanceM, isInCircle, type Coordinates } from '../geo.js';
import type { Place, SearchMethod } from '../schemas/places.schemas.js';
import type { BudgetService, Caller } from './budget.service.js';
import { removeDuplicates } from './place-duplicates.js';
import { passesFilters } from './place-filters.js';

interface PlaceSearch extends PlaceQuery {
  method: SearchMethod;
  searchPoint: Coordinates;
}

interface Candidates {
  /** The open places in the circle that pass the filters. */
  places: Place[];
  filteredCount: number;
  closedCount: number;
}

export interface PlaceSearchResult extends Candidates {
  /** True if no place of the searched types in the circle was missed. */
  isComplete: boolean;
  /** No such place was missed within this distance of the search point. */
  coveredRadiusM?: number;
}

function selectCandidates(
  listings: Listing[],
  { circle, filters }: PlaceQuery,
): Candidates {
  const diningPlaces = removeDuplicates(
    listings.filter(listing => listing.isDining),
  );
  const placesInCircle = diningPlaces.filter(place =>
    isInCircle(place, circle),
  );
  const openPlaces = placesInCircle.filter(place => place.openNowAtDraw);
  const places = openPlaces.filter(place => passesFilters(place, filters));
  return {
    places,
    filteredCount: openPlaces.length - places.length,
    closedCount: placesInCircle.length - openPlaces.length,
  };
}

/**
 * Google returns only the 20 places nearest to a point. The app varies that point
 * between draws, guided by the radius that each search has covered.
 */
export function createPlacesService(
  placesClient: PlacesClient,
  budgetService: BudgetService,
) {
  return {
    async searchPlaces(
      { method, searchPoint, ...query }: PlaceSearch,
      caller: Caller,
      deadline: AbortSignal,
    ): Promise<PlaceSearchResult> {
      // This radius reaches all of the circle, so an unsaturated result is complete.
      const radiusM =
        query.circle.radiusM + getDistanceM(searchPoint, query.circle.center);
      const upstreamQuery = {
        ...query,
        circle: { center: searchPoint, radiusM },
      };
      const refundBudget = budgetService.consumeBudget('searches', caller);
      const call = { deadline, onUnbilled: refundBudget };

      if (method === 'open') {
        const { listings } = await placesClient.searchOpen(upstreamQuery, call);
        return { ...selectCandidates(listings, query), isComplete: false };
      }

      const { listings, isSaturated } = await placesClient.searchNearest(
        upstreamQuery,
        call,
      );
      const distancesM = listings.map(listing =>
        getDistanceM(searchPoint, listing),
      );
      return {
        ...selectCandidates(listings, query),
        isComplete: !isSaturated,
        coveredRadiusM: isSaturated
          ? Math.round(Math.max(...distancesM))
          : undefined,
      };
    },
  };
}
