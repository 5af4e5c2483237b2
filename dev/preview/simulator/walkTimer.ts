import { createObservable, type Observable } from '../observable';
import type { SimulatorSettings } from './settings';
import { advanceWalk, isUnderway, WALKING_SPEED_MPS } from './walk';

const TICK_INTERVAL_MS = 200;

/**
 * Advances the walk while the app watches the location, so that a rejected route or an
 * abandoned draw causes no movement.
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
    if (isActive && isUnderway(state)) {
      settings.setState(
        advanceWalk(state, elapsedS, WALKING_SPEED_MPS * state.speedFactor),
      );
    }
  }, TICK_INTERVAL_MS);

  return guidance;
}
