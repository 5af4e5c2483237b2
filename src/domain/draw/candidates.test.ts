import { buildPlace, buildVisit, NOW_MS } from '../../../test/builders';
import { getPoint, ORIGIN } from '../../../test/routeBuilders';
import { findCandidates, pickRandomItems } from './candidates';
import { DEFAULT_FILTERS } from './filters';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../time';

const placeA = buildPlace('A');
const placeB = buildPlace('B');

function runSearch(
  places,
  { filters = {}, visits = [], rejections = [] } = {},
) {
  return findCandidates(places, {
    origin: ORIGIN,
    filters: { ...DEFAULT_FILTERS, ...filters },
    visits,
    rejections,
    nowMs: NOW_MS,
  });
}

function findCandidateIds(places, criteria = {}) {
  return runSearch(places, criteria).candidates.map(place => place.placeId);
}

describe('findCandidates', () => {
  it('counts a place that is returned twice once', () => {
    expect(findCandidateIds([placeA, placeA, placeB])).toEqual(['A', 'B']);
  });

  it('keeps a place at 799 m and removes one at 801 m', () => {
    const places = [
      buildPlace('near', getPoint(799, 0)),
      buildPlace('far', getPoint(801, 0)),
    ];

    expect(findCandidateIds(places)).toEqual(['near']);
  });

  it('removes a closed place', () => {
    expect(
      findCandidateIds([buildPlace('A', { openNowAtDraw: false })]),
    ).toEqual([]);
  });

  it.each([
    [5, []],
    [23, []],
    [25, ['A']],
  ])(
    'for a place 9 minutes away that closes in %i minutes returns %j',
    (minutes, expected) => {
      const closesAt = toIsoString(NOW_MS + minutes * MINUTE_MS);
      const place = buildPlace('A', { ...getPoint(554, 0), closesAt });

      expect(findCandidateIds([place])).toEqual(expected);
    },
  );

  it.each([
    ['no price level', { priceLevel: undefined }, { maxPrice: 1 }],
    ['the maximum price', { priceLevel: 2 }, { maxPrice: 2 }],
    ['the minimum rating', { rating: 4 }, { minRating: 4 }],
    ['a chosen category', { category: 'sushi' }, { categories: ['sushi'] }],
    [
      'a chosen second cuisine',
      { cuisines: ['ramen', 'halal'] },
      { categories: ['halal'] },
    ],
  ])('passes a place with %s', (_title, overrides, filters) => {
    expect(findCandidateIds([buildPlace('A', overrides)], { filters })).toEqual(
      ['A'],
    );
  });

  it.each([
    ['no rating', { rating: undefined }, { minRating: 3.5 }],
    ['a lower rating', { rating: 3.9 }, { minRating: 4 }],
    ['a higher price', { priceLevel: 3 }, { maxPrice: 2 }],
    ['another category', { category: 'ramen' }, { categories: ['sushi'] }],
  ])('filters out a place with %s', (_title, overrides, filters) => {
    expect(findCandidateIds([buildPlace('A', overrides)], { filters })).toEqual(
      [],
    );
  });

  it('excludes a place visited 167 h 59 min ago', () => {
    const visits = [buildVisit(placeA, 168 * HOUR_MS - MINUTE_MS)];

    expect(findCandidateIds([placeA, placeB], { visits })).toEqual(['B']);
  });

  it('includes a place visited 168 h ago', () => {
    const visits = [buildVisit(placeA, 168 * HOUR_MS)];

    expect(findCandidateIds([placeA, placeB], { visits })).toEqual(['A', 'B']);
  });

  it('uses the chosen exclusion window', () => {
    const criteria = {
      visits: [buildVisit(placeA, 10 * DAY_MS)],
      filters: { excludeDays: 14 },
    };

    expect(findCandidateIds([placeA, placeB], criteria)).toEqual(['B']);
  });

  it('excludes only the last visit if every place was visited recently', () => {
    const visits = [buildVisit(placeB, DAY_MS), buildVisit(placeA, 2 * DAY_MS)];

    expect(findCandidateIds([placeA, placeB], { visits })).toEqual(['A']);
  });

  it('relaxes the exclusion rather than a filter', () => {
    const expensivePlace = buildPlace('C', { priceLevel: 4 });
    const criteria = {
      visits: [buildVisit(placeB, DAY_MS), buildVisit(placeA, 2 * DAY_MS)],
      filters: { maxPrice: 2 },
    };

    expect(findCandidateIds([placeA, expensivePlace], criteria)).toEqual(['A']);
  });

  it('never relaxes a rejection from today', () => {
    const rejections = [
      { placeId: 'A', rejectedAt: toIsoString(NOW_MS - 11 * HOUR_MS) },
    ];

    expect(findCandidateIds([placeA], { rejections })).toEqual([]);
  });

  it('ignores a rejection from yesterday', () => {
    const rejections = [
      { placeId: 'A', rejectedAt: toIsoString(NOW_MS - 13 * HOUR_MS) },
    ];

    expect(findCandidateIds([placeA], { rejections })).toEqual(['A']);
  });

  it('counts each removed place under the first rule that removed it', () => {
    const closesAt = toIsoString(NOW_MS);
    const places = [
      placeA,
      placeB,
      buildPlace('C', { closesAt }),
      buildPlace('D', { priceLevel: 4 }),
      buildPlace('E', { priceLevel: 4, closesAt }),
    ];

    const { removalCounts } = runSearch(places, {
      filters: { maxPrice: 2 },
      visits: [buildVisit(placeA)],
      rejections: [{ placeId: 'B', rejectedAt: toIsoString(NOW_MS) }],
    });

    expect(removalCounts).toEqual({
      filtered: 2,
      closingSoon: 1,
      rejected: 1,
      visited: 1,
    });
  });
});

describe('pickRandomItems', () => {
  it('gives each item an equal share of the random range', () => {
    const picks = [0, 0.499, 0.5, 0.999].flatMap(fraction =>
      pickRandomItems(['A', 'B'], 1, () => fraction),
    );

    expect(picks).toEqual(['A', 'A', 'B', 'B']);
  });

  it('picks no item twice', () => {
    expect(pickRandomItems(['A', 'B'], 3, () => 0)).toEqual(['A', 'B']);
  });
});
