import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PlaceVerdict } from '../../domain/visits/verdict';
import { storageLoaded } from '../persistence/storedState';
import { visitDataCleared } from './visitsSlice';

/** Newest first, at most one for each place. */
const initialState: PlaceVerdict[] = [];

const selectAll = (state: PlaceVerdict[]) => state;

export const verdictsSlice = createSlice({
  name: 'verdicts',
  initialState,
  reducers: {
    verdictSet: (state, { payload }: PayloadAction<PlaceVerdict>) => [
      payload,
      ...removeVerdict(state, payload.placeId),
    ],
    verdictRemoved: (state, action: PayloadAction<string>) =>
      removeVerdict(state, action.payload),
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (_state, action) => action.payload.verdicts)
      .addCase(visitDataCleared, () => initialState),
  selectors: {
    selectBlockedPlaces: createSelector([selectAll], verdicts =>
      verdicts.filter(({ verdict }) => verdict === 'blocked'),
    ),
    selectVerdictsByPlaceId: createSelector(
      [selectAll],
      verdicts =>
        new Map(verdicts.map(({ placeId, verdict }) => [placeId, verdict])),
    ),
  },
});

function removeVerdict(verdicts: PlaceVerdict[], placeId: string) {
  return verdicts.filter(verdict => verdict.placeId !== placeId);
}

export const { verdictRemoved, verdictSet } = verdictsSlice.actions;
export const { selectBlockedPlaces, selectVerdictsByPlaceId } =
  verdictsSlice.selectors;
