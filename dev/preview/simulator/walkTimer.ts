import { getDistanceM } from '../../../src/domain/geo/geo';
import { createObservable, type Observable } from '../observable';
import type { SimulatorSettings } from './settings';
import { advanceWalk, WALKING_SPEED_MPS, type Walk } from './walk';

const TICK_INTERVAL_MS = 200;
const FINAL_APPROACH_M = 50;

function isOnFinalApproach({ path, position }: Walk): boolean {
  const destination = path.at(-1);
  return (
    destination !== undefined &&
    getDistanceM(position, destination) <= FINAL_APPROACH_M
  );
}

/**
 * Advances the walk while the app watches the location, so that a rejected route or an
 * abandoned draw causes no movement. The app stops watching at its arrival radius; the
 * final approach continues to the destination pin.
 */
export function startWalkTimer(
  settings: Observable<SimulatorSettings>,
  getWatcherCount: () => number,
) {
  const guidance = createObservable({ isActive: false });
  let previousTickMs = performance.now();

  setInterval(() => {
    const nowMs = performance.now();
    const elapsedS = (nowMs - previousTickMs) / 1000;
    previousTickMs = nowMs;

    const isActive = getWatcherCount() > 0;
    if (isActive !== guidance.getState().isActive) {
      guidance.setState({ isActive });
    }

    const state = settings.getState();
    if (
      state.walkStatus === 'walking' &&
      (isActive || isOnFinalApproach(state))
    ) {
      settings.setState(
        advanceWalk(state, elapsedS, WALKING_SPEED_MPS * state.speedFactor),
      );
    }
  }, TICK_INTERVAL_MS);

  return guidance;
}
