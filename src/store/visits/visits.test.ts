import { buildPlace, buildVisit, DESTINATION } from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import {
  readStoredDraw,
  readStoredVisits,
  storeVisits,
} from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime, resolveAfter } from '../../../test/timers';
import { DAY_MS } from '../../domain/time';
import { selectRevealedVisit } from '../draw/drawSelectors';
import { abandonDraw } from '../draw/drawThunks';
import { clearVisitData, deleteVisit, refreshPhotos } from './visitsThunks';

const placeA = buildPlace('A');
const newerVisit = buildVisit(placeA, DAY_MS);
const olderVisit = buildVisit(placeA, 2 * DAY_MS);

let services;

beforeEach(() => {
  services = createTestServices();
  services.server.places = [placeA, buildPlace('B')];
  storeVisits(services, [newerVisit, olderVisit]);
});

describe('deleting one of two visits to a place', () => {
  let store;

  beforeEach(async () => {
    store = await launchStore(services);
    store.dispatch(deleteVisit(newerVisit.id));
    await advanceTime();
  });

  it('keeps the place excluded', async () => {
    await store.runDraw();

    expect(readStoredDraw(services).placeId).toBe('B');
  });

  it('removes its record at the next launch', async () => {
    store.killProcess();

    await launchStore(services);

    expect(readStoredVisits(services)).toEqual([olderVisit]);
  });
});

it('leaves the snapshots in History unchanged while their place is drawn again', async () => {
  const lastVisit = buildVisit(buildPlace('C'), 0);
  storeVisits(services, [lastVisit]);
  services.server.places = [buildPlace('A', { name: 'New Name' })];

  await launchStoreWithWalk(services);

  expect(readStoredDraw(services).placeId).toBe('A');
  expect(readStoredVisits(services)).toEqual([
    newerVisit,
    olderVisit,
    lastVisit,
  ]);
});

describe('clearing visit data', () => {
  it('removes visits, ended draws, unreadable visits and their backups', async () => {
    services.storage.values.set('lunchward/visit/corrupt', '{');
    const store = await launchStoreWithWalk(services);
    store.dispatch(abandonDraw());

    store.dispatch(clearVisitData());
    await advanceTime();

    expect([...services.storage.values.keys()]).toEqual([]);
  });

  it('lets a walk in progress reveal its place', async () => {
    const store = await launchStoreWithWalk(services);

    store.dispatch(clearVisitData());
    services.location.setReading(DESTINATION);

    expect(selectRevealedVisit(store.getState()).place.name).toBe('Place B');
  });

  it('keeps a visit that is recorded while it runs', async () => {
    const store = await launchStoreWithWalk(services);
    services.storage.getAllKeys.mockImplementation(async () => {
      await resolveAfter(100, undefined);
      return [...services.storage.values.keys()];
    });

    store.dispatch(clearVisitData());
    services.location.setReading(DESTINATION);
    await advanceTime(100);

    expect(readStoredVisits(services)).toMatchObject([{ placeId: 'B' }]);
  });
});

describe('refreshing photos', () => {
  it('requests new references once a launch', async () => {
    const store = await launchStore(services);

    await store.dispatch(refreshPhotos('A'));
    await store.dispatch(refreshPhotos('A'));

    expect(services.api.getPlacePhotos).toHaveBeenCalledTimes(1);
  });

  it('can be repeated after a failure', async () => {
    services.api.getPlacePhotos.mockRejectedValueOnce(
      new Error('Request failed'),
    );
    const store = await launchStore(services);

    await store.dispatch(refreshPhotos('A'));
    await store.dispatch(refreshPhotos('A'));

    expect(services.api.getPlacePhotos).toHaveBeenCalledTimes(2);
  });
});
