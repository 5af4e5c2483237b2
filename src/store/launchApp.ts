import { MINUTE_MS } from '../domain/time';
import type { Unsubscribe } from '../services/types';
import { syncAccount } from './account/subscriptionThunks';
import {
  clockUpdated,
  foregroundChanged,
  launchCompleted,
  offlineChanged,
  selectIsOffline,
} from './device/deviceSlice';
import { checkLocationAccess } from './device/locationThunks';
import { selectIsDrawing } from './draw/drawSelectors';
import {
  abandonExpiredWalk,
  discardSupersededDraw,
  failDraw,
} from './draw/drawThunks';
import { startPersistence } from './persistence/startPersistence';
import type { AppThunk } from './types';
import { purgeDeletedVisits } from './visits/visitsThunks';

/** Restores the state and connects the store to the device. The result disconnects it. */
export function launchApp(): AppThunk<Promise<Unsubscribe>> {
  return async (dispatch, getState, { appState, billing, network }) => {
    await Promise.all([
      dispatch(startPersistence()),
      dispatch(checkLocationAccess()),
    ]);
    dispatch(discardSupersededDraw());
    dispatch(purgeDeletedVisits());
    if (selectIsDrawing(getState())) {
      dispatch(failDraw());
    }
    dispatch(enterForeground());

    const subscriptions = [
      appState.watchForeground(isForeground => {
        if (isForeground) {
          dispatch(enterForeground());
          void dispatch(checkLocationAccess());
        } else {
          dispatch(foregroundChanged(false));
        }
      }),
      network.watchOffline(isOffline => dispatch(updateNetwork(isOffline))),
      billing.watchPurchases(() => void dispatch(syncAccount())),
    ];
    const clockInterval = setInterval(
      () => dispatch(clockUpdated(Date.now())),
      MINUTE_MS,
    );
    dispatch(launchCompleted());

    return () => {
      clearInterval(clockInterval);
      subscriptions.forEach(unsubscribe => unsubscribe());
      dispatch(foregroundChanged(false));
    };
  };
}

function enterForeground(): AppThunk {
  return dispatch => {
    dispatch(clockUpdated(Date.now()));
    // Expiry comes first: entering the foreground starts the location watcher.
    dispatch(abandonExpiredWalk());
    dispatch(foregroundChanged(true));
    void dispatch(syncAccount());
  };
}

function updateNetwork(isOffline: boolean): AppThunk {
  return (dispatch, getState) => {
    const hasReconnected = selectIsOffline(getState()) && !isOffline;
    dispatch(offlineChanged(isOffline));
    if (hasReconnected) {
      void dispatch(syncAccount());
    }
  };
}
