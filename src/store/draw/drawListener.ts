import { activateDraw, type PendingDraw } from '../../domain/draw/draw';
import { PHOTO_WIDTH_PX } from '../../domain/places/place';
import { hasErrorCode } from '../../services/api/apiError';
import type { Unsubscribe } from '../../services/types';
import { selectLocationAccess } from '../device/deviceSlice';
import { waitForUsableFix } from '../device/locationThunks';
import { runWhile } from '../runWhile';
import type { AppThunk, StartListening } from '../types';
import { choosePlace } from './choosePlace';
import { selectEffectiveFilters, selectIsDrawing } from './drawSelectors';
import { drawActivated } from './drawSlice';
import { failDraw } from './drawThunks';

/** One deadline for the fix, the search and the routes together. */
const DRAW_TIMEOUT_MS = 10_000;

export function addDrawListener(startListening: StartListening): void {
  runWhile(
    startListening,
    ({ draw }) => (draw.current?.state === 'drawing' ? draw.current : null),
    runDraw,
  );

  // The screens explain the lost access themselves, so this failure has no message.
  startListening({
    predicate: (_action, state) =>
      selectIsDrawing(state) && selectLocationAccess(state) !== 'granted',
    effect: (_action, { dispatch }) => {
      dispatch(failDraw());
    },
  });

  // Reveal then has a photo even if the user arrives offline.
  startListening({
    actionCreator: drawActivated,
    effect: ({ payload }, { extra: { api, images } }) => {
      const photoRef = payload.place.photos[0]?.ref;
      if (photoRef) {
        images.prefetchImage(api.getPhotoUrl(photoRef, PHOTO_WIDTH_PX.full));
      }
    },
  });
}

/** Carries out `draw`. The returned function aborts it, after which responses are ignored. */
function runDraw(draw: PendingDraw): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const controller = new AbortController();
    const { signal } = controller;
    const filters = selectEffectiveFilters(getState());
    let hasFix = false;
    const createFailure = (error?: unknown) =>
      failDraw({ reason: hasFix ? getRequestFailureReason(error) : 'noFix' });

    async function findOutcome() {
      const origin = await dispatch(waitForUsableFix(signal));
      hasFix = true;
      const choice = await dispatch(choosePlace(origin, filters, signal));
      return 'failure' in choice
        ? failDraw(choice.failure)
        : drawActivated(activateDraw(draw, origin, choice, Date.now()));
    }

    const timeout = setTimeout(
      () => dispatch(createFailure()),
      DRAW_TIMEOUT_MS,
    );
    void findOutcome()
      .catch(createFailure)
      .then(outcome => {
        if (!signal.aborted) {
          dispatch(outcome);
        }
      });

    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  };
}

function getRequestFailureReason(error: unknown) {
  const isOverloaded =
    hasErrorCode(error, 'rate_limited') ||
    hasErrorCode(error, 'budget_exhausted');
  return isOverloaded ? 'overloaded' : 'service';
}
