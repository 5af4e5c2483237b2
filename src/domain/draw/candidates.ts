import type { Coordinates } from '../geo/coordinates';
import { matchesFilters, type FilterSettings } from './filters';
import { getDistanceM } from '../geo/geo';
import type { Place } from '../places/place';
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../time';
import {
  isRejectionCurrent,
  type Rejection,
  type Visit,
} from '../visits/visit';
import { estimateWalkDurationS } from './walkingTime';

const CLOSING_MARGIN_MS = 15 * MINUTE_MS;
/** Typical ratio of a walking route's length to the straight-line distance. */
const DETOUR_FACTOR = 1.3;

interface CandidateCriteria {
  origin: Coordinates;
  filters: FilterSettings;
  /** Newest first, without deleted visits. */
  visits: Visit[];
  rejections: Rejection[];
  nowMs: number;
}

/** How many open places within the radius each rule removed. */
export interface RemovalCounts {
  filtered: number;
  closingSoon: number;
  rejected: number;
  visited: number;
}

export function findCandidates(
  places: Place[],
  { origin, filters, visits, rejections, nowMs }: CandidateCriteria,
): { candidates: Place[]; removalCounts: RemovalCounts } {
  const open = removeDuplicates(places).filter(
    place =>
      place.openNowAtDraw && getDistanceM(origin, place) <= filters.radiusM,
  );
  const matching = open.filter(place => matchesFilters(place, filters));
  const reachable = matching.filter(place => staysOpen(place, origin, nowMs));
  const eligible = excludePlaces(
    reachable,
    rejections.filter(rejection => isRejectionCurrent(rejection, nowMs)),
  );
  const candidates = excludeRecentPlaces(
    eligible,
    visits,
    filters.excludeDays,
    nowMs,
  );

  return {
    candidates,
    removalCounts: {
      filtered: open.length - matching.length,
      closingSoon: matching.length - reachable.length,
      rejected: reachable.length - eligible.length,
      visited: eligible.length - candidates.length,
    },
  };
}

/** Returns up to `count` distinct items, each chosen uniformly from those that remain. */
export function pickRandomItems<Item>(
  items: Item[],
  count: number,
  getFraction: () => number,
): Item[] {
  const remaining = [...items];
  const picked: Item[] = [];
  while (picked.length < count && remaining.length > 0) {
    const index = Math.floor(getFraction() * remaining.length);
    picked.push(...remaining.splice(index, 1));
  }
  return picked;
}

function removeDuplicates(places: Place[]): Place[] {
  return [...new Map(places.map(place => [place.placeId, place])).values()];
}

/** Returns true unless `place` closes within the margin after the estimated walk. */
function staysOpen(place: Place, origin: Coordinates, nowMs: number): boolean {
  if (place.closesAt === undefined) {
    return true;
  }
  const walkM = getDistanceM(origin, place) * DETOUR_FACTOR;
  const arrivalMs = nowMs + estimateWalkDurationS(walkM) * 1000;
  return Date.parse(place.closesAt) - arrivalMs >= CLOSING_MARGIN_MS;
}

/** If every place was visited within `excludeDays`, excludes only the last visit. */
function excludeRecentPlaces(
  places: Place[],
  visits: Visit[],
  excludeDays: number,
  nowMs: number,
): Place[] {
  const recentVisits = visits.filter(
    visit => getElapsedMs(visit.arrivedAt, nowMs) < excludeDays * DAY_MS,
  );
  const unvisited = excludePlaces(places, recentVisits);
  return unvisited.length > 0
    ? unvisited
    : excludePlaces(places, visits.slice(0, 1));
}

function excludePlaces(
  places: Place[],
  exclusions: { placeId: string }[],
): Place[] {
  const excludedIds = new Set(exclusions.map(({ placeId }) => placeId));
  return places.filter(({ placeId }) => !excludedIds.has(placeId));
}
