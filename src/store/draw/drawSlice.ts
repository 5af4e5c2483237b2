import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RemovalCounts } from '../../domain/draw/candidates';
import {
  endDraw,
  isDrawInProgress,
  type ActiveDraw,
  type Draw,
  type PendingDraw,
} from '../../domain/draw/draw';
import type { Visit } from '../../domain/visits/visit';
import { offlineChanged } from '../device/deviceSlice';
import { filtersChanged, filtersReset } from '../filtersSlice';
import { storageLoaded } from '../persistence/storedState';
import { visitDataCleared, visitRecorded } from '../visits/visitsSlice';

export type DrawFailure =
  | { reason: 'offline' | 'noFix' | 'service' | 'overloaded' | 'noShortWalk' }
  | { reason: 'noMatch'; radiusM: number; removalCounts: RemovalCounts };

interface DrawState {
  /** Only the latest draw is kept. The Visit is the lasting record of an arrival. */
  current: Draw | null;
  failure: DrawFailure | null;
}

interface DrawStop {
  state: 'abandoned' | 'failed';
  endedAt: string;
  failure?: DrawFailure;
}

interface Reroute {
  route: ActiveDraw['route'];
  /** Distance covered on the route that is replaced. */
  coveredM: number;
}

const initialState: DrawState = { current: null, failure: null };

export const drawSlice = createSlice({
  name: 'draw',
  initialState,
  reducers: {
    drawRefusedOffline(state) {
      state.failure = { reason: 'offline' };
    },
    drawStarted: (_state, action: PayloadAction<PendingDraw>) => ({
      current: action.payload,
      failure: null,
    }),
    drawActivated(state, action: PayloadAction<ActiveDraw>) {
      state.current = action.payload;
    },
    drawRerouted({ current }, action: PayloadAction<Reroute>) {
      if (current?.state === 'active') {
        current.route = action.payload.route;
        current.previousRoutesM += action.payload.coveredM;
        current.rerouteCount += 1;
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
      .addCase(visitDataCleared, removeEndedDraw)
      .addCase(offlineChanged, (state, { payload: isOffline }) => {
        if (!isOffline && state.failure?.reason === 'offline') {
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

function removeEndedDraw(state: DrawState): DrawState {
  return isDrawInProgress(state.current) ? state : initialState;
}

export const {
  drawActivated,
  drawDiscarded,
  drawRefusedOffline,
  drawRerouted,
  drawStarted,
  drawStopped,
  failureDismissed,
  revealClosed,
} = drawSlice.actions;
