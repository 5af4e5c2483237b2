import { buildEntitlement } from '../../../test/accountBuilders';
import {
  buildPlace,
  buildSearchResult,
  DESTINATION,
} from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import { getPoint, ORIGIN } from '../../../test/routeBuilders';
import { readStoredDraw, readStoredVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { entitlementReceived } from '../account/accountSlice';
import { filtersChanged } from '../filtersSlice';
import { selectWalkStart } from './drawSelectors';
import { abandonDraw, rejectRevealedPlace } from './drawThunks';

const placeB = buildPlace('B', getPoint(300, 300));

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  services.server.places.push(
    placeB,
    buildPlace('C', getPoint(200, 200)),
    buildPlace('D', getPoint(100, 100)),
    buildPlace('farthest', getPoint(-400, -400)),
  );
  store = await launchStoreWithWalk(services);
  await moveTo(DESTINATION);
});

async function moveTo(reading) {
  services.location.setReading(reading);
  await advanceTime();
}

async function rejectPlace() {
  store.dispatch(rejectRevealedPlace());
  await advanceTime();
}

it.each([false, true])(
  'deletes the visit if isOffline is %s',
  async isOffline => {
    services.network.setOffline(isOffline);

    await rejectPlace();

    expect(readStoredVisits(services)).toEqual([]);
  },
);

it('draws another place from the current position', async () => {
  await rejectPlace();

  expect(readStoredDraw(services)).toMatchObject({
    placeId: 'B',
    originLat: DESTINATION.lat,
  });
});

it('draws among the 3 nearest candidates', async () => {
  services.random.getFraction.mockReturnValue(0.999);

  await rejectPlace();

  expect(readStoredDraw(services).placeId).toBe('D');
});

it.each([
  [59, 1],
  [61, 2],
])(
  '%i minutes after the draw makes %i searches in all',
  async (minutes, expectedCount) => {
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

    await rejectPlace();

    expect(services.api.searchPlaces).toHaveBeenCalledTimes(expectedCount);
  },
);

it('searches again if other filters apply by then', async () => {
  store.dispatch(filtersChanged({ diet: 'halal' }));
  store.dispatch(entitlementReceived(buildEntitlement()));

  await rejectPlace();

  expect(services.api.searchPlaces.mock.lastCall[1].diet).toBe('halal');
});

it('starts the walk back anew 8 km from the first start', async () => {
  const position = getPoint(8000, 0);
  await rejectPlace();
  await moveTo(position);
  store.dispatch(abandonDraw());
  services.server.places = [buildPlace('E', getPoint(8200, 0))];

  await store.runDraw();

  expect(selectWalkStart(store.getState())).toEqual(position);
});

it('keeps the first start for the walk back', async () => {
  await rejectPlace();

  expect(selectWalkStart(store.getState())).toEqual(ORIGIN);
});

it('excludes every place rejected today, also after a restart', async () => {
  await rejectPlace();
  await moveTo(placeB);
  await rejectPlace();
  store.dispatch(abandonDraw());
  await moveTo(ORIGIN);
  store.killProcess();

  await launchStoreWithWalk(services);

  expect(readStoredDraw(services).placeId).toBe('C');
});

it('draws a rejected place again the next day', async () => {
  await rejectPlace();
  store.killProcess();
  services.location.setReading(ORIGIN);
  jest.setSystemTime(Date.now() + DAY_MS / 2);

  await launchStoreWithWalk(services);

  expect(readStoredDraw(services).placeId).toBe('A');
});

it('leaves no place ID or coordinate in storage 90 days later', async () => {
  services.api.searchPlaces.mockResolvedValue(
    buildSearchResult(services.server.places, { coveredRadiusM: 150 }),
  );
  jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
  await rejectPlace();
  store.killProcess();
  jest.setSystemTime(Date.now() + 90 * DAY_MS);

  await launchStore(services);

  expect([...services.storage.values.values()].join()).not.toMatch(
    /placeId|lat"/i,
  );
});
