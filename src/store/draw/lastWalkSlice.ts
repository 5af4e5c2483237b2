import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';
import type { LastWalk } from '../../domain/draw/lastWalk';
import { clockUpdated } from '../device/deviceSlice';
import { storageLoaded } from '../persistence/storedState';
import { visitDataCleared } from '../visits/visitsSlice';

export const lastWalkSlice = createSlice({
  name: 'lastWalk',
  initialState: null as LastWalk | null,
  reducers: {
    lastWalkChanged: (_state, action: PayloadAction<LastWalk>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (_state, action) => action.payload.lastWalk)
      .addCase(clockUpdated, (state, { payload: nowMs }) => {
        if (state?.start && !isSameDay(state.startedAt, nowMs)) {
          delete state.start;
        }
      })
      .addCase(visitDataCleared, () => null),
});

export const { lastWalkChanged } = lastWalkSlice.actions;
