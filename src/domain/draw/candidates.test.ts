import { buildPlace, buildVisit, NOW_MS } from '../../../test/builders';
import { getPoint, ORIGIN } from '../../../test/routeBuilders';
import { findCandidates, pickRandomItems } from './candidates';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../time';

const placeA = buildPlace('A');
const placeB = buildPlace('B');

function runSearch(places, criteria) {
  return findCandidates(places, {
    origin: ORIGIN,
    blockedPlaces: [],
    rejections: [],
    visits: [],
    excludeDays: 7,
    nowMs: NOW_MS,
    ...criteria,
  });
}

function findCandidateIds(places, criteria = {}) {
  return runSearch(places, criteria).candidates.map(place => place.placeId);
}

describe('findCandidates', () => {
  it('counts a place that is returned twice once', () => {
    expect(findCandidateIds([placeA, placeA, placeB])).toEqual(['A', 'B']);
  });

  it('counts two listings with one name and pin once', () => {
    const duplicate = buildPlace('A2', { name: 'PLACE A' });

    expect(findCandidateIds([placeA, duplicate])).toEqual(['A']);
  });

  it('keeps two branches with one name', () => {
    const branch = buildPlace('A2', { name: placeA.name, ...getPoint(100, 0) });

    expect(findCandidateIds([placeA, branch])).toEqual(['A', 'A2']);
  });

  it('passes over the place that the user is at', () => {
    expect(
      findCandidateIds([buildPlace('here', getPoint(29, 0)), placeA]),
    ).toEqual(['A']);
  });

  it('keeps the place that the user is at if there is no other', () => {
    expect(findCandidateIds([buildPlace('here', ORIGIN)])).toEqual(['here']);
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
      excludeDays: 14,
    };

    expect(findCandidateIds([placeA, placeB], criteria)).toEqual(['B']);
  });

  it('excludes only the last visit if every place was visited recently', () => {
    const visits = [buildVisit(placeB, DAY_MS), buildVisit(placeA, 2 * DAY_MS)];

    expect(findCandidateIds([placeA, placeB], { visits })).toEqual(['A']);
  });

  it('never relaxes a block', () => {
    const criteria = { visits: [buildVisit(placeB)], blockedPlaces: [placeA] };

    expect(findCandidateIds([placeA, placeB], criteria)).toEqual([]);
  });

  it("blocks a place's other listing too", () => {
    const duplicate = buildPlace('A2', { name: placeA.name });

    expect(findCandidateIds([duplicate], { blockedPlaces: [placeA] })).toEqual(
      [],
    );
  });

  it('never relaxes a rejection from today', () => {
    const rejections = [
      { placeId: 'A', rejectedAt: toIsoString(NOW_MS - 11 * HOUR_MS) },
    ];

    expect(findCandidateIds([placeA], { rejections })).toEqual([]);
  });

  it('counts each removed place under the first rule that removed it', () => {
    const closesAt = toIsoString(NOW_MS);
    const places = [
      placeA,
      placeB,
      buildPlace('C', { closesAt }),
      buildPlace('D'),
      buildPlace('E', { closesAt }),
    ];

    const { removalCounts } = runSearch(places, {
      blockedPlaces: places.slice(3),
      visits: [buildVisit(placeA)],
      rejections: [{ placeId: 'B', rejectedAt: toIsoString(NOW_MS) }],
    });

    expect(removalCounts).toEqual({
      blocked: 2,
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
