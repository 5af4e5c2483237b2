import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import {
  activateDraw,
  type ActiveDraw,
  type PendingDraw,
} from '../../domain/draw/draw';
import {
  isFixAccurate,
  isFixFresh,
  type LocationFix,
} from '../../domain/geo/locationFix';
import { MINUTE_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import type { AppServices } from '../../services/types';
import { selectCanReadLocation, selectIsOffline } from '../device/deviceSlice';
import { playHaptic } from '../playHaptic';
import type { AppDispatch, RootState } from '../types';
import { choosePlace } from './choosePlace';
import {
  drawStageChanged,
  type DrawFailure,
  type DrawStage,
} from './drawSlice';
import { failDraw, startWalk } from './drawThunks';

/** One deadline for the fix, the searches and the routes together. */
const DRAW_TIMEOUT_MS = 10_000;
/** Without a fix by then, the draw waits this long for one, and its deadline starts again. */
const INDOORS_TIMEOUT_MS = 5 * MINUTE_MS;
const WAIT_INTERVAL_MS = 1000;

type Store = ListenerEffectAPI<RootState, AppDispatch, AppServices>;

/** Takes `draw` to 'active' or 'failed'. It stops if something else ends the draw first. */
export async function runDraw(draw: PendingDraw, store: Store): Promise<void> {
  const hasFix = () => getUsableFix(store.getState()) !== null;

  const locatingMs = await waitInStage(
    draw,
    store,
    'locating',
    hasFix,
    DRAW_TIMEOUT_MS,
  );
  const isIndoors = !hasFix();
  if (isIndoors) {
    // Leaving a building often interrupts the connection.
    const isReady = () => hasFix() && !selectIsOffline(store.getState());
    await waitInStage(draw, store, 'indoors', isReady, INDOORS_TIMEOUT_MS);
  }
  if (hasEnded(draw, store.getState())) {
    return;
  }

  const outcome = await findOutcome(draw, store, isIndoors ? 0 : locatingMs);
  if (hasEnded(draw, store.getState())) {
    return;
  }
  if (isIndoors) {
    store.dispatch(playHaptic('attention'));
  }
  store.dispatch('reason' in outcome ? failDraw(outcome) : startWalk(outcome));
}

/** Resolves to the time that it waited. Only time in the foreground counts, since no fix comes otherwise. */
async function waitInStage(
  draw: PendingDraw,
  store: Store,
  stage: DrawStage,
  isReady: () => boolean,
  timeoutMs: number,
): Promise<number> {
  const isDone = () => hasEnded(draw, store.getState()) || isReady();
  let waitedMs = 0;
  while (waitedMs < timeoutMs && !isDone()) {
    const startMs = Date.now();
    store.dispatch(drawStageChanged({ drawId: draw.id, stage }));
    await store.condition(isDone, WAIT_INTERVAL_MS);
    if (selectCanReadLocation(store.getState())) {
      // A suspended app's timer fires late.
      waitedMs += Math.min(Date.now() - startMs, WAIT_INTERVAL_MS);
    }
  }
  return waitedMs;
}

async function findOutcome(
  draw: PendingDraw,
  store: Store,
  elapsedMs: number,
): Promise<ActiveDraw | DrawFailure> {
  const origin = getUsableFix(store.getState());
  if (!origin) {
    return { reason: 'noFix' };
  }
  const reason = elapsedMs > DRAW_TIMEOUT_MS / 2 ? 'slowFix' : 'service';
  const deadline = store.condition(
    (_action, state) => hasEnded(draw, state),
    DRAW_TIMEOUT_MS - elapsedMs,
  );
  store.dispatch(drawStageChanged({ drawId: draw.id, stage: 'searching' }));
  try {
    const choice = await Promise.race([
      store.dispatch(choosePlace(draw, origin, store.signal)),
      deadline.then(() => ({ failure: { reason } }) as const),
    ]);
    return 'failure' in choice
      ? choice.failure
      : activateDraw(draw, choice, Date.now());
  } catch (error) {
    store.extra.reportError(error, 'runDraw');
    return getFailure(error);
  }
}

function hasEnded(draw: PendingDraw, state: RootState): boolean {
  return state.draw.current !== draw;
}

function getUsableFix({
  device: { latestFix },
}: RootState): LocationFix | null {
  return latestFix &&
    isFixAccurate(latestFix) &&
    isFixFresh(latestFix, Date.now())
    ? latestFix
    : null;
}

function getFailure(error: unknown): DrawFailure {
  if (!(error instanceof ApiError)) {
    return { reason: 'unexpected' };
  }
  const isOverloaded =
    error.code === 'rate_limited' || error.code === 'budget_exhausted';
  return { reason: isOverloaded ? 'overloaded' : 'service' };
}
