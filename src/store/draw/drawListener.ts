import { PHOTO_WIDTH_PX } from '../../domain/places/place';
import type { Unsubscribe } from '../../services/types';
import {
  fixReceived,
  selectCanReadLocation,
  selectIsOffline,
  selectLocationAccess,
} from '../device/deviceSlice';
import { handleLocationError } from '../device/locationThunks';
import { runWhile } from '../runWhile';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectDrawStage, selectIsDrawing } from './drawSelectors';
import { drawActivated, drawStarted } from './drawSlice';
import { failDraw } from './drawThunks';
import { runDraw } from './runDraw';

export function addDrawListener(startListening: StartListening): void {
  startListening({
    actionCreator: drawStarted,
    effect: (action, store) => runDraw(action.payload, store),
  });

  runWhile(
    startListening,
    state => selectShouldWatchFixes(state) || null,
    watchFixes,
  );

  // The screens explain the lost access themselves, so this failure has no message.
  startListening({
    predicate: (_action, state) =>
      selectIsDrawing(state) && selectLocationAccess(state) !== 'granted',
    effect: (_action, { dispatch }) => {
      dispatch(failDraw());
    },
  });

  startListening({
    predicate: (_action, state) =>
      selectIsRequesting(state) && selectIsOffline(state),
    effect: (_action, { dispatch }) => {
      dispatch(failDraw({ reason: 'offline' }));
    },
  });

  // Reveal then has a photo even if the user arrives offline.
  startListening({
    actionCreator: drawActivated,
    effect: ({ payload }, { extra: { api, images } }) => {
      const [photo] = payload.place.photos;
      if (photo) {
        images.prefetchImage(
          api.getPhotoSource(photo.ref, PHOTO_WIDTH_PX.full),
        );
      }
    },
  });
}

function selectShouldWatchFixes(state: RootState): boolean {
  const stage = selectDrawStage(state);
  return (
    (stage === 'locating' || stage === 'indoors') &&
    selectCanReadLocation(state)
  );
}

function selectIsRequesting(state: RootState): boolean {
  const stage = selectDrawStage(state);
  return stage === 'searching' || stage === 'routing';
}

/** Keeps the screen on, since a locked phone reports no fix. */
function watchFixes(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { keepAwake, location }) => {
    const releaseWakeLock = keepAwake.acquireWakeLock();
    const stopWatcher = location.watchFixes(
      fix => dispatch(fixReceived(fix)),
      error => dispatch(handleLocationError(error)),
    );
    return () => {
      stopWatcher();
      releaseWakeLock();
    };
  };
}
