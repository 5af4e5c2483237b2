import { launchStoreWithWalk } from '../../../test/launchStore';
import { ORIGIN } from '../../../test/routeBuilders';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import {
  selectDrawFailure,
  selectDrawStage,
  selectIsWalking,
} from './drawSelectors';
import { abandonDraw } from './drawThunks';

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  services.location.setReading({ ...ORIGIN, accuracyM: 101 });
  store = await launchStoreWithWalk(services);
  await advanceTime(10_000);
});

async function goOutdoors() {
  services.location.setReading(ORIGIN);
  await advanceTime();
}

describe('a draw without a usable fix after 10 s', () => {
  it('keeps waiting', () => {
    expect(selectDrawStage(store.getState())).toBe('indoors');
  });

  it('keeps the screen on', () => {
    const releaseWakeLock =
      services.keepAwake.acquireWakeLock.mock.results.at(-1).value;

    expect(releaseWakeLock).not.toHaveBeenCalled();
  });

  it('starts the walk with a fix just before 5 minutes', async () => {
    await advanceTime(5 * MINUTE_MS - 1);

    await goOutdoors();

    expect(selectIsWalking(store.getState())).toBe(true);
  });

  it('signals its result with a haptic', async () => {
    await goOutdoors();

    expect(services.haptics.playPattern).toHaveBeenCalledWith('attention');
  });

  it('fails after 5 minutes', async () => {
    await advanceTime(5 * MINUTE_MS);

    expect(selectDrawFailure(store.getState())).toEqual({ reason: 'noFix' });
  });

  it('does not search after it is cancelled', async () => {
    store.dispatch(abandonDraw());

    await goOutdoors();

    expect(services.api.searchPlaces).not.toHaveBeenCalled();
  });

  it('watches no location in the background', () => {
    services.appState.setForeground(false);

    expect(services.location.getWatcherCount()).toBe(0);
  });

  it('waits for a connection that is lost on the way out', async () => {
    services.network.setOffline(true);
    await goOutdoors();

    services.network.setOffline(false);
    await advanceTime();

    expect(selectIsWalking(store.getState())).toBe(true);
  });

  it('does not count time in the background', async () => {
    services.appState.setForeground(false);
    await advanceTime(6 * MINUTE_MS);
    services.appState.setForeground(true);

    await goOutdoors();

    expect(selectIsWalking(store.getState())).toBe(true);
  });

  it('does not draw on a return the next day', async () => {
    services.appState.setForeground(false);
    jest.setSystemTime(Date.now() + DAY_MS);
    services.appState.setForeground(true);

    await goOutdoors();

    expect(services.api.searchPlaces).not.toHaveBeenCalled();
  });
});
