import { hasArrived } from '../../domain/guidance/arrival';
import {
  applyFix,
  isSignalWeak,
  resumeGuidance,
} from '../../domain/guidance/guidance';
import {
  getTurnSide,
  isTurnImminent,
} from '../../domain/guidance/instructions';
import { advanceOdometer } from '../../domain/guidance/odometer';
import { isFixFresh, type LocationFix } from '../../domain/geo/locationFix';
import type { Unsubscribe } from '../../services/types';
import { fixReceived, selectCanReadLocation } from '../device/deviceSlice';
import { handleLocationError } from '../device/locationThunks';
import { selectActiveDraw } from '../draw/drawSelectors';
import { recordArrival } from '../draw/drawThunks';
import { playHaptic } from '../playHaptic';
import { runWhile } from '../runWhile';
import type { AppThunk, RootState, StartListening } from '../types';
import {
  selectDestination,
  selectMeasuredRoute,
  selectOdometer,
  selectWalk,
} from './guidanceSelectors';
import {
  instructionCued,
  selectTracking,
  odometerAdvanced,
  signalChecked,
  trackingUpdated,
} from './guidanceSlice';
import { rerouteIfNeeded } from './rerouteIfNeeded';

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
  return (dispatch, getState, { keepAwake, location }) => {
    const tracking = selectTracking(getState());
    dispatch(trackingUpdated(resumeGuidance(tracking, Date.now())));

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
    };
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
    const isWeak = isSignalWeak(selectTracking(getState()), Date.now());
    dispatch(signalChecked({ isWeak }));
    dispatch(cueInstruction());
    void dispatch(rerouteIfNeeded());
  };
}

function cueInstruction(): AppThunk {
  return (dispatch, getState) => {
    const { cuedInstruction } = getState().guidance;
    const walk = selectWalk(getState());
    if (!walk || walk.isLocating) {
      return;
    }
    const { instruction } = walk;
    const isImminent = isTurnImminent(instruction);
    const isAlreadyCued =
      instruction.stepIndex === cuedInstruction?.stepIndex &&
      (!isImminent || isTurnImminent(cuedInstruction));
    if (isAlreadyCued) {
      return;
    }

    dispatch(instructionCued(instruction));
    const turnSide = getTurnSide(instruction.action);
    if (isImminent && turnSide) {
      dispatch(playHaptic(turnSide));
    }
  };
}
