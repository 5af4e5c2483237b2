import assert from 'node:assert';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPhotosClient } from '../../src/clients/google-maps/photos.client.js';
import type { Listing } from '../../src/clients/google-maps/place.parser.js';
import {
  createPlacesClient,
  type PlaceFilters,
  type PlaceQuery,
} from '../../src/clients/google-maps/places.client.js';
import { createRoutesClient } from '../../src/clients/google-maps/routes.client.js';
import type { Config } from '../../src/config.js';
import { getDistanceM, isInCircle, offsetCoordinates } from '../../src/geo.js';
import { LANGUAGES, type Language } from '../../src/schemas/common.schemas.js';
import type { Route } from '../../src/schemas/directions.schemas.js';
import { CUISINES } from '../../src/schemas/places.schemas.js';
import { SECOND_MS } from '../../src/time.js';

// Shinjuku has far more than 20 restaurants in this circle, and some are open at any hour.
const CIRCLE = { center: { lat: 35.6938, lng: 139.7034 }, radiusM: 500 };
const DESTINATION = offsetCoordinates(CIRCLE.center, 300, 400);
/** Google's distances differ slightly from the haversine formula's. */
const RANKING_TOLERANCE_M = 5;

const WORDING: Record<
  Language,
  { monday: RegExp; turn: RegExp; destination: RegExp }
> = {
  en: {
    monday: /^Monday: /,
    turn: /left|right/i,
    destination: /\nDestination will be/,
  },
  ja: { monday: /^月曜日: /, turn: /[左右]/, destination: /\n目的地/ },
};

const createCall = () => ({ deadline: AbortSignal.timeout(10 * SECOND_MS) });

function buildQuery(
  filters?: Partial<PlaceFilters>,
  language: Language = 'en',
): PlaceQuery {
  return {
    circle: CIRCLE,
    filters: { cuisines: [], excludedCuisines: [], ...filters },
    language,
  };
}

/** Expects at least one item, and that every item satisfies `predicate`. */
function expectEvery<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => unknown,
): void {
  expect(items).not.toEqual([]);
  expect(items.filter((item, index) => !predicate(item, index))).toEqual([]);
}

function expectNearestFirst(listings: Listing[]): void {
  const distancesM = listings.map(listing =>
    getDistanceM(CIRCLE.center, listing),
  );
  expectEvery(
    distancesM,
    (distanceM, index) =>
      distanceM + RANKING_TOLERANCE_M >= (distancesM[index - 1] ?? 0),
  );
}

/**
 * Declares what the server and the app assume of Places and Routes, as seen through
 * the real clients. A run makes 5 searches, 2 routes and 1 photo download.
 */
export function describeGoogleMapsContract({
  apiKey,
  placesUrl,
  routesUrl,
}: Config['googleMaps']): void {
  const placesClient = createPlacesClient(placesUrl, apiKey);
  const photosClient = createPhotosClient(placesUrl, apiKey);
  const routesClient = createRoutesClient(routesUrl, apiKey);

  async function searchNearest(query: PlaceQuery): Promise<Listing[]> {
    return (await placesClient.searchNearest(query, createCall())).listings;
  }

  describe.each(LANGUAGES)('Nearby Search in language %s', language => {
    let listings: Listing[];
    beforeAll(async () => {
      listings = await searchNearest(buildQuery({}, language));
    });

    it('returns 20 well-formed places', () => {
      expect(listings).toHaveLength(20);
    });

    it('ranks by distance', () => {
      expectNearestFirst(listings);
    });

    it('stays in the circle', () => {
      expectEvery(listings, listing => isInCircle(listing, CIRCLE));
    });

    it('gives opening hours as 7 lines that start with the weekday', () => {
      const weeks = listings
        .map(listing => listing.hoursText)
        .filter(lines => lines.length > 0);

      expectEvery(
        weeks,
        lines =>
          lines.length === 7 &&
          lines.some(line => WORDING[language].monday.test(line)),
      );
    });

    it('identifies the currency of every place', () => {
      expectEvery(listings, listing => listing.currency === 'JPY');
    });
  });

  // Together the two searches send every cuisine's types, which Google refuses if one is unknown.
  describe('the type filters of Nearby Search', () => {
    const cuisines = CUISINES.slice(0, 8);
    const excludedCuisines = CUISINES.slice(8);

    it('return only places with an included type', async () => {
      const listings = await searchNearest(buildQuery({ cuisines }));

      expectEvery(listings, listing =>
        listing.cuisines?.some(cuisine => cuisines.includes(cuisine)),
      );
    });

    it('return no place with an excluded type', async () => {
      const listings = await searchNearest(buildQuery({ excludedCuisines }));

      expectEvery(
        listings,
        listing =>
          !listing.cuisines?.some(cuisine =>
            excludedCuisines.includes(cuisine),
          ),
      );
    });
  });

  describe('Text Search', () => {
    let listings: Listing[];
    beforeAll(async () => {
      ({ listings } = await placesClient.searchOpen(
        buildQuery({ cuisines: ['ramen'], minRating: 3.5 }),
        createCall(),
      ));
    });

    it("ranks by distance from the bias circle's center", () => {
      expectNearestFirst(listings);
    });

    it('returns only open places', () => {
      expectEvery(listings, listing => listing.openNowAtDraw);
    });

    it('returns only the included type', () => {
      expectEvery(listings, listing => listing.cuisines?.includes('ramen'));
    });

    it('applies minRating', () => {
      expectEvery(listings, ({ rating = 0 }) => rating >= 3.5);
    });

    it('gives closing times in the future', () => {
      const closingTimes = listings.flatMap(listing => listing.closesAt ?? []);

      expectEvery(closingTimes, closesAt => Date.parse(closesAt) > Date.now());
    });

    it('gives every photo an author and a source', () => {
      const photos = listings.flatMap(listing => listing.photos ?? []);

      expectEvery(photos, photo => photo.credits.length > 0 && photo.sourceUrl);
    });

    it('gives a place ID that leads to a photo of the requested width', async () => {
      const listing = listings.find(({ photoRefs }) => photoRefs.length > 0);
      assert(listing);

      const [photo] =
        (await photosClient.listPhotos(listing.placeId, createCall())) ?? [];
      assert(photo);
      const image = await photosClient.downloadImage(
        photo.ref,
        100,
        createCall(),
      );

      expect((await sharp(image?.body).metadata()).width).toBe(100);
    });
  });

  describe('Place Photos', () => {
    const unknownRef = 'places/unknown/photos/unknown';

    it('reports an unknown reference', async () => {
      expect(
        await photosClient.downloadImage(unknownRef, 100, createCall()),
      ).toBeUndefined();
    });

    it('reports an invalid key with its own reason', async () => {
      const download = createPhotosClient(placesUrl, 'invalid').downloadImage(
        unknownRef,
        100,
        createCall(),
      );

      await expect(download).rejects.toMatchObject({
        details: { reason: 'API_KEY_INVALID' },
      });
    });
  });

  describe.each(LANGUAGES)('a walking route in language %s', language => {
    let route: Route;
    beforeAll(async () => {
      const result = await routesClient.computeWalkingRoute(
        { origin: CIRCLE.center, destination: DESTINATION, language },
        createCall(),
      );
      assert(result);
      route = result;
    });

    it('ends near the destination', () => {
      expectEvery(
        route.polyline.slice(-1),
        point => getDistanceM(point, DESTINATION) < 100,
      );
    });

    it('has the end of every step on its polyline', () => {
      expectEvery(route.steps, ({ endLat, endLng }) =>
        route.polyline.some(
          point => getDistanceM(point, { lat: endLat, lng: endLng }) < 5,
        ),
      );
    });

    it('gives the maneuver at the start of a step', () => {
      expect(route.steps[0]?.maneuver).toBe('depart');
    });

    it('words each turn in the requested language', () => {
      const turns = route.steps.filter(step =>
        step.maneuver?.startsWith('turn_'),
      );

      expectEvery(turns, step => WORDING[language].turn.test(step.instruction));
    });

    it('mentions the destination on a later line of the last step', () => {
      expect(route.steps.at(-1)?.instruction).toMatch(
        WORDING[language].destination,
      );
    });
  });
}
