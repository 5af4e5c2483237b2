import { describe, expect, it } from 'vitest';
import type { Place } from '../src/schemas/places.schemas.js';
import { ORIGIN, requestPlaces } from './support/requests.js';
import { buildAppWithGoogleStub } from './support/stubs.js';

const MINIMAL_RECORD = {
  id: 'a',
  displayName: { text: '楓' },
  location: { latitude: ORIGIN.lat, longitude: ORIGIN.lng },
  currentOpeningHours: { openNow: true },
};

/** Returns what GET /places makes of MINIMAL_RECORD with each of `overrides`. */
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
        rating: 4.2,
        utcOffsetMinutes: 540,
        openNowAtDraw: true,
        hoursText: ['Monday: Closed'],
        closesAt: '2027-04-07T02:00:00Z',
        photoRefs: ['places/a/photos/x'],
        photoCredits: [[{ name: 'Author' }]],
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
    { primaryType: 'gas_station' },
  ])('drops only the record with %o', async fields => {
    expect(await readRecords(fields, { id: 'b' })).toMatchObject([
      { placeId: 'b' },
    ]);
  });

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
