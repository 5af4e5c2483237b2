import {
  findCandidates,
  pickRandomItems,
  type CandidateCriteria,
  type CandidateSelection,
} from '../../domain/draw/candidates';
import type { FilterSettings } from '../../domain/draw/filters';
import {
  getPlaceTypesKey,
  pickSearchPoint,
} from '../../domain/draw/searchAreas';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/places/place';
import { toIsoString } from '../../domain/time';
import type {
  PlaceSearch,
  PlaceSearchResult,
} from '../../services/api/placesApi';
import type { AppThunk } from '../types';
import { areaSearched } from './searchAreasSlice';

/** Each search is a paid request. */
const MAX_SEARCH_COUNT = 4;
const MIN_CANDIDATE_COUNT = 3;
/** After this long one candidate is enough, which leaves time for its route. */
const SLOW_SEARCH_MS = 2000;

interface CandidateSearch {
  criteria: CandidateCriteria;
  filters: FilterSettings;
  /** Replaces the least-covered point in the first search. */
  firstSearchPoint?: Coordinates;
  signal: AbortSignal;
}

interface CandidateSearchResult extends CandidateSelection {
  /** What all the searches found. */
  places: Place[];
  lastResult: PlaceSearchResult;
}

/** Searches until there are enough candidates, a result is complete or the searches are used up. */
export function searchCandidates(
  search: CandidateSearch,
): AppThunk<Promise<CandidateSearchResult>> {
  return async (dispatch, _getState, { reportError }) => {
    const { criteria, signal } = search;
    let method: PlaceSearch['method'] = 'nearest';
    let result = await dispatch(
      searchOnce(search, method, search.firstSearchPoint),
    );
    let places = result.places;
    let selection = findCandidates(places, criteria);

    for (
      let count = 1;
      count < MAX_SEARCH_COUNT && !result.isComplete;
      count++
    ) {
      const preferredCount = selection.isRelaxed
        ? 0
        : selection.candidates.length;
      const isSlow = Date.now() - criteria.nowMs > SLOW_SEARCH_MS;
      if (preferredCount >= (isSlow ? 1 : MIN_CANDIDATE_COUNT)) {
        break;
      }
      method =
        method === 'nearest' && isMostlyUnavailable(result)
          ? 'open'
          : 'nearest';
      try {
        result = await dispatch(searchOnce(search, method));
      } catch (error) {
        if (preferredCount === 0 || signal.aborted) {
          throw error;
        }
        reportError(error, 'searchPlaces');
        break;
      }
      places = [...places, ...result.places];
      selection = findCandidates(places, criteria);
    }

    return { ...selection, places, lastResult: result };
  };
}

function isMostlyUnavailable({
  places,
  closedCount,
  filteredCount,
}: PlaceSearchResult): boolean {
  return closedCount + filteredCount > places.length;
}

function searchOnce(
  { criteria: { origin, nowMs }, filters, signal }: CandidateSearch,
  method: PlaceSearch['method'],
  fixedPoint?: Coordinates,
): AppThunk<Promise<PlaceSearchResult>> {
  return async (dispatch, getState, { api, random }) => {
    const getFraction = () => random.getFraction();
    const { lat, lng } =
      fixedPoint ??
      pickSearchPoint(origin, filters, getState().searchAreas, getFraction);
    // An 'open' search takes one cuisine.
    const categories =
      method === 'open' && filters.cuisineMode === 'only'
        ? pickRandomItems(filters.categories, 1, getFraction)
        : filters.categories;
    const result = await api.searchPlaces(
      origin,
      { ...filters, categories },
      { method, point: { lat, lng } },
      signal,
    );

    // A fixed point is where the user stands, which must not be kept for months.
    if (!fixedPoint && result.coveredRadiusM !== undefined) {
      dispatch(
        areaSearched({
          lat,
          lng,
          radiusM: result.coveredRadiusM,
          placeTypesKey: getPlaceTypesKey(filters),
          searchedAt: toIsoString(nowMs),
        }),
      );
    }
    return result;
  };
}
