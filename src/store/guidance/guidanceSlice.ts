import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  createGuidanceState,
  type GuidanceState,
} from '../../domain/guidance/guidance';
import type { Instruction } from '../../domain/guidance/instructions';
import type { Odometer } from '../../domain/guidance/odometer';
import { drawActivated, drawRerouted } from '../draw/drawSlice';

interface GuidanceSliceState {
  tracking: GuidanceState;
  odometer: Odometer | null;
  isSignalWeak: boolean;
  /** True for a walk that was loaded from storage, on which the user may be anywhere. */
  isRestored: boolean;
  /** Each step has two cues: one as it starts and one as its turn becomes imminent. */
  cuedInstruction: Instruction | null;
}

const initialState: GuidanceSliceState = {
  tracking: createGuidanceState(0),
  odometer: null,
  isSignalWeak: false,
  isRestored: true,
  cuedInstruction: null,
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
    signalChecked(state, action: PayloadAction<{ isWeak: boolean }>) {
      state.isSignalWeak = action.payload.isWeak;
    },
    instructionCued(state, action: PayloadAction<Instruction>) {
      state.cuedInstruction = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(drawRerouted, state => {
        state.cuedInstruction = null;
      })
      .addCase(drawActivated, () => ({ ...initialState, isRestored: false })),
  selectors: { selectTracking: state => state.tracking },
});

export const {
  instructionCued,
  odometerAdvanced,
  signalChecked,
  trackingUpdated,
} = guidanceSlice.actions;
export const { selectTracking } = guidanceSlice.selectors;
