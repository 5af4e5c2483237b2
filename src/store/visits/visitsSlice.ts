import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '../../domain/places/place';
import {
  isRejectionCurrent,
  type Rejection,
  type Visit,
} from '../../domain/visits/visit';
import { clockUpdated } from '../device/deviceSlice';
import { keepItems } from '../keepItems';
import { storageLoaded } from '../persistence/storedState';

interface VisitsState {
  /** Oldest first. */
  records: Visit[];
  rejections: Rejection[];
  /** Places whose photo references were requested again since launch. */
  refreshedPlaceIds: Record<string, true>;
}

const initialState: VisitsState = {
  records: [],
  rejections: [],
  refreshedPlaceIds: {},
};

export const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  reducers: {
    visitRecorded(state, action: PayloadAction<Visit>) {
      state.records.push(action.payload);
      delete state.refreshedPlaceIds[action.payload.placeId];
    },
    visitDeleted(state, action: PayloadAction<string>) {
      setDeleted(state, action.payload, true);
    },
    visitRestored(state, action: PayloadAction<string>) {
      setDeleted(state, action.payload, false);
    },
    visitRejected(
      state,
      { payload }: PayloadAction<{ visit: Visit; rejectedAt: string }>,
    ) {
      const { visit, rejectedAt } = payload;
      state.records = state.records.filter(({ id }) => id !== visit.id);
      state.rejections.push({ placeId: visit.placeId, rejectedAt });
    },
    deletedVisitsPurged(state) {
      state.records = state.records.filter(visit => !visit.deleted);
    },
    visitDataCleared: () => initialState,
    photoRefreshStarted(state, action: PayloadAction<string>) {
      state.refreshedPlaceIds[action.payload] = true;
    },
    photoRefreshFailed(state, action: PayloadAction<string>) {
      delete state.refreshedPlaceIds[action.payload];
    },
    photosRefreshed(
      state,
      { payload }: PayloadAction<{ placeId: string; photos: Photo[] }>,
    ) {
      for (const visit of state.records) {
        if (visit.placeId === payload.placeId) {
          visit.place.photos = payload.photos;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        state.records = payload.visits;
        state.rejections = payload.rejections;
      })
      .addCase(clockUpdated, (state, { payload: nowMs }) => {
        state.rejections = keepItems(state.rejections, rejection =>
          isRejectionCurrent(rejection, nowMs),
        );
      }),
});

function setDeleted(state: VisitsState, visitId: string, deleted: boolean) {
  const visit = state.records.find(({ id }) => id === visitId);
  if (visit) {
    visit.deleted = deleted;
  }
}

export const {
  deletedVisitsPurged,
  photoRefreshFailed,
  photoRefreshStarted,
  photosRefreshed,
  visitDataCleared,
  visitDeleted,
  visitRecorded,
  visitRejected,
  visitRestored,
} = visitsSlice.actions;
