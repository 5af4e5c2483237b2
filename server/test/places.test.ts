import { describe, expect, it } from 'vitest';
import { createFixedCity, type CityPlace } from '../dev/city/city.js';
import { PLACE_KINDS } from '../dev/city/place-kinds.js';
import { offsetCoordinates } from '../src/geo.js';
import { CUISINES, type Place } from '../src/schemas/places.schemas.js';
import { expectError, ORIGIN, requestPlaces } from './support/requests.js';
import { buildTestApp, fakes } from './support/test-app.js';
import { ALWAYS_CLOSED, buildPlace, buildPlaces } from './support/places.js';

async function searchPlaces(
  places: CityPlace[],
  query?: Parameters<typeof requestPlaces>[1],
) {
  fakes.google.city = createFixedCity(places);
  const response = await requestPlaces(await buildTestApp(), query);
  return {
    ids: response
      .json<Place[]>()
      .map(place => place.placeId)
      .sort(),
    filteredCount: response.headers['x-filtered-count'],
  };
}

describe('GET /places', () => {
  it('leaves out places that are closed or have no hours', async () => {
    const { ids } = await searchPlaces([
      buildPlace('open'),
      buildPlace('closed', { schedule: ALWAYS_CLOSED }),
      buildPlace('unknown', { schedule: undefined }),
    ]);

    expect(ids).toEqual(['open']);
  });

  it('includes a place at 799 m and excludes one at 801 m', async () => {
    const { ids } = await searchPlaces([
      buildPlace('inside', { location: offsetCoordinates(ORIGIN, 799, 0) }),
      buildPlace('outside', { location: offsetCoordinates(ORIGIN, 801, 0) }),
    ]);

    expect(ids).toEqual(['inside']);
  });

  it('finds a place across the antimeridian', async () => {
    const location = { lat: -16.8, lng: -179.999 };
    const places = [
      ...buildPlaces(30, { location, schedule: ALWAYS_CLOSED }),
      buildPlace('open', { location }),
    ];

    const { ids } = await searchPlaces(places, { lat: -16.8, lng: 179.999 });

    expect(ids).toEqual(['open']);
  });

  it('returns place data in the requested language', async () => {
    fakes.google.city = createFixedCity([buildPlace('a')]);

    const response = await requestPlaces(await buildTestApp(), {
      language: 'ja',
    });

    expect(response.json()).toMatchObject([{ categoryName: 'レストラン' }]);
  });

  it.each([
    ['lat', 90.1],
    ['lat', 'north'],
    ['lat', '-1e999'],
    ['lng', ''],
    ['lng', []],
    ['radius', 1501],
    ['radius', 'Infinity'],
    ['openNow', false],
    ['categories', ['ramen', 'fondue']],
    ['maxPrice', 5],
    ['minRating', 6],
    ['language', 'fr'],
  ])('names the field when %s is %j', async (field, value) => {
    const response = await requestPlaces(await buildTestApp(), {
      [field]: value,
    });

    expectError(response, 400, 'invalid_request', field);
  });
});

describe('filters', () => {
  it('lets a place without a price level pass maxPrice', async () => {
    const places = [
      buildPlace('equal', { priceLevel: 2 }),
      buildPlace('above', { priceLevel: 3 }),
      buildPlace('unknown'),
    ];

    const { ids } = await searchPlaces(places, { maxPrice: 2 });

    expect(ids).toEqual(['equal', 'unknown']);
  });

  it('lets a place without a rating fail minRating', async () => {
    const places = [
      buildPlace('equal', { rating: 4 }),
      buildPlace('below', { rating: 3.9 }),
      buildPlace('unknown'),
    ];

    const { ids } = await searchPlaces(places, { minRating: 4 });

    expect(ids).toEqual(['equal']);
  });

  it.each([[['sushi']], [['cafe', 'halal']], [CUISINES]])(
    'returns only the cuisines %j',
    async categories => {
      const places = Object.entries(PLACE_KINDS).map(([id, kind]) =>
        buildPlace(id, { kind }),
      );

      const { ids } = await searchPlaces(places, { categories });

      expect(ids).toEqual(categories.toSorted());
    },
  );

  it('counts only open places in X-Filtered-Count', async () => {
    const places = [
      ...buildPlaces(2),
      buildPlace('closed', { schedule: ALWAYS_CLOSED }),
      buildPlace('match', { rating: 5 }),
    ];

    const { filteredCount } = await searchPlaces(places, { minRating: 4 });

    expect(filteredCount).toBe('2');
  });
});

describe('upstream searches', () => {
  it('returns all of 19 places after one search', async () => {
    const { ids } = await searchPlaces(buildPlaces(19));

    expect(ids).toHaveLength(19);
    expect(fakes.google.requestCount).toBe(1);
  });

  it('returns each of 20 places once after three searches', async () => {
    const { ids } = await searchPlaces(buildPlaces(20));

    expect(ids).toHaveLength(20);
    expect(fakes.google.requestCount).toBe(3);
  });

  it('finds the only open place of 400 with a fourth search', async () => {
    const { ids } = await searchPlaces([
      ...buildPlaces(399, { schedule: ALWAYS_CLOSED }),
      buildPlace('open'),
    ]);

    expect(ids).toEqual(['open']);
    expect(fakes.google.requestCount).toBe(4);
  });

  it('finds the only place of 400 with a cuisine in one search', async () => {
    const places = [
      ...buildPlaces(399),
      buildPlace('ramen', { kind: PLACE_KINDS.ramen }),
    ];

    const { ids } = await searchPlaces(places, { categories: 'ramen' });

    expect(ids).toEqual(['ramen']);
    expect(fakes.google.requestCount).toBe(1);
  });

  it('finds the only place of 400 that reaches a minRating between steps of 0.5', async () => {
    const places = [
      ...buildPlaces(399, { rating: 3.5 }),
      buildPlace('best', { rating: 4.3 }),
    ];

    const { ids } = await searchPlaces(places, { minRating: 4.2 });

    expect(ids).toEqual(['best']);
  });
});
