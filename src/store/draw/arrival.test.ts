import { DESTINATION } from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import { readStoredDraw, readStoredVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime } from '../../../test/timers';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { abandonDraw } from './drawThunks';

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  store = await launchStoreWithWalk(services);
});

async function moveTo(reading) {
  services.location.setReading(reading);
  await advanceTime();
}

describe('arrival', () => {
  it('stores one visit for two arrival fixes', async () => {
    services.location.setReading(DESTINATION);
    await moveTo(DESTINATION);

    expect(readStoredVisits(services)).toHaveLength(1);
  });

  it('is not triggered by a stale fix', async () => {
    await moveTo({ ...DESTINATION, timestampMs: Date.now() - MINUTE_MS });

    expect(readStoredDraw(services).state).toBe('active');
  });

  it("stores the walk's totals with the visit", async () => {
    await advanceTime(9 * MINUTE_MS);

    await moveTo(DESTINATION);

    expect(readStoredVisits(services)).toMatchObject([
      { walkedM: 700, walkDurationS: 540 },
    ]);
  });

  it('deletes the route', async () => {
    await moveTo(DESTINATION);

    expect(services.storage.values.get('lunchward/draw')).not.toContain(
      'polyline',
    );
  });

  it('plays the success haptic', async () => {
    await moveTo(DESTINATION);

    expect(services.haptics.playPattern.mock.calls).toEqual([['success']]);
  });
});

describe('resuming at the place', () => {
  async function resumeAfter(durationMs) {
    services.appState.setForeground(false);
    await advanceTime(durationMs);
    services.location.setReading(DESTINATION);
    services.appState.setForeground(true);
    await advanceTime();
  }

  it('arrives after exactly 3 h', async () => {
    await resumeAfter(3 * HOUR_MS);

    expect(readStoredDraw(services).state).toBe('arrived');
  });

  it('abandons the draw without a visit after 3 h and 1 ms', async () => {
    await resumeAfter(3 * HOUR_MS + 1);

    expect(readStoredDraw(services).state).toBe('abandoned');
    expect(readStoredVisits(services)).toEqual([]);
  });

  it('reports a draw that expired while the app was not running', async () => {
    store.killProcess();
    await advanceTime(3 * HOUR_MS + 1);

    const relaunchedStore = await launchStore(services);

    expect(relaunchedStore.getNoticeKind()).toBe('walkExpired');
  });
});

describe('giving up', () => {
  it('leaves no name in storage', async () => {
    store.dispatch(abandonDraw());
    await advanceTime();

    expect([...services.storage.values.values()].join()).not.toContain(
      'Place A',
    );
  });

  it('does not accumulate draws', async () => {
    store.dispatch(abandonDraw());
    await store.runDraw();
    store.dispatch(abandonDraw());
    await advanceTime();

    expect([...services.storage.values.keys()]).toEqual([
      'lunchward/draw',
      'lunchward/lastWalk',
    ]);
  });
});
