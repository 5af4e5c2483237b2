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
import { playHaptic } from '../playHaptic';
import type { AppDispatch, RootState } from '../types';
import { choosePlace, type PlaceChoice } from './choosePlace';
import {
  drawStageChanged,
  type DrawFailure,
  type DrawStage,
} from './drawSlice';
import { failDraw, startWalk } from './drawThunks';

/** One deadline for the fix, the searches and the routes together. */
const DRAW_TIMEOUT_MS = 10_000;
/** Without a fix by then, the draw waits this long for one, and its deadline starts again. */
const OUTDOOR_FIX_TIMEOUT_MS = 5 * MINUTE_MS;

/** Takes `draw` to 'active' or 'failed'. It stops if something else ends the draw first. */
export async function runDraw(
  draw: PendingDraw,
  {
    condition,
    dispatch,
    extra,
    getState,
    signal,
  }: ListenerEffectAPI<RootState, AppDispatch, AppServices>,
): Promise<void> {
  const hasEnded = () => getState().draw.current !== draw;

  async function waitForFix(stage: DrawStage, timeoutMs: number) {
    const isDone = () => hasEnded() || getUsableFix(getState()) !== null;
    if (!isDone()) {
      const completion = condition(isDone, timeoutMs);
      dispatch(drawStageChanged({ drawId: draw.id, stage }));
      await completion;
    }
    return hasEnded() ? null : getUsableFix(getState());
  }

  async function chooseBeforeDeadline(
    origin: LocationFix,
    elapsedMs: number,
  ): Promise<PlaceChoice> {
    const reason = elapsedMs > DRAW_TIMEOUT_MS / 2 ? 'slowFix' : 'service';
    const deadline = condition(hasEnded, DRAW_TIMEOUT_MS - elapsedMs);
    dispatch(drawStageChanged({ drawId: draw.id, stage: 'searching' }));
    return Promise.race([
      dispatch(choosePlace(draw, origin, signal)),
      deadline.then(() => ({ failure: { reason } }) as const),
    ]);
  }

  async function findOutcome(
    origin: LocationFix,
    elapsedMs: number,
  ): Promise<ActiveDraw | DrawFailure> {
    try {
      const choice = await chooseBeforeDeadline(origin, elapsedMs);
      return 'failure' in choice
        ? choice.failure
        : activateDraw(draw, choice, Date.now());
    } catch (error) {
      extra.reportError(error, 'runDraw');
      return getFailure(error);
    }
  }

  const startMs = Date.now();
  const promptFix = await waitForFix('locating', DRAW_TIMEOUT_MS);
  const origin =
    promptFix ?? (await waitForFix('indoors', OUTDOOR_FIX_TIMEOUT_MS));
  const outcome = origin
    ? await findOutcome(origin, promptFix ? Date.now() - startMs : 0)
    : ({ reason: 'noFix' } as const);
  if (hasEnded()) {
    return;
  }

  if (!promptFix) {
    dispatch(playHaptic('attention'));
  }
  dispatch('reason' in outcome ? failDraw(outcome) : startWalk(outcome));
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
