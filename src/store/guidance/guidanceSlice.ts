import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  EMPTY_CUE_HISTORY,
  recordCue,
  type CueHistory,
} from '../../domain/guidance/cues';
import {
  createGuidanceState,
  type GuidanceState,
} from '../../domain/guidance/guidance';
import type { Odometer } from '../../domain/guidance/odometer';
import type { WalkSummary } from '../../domain/guidance/walkSummary';
import {
  drawActivated,
  drawRerouted,
  drawStopped,
  revealClosed,
} from '../draw/drawSlice';

interface GuidanceSliceState {
  tracking: GuidanceState;
  /** Null until the first fix. Only the draw's copy is stored, so that a fix writes nothing. */
  odometer: Odometer | null;
  cueHistory: CueHistory;
  isPocketMode: boolean;
}

const initialState: GuidanceSliceState = {
  tracking: createGuidanceState(0),
  odometer: null,
  cueHistory: EMPTY_CUE_HISTORY,
  isPocketMode: false,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    trackingUpdated(state, action: PayloadAction<GuidanceState>) {
      state.tracking = action.payload;
    },
    odometerAdvanced(state, action: PayloadAction<Odometer>) {
      state.odometer = action.payload;
    },
    instructionCued(
      state,
      {
        payload: { walk, nowMs },
      }: PayloadAction<{ walk: WalkSummary; nowMs: number }>,
    ) {
      state.cueHistory = recordCue(state.cueHistory, walk.instruction, nowMs);
    },
    pocketModeChanged(state, action: PayloadAction<boolean>) {
      state.isPocketMode = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(drawRerouted, state => {
        state.cueHistory.cueIds = [];
      })
      .addMatcher(
        isAnyOf(drawActivated, drawStopped, revealClosed),
        () => initialState,
      ),
  selectors: { selectTracking: state => state.tracking },
});

export const {
  instructionCued,
  odometerAdvanced,
  pocketModeChanged,
  trackingUpdated,
} = guidanceSlice.actions;
export const { selectTracking } = guidanceSlice.selectors;
