import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createGuidanceState, type GuidanceState } from '../../domain/guidance';
import type { Instruction } from '../../domain/instructions';
import { drawActivated, drawRerouted } from '../draw/drawSlice';

interface GuidanceSliceState {
  tracking: GuidanceState;
  isSignalWeak: boolean;
  /**
   * Each step has two cues: one as it starts and one as its turn becomes imminent.
   * Only a higher index is cued, so position noise repeats nothing.
   */
  lastCueIndex: number;
}

const initialState: GuidanceSliceState = {
  tracking: createGuidanceState(0),
  isSignalWeak: false,
  lastCueIndex: -1,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    trackingUpdated(state, action: PayloadAction<GuidanceState>) {
      state.tracking = action.payload;
    },
    signalChecked(state, action: PayloadAction<{ isWeak: boolean }>) {
      state.isSignalWeak = action.payload.isWeak;
    },
    instructionCued(
      state,
      action: PayloadAction<{ cueIndex: number; instruction: Instruction }>,
    ) {
      state.lastCueIndex = action.payload.cueIndex;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(drawRerouted, state => {
        state.lastCueIndex = initialState.lastCueIndex;
      })
      .addCase(drawActivated, () => initialState),
  selectors: { selectTracking: state => state.tracking },
});

export const { instructionCued, signalChecked, trackingUpdated } =
  guidanceSlice.actions;
export const { selectTracking } = guidanceSlice.selectors;
