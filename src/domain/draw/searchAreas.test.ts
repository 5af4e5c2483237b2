import { NOW_MS } from '../../../test/builders';
import { getPoint, ORIGIN } from '../../../test/routeBuilders';
import { getDistanceM } from '../geo/geo';
import { toIsoString } from '../time';
import { DEFAULT_FILTERS } from './filters';
import { getPlaceTypesKey, pickSearchPoint } from './searchAreas';

function buildArea(center, radiusM, filters = DEFAULT_FILTERS) {
  return {
    ...center,
    radiusM,
    placeTypesKey: getPlaceTypesKey(filters),
    searchedAt: toIsoString(NOW_MS),
  };
}

function pickPoint(areas, center = ORIGIN) {
  let state = 12345;
  const getFraction = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return pickSearchPoint(center, DEFAULT_FILTERS, areas, getFraction);
}

it('picks a point that no area covers', () => {
  const point = pickPoint([buildArea(ORIGIN, 750)]);

  expect(getDistanceM(ORIGIN, point)).toBeGreaterThan(750);
});

it('picks a point in the fewest areas if the circle is covered', () => {
  const north = getPoint(400, 0);

  const point = pickPoint([buildArea(ORIGIN, 900), buildArea(north, 1000)]);

  expect(getDistanceM(north, point)).toBeGreaterThan(1000);
});

it.each([{ diet: 'vegan' }, { categories: ['ramen'] }])(
  'ignores an area that was searched with %j',
  overrides => {
    const point = pickPoint([]);
    const area = buildArea(point, 100, { ...DEFAULT_FILTERS, ...overrides });

    expect(pickPoint([area])).toEqual(point);
  },
);

it.each([ORIGIN, { lat: 78, lng: 15 }, { lat: -16.8, lng: 179.9999 }])(
  'stays in the circle around %j',
  center => {
    const point = pickPoint([buildArea(center, 780)], center);

    expect(getDistanceM(center, point)).toBeLessThan(801);
  },
);
