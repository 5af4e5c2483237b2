import type { CachedEntitlement } from '../src/domain/account/entitlement';
import type { Place } from '../src/domain/places/place';
import { DAY_MS, toIsoString } from '../src/domain/time';
import type { Visit } from '../src/domain/visits/visit';
import type { StorePurchase } from '../src/services/types';
import { getPoint } from './routeBuilders';

/** Tuesday noon, local time. */
export const NOW_MS = new Date(2027, 0, 12, 12).getTime();

export const USER = { userId: 'user-1', email: 'user@example.com' };

export const PURCHASE: StorePurchase = {
  store: 'app_store',
  receipt: 'receipt-1',
  transactionId: 'transaction-1',
};

/** The default route leads 300 m north, turns right and leads 400 m east. */
export const DESTINATION = getPoint(300, 400);

export function buildPlace(
  placeId: string,
  overrides: Partial<Place> = {},
): Place {
  return {
    placeId,
    name: `Place ${placeId}`,
    ...DESTINATION,
    address: '14 Lantern Lane',
    category: 'ramen',
    priceLevel: 2,
    rating: 4.2,
    photoRefs: [`${placeId}-photo-1`, `${placeId}-photo-2`],
    hoursText: ['Mon: Closed', 'Tue: 11:00–21:00'],
    openNowAtDraw: true,
    ...overrides,
  };
}

export function buildVisit(place: Place, ageMs = DAY_MS): Visit {
  const arrivedAt = toIsoString(NOW_MS - ageMs);
  return {
    id: `visit-${place.placeId}-${ageMs}`,
    drawId: `draw-${place.placeId}-${ageMs}`,
    placeId: place.placeId,
    arrivedAt,
    deleted: false,
    walkedM: 700,
    walkDurationS: 540,
    place: { ...place, fetchedAt: arrivedAt },
  };
}

export function buildEntitlement(
  overrides: Partial<CachedEntitlement> = {},
): CachedEntitlement {
  return {
    userId: USER.userId,
    status: 'active',
    currentPeriodEnd: toIsoString(NOW_MS + 18 * DAY_MS),
    checkedAt: toIsoString(NOW_MS),
    ...overrides,
  };
}
