import { getDistanceM } from '../geo/geo';
import type { Coordinates } from '../geo/coordinates';
import { ARRIVAL_RADIUS_M } from '../guidance/arrival';
import { isSamePlace, type Place } from '../places/place';
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../time';
import type { PlaceVerdict } from '../visits/verdict';
import type { Rejection, Visit } from '../visits/visit';
import { estimateWalkDurationS } from './walkingTime';

const CLOSING_MARGIN_MS = 15 * MINUTE_MS;

export interface CandidateCriteria {
  origin: Coordinates;
  blockedPlaces: PlaceVerdict[];
  rejections: Rejection[];
  /** Newest first, without deleted visits. */
  visits: Visit[];
  excludeDays: number;
  nowMs: number;
}

export interface CandidateSelection {
  candidates: Place[];
  /** True if `candidates` were visited recently or are where the user stands, for lack of others. */
  isRelaxed: boolean;
  /** How many places each rule removed. */
  removalCounts: Record<
    'blocked' | 'closingSoon' | 'rejected' | 'visited',
    number
  >;
}

/** Applies the rules that only the phone knows. `places` are open and match the filters. */
export function findCandidates(
  places: Place[],
  {
    origin,
    blockedPlaces,
    rejections,
    visits,
    excludeDays,
    nowMs,
  }: CandidateCriteria,
): CandidateSelection {
  const distinct = places.filter(
    (place, index) =>
      places.findIndex(other => isSamePlace(place, other)) === index,
  );
  const unblocked = excludePlaces(distinct, blockedPlaces);
  const reachable = unblocked.filter(place =>
    isOpenAfterWalk(
      place,
      estimateWalkDurationS(getDistanceM(origin, place)),
      nowMs,
    ),
  );
  const eligible = reachable.filter(
    place => !rejections.some(({ placeId }) => placeId === place.placeId),
  );

  const recentPlaces = visits
    .filter(
      visit => getElapsedMs(visit.arrivedAt, nowMs) < excludeDays * DAY_MS,
    )
    .map(visit => visit.place);
  const unvisited = excludePlaces(eligible, recentPlaces);
  const allowed =
    unvisited.length > 0
      ? unvisited
      : excludePlaces(eligible, recentPlaces.slice(0, 1));
  const elsewhere = allowed.filter(
    place => getDistanceM(origin, place) > ARRIVAL_RADIUS_M,
  );

  return {
    candidates: elsewhere.length > 0 ? elsewhere : allowed,
    isRelaxed: unvisited.length === 0 || elsewhere.length === 0,
    removalCounts: {
      blocked: distinct.length - unblocked.length,
      closingSoon: unblocked.length - reachable.length,
      rejected: reachable.length - eligible.length,
      visited: eligible.length - allowed.length,
    },
  };
}

/** Returns true unless `place` closes within the margin after a walk that starts at `nowMs`. */
export function isOpenAfterWalk(
  { closesAt }: Place,
  walkDurationS: number,
  nowMs: number,
): boolean {
  const arrivalMs = nowMs + walkDurationS * 1000;
  return (
    closesAt === undefined ||
    Date.parse(closesAt) - arrivalMs >= CLOSING_MARGIN_MS
  );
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

function excludePlaces(
  places: Place[],
  exclusions: (Place | PlaceVerdict)[],
): Place[] {
  return places.filter(
    place => !exclusions.some(excluded => isSamePlace(place, excluded)),
  );
}
