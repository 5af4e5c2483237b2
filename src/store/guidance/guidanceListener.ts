import { isFixFresh, type LocationFix } from '../../domain/geo/locationFix';
import { hasArrived } from '../../domain/guidance/arrival';
import {
  applyFix,
  applyNewRoute,
  applyTime,
  resumeGuidance,
} from '../../domain/guidance/guidance';
import { advanceOdometer } from '../../domain/guidance/odometer';
import type { Unsubscribe } from '../../services/types';
import { fixReceived, selectCanReadLocation } from '../device/deviceSlice';
import { handleLocationError } from '../device/locationThunks';
import { selectActiveDraw } from '../draw/drawSelectors';
import { recordArrival } from '../draw/drawThunks';
import { runWhile } from '../runWhile';
import type { AppThunk, RootState, StartListening } from '../types';
import { cueInstruction } from './cueInstruction';
import {
  selectDestination,
  selectMeasuredRoute,
  selectOdometer,
} from './guidanceSelectors';
import {
  odometerAdvanced,
  selectTracking,
  trackingUpdated,
} from './guidanceSlice';
import { rerouteIfNeeded } from './rerouteIfNeeded';
import { saveOdometer } from './saveOdometer';

/** Rerouting and the weak-signal notice depend on elapsed time, also while no fix arrives. */
const CHECK_INTERVAL_MS = 1000;

export function addGuidanceListener(startListening: StartListening): void {
  runWhile(startListening, selectGuidedDrawId, startGuidance);
}

function selectGuidedDrawId(state: RootState): string | null {
  const draw = selectActiveDraw(state);
  return draw && selectCanReadLocation(state) ? draw.id : null;
}

function startGuidance(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { keepAwake, location }) => {
    dispatch(startTracking());

    const releaseWakeLock = keepAwake.acquireWakeLock();
    const stopWatcher = location.watchFixes(
      fix => dispatch(handleFix(fix)),
      error => dispatch(handleLocationError(error)),
    );
    const interval = setInterval(
      () => dispatch(checkGuidance()),
      CHECK_INTERVAL_MS,
    );

    return () => {
      clearInterval(interval);
      stopWatcher();
      releaseWakeLock();
      dispatch(saveOdometer());
    };
  };
}

/** A new walk starts from the fix of its draw, and so has directions before the next one. */
function startTracking(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const route = selectMeasuredRoute(getState());
    const destination = selectDestination(getState());
    const fix = getState().device.latestFix;
    const tracking = resumeGuidance(selectTracking(getState()), nowMs);
    const isNewWalk = tracking.fix === null && fix !== null;

    dispatch(
      trackingUpdated(
        isNewWalk && route && destination
          ? applyNewRoute({ ...tracking, fix }, route, destination, nowMs)
          : tracking,
      ),
    );
  };
}

function handleFix(fix: LocationFix): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const route = selectMeasuredRoute(getState());
    const destination = selectDestination(getState());
    const odometer = selectOdometer(getState());
    if (!route || !destination || !odometer || !isFixFresh(fix, nowMs)) {
      return;
    }

    dispatch(fixReceived(fix));
    dispatch(odometerAdvanced(advanceOdometer(odometer, route, fix, nowMs)));
    if (hasArrived(fix, destination)) {
      dispatch(recordArrival());
      return;
    }
    const tracking = selectTracking(getState());
    dispatch(
      trackingUpdated(applyFix(tracking, route, destination, fix, nowMs)),
    );
    dispatch(checkGuidance());
  };
}

function checkGuidance(): AppThunk {
  return (dispatch, getState) => {
    const route = selectMeasuredRoute(getState());
    if (route) {
      const tracking = selectTracking(getState());
      dispatch(trackingUpdated(applyTime(tracking, route, Date.now())));
      dispatch(cueInstruction());
      void dispatch(rerouteIfNeeded());
    }
  };
}
