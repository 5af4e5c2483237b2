import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';
import type { LocationFix } from '../../domain/geo/locationFix';
import type { LocationAccess } from '../../services/types';

interface DeviceState {
  isLaunched: boolean;
  isForeground: boolean;
  isOffline: boolean;
  locationAccess: LocationAccess;
  latestFix: LocationFix | null;
  /** At most a minute old, so that selectors can depend on the time and stay pure. */
  clockMs: number;
}

const initialState: DeviceState = {
  isLaunched: false,
  isForeground: false,
  isOffline: false,
  locationAccess: 'undetermined',
  latestFix: null,
  clockMs: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    launchCompleted(state) {
      state.isLaunched = true;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    offlineChanged(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
    locationAccessChanged(state, action: PayloadAction<LocationAccess>) {
      state.locationAccess = action.payload;
    },
    fixReceived(state, action: PayloadAction<LocationFix>) {
      state.latestFix = action.payload;
    },
    clockUpdated(state, action: PayloadAction<number>) {
      state.clockMs = action.payload;
    },
  },
  selectors: {
    selectIsLaunched: state => state.isLaunched,
    selectIsOffline: state => state.isOffline,
    selectLocationAccess: state => state.locationAccess,
    selectCanReadLocation: state =>
      state.isForeground && state.locationAccess === 'granted',
    selectStartOfTodayMs: state => startOfDay(state.clockMs).getTime(),
  },
});

export const {
  clockUpdated,
  fixReceived,
  foregroundChanged,
  launchCompleted,
  locationAccessChanged,
  offlineChanged,
} = deviceSlice.actions;

export const {
  selectCanReadLocation,
  selectIsLaunched,
  selectIsOffline,
  selectLocationAccess,
  selectStartOfTodayMs,
} = deviceSlice.selectors;
