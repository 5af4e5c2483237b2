import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_FILTERS, type FilterSettings } from '../domain/draw/filters';
import { storageLoaded } from './persistence/storedState';

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    filtersChanged: (
      state,
      action: PayloadAction<Partial<FilterSettings>>,
    ) => ({ ...state, ...action.payload }),
    filtersReset: () => DEFAULT_FILTERS,
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (_state, action) => action.payload.filters),
});

export const { filtersChanged, filtersReset } = filtersSlice.actions;
