import {
  buildPlace,
  buildSearchResult,
  buildVisit,
} from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import {
  readStoredDraw,
  readStoredRecord,
  storeAccount,
  storeFilters,
  storeVisits,
} from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime, resolveAfter } from '../../../test/timers';
import { DAY_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import { RECORDS } from '../persistence/records';
import { abandonDraw, retryDraw, startDraw } from './drawThunks';

const [placeA, placeB, placeC] = ['A', 'B', 'C'].map(id => buildPlace(id));

let services;

beforeEach(() => {
  services = createTestServices();
});

function buildSample(places, overrides = {}) {
  return buildSearchResult(places, {
    isComplete: false,
    coveredRadiusM: 150,
    ...overrides,
  });
}

function getSearchMethods() {
  return services.api.searchPlaces.mock.calls.map(
    ([, , search]) => search.method,
  );
}

it.each([
  ['a sample with 3 candidates', buildSample([placeA, placeB, placeC]), 1],
  ['a complete result with 1 candidate', buildSearchResult([placeA]), 1],
  ['samples that repeat 2 candidates', buildSample([placeA, placeB]), 4],
  ['empty samples', buildSample([]), 4],
])('limits the searches for %s', async (_title, result, expectedCount) => {
  services.api.searchPlaces.mockResolvedValue(result);

  await launchStoreWithWalk(services);

  expect(services.api.searchPlaces).toHaveBeenCalledTimes(expectedCount);
});

it('searches on before it relaxes the exclusion', async () => {
  storeVisits(services, [buildVisit(placeB), buildVisit(placeA, 2 * DAY_MS)]);
  services.api.searchPlaces
    .mockResolvedValueOnce(buildSample([placeA, placeB]))
    .mockResolvedValue(buildSample([placeC]));

  await launchStoreWithWalk(services);

  expect(readStoredDraw(services).placeId).toBe('C');
});

it.each(['closedCount', 'filteredCount'])(
  'searches for open places after a sample with a high %s',
  async name => {
    services.api.searchPlaces.mockResolvedValueOnce(
      buildSample([placeA], { [name]: 19 }),
    );

    await launchStoreWithWalk(services);

    expect(getSearchMethods()).toEqual(['nearest', 'open']);
  },
);

it('searches for open places of one cuisine at a time', async () => {
  storeAccount(services);
  storeFilters(services, { categories: ['ramen', 'sushi'] });
  services.random.getFraction.mockReturnValue(0.9);
  services.api.searchPlaces.mockResolvedValueOnce(
    buildSample([], { closedCount: 20 }),
  );

  await launchStoreWithWalk(services);

  expect(services.api.searchPlaces.mock.lastCall[1].categories).toEqual([
    'sushi',
  ]);
});

it.each([
  ['uses its candidate', [placeA], 'active'],
  ['fails without a candidate', [], 'failed'],
])('%s if a later search fails', async (_title, places, expectedState) => {
  services.api.searchPlaces
    .mockResolvedValueOnce(buildSample(places))
    .mockRejectedValue(new ApiError('upstream_failed'));

  await launchStoreWithWalk(services);

  expect(readStoredDraw(services).state).toBe(expectedState);
});

it('uses the candidates of a slow search instead of missing the deadline', async () => {
  services.api.searchPlaces.mockImplementation(() =>
    resolveAfter(2600, buildSample([placeA, placeB])),
  );
  await launchStoreWithWalk(services);

  await advanceTime(2600);

  expect(readStoredDraw(services).state).toBe('active');
});

it('keeps a wider radius for a retry', async () => {
  services.api.searchPlaces.mockRejectedValueOnce(
    new ApiError('network_error'),
  );
  const store = await launchStore(services);
  store.dispatch(startDraw({ radiusM: 1200 }));
  await advanceTime();

  store.dispatch(retryDraw());
  await advanceTime();

  expect(readStoredDraw(services)).toMatchObject({
    state: 'active',
    radiusM: 1200,
  });
});

describe('a search area', () => {
  beforeEach(() =>
    services.api.searchPlaces.mockResolvedValue(buildSample([])),
  );

  it('is stored although its draw fails', async () => {
    await launchStoreWithWalk(services);

    const [, , { point }] = services.api.searchPlaces.mock.lastCall;
    expect(
      readStoredRecord(services, RECORDS.searchAreas).at(-1),
    ).toMatchObject({ ...point, radiusM: 150 });
  });

  it('is dropped after 100 later ones', async () => {
    const store = await launchStore(services);

    for (let index = 0; index < 26; index++) {
      await store.runDraw();
      store.dispatch(abandonDraw());
    }

    expect(readStoredRecord(services, RECORDS.searchAreas)).toHaveLength(100);
  });

  it('is dropped after six months', async () => {
    (await launchStoreWithWalk(services)).killProcess();
    jest.setSystemTime(Date.now() + 181 * DAY_MS);

    await launchStore(services);

    expect(services.storage.values.has(RECORDS.searchAreas.key)).toBe(false);
  });
});
