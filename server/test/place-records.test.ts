import { describe, expect, it } from 'vitest';
import { getNearbyTypeFilter } from '../src/clients/google-maps/type-filters.js';
import type { Place } from '../src/schemas/places.schemas.js';
import { expectError, ORIGIN, requestPlaces } from './support/requests.js';
import { buildAppWithGoogleStub } from './support/stubs.js';

const MINIMAL_RECORD = {
  id: 'a',
  displayName: { text: '楓' },
  location: { latitude: ORIGIN.lat, longitude: ORIGIN.lng },
  currentOpeningHours: { openNow: true },
};

const toYen = (units?: string) => ({ currencyCode: 'JPY', units });

/** Returns the response of GET /places to MINIMAL_RECORD with each of `overrides`. */
async function readRecords(...overrides: object[]): Promise<Place[]> {
  const places = overrides.map(fields => ({ ...MINIMAL_RECORD, ...fields }));
  const app = await buildAppWithGoogleStub(() => ({ places }));
  return (await requestPlaces(app)).json<Place[]>();
}

describe('Places API records', () => {
  it('reads every field', async () => {
    const places = await readRecords({
      types: ['ramen_restaurant', 'japanese_restaurant', 'new_type'],
      primaryType: 'restaurant',
      primaryTypeDisplayName: { text: 'Restaurant' },
      formattedAddress: '1 Maple Street, Noonfield, 100-0001',
      shortFormattedAddress: '1 Maple Street',
      priceLevel: 'PRICE_LEVEL_MODERATE',
      priceRange: { startPrice: toYen('1000'), endPrice: toYen('2000') },
      userRatingCount: 120,
      websiteUri: 'http://example.com/menu',
      rating: 4.2,
      utcOffsetMinutes: 540,
      currentOpeningHours: {
        openNow: true,
        weekdayDescriptions: ['Monday: Closed'],
        nextCloseTime: '2027-04-07T02:00:00Z',
      },
      photos: [
        {
          name: 'places/a/photos/x',
          googleMapsUri: 'https://example.com/photo',
          authorAttributions: [{ displayName: 'Author' }],
        },
      ],
      attributions: [
        { provider: 'Provider', providerUri: 'https://example.com' },
      ],
    });

    expect(places).toEqual([
      {
        placeId: 'a',
        name: '楓',
        ...ORIGIN,
        category: 'ramen',
        cuisines: ['ramen', 'japanese'],
        categoryName: 'Restaurant',
        address: '1 Maple Street',
        priceLevel: 2,
        priceRange: { currency: 'JPY', min: 1000, max: 2000 },
        currency: 'JPY',
        ratingCount: 120,
        websiteUrl: 'http://example.com/menu',
        rating: 4.2,
        utcOffsetMinutes: 540,
        openNowAtDraw: true,
        hoursText: ['Monday: Closed'],
        closesAt: '2027-04-07T02:00:00Z',
        photoRefs: ['places/a/photos/x'],
        photos: [
          {
            ref: 'places/a/photos/x',
            credits: [{ name: 'Author' }],
            sourceUrl: 'https://example.com/photo',
          },
        ],
        attributions: [{ name: 'Provider', url: 'https://example.com' }],
      },
    ]);
  });

  it('reads a record without optional fields', async () => {
    expect(await readRecords({})).toMatchObject([
      { category: 'restaurant', photoRefs: [], hoursText: [] },
    ]);
  });

  it('takes the category from the primary type first', async () => {
    const [place] = await readRecords({
      primaryType: 'sushi_restaurant',
      types: ['japanese_restaurant', 'sushi_restaurant'],
    });

    expect(place?.category).toBe('sushi');
  });

  it.each([
    { id: '../a' },
    { location: undefined },
    { location: { latitude: 'north' } },
    { displayName: undefined },
    { rating: 'good' },
    { businessStatus: 'CLOSED_TEMPORARILY' },
  ])('drops only the record with %o', async fields => {
    expect(
      await readRecords(fields, { id: 'b', displayName: { text: '桜' } }),
    ).toMatchObject([{ placeId: 'b' }]);
  });

  it.each([
    'gas_station',
    'resort_hotel',
    'grocery_store',
    'golf_course',
    'catering_service',
    'pizza_delivery',
    'dessert_restaurant',
    'bar',
    'pub',
    'tailor',
    'church',
  ])('drops a %s that also has the type restaurant', async primaryType => {
    expect(
      await readRecords({ primaryType, types: [primaryType, 'restaurant'] }),
    ).toEqual([]);
  });

  it.each([
    'restaurant',
    'food_court',
    'bakery',
    'snack_bar',
    'newly_added_restaurant',
  ])('keeps a %s', async primaryType => {
    expect(await readRecords({ primaryType })).toHaveLength(1);
  });

  it.each([
    ['bar', 'bar_and_grill'],
    ['pub', 'gastropub'],
  ])(
    'does not exclude the general type %s, which can match %s',
    generalType => {
      const { excludedPrimaryTypes } = getNearbyTypeFilter({
        cuisines: [],
        excludedCuisines: [],
      });

      expect(excludedPrimaryTypes).not.toContain(generalType);
    },
  );

  it('judges a record without a primary type by its first type', async () => {
    expect(await readRecords({ types: ['lodging', 'restaurant'] })).toEqual([]);
  });

  it('fails when every record is malformed', async () => {
    const app = await buildAppWithGoogleStub(() => ({
      places: [{ id: 'a' }, null],
    }));

    expectError(await requestPlaces(app), 502, 'upstream_failed');
  });

  it.each([
    [{ startPrice: toYen('10000') }, { currency: 'JPY', min: 10_000 }],
    [
      { startPrice: toYen(), endPrice: toYen('1000') },
      { currency: 'JPY', min: 0, max: 1000 },
    ],
    [{ startPrice: { currencyCode: '¥', units: '1' } }, undefined],
    [{ startPrice: toYen('many') }, undefined],
    [{}, undefined],
  ])('reads the price range %j as %j', async (priceRange, expected) => {
    const places = await readRecords({ priceRange });

    expect(places.map(place => place.priceRange)).toEqual([expected]);
  });

  it("takes the currency from the address's country when there is no price range", async () => {
    const addressComponents = [
      { shortText: 'CA', types: ['administrative_area_level_1'] },
      { longText: 'No type' },
      { shortText: 'US', types: ['country', 'political'] },
    ];

    expect(await readRecords({ addressComponents })).toMatchObject([
      { currency: 'USD' },
    ]);
  });

  it.each(['javascript:void(0)', 'tel:123', 'example.com', 'https://'])(
    'omits the website %s',
    async websiteUri => {
      const places = await readRecords({ websiteUri });

      expect(places.map(place => place.websiteUrl)).toEqual([undefined]);
    },
  );

  it('keeps a place whose photo is malformed', async () => {
    const [place] = await readRecords({
      photos: [{ name: 7 }, { name: 'places/a/photos/x' }],
    });

    expect(place?.photoRefs).toEqual(['places/a/photos/x']);
  });

  it.each([
    ['//example.com/a', 'https://example.com/a'],
    ['http://example.com/a', 'https://example.com/a'],
    ['tel:123', undefined],
  ])('converts the credit link %s to %s', async (providerUri, url) => {
    const [place] = await readRecords({
      attributions: [{ provider: 'Provider', providerUri }],
    });

    expect(place?.attributions).toEqual([{ name: 'Provider', url }]);
  });

  it('reads an empty object as no places', async () => {
    const app = await buildAppWithGoogleStub(() => ({}));

    expect((await requestPlaces(app)).json()).toEqual([]);
  });
});
