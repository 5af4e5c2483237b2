import {
  createVisit,
  isDrawExpired,
  isDrawInProgress,
  isDrawSuperseded,
} from '../../domain/draw/draw';
import { widenRadiusM } from '../../domain/draw/filters';
import { toIsoString } from '../../domain/time';
import {
  clockUpdated,
  selectIsOffline,
  selectLocationAccess,
} from '../device/deviceSlice';
import { filtersChanged } from '../filtersSlice';
import { noticeRaised } from '../noticeSlice';
import { playHaptic } from '../playHaptic';
import type { AppThunk } from '../types';
import { visitRecorded, visitRejected } from '../visits/visitsSlice';
import {
  selectActiveDraw,
  selectEffectiveFilters,
  selectRevealedVisit,
} from './drawSelectors';
import {
  drawDiscarded,
  drawRefusedOffline,
  drawStarted,
  drawStopped,
  revealClosed,
  type DrawFailure,
} from './drawSlice';

/** Starts a draw, which the draw listener then carries out. */
export function startDraw(): AppThunk {
  return (dispatch, getState, { random }) => {
    dispatch(clockUpdated(Date.now()));
    const state = getState();
    if (
      isDrawInProgress(state.draw.current) ||
      selectLocationAccess(state) !== 'granted'
    ) {
      return;
    }
    if (selectIsOffline(state)) {
      dispatch(drawRefusedOffline());
      return;
    }
    dispatch(
      drawStarted({
        id: random.createId(),
        state: 'drawing',
        createdAt: toIsoString(Date.now()),
        radiusM: selectEffectiveFilters(state).radiusM,
        rerouteCount: 0,
      }),
    );
  };
}

export function startWiderDraw(): AppThunk {
  return (dispatch, getState) => {
    const radiusM = widenRadiusM(getState().filters.radiusM);
    dispatch(filtersChanged({ radiusM }));
    dispatch(startDraw());
  };
}

/** Cancels a pending draw or gives up a walk. A draw that has ended is unaffected. */
export function abandonDraw() {
  return drawStopped({ state: 'abandoned', endedAt: toIsoString(Date.now()) });
}

export function failDraw(failure?: DrawFailure) {
  const endedAt = toIsoString(Date.now());
  return drawStopped({ state: 'failed', endedAt, failure });
}

export function abandonExpiredWalk(): AppThunk {
  return (dispatch, getState) => {
    const draw = selectActiveDraw(getState());
    if (draw && isDrawExpired(draw, Date.now())) {
      dispatch(abandonDraw());
      dispatch(noticeRaised({ kind: 'walkExpired' }));
    }
  };
}

export function discardSupersededDraw(): AppThunk {
  return (dispatch, getState) => {
    const { draw, visits } = getState();
    if (
      draw.current &&
      isDrawSuperseded(draw.current, visits.records, Date.now())
    ) {
      dispatch(drawDiscarded());
    }
  };
}

export function recordArrival(): AppThunk {
  return (dispatch, getState, { random }) => {
    const draw = selectActiveDraw(getState());
    if (draw) {
      dispatch(visitRecorded(createVisit(draw, random.createId(), Date.now())));
      dispatch(playHaptic('success'));
    }
  };
}

/** Deletes the revealed visit, excludes its place for the rest of the day and draws again. */
export function rejectRevealedPlace(): AppThunk {
  return (dispatch, getState) => {
    const visit = selectRevealedVisit(getState());
    if (selectIsOffline(getState())) {
      dispatch(noticeRaised({ kind: 'offline' }));
    } else if (visit) {
      dispatch(visitRejected({ visit, nowMs: Date.now() }));
      dispatch(revealClosed());
      dispatch(startDraw());
    }
  };
}
