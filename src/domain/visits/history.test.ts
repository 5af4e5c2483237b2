import { buildPlace, buildVisit, NOW_MS } from '../../../test/builders';
import { createVisitSearch, getVisitTotals, groupVisits } from './history';
import { DAY_MS } from '../time';

const placeA = buildPlace('A');

it('groups visits into this week, last week and months', () => {
  const visits = [0, 1, 2, 8, 9, 12, 30, 400].map(days =>
    buildVisit(placeA, days * DAY_MS),
  );

  const groups = groupVisits(visits, NOW_MS);

  expect(
    groups.map(group => [
      group.period,
      new Date(group.startMs),
      group.visits.length,
    ]),
  ).toEqual([
    ['thisWeek', new Date(2027, 0, 11), 2],
    ['lastWeek', new Date(2027, 0, 4), 2],
    ['month', new Date(2027, 0, 1), 1],
    ['month', new Date(2026, 11, 1), 2],
    ['month', new Date(2025, 11, 1), 1],
  ]);
});

it('totals the visits, distinct cuisines and distance', () => {
  const visits = [
    buildVisit(placeA),
    buildVisit(placeA),
    buildVisit(buildPlace('B', { category: 'sushi' })),
    buildVisit(buildPlace('C', { category: 'restaurant' })),
  ];

  expect(getVisitTotals(visits)).toEqual({
    visitCount: 4,
    cuisineCount: 2,
    walkedM: 2800,
  });
});

it('does not find November by the Japanese name of January', () => {
  const visits = [buildVisit(placeA), buildVisit(placeA, 60 * DAY_MS)];
  const searchVisits = createVisitSearch(visits, {
    formatCategory: () => 'ラーメン',
    formatMonth: new Intl.DateTimeFormat('ja', {
      month: 'long',
      year: 'numeric',
    }).format,
  });

  expect(searchVisits('１月')).toEqual([visits[0]]);
});
