import { describe, expect, it } from 'vitest';
import { createFixedCity, type CityPlace } from '../dev/city/city.js';
import { NON_DINING_KINDS, PLACE_KINDS } from '../dev/city/place-kinds.js';
import { offsetCoordinates } from '../src/geo.js';
import { CUISINES, type Place } from '../src/schemas/places.schemas.js';
import { expectError, ORIGIN, requestPlaces } from './support/requests.js';
import { buildAppWithGoogleStub } from './support/stubs.js';
import { buildTestApp, fakes } from './support/test-app.js';
import { ALWAYS_CLOSED, buildPlace, buildPlaces } from './support/places.js';

const PLACES_OF_EVERY_KIND = Object.entries(PLACE_KINDS).map(([id, kind]) =>
  buildPlace(id, { kind }),
);

const getPointNorth = (distanceM: number) =>
  offsetCoordinates(ORIGIN, distanceM, 0);

function getSearchPointNorth(distanceM: number) {
  const { lat, lng } = getPointNorth(distanceM);
  return { searchLat: lat, searchLng: lng };
}

/** Returns `count` places north of ORIGIN at intervals of 10 m, whose IDs are their distances. */
function buildRow(count: number, overrides?: Partial<CityPlace>): CityPlace[] {
  return Array.from({ length: count }, (_, index) =>
    buildPlace(String(index * 10), {
      location: getPointNorth(index * 10),
      ...overrides,
    }),
  );
}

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
    headers: response.headers,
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
    const places = [buildPlace('open', { location })];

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
    ['excludedCategories', 'fondue'],
    ['diet', 'keto'],
    ['method', 'best'],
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

describe('duplicate listings', () => {
  const buildListing = (
    id: string,
    name: string,
    distanceM: number,
    ratingCount?: number,
  ) =>
    buildPlace(id, {
      name: { en: name, ja: name },
      location: getPointNorth(distanceM),
      ratingCount,
    });

  it.each([-100, 100])(
    'yield the one with more ratings in a search from %i m north',
    async distanceM => {
      const places = [
        buildListing('a', 'Ramen Go', 0, 3),
        buildListing('b', 'RAMEN-GO', 5, 90),
      ];

      const { ids } = await searchPlaces(
        places,
        getSearchPointNorth(distanceM),
      );

      expect(ids).toEqual(['b']);
    },
  );

  it('do not include two branches of a chain', async () => {
    const { ids } = await searchPlaces([
      buildListing('a', 'Ramen Go', 0),
      buildListing('b', 'Ramen Go', 60),
    ]);

    expect(ids).toEqual(['a', 'b']);
  });

  it('do not include two businesses in one building', async () => {
    const { ids } = await searchPlaces([
      buildListing('a', 'Ramen Go', 0),
      buildListing('b', 'Sushi Go', 0),
    ]);

    expect(ids).toEqual(['a', 'b']);
  });
});

describe('diet', () => {
  const { ramen } = PLACE_KINDS;
  const buildRamenShop = (id: string, type: string) =>
    buildPlace(id, { kind: { ...ramen, types: [...ramen.types, type] } });
  const places = [
    buildPlace('vegetarian', { kind: PLACE_KINDS.vegetarian }),
    buildPlace('halal', { kind: PLACE_KINDS.halal }),
    buildPlace('unknown-ramen', { kind: ramen }),
    buildPlace('pork-ramen', { kind: ramen, servesVegetarianFood: false }),
    buildPlace('mixed-ramen', { kind: ramen, servesVegetarianFood: true }),
    buildRamenShop('vegan-ramen', 'vegan_restaurant'),
    buildRamenShop('halal-ramen', 'halal_restaurant'),
  ];

  it.each([
    ['vegetarian', ['mixed-ramen', 'vegan-ramen', 'vegetarian']],
    ['vegan', ['vegan-ramen']],
    ['halal', ['halal', 'halal-ramen']],
  ])('%s admits only %j', async (diet, expectedIds) => {
    expect((await searchPlaces(places, { diet })).ids).toEqual(expectedIds);
  });

  it.each(['nearest', 'open'])(
    'must match as well as the cuisine with method %s',
    async method => {
      const { ids } = await searchPlaces(places, {
        method,
        diet: 'vegetarian',
        categories: 'ramen',
      });

      expect(ids).toEqual(['mixed-ramen', 'vegan-ramen']);
    },
  );

  it.each([
    [{ diet: 'vegetarian' }, true],
    [{ diet: 'vegan' }, false],
    [{}, false],
  ])(
    '%j requests the costlier field servesVegetarianFood: %s',
    async (query, isRequested) => {
      const fieldMasks: string[] = [];
      const app = await buildAppWithGoogleStub(({ headers }) => {
        fieldMasks.push(String(headers['x-goog-fieldmask']));
        return {};
      });

      await requestPlaces(app, query);

      expect(
        fieldMasks.map(mask => mask.includes('servesVegetarianFood')),
      ).toEqual([isRequested]);
    },
  );
});

describe('filters', () => {
  it.each([
    [1, ['1']],
    [2, ['1', '2']],
    [3, ['1', '2', '3']],
  ])('applies maxPrice %i to price ranges', async (maxPrice, expectedIds) => {
    const places = [1, 2, 3, 4].map(priceRangeLevel =>
      buildPlace(String(priceRangeLevel), { priceRangeLevel }),
    );

    expect((await searchPlaces(places, { maxPrice })).ids).toEqual(expectedIds);
  });

  it('prefers the price level to the price range', async () => {
    const places = [buildPlace('a', { priceLevel: 1, priceRangeLevel: 3 })];

    expect((await searchPlaces(places, { maxPrice: 1 })).ids).toEqual(['a']);
  });

  it.each([[['sushi']], [['cafe', 'grill']], [CUISINES]])(
    'returns anything but the cuisines %j',
    async (excludedCategories: readonly string[]) => {
      const { ids } = await searchPlaces(PLACES_OF_EVERY_KIND, {
        excludedCategories,
      });

      expect(ids).toEqual(
        Object.keys(PLACE_KINDS)
          .filter(id => !excludedCategories.includes(id))
          .sort(),
      );
    },
  );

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
      const { ids } = await searchPlaces(PLACES_OF_EVERY_KIND, { categories });

      expect(ids).toEqual(categories.toSorted());
    },
  );
});

describe('response headers', () => {
  const places = [
    ...buildPlaces(2),
    buildPlace('match', { rating: 5 }),
    buildPlace('closed', { schedule: ALWAYS_CLOSED }),
    buildPlace('outside', {
      schedule: ALWAYS_CLOSED,
      location: getPointNorth(900),
    }),
    ...NON_DINING_KINDS.map((kind, index) =>
      buildPlace(`business${index}`, { kind }),
    ),
  ];

  it.each([
    ['x-filtered-count', '2'],
    ['x-closed-count', '1'],
  ])('count only dining places in the circle in %s', async (name, count) => {
    const { headers } = await searchPlaces(places, {
      minRating: 4,
      ...getSearchPointNorth(700),
    });

    expect(headers[name]).toBe(count);
  });

  it.each([
    ['nearest', 19, 'true'],
    ['nearest', 20, 'false'],
    ['open', 1, 'false'],
  ])(
    'report a %s search of %i places as complete: %s',
    async (method, count, isComplete) => {
      const { headers } = await searchPlaces(buildPlaces(count), { method });

      expect(headers['x-complete']).toBe(isComplete);
    },
  );

  it('report the radius to the 20th result although it is closed', async () => {
    const { headers } = await searchPlaces(
      buildRow(30, { schedule: ALWAYS_CLOSED }),
      getSearchPointNorth(-100),
    );

    expect(headers['x-covered-radius']).toBe('290');
  });

  it.each([
    ['nearest', 19],
    ['open', 30],
  ])(
    'report no covered radius for a %s search of %i places',
    async (method, count) => {
      const { headers } = await searchPlaces(buildPlaces(count), { method });

      expect(headers).not.toHaveProperty('x-covered-radius');
    },
  );
});

describe.each(['nearest', 'open'])('method %s', method => {
  it('makes one upstream search although it finds nothing open', async () => {
    await searchPlaces(buildPlaces(400, { schedule: ALWAYS_CLOSED }), {
      method,
    });

    expect(fakes.google.requestCount).toBe(1);
  });

  it('returns the 20 places nearest to the search point', async () => {
    const places = buildRow(60);

    const { ids } = await searchPlaces(places, {
      method,
      ...getSearchPointNorth(600),
    });

    expect(ids).toEqual(places.slice(40).map(place => place.id));
  });

  it('reaches the far side of the circle', async () => {
    const places = [buildPlace('far', { location: getPointNorth(-790) })];

    const { ids } = await searchPlaces(places, {
      method,
      ...getSearchPointNorth(790),
    });

    expect(ids).toEqual(['far']);
  });
});

describe('the search point', () => {
  it.each([
    ['searchLng', { searchLat: ORIGIN.lat }],
    ['searchLat', getSearchPointNorth(1000)],
  ])('is refused with the field %s when it is %j', async (field, query) => {
    expectError(
      await requestPlaces(await buildTestApp(), query),
      400,
      'invalid_request',
      field,
    );
  });

  it('varies between requests by default', async () => {
    const app = await buildTestApp();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => requestPlaces(app)),
    );

    expect(
      new Set(responses.map(response => response.body)).size,
    ).toBeGreaterThan(1);
  });
});

describe('a match behind 40 nearer places', () => {
  it.each([
    ['are closed', { schedule: ALWAYS_CLOSED }, { method: 'open' }],
    ['are rated lower', { rating: 3.5 }, { method: 'open', minRating: 4.2 }],
    ['have another cuisine', {}, { categories: 'ramen' }],
    [
      'have an excluded cuisine',
      { kind: PLACE_KINDS.cafe },
      { excludedCategories: 'cafe' },
    ],
    ['are hotels', { kind: NON_DINING_KINDS[0] }, {}],
  ])('is found when they %s', async (_difference, overrides, query) => {
    const places = [
      ...buildRow(40, overrides),
      buildPlace('match', {
        location: getPointNorth(700),
        kind: PLACE_KINDS.ramen,
        rating: 4.3,
      }),
    ];

    const { ids } = await searchPlaces(places, {
      ...query,
      ...getSearchPointNorth(0),
    });

    expect(ids).toEqual(['match']);
  });
});
