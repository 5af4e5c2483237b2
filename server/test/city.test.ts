import { describe, expect, it, vi } from 'vitest';
import { generatedCity } from '../dev/city/city.js';
import {
  describeOpeningHours,
  isOpenNow,
  SCHEDULES,
} from '../dev/city/opening-hours.js';
import { VENUE_KINDS } from '../dev/city/venue-kinds.js';
import { renderVenuePhoto } from '../dev/city/venue-photo.js';
import { createRouteRecord } from '../dev/google/route-record.js';
import { HOUR_MS } from '../src/time.js';
import { ORIGIN } from './support/requests.js';
import { buildVenue } from './support/venues.js';

describe.each([ORIGIN, { lat: 0, lng: 0 }, { lat: -54.8, lng: -68.3 }])(
  'the generated city at $lat, $lng',
  center => {
    const venues = generatedCity.listVenues({ center, radiusM: 800 });

    it('has a few hundred venues within 800 m', () => {
      expect(venues.length).toBeGreaterThan(200);
    });

    it('finds each venue again by its ID', () => {
      expect(venues.map(({ id }) => generatedCity.findVenue(id))).toEqual(
        venues,
      );
    });

    it('has a walk of at most 2,000 m with 3 to 6 turns to each venue', () => {
      const routes = venues.map(({ location }) =>
        createRouteRecord(center, location, 'en'),
      );
      const turnCounts = routes.flatMap(({ legs }) =>
        legs.map(({ steps }) => steps.length - 1),
      );

      expect(
        Math.max(...routes.map(route => route.distanceMeters)),
      ).toBeLessThanOrEqual(2000);
      expect(new Set(turnCounts)).toEqual(new Set([3, 4, 5, 6]));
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

it.each(Object.entries(VENUE_KINDS))(
  'renders five different photos of a %s venue',
  async (id, kind) => {
    const photos = await Promise.all(
      [0, 1, 2, 3, 4].map(index =>
        renderVenuePhoto(buildVenue(id, { kind }), index, 40),
      ),
    );

    expect(new Set(photos.map(photo => photo.toString('base64'))).size).toBe(5);
  },
);
