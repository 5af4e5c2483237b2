import { describe, expect, it } from 'vitest';
import { createFixedCity, type Venue } from '../dev/city/city.js';
import { VENUE_KINDS } from '../dev/city/venue-kinds.js';
import { offsetCoordinates } from '../src/geo.js';
import { CUISINES, type Place } from '../src/schemas/places.schemas.js';
import { expectError, ORIGIN, requestPlaces } from './support/requests.js';
import { buildTestApp, fakes } from './support/test-app.js';
import { ALWAYS_CLOSED, buildVenue, buildVenues } from './support/venues.js';

async function searchVenues(
  venues: Venue[],
  query?: Parameters<typeof requestPlaces>[1],
) {
  fakes.google.city = createFixedCity(venues);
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
    const { ids } = await searchVenues([
      buildVenue('open'),
      buildVenue('closed', { schedule: ALWAYS_CLOSED }),
      buildVenue('unknown', { schedule: undefined }),
    ]);

    expect(ids).toEqual(['open']);
  });

  it('includes a place at 799 m and excludes one at 801 m', async () => {
    const { ids } = await searchVenues([
      buildVenue('inside', { location: offsetCoordinates(ORIGIN, 799, 0) }),
      buildVenue('outside', { location: offsetCoordinates(ORIGIN, 801, 0) }),
    ]);

    expect(ids).toEqual(['inside']);
  });

  it('finds a place across the antimeridian', async () => {
    const location = { lat: -16.8, lng: -179.999 };
    const venues = [
      ...buildVenues(30, { location, schedule: ALWAYS_CLOSED }),
      buildVenue('open', { location }),
    ];

    const { ids } = await searchVenues(venues, { lat: -16.8, lng: 179.999 });

    expect(ids).toEqual(['open']);
  });

  it('returns place data in the requested language', async () => {
    fakes.google.city = createFixedCity([buildVenue('a')]);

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
    const venues = [
      buildVenue('equal', { priceLevel: 2 }),
      buildVenue('above', { priceLevel: 3 }),
      buildVenue('unknown'),
    ];

    const { ids } = await searchVenues(venues, { maxPrice: 2 });

    expect(ids).toEqual(['equal', 'unknown']);
  });

  it('lets a place without a rating fail minRating', async () => {
    const venues = [
      buildVenue('equal', { rating: 4 }),
      buildVenue('below', { rating: 3.9 }),
      buildVenue('unknown'),
    ];

    const { ids } = await searchVenues(venues, { minRating: 4 });

    expect(ids).toEqual(['equal']);
  });

  it.each([[['sushi']], [['cafe', 'halal']], [CUISINES]])(
    'returns only the cuisines %j',
    async categories => {
      const venues = Object.entries(VENUE_KINDS).map(([id, kind]) =>
        buildVenue(id, { kind }),
      );

      const { ids } = await searchVenues(venues, { categories });

      expect(ids).toEqual(categories.toSorted());
    },
  );

  it('counts only open places in X-Filtered-Count', async () => {
    const venues = [
      ...buildVenues(2),
      buildVenue('closed', { schedule: ALWAYS_CLOSED }),
      buildVenue('match', { rating: 5 }),
    ];

    const { filteredCount } = await searchVenues(venues, { minRating: 4 });

    expect(filteredCount).toBe('2');
  });
});

describe('upstream searches', () => {
  it('returns all of 19 places after one search', async () => {
    const { ids } = await searchVenues(buildVenues(19));

    expect(ids).toHaveLength(19);
    expect(fakes.google.requestCount).toBe(1);
  });

  it('returns each of 20 places once after three searches', async () => {
    const { ids } = await searchVenues(buildVenues(20));

    expect(ids).toHaveLength(20);
    expect(fakes.google.requestCount).toBe(3);
  });

  it('finds the only open place of 400 with a fourth search', async () => {
    const { ids } = await searchVenues([
      ...buildVenues(399, { schedule: ALWAYS_CLOSED }),
      buildVenue('open'),
    ]);

    expect(ids).toEqual(['open']);
    expect(fakes.google.requestCount).toBe(4);
  });

  it('finds the only place of 400 with a cuisine in one search', async () => {
    const venues = [
      ...buildVenues(399),
      buildVenue('ramen', { kind: VENUE_KINDS.ramen }),
    ];

    const { ids } = await searchVenues(venues, { categories: 'ramen' });

    expect(ids).toEqual(['ramen']);
    expect(fakes.google.requestCount).toBe(1);
  });

  it('finds the only place of 400 that reaches a minRating between steps of 0.5', async () => {
    const venues = [
      ...buildVenues(399, { rating: 3.5 }),
      buildVenue('best', { rating: 4.3 }),
    ];

    const { ids } = await searchVenues(venues, { minRating: 4.2 });

    expect(ids).toEqual(['best']);
  });
});
