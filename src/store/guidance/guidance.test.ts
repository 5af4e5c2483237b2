import { DESTINATION } from '../../../test/builders';
import { createGpsNoise } from '../../../test/gpsNoise';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import {
  buildRoute,
  getPoint,
  interpolateOffsets,
  ORIGIN,
} from '../../../test/routeBuilders';
import { readStoredVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { MINUTE_MS } from '../../domain/time';
import { abandonDraw } from '../draw/drawThunks';
import { settingsChanged } from '../settingsSlice';
import { selectWalk } from './guidanceSelectors';

/** Right after 150 m, left after 200 m more, then right after 150 m more. */
const route = buildRoute([
  ORIGIN,
  getPoint(150, 0),
  getPoint(150, 200),
  getPoint(300, 200),
  DESTINATION,
]);

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  services.api.getRoute.mockResolvedValueOnce(route);
  store = await launchStoreWithWalk(services);
});

async function walkThrough(...offsets) {
  for (const [northM, eastM] of offsets) {
    services.location.setReading(getPoint(northM, eastM));
    await advanceTime(1000);
  }
}

function getPlayedPatterns() {
  return services.haptics.playPattern.mock.calls.flat();
}

describe('turn haptics', () => {
  it('tell a right turn from a left turn', async () => {
    await walkThrough([130, 0], [150, 60], [150, 180]);

    expect(getPlayedPatterns()).toEqual(['right', 'left']);
  });

  it('play once while the position jitters before a turn', async () => {
    await walkThrough([125, 0], [112, 0], [128, 0], [140, 0]);

    expect(getPlayedPatterns()).toEqual(['right']);
  });

  it('still play after one fix has jumped to a later step', async () => {
    await walkThrough([220, 200], [20, 0], [130, 0]);

    expect(getPlayedPatterns()).toEqual(['right']);
  });

  it('never repeat with 10 m of noise on each fix', async () => {
    const addNoise = createGpsNoise(1, 10, 0);

    for (const offset of interpolateOffsets([
      [0, 0],
      [150, 0],
      [150, 200],
      [300, 200],
      [300, 260],
    ])) {
      services.location.setReading(addNoise(getPoint(...offset)));
      await advanceTime(1000);
    }

    expect(getPlayedPatterns()).toEqual(['right', 'left', 'right']);
  });

  it('do not play when the setting is off', async () => {
    store.dispatch(settingsChanged({ haptics: false }));

    await walkThrough([130, 0]);

    expect(getPlayedPatterns()).toEqual([]);
  });
});

it('warns once of a missed turn, and asks for attention when the new route arrives', async () => {
  await walkThrough(
    ...interpolateOffsets([
      [100, 0],
      [210, 0],
    ]),
  );

  expect(getPlayedPatterns()).toEqual(['right', 'wrongWay', 'attention']);
});

it('cues a turn again after the user has walked back past it', async () => {
  await walkThrough(
    ...interpolateOffsets([
      [100, 0],
      [145, 0],
      [100, 0],
      [130, 0],
    ]),
  );

  expect(getPlayedPatterns()).toEqual(['right', 'wrongWay', 'right']);
});

it('asks for attention when the position has been lost for 30 s', async () => {
  await advanceTime(31_000);

  services.location.setReading({ ...ORIGIN, accuracyM: 500 });

  expect(getPlayedPatterns()).toEqual(['attention']);
});

describe("a visit's distance", () => {
  async function relaunchAtDestination() {
    store.killProcess();
    await advanceTime(7 * MINUTE_MS);
    services.location.setReading(DESTINATION);
    await launchStore(services);
  }

  it('covers the whole route across a crash', async () => {
    await walkThrough(
      ...interpolateOffsets([
        [0, 0],
        [150, 0],
      ]),
    );

    await relaunchAtDestination();

    expect(readStoredVisits(services)).toMatchObject([{ walkedM: 700 }]);
  });

  it('includes a detour before the app left the foreground', async () => {
    await walkThrough([100, 0], [0, 0]);
    services.appState.setForeground(false);
    await advanceTime();

    await relaunchAtDestination();

    expect(readStoredVisits(services)).toMatchObject([{ walkedM: 200 + 700 }]);
  });

  it('includes the way to a reroute', async () => {
    await walkThrough([100, 0], [100, -60]);
    await advanceTime(10_000);

    await relaunchAtDestination();

    expect(readStoredVisits(services)).toMatchObject([{ walkedM: 160 + 660 }]);
  });
});

describe.each([
  [
    'the app leaves the foreground',
    () => services.appState.setForeground(false),
  ],
  ['the permission is revoked', () => services.location.setReading('denied')],
  ['the user gives up', () => store.dispatch(abandonDraw())],
  ['the user arrives', () => services.location.setReading(DESTINATION)],
])('when %s', (_title, stopWalk) => {
  it('stops the location watcher', () => {
    stopWalk();

    expect(services.location.getWatcherCount()).toBe(0);
  });

  it('releases the wake lock', () => {
    const [{ value: releaseWakeLock }] =
      services.keepAwake.acquireWakeLock.mock.results;

    stopWalk();

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

it('finds the fourth step after a relaunch on it', async () => {
  store.killProcess();
  services.location.setReading(getPoint(300, 260));

  const relaunchedStore = await launchStore(services);

  expect(selectWalk(relaunchedStore.getState()).instruction.stepIndex).toBe(3);
});

it('writes nothing for a fix', async () => {
  services.storage.setItem.mockClear();

  await walkThrough([20, 0], [130, 0], [150, 60]);

  expect(services.storage.setItem).not.toHaveBeenCalled();
});
