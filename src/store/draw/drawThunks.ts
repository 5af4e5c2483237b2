import {
  createVisit,
  isDrawExpired,
  isDrawInProgress,
  isDrawSuperseded,
  type ActiveDraw,
} from '../../domain/draw/draw';
import { createLastWalk } from '../../domain/draw/lastWalk';
import { toIsoString } from '../../domain/time';
import {
  clockUpdated,
  selectIsOffline,
  selectLocationAccess,
} from '../device/deviceSlice';
import { selectOdometer } from '../guidance/guidanceSelectors';
import { noticeRaised } from '../noticeSlice';
import { playHaptic } from '../playHaptic';
import type { AppThunk } from '../types';
import { visitRecorded, visitRejected } from '../visits/visitsSlice';
import {
  selectActiveDraw,
  selectEffectiveFilters,
  selectLastLunch,
  selectRevealedVisit,
  selectWalkStart,
} from './drawSelectors';
import {
  drawActivated,
  drawDiscarded,
  drawOptionsChanged,
  drawRefusedOffline,
  drawStarted,
  drawStopped,
  revealClosed,
  type DrawFailure,
  type DrawOptions,
} from './drawSlice';
import { lastWalkChanged } from './lastWalkSlice';

/** Starts a draw, which `runDraw` then executes. `options` apply to this draw only. */
export function startDraw(options: DrawOptions = {}): AppThunk {
  return (dispatch, getState, { random }) => {
    dispatch(clockUpdated(Date.now()));
    const state = getState();
    if (
      isDrawInProgress(state.draw.current) ||
      selectLocationAccess(state) !== 'granted'
    ) {
      return;
    }
    dispatch(drawOptionsChanged(options));
    if (selectIsOffline(state)) {
      dispatch(drawRefusedOffline());
      return;
    }
    dispatch(
      drawStarted({
        id: random.createId(),
        state: 'drawing',
        createdAt: toIsoString(Date.now()),
        radiusM: options.radiusM ?? selectEffectiveFilters(state).radiusM,
        rerouteCount: 0,
      }),
    );
  };
}

export function retryDraw(): AppThunk {
  return (dispatch, getState) => dispatch(startDraw(getState().draw.options));
}

export function startWalk(draw: ActiveDraw): AppThunk {
  return (dispatch, getState) => {
    const { lastWalk } = getState();
    const lastLunch = selectLastLunch(getState());
    dispatch(
      lastWalkChanged(createLastWalk(draw, lastWalk, lastLunch, Date.now())),
    );
    dispatch(drawActivated(draw));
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
    const draw = getState().draw.current;
    if (draw && isDrawExpired(draw, Date.now())) {
      dispatch(abandonDraw());
      if (draw.state === 'active') {
        dispatch(noticeRaised({ kind: 'walkExpired' }));
      }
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

/** Takes the walk and its lunch off the screens. A visit stays in History. */
export function discardWalk(): AppThunk {
  return (dispatch, getState) => {
    const start = selectWalkStart(getState());
    dispatch(drawDiscarded());
    dispatch(lastWalkChanged({ startedAt: toIsoString(Date.now()), start }));
  };
}

export function recordArrival(): AppThunk {
  return (dispatch, getState, { random }) => {
    const draw = selectActiveDraw(getState());
    const odometer = selectOdometer(getState());
    if (draw && odometer) {
      const visit = createVisit(draw, odometer, random.createId(), Date.now());
      dispatch(visitRecorded(visit));
      dispatch(playHaptic('success'));
    }
  };
}

/** Deletes the revealed visit, excludes its place for the rest of the day and draws again. */
export function rejectRevealedPlace(): AppThunk {
  return (dispatch, getState) => {
    const visit = selectRevealedVisit(getState());
    if (visit) {
      dispatch(visitRejected({ visit, rejectedAt: toIsoString(Date.now()) }));
      dispatch(revealClosed());
      dispatch(startDraw({ ...getState().draw.options, mode: 'nearby' }));
    }
  };
}
