import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  isSearchAreaCurrent,
  MAX_SEARCH_AREA_COUNT,
  type SearchArea,
} from '../../domain/draw/searchAreas';
import { clockUpdated } from '../device/deviceSlice';
import { keepItems } from '../keepItems';
import { storageLoaded } from '../persistence/storedState';
import { visitDataCleared } from '../visits/visitsSlice';

/** Oldest first. */
const initialState: SearchArea[] = [];

export const searchAreasSlice = createSlice({
  name: 'searchAreas',
  initialState,
  reducers: {
    areaSearched: (state, action: PayloadAction<SearchArea>) =>
      [...state, action.payload].slice(-MAX_SEARCH_AREA_COUNT),
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (_state, action) => action.payload.searchAreas)
      .addCase(clockUpdated, (state, { payload: nowMs }) =>
        keepItems(state, area => isSearchAreaCurrent(area, nowMs)),
      )
      .addCase(visitDataCleared, () => initialState),
});

export const { areaSearched } = searchAreasSlice.actions;
