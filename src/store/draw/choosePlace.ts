import {
  findCandidates,
  isOpenAfterWalk,
  pickRandomItems,
  type CandidateCriteria,
} from '../../domain/draw/candidates';
import {
  isRouteAcceptable,
  type DrawResult,
  type PendingDraw,
} from '../../domain/draw/draw';
import { getDistanceM } from '../../domain/geo/geo';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/places/place';
import type { AppThunk } from '../types';
import { selectBlockedPlaces } from '../visits/verdictsSlice';
import { selectVisits } from '../visits/visitsSelectors';
import { selectEffectiveFilters } from './drawSelectors';
import { drawStageChanged, placesFound, type DrawFailure } from './drawSlice';
import { searchCandidates } from './searchCandidates';

const MAX_ROUTE_ATTEMPTS = 3;
const NEARBY_CANDIDATE_COUNT = 3;

export type PlaceChoice = DrawResult | { failure: DrawFailure };

/** Picks a random candidate with an acceptable route. Rejects if a request fails. */
export function choosePlace(
  draw: PendingDraw,
  origin: Coordinates,
  signal: AbortSignal,
): AppThunk<Promise<PlaceChoice>> {
  return async (dispatch, getState, { api, random }) => {
    const found = await dispatch(getCandidates(draw, origin, signal));
    if ('failure' in found) {
      return found;
    }
    const candidates =
      getState().draw.options.mode === 'nearby'
        ? findNearest(found.candidates, origin)
        : found.candidates;

    dispatch(drawStageChanged({ drawId: draw.id, stage: 'routing' }));
    const places = pickRandomItems(candidates, MAX_ROUTE_ATTEMPTS, () =>
      random.getFraction(),
    );
    for (const place of places) {
      const route = await api.getRoute(origin, place, signal);
      if (
        route &&
        isRouteAcceptable(route, draw.radiusM) &&
        isOpenAfterWalk(place, route.durationS, Date.now())
      ) {
        return { origin, place, route };
      }
    }
    return { failure: { reason: 'noShortWalk' } };
  };
}

/** A draw that follows up on another one searches only if that draw's places offer no candidate. */
function getCandidates(
  { radiusM }: PendingDraw,
  origin: Coordinates,
  signal: AbortSignal,
): AppThunk<Promise<{ candidates: Place[] } | { failure: DrawFailure }>> {
  return async (dispatch, getState) => {
    const state = getState();
    const {
      lastSearch,
      options: { mode },
    } = state.draw;
    const filters = selectEffectiveFilters(state);
    const criteria: CandidateCriteria = {
      origin,
      blockedPlaces: selectBlockedPlaces(state),
      rejections: state.visits.rejections,
      visits: mode === 'repeat' ? [] : selectVisits(state),
      excludeDays: filters.excludeDays,
      nowMs: Date.now(),
    };

    if (mode && lastSearch?.filters === filters) {
      const selection = findCandidates(lastSearch.places, criteria);
      if (!selection.isRelaxed) {
        return selection;
      }
    }

    const firstSearchPoint = mode === 'nearby' ? origin : undefined;
    const { candidates, removalCounts, places, lastResult } = await dispatch(
      searchCandidates({
        criteria,
        filters: { ...filters, radiusM },
        firstSearchPoint,
        signal,
      }),
    );
    dispatch(placesFound({ filters, places, foundAtMs: criteria.nowMs }));
    if (candidates.length > 0) {
      return { candidates };
    }
    return {
      failure: {
        reason: 'noMatch',
        radiusM,
        isComplete: lastResult.isComplete,
        removalCounts: { ...removalCounts, filtered: lastResult.filteredCount },
      },
    };
  };
}

function findNearest(places: Place[], origin: Coordinates): Place[] {
  return [...places]
    .sort((a, b) => getDistanceM(origin, a) - getDistanceM(origin, b))
    .slice(0, NEARBY_CANDIDATE_COUNT);
}
