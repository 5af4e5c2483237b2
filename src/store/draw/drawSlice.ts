import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CandidateSelection } from '../../domain/draw/candidates';
import {
  endDraw,
  isDrawExpired,
  isDrawInProgress,
  type ActiveDraw,
  type Draw,
  type PendingDraw,
} from '../../domain/draw/draw';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Place } from '../../domain/places/place';
import { HOUR_MS } from '../../domain/time';
import type { Visit } from '../../domain/visits/visit';
import { clockUpdated, offlineChanged } from '../device/deviceSlice';
import { filtersChanged, filtersReset } from '../filtersSlice';
import { storageLoaded } from '../persistence/storedState';
import { visitDataCleared, visitRecorded } from '../visits/visitsSlice';

const MAX_SEARCH_AGE_MS = HOUR_MS;

export interface NoMatchFailure {
  reason: 'noMatch';
  radiusM: number;
  /** False if the searches saw only a sample of the circle, and `removalCounts` are no totals. */
  isComplete: boolean;
  removalCounts: CandidateSelection['removalCounts'] & { filtered: number };
}

export type DrawFailure =
  | NoMatchFailure
  | {
      reason:
        | 'noFix'
        | 'noShortWalk'
        | 'offline'
        | 'overloaded'
        | 'service'
        | 'slowFix'
        | 'unexpected';
    };

export type DrawStage = 'locating' | 'indoors' | 'searching' | 'routing';

/** What a follow-up draw does differently. */
export interface DrawOptions {
  /** 'nearby' picks among the nearest candidates, and 'repeat' allows visited ones. */
  mode?: 'nearby' | 'repeat';
  radiusM?: number;
}

interface LastSearch {
  filters: FilterSettings;
  places: Place[];
  foundAtMs: number;
}

interface DrawState {
  /** Only the latest draw is kept. The Visit is the lasting record of an arrival. */
  current: Draw | null;
  /** Applies while `current` is in state 'drawing'. */
  stage: DrawStage | null;
  failure: DrawFailure | null;
  /** Those of the latest attempt, which "Try again" repeats. */
  options: DrawOptions;
  /** Lets a follow-up draw do without a search. It is not stored. */
  lastSearch: LastSearch | null;
}

interface DrawStop {
  state: 'abandoned' | 'failed';
  endedAt: string;
  failure?: DrawFailure;
}

const initialState: DrawState = {
  current: null,
  stage: null,
  failure: null,
  options: {},
  lastSearch: null,
};

export const drawSlice = createSlice({
  name: 'draw',
  initialState,
  reducers: {
    drawOptionsChanged(state, action: PayloadAction<DrawOptions>) {
      state.options = action.payload;
    },
    drawRefusedOffline(state) {
      state.failure = { reason: 'offline' };
    },
    drawStarted(state, action: PayloadAction<PendingDraw>) {
      state.current = action.payload;
      state.stage = null;
      state.failure = null;
    },
    drawStageChanged(
      state,
      { payload }: PayloadAction<{ drawId: string; stage: DrawStage }>,
    ) {
      if (state.current?.id === payload.drawId) {
        state.stage = payload.stage;
      }
    },
    placesFound(state, action: PayloadAction<LastSearch>) {
      state.lastSearch = action.payload;
    },
    drawActivated(state, action: PayloadAction<ActiveDraw>) {
      state.current = action.payload;
    },
    drawRerouted({ current }, action: PayloadAction<ActiveDraw['route']>) {
      if (current?.state === 'active') {
        current.route = action.payload;
        current.rerouteCount += 1;
      }
    },
    odometerSaved({ current }, action: PayloadAction<ActiveDraw['odometer']>) {
      if (current?.state === 'active') {
        current.odometer = action.payload;
      }
    },
    drawStopped(state, { payload }: PayloadAction<DrawStop>) {
      if (isDrawInProgress(state.current)) {
        state.current = endDraw(state.current, payload.state, payload.endedAt);
        state.failure = payload.failure ?? null;
      }
    },
    drawDiscarded: () => initialState,
    failureDismissed(state) {
      state.failure = null;
    },
    revealClosed: removeEndedDraw,
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        state.current = payload.draw;
        // The process may have stopped between writing a visit and writing its draw.
        const visit = payload.visits.find(
          ({ drawId }) => drawId === payload.draw?.id,
        );
        if (visit) {
          markArrived(state, visit);
        }
      })
      .addCase(visitRecorded, (state, action) =>
        markArrived(state, action.payload),
      )
      .addCase(visitDataCleared, state => {
        removeEndedDraw(state);
        state.lastSearch = null;
      })
      .addCase(clockUpdated, (state, { payload: nowMs }) => {
        if (state.current && isDrawExpired(state.current, nowMs)) {
          removeEndedDraw(state);
        }
        if (
          state.lastSearch &&
          nowMs - state.lastSearch.foundAtMs > MAX_SEARCH_AGE_MS
        ) {
          state.lastSearch = null;
        }
      })
      .addCase(offlineChanged, (state, { payload: isOffline }) => {
        // A request can fail before the system reports the lost connection.
        if (isOffline && state.failure?.reason === 'service') {
          state.failure = { reason: 'offline' };
        } else if (!isOffline && state.failure?.reason === 'offline') {
          state.failure = null;
        }
      })
      .addMatcher(isAnyOf(filtersChanged, filtersReset), state => {
        state.failure = null;
      }),
});

function markArrived(state: DrawState, visit: Visit): void {
  if (isDrawInProgress(state.current)) {
    state.current = endDraw(state.current, 'arrived', visit.arrivedAt);
  }
}

function removeEndedDraw(state: DrawState): void {
  if (!isDrawInProgress(state.current)) {
    state.current = null;
    state.failure = null;
  }
}

export const {
  drawActivated,
  drawDiscarded,
  drawOptionsChanged,
  drawRefusedOffline,
  drawRerouted,
  drawStageChanged,
  drawStarted,
  drawStopped,
  failureDismissed,
  placesFound,
  odometerSaved,
  revealClosed,
} = drawSlice.actions;
