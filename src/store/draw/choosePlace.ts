import { findCandidates, pickRandomItems } from '../../domain/draw/candidates';
import type { Coordinates } from '../../domain/geo/coordinates';
import { isRouteAcceptable } from '../../domain/draw/draw';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Place } from '../../domain/places/place';
import type { WalkingRoute } from '../../domain/guidance/route';
import type { AppThunk } from '../types';
import { selectVisits } from '../visits/visitsSelectors';
import type { DrawFailure } from './drawSlice';

const MAX_ROUTE_ATTEMPTS = 3;

type PlaceChoice =
  { place: Place; route: WalkingRoute } | { failure: DrawFailure };

/** Picks a random candidate with an acceptable route. Rejects if a request fails. */
export function choosePlace(
  origin: Coordinates,
  filters: FilterSettings,
  signal: AbortSignal,
): AppThunk<Promise<PlaceChoice>> {
  return async (_dispatch, getState, { api, random }) => {
    const { radiusM } = filters;
    const search = await api.searchPlaces(origin, filters, signal);
    const { candidates, removalCounts } = findCandidates(search.places, {
      origin,
      filters,
      visits: selectVisits(getState()),
      rejections: getState().visits.rejections,
      nowMs: Date.now(),
    });
    if (candidates.length === 0) {
      removalCounts.filtered += search.filteredCount;
      return { failure: { reason: 'noMatch', radiusM, removalCounts } };
    }

    const places = pickRandomItems(candidates, MAX_ROUTE_ATTEMPTS, () =>
      random.getFraction(),
    );
    for (const place of places) {
      const route = await api.getRoute(origin, place, signal);
      if (route && isRouteAcceptable(route, radiusM)) {
        return { place, route };
      }
    }
    return { failure: { reason: 'noShortWalk' } };
  };
}
