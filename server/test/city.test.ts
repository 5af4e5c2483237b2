import { describe, expect, it, vi } from 'vitest';
import { generatedCity } from '../dev/city/city.js';
import { getBlockCenter, listBlocks } from '../dev/city/grid.js';
import {
  describeOpeningHours,
  isOpenNow,
  SCHEDULES,
} from '../dev/city/opening-hours.js';
import { NON_DINING_KINDS, PLACE_KINDS } from '../dev/city/place-kinds.js';
import { getPlaceName } from '../dev/city/place-name.js';
import { renderPlacePhoto } from '../dev/city/place-photo.js';
import { createRouteRecord } from '../dev/google/route-record.js';
import type { Circle } from '../src/geo.js';
import { HOUR_MS } from '../src/time.js';
import { ORIGIN } from './support/requests.js';
import { buildPlace } from './support/places.js';

const countPlaces = (circle: Circle) => generatedCity.listPlaces(circle).length;

describe.each([ORIGIN, { lat: 0, lng: 0 }, { lat: -54.8, lng: -68.3 }])(
  'the generated city at $lat, $lng',
  center => {
    const places = generatedCity.listPlaces({ center, radiusM: 800 });
    const routes = places.map(({ location }) =>
      createRouteRecord(center, location, 'en'),
    );

    it('has a few hundred places within 800 m', () => {
      expect(places.length).toBeGreaterThan(200);
    });

    it('finds each place again by its ID', () => {
      expect(places.map(({ id }) => generatedCity.findPlace(id))).toEqual(
        places,
      );
    });

    it('has a walk of at most 2,000 m to each place', () => {
      expect(
        Math.max(...routes.map(route => route.distanceMeters)),
      ).toBeLessThanOrEqual(2000);
    });

    it('has 3 to 6 turns in each walk', () => {
      const turnCounts = routes.flatMap(({ legs }) =>
        legs.map(({ steps }) => steps.length - 1),
      );

      expect(new Set(turnCounts)).toEqual(new Set([3, 4, 5, 6]));
    });

    it('has stairs in some walks', () => {
      const lines = routes
        .flatMap(route => route.legs)
        .flatMap(leg => leg.steps)
        .flatMap(step => step.navigationInstruction.instructions.split('\n'));

      expect(lines).toContain('Take the stairs');
    });

    it('has a block with over 10 places', () => {
      const counts = places.map(({ location }) =>
        countPlaces({ center: location, radiusM: 40 }),
      );

      expect(Math.max(...counts)).toBeGreaterThan(10);
    });

    it('has an area without places that is 240 m wide', () => {
      const counts = listBlocks({ center, radiusM: 800 }).map(block =>
        countPlaces({ center: getBlockCenter(block), radiusM: 120 }),
      );

      expect(counts).toContain(0);
    });

    it('has non-dining businesses', () => {
      expect(places.some(({ kind }) => NON_DINING_KINDS.includes(kind))).toBe(
        true,
      );
    });

    it('has listings that share a name and a pin', () => {
      const keys = places.map(place =>
        JSON.stringify([getPlaceName(place, 'en'), place.location]),
      );

      expect(new Set(keys).size).toBeLessThan(places.length);
    });
  },
);

describe('opening hours', () => {
  it('have at least three schedules open at every hour of the week', () => {
    for (let hour = 0; hour < 7 * 24; hour++) {
      vi.setSystemTime(Date.UTC(2027, 5, 1) + hour * HOUR_MS);

      expect(
        SCHEDULES.filter(schedule => isOpenNow(schedule, 0)).length,
      ).toBeGreaterThanOrEqual(3);
    }
  });

  it("close after midnight in the longitude's time zone", () => {
    vi.setSystemTime('2027-06-02T01:00:00+09:00');

    const hours = describeOpeningHours(
      { periods: [{ openHour: 10, closeHour: 29 }] },
      ORIGIN.lng,
      'en',
    );

    expect(hours.nextCloseTime).toBe(
      new Date('2027-06-02T05:00:00+09:00').toISOString(),
    );
  });
});

it.each(Object.entries(PLACE_KINDS))(
  'renders five different photos of a %s place',
  async (id, kind) => {
    const photos = await Promise.all(
      [0, 1, 2, 3, 4].map(index =>
        renderPlacePhoto(buildPlace(id, { kind }), index, 40),
      ),
    );

    expect(new Set(photos.map(photo => photo.toString('base64'))).size).toBe(5);
  },
);
