import { buildPlace, buildVisit, DESTINATION } from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import {
  readStoredVisits,
  storeSettings,
  storeVisits,
} from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { DAY_MS } from '../../domain/time';
import { selectRevealedVisit } from '../draw/drawSelectors';
import { settingsChanged } from '../settingsSlice';
import { selectVisits } from '../visits/visitsSelectors';
import { getVisitKey, RECORDS } from './records';

const visits = ['X', 'Y', 'Z'].map((id, index) =>
  buildVisit(buildPlace(id), index * DAY_MS),
);
const [visitX, visitY, visitZ] = visits;

let services;
let storage;

beforeEach(() => {
  services = createTestServices();
  storage = services.storage;
  storeSettings(services, { units: 'km' });
  storeVisits(services, visits);
});

/** Makes `method` reject for the calls that `shouldFail` selects. Returns a function that repairs it. */
function injectFault(method, shouldFail) {
  const original = method.getMockImplementation();
  method.mockImplementation((...args) =>
    shouldFail(...args)
      ? Promise.reject(new Error('I/O error'))
      : original(...args),
  );
  return () => method.mockImplementation(original);
}

async function arriveAtPlace() {
  services.location.setReading(DESTINATION);
  await advanceTime();
}

it('loads a history of several read batches, newest first', async () => {
  const longHistory = Array.from({ length: 600 }, (_, index) =>
    buildVisit(buildPlace('A'), (index + 3) * DAY_MS),
  );
  storeVisits(services, longHistory);

  const store = await launchStore(services);

  expect(selectVisits(store.getState())).toEqual([...visits, ...longHistory]);
});

it('writes nothing at launch', async () => {
  await launchStore(services);

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('writes only the new visit and its draw on arrival', async () => {
  await launchStoreWithWalk(services);
  storage.setItem.mockClear();

  await arriveAtPlace();

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual([
    'lunchward/visit/id-2',
    'lunchward/draw',
  ]);
});

describe.each([0, 1, 2])('killed after %i writes of an arrival', writeCount => {
  let relaunchedStore;

  beforeEach(async () => {
    const store = await launchStoreWithWalk(services);
    let attemptCount = 0;
    const repairStorage = injectFault(
      storage.setItem,
      () => ++attemptCount > writeCount,
    );
    await arriveAtPlace();
    store.killProcess();
    repairStorage();
    relaunchedStore = await launchStore(services);
  });

  it('ends with exactly one new visit', () => {
    expect(readStoredVisits(services).map(visit => visit.placeId)).toEqual([
      'X',
      'Y',
      'Z',
      'A',
    ]);
  });

  it('resumes Reveal', () => {
    expect(selectRevealedVisit(relaunchedStore.getState()).placeId).toBe('A');
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an invalid shape', JSON.stringify({ version: 1, data: { id: 1 } })],
  ['a newer format version', JSON.stringify({ version: 99, data: visitY })],
])('a visit with %s', (_title, text) => {
  const key = getVisitKey(visitY);
  let store;

  beforeEach(async () => {
    storage.values.set(key, text);
    store = await launchStore(services);
  });

  it('loses no other visit', () => {
    expect(selectVisits(store.getState())).toEqual([visitX, visitZ]);
  });

  it('is copied to a backup key', () => {
    expect(storage.values.get(`lunchward/backup/${key}`)).toBe(text);
  });

  it('survives later saves', async () => {
    await store.runDraw();
    await arriveAtPlace();

    expect(storage.values.get(key)).toBe(text);
  });

  it('is reported at the first launch only', async () => {
    const relaunchedStore = await launchStore(services);

    expect(store.getNoticeKind()).toBe('loadFailed');
    expect(relaunchedStore.getNoticeKind()).toBeUndefined();
  });
});

describe('when reading the settings fails', () => {
  let store;

  beforeEach(async () => {
    injectFault(storage.multiGet, keys => keys.includes(RECORDS.settings.key));
    store = await launchStore(services);
    store.dispatch(settingsChanged({ haptics: false }));
    await advanceTime();
  });

  it('loads the other records of the batch', () => {
    expect(selectVisits(store.getState())).toEqual(visits);
  });

  it('does not overwrite them with defaults', () => {
    expect(storage.values.get(RECORDS.settings.key)).toContain('"units":"km"');
  });

  it('reports that a change to them was not saved', () => {
    expect(store.getNoticeKind()).toBe('saveFailed');
  });
});

it('adds a visit to the stored ones although every read failed', async () => {
  injectFault(storage.getAllKeys, () => true);
  injectFault(storage.multiGet, () => true);
  await launchStoreWithWalk(services);

  await arriveAtPlace();

  expect(readStoredVisits(services)).toHaveLength(4);
});

it('does not resume a walk that precedes the last visit', async () => {
  (await launchStoreWithWalk(services)).killProcess();
  await advanceTime(1000);
  const repairStorage = injectFault(storage.multiGet, () => true);
  const store = await launchStoreWithWalk(services);
  await arriveAtPlace();
  store.killProcess();
  repairStorage();

  const relaunchedStore = await launchStore(services);

  expect(relaunchedStore.getState().draw.current).toBeNull();
});

it('resumes a walk although a visit is dated in the future', async () => {
  storeVisits(services, [buildVisit(buildPlace('W'), -DAY_MS)]);
  (await launchStoreWithWalk(services)).killProcess();

  const relaunchedStore = await launchStore(services);

  expect(relaunchedStore.getState().draw.current?.state).toBe('active');
});

describe('arriving with a full disk', () => {
  let store;
  let freeDiskSpace;

  beforeEach(async () => {
    store = await launchStoreWithWalk(services);
    freeDiskSpace = injectFault(storage.setItem, () => true);
    await arriveAtPlace();
  });

  it('reveals the place', () => {
    expect(selectRevealedVisit(store.getState()).placeId).toBe('A');
  });

  it('reports the failed save', () => {
    expect(store.getNoticeKind()).toBe('saveFailed');
  });

  it('saves the visit when the user returns from freeing space', async () => {
    freeDiskSpace();

    services.appState.setForeground(true);
    await advanceTime();

    expect(readStoredVisits(services)).toHaveLength(4);
  });
});
