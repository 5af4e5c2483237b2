import { addListener, createSelector } from '@reduxjs/toolkit';
import { foregroundChanged } from '../device/deviceSlice';
import { noticeRaised } from '../noticeSlice';
import type { AppThunk, RootState } from '../types';
import { loadState } from './loadState';
import { RECORD_KEYS, getVisitKey } from './recordFormat';
import { createRecordWriter, type Records } from './recordWriter';
import { storageLoaded } from './storedState';

const selectRecords = createSelector(
  [
    (state: RootState) => state.visits,
    (state: RootState) => state.draw.current,
    (state: RootState) => state.account,
    (state: RootState) => state.filters,
    (state: RootState) => state.settings,
  ],
  (visits, draw, account, filters, settings): Records => {
    // Visits precede the draw, so that a draw is never stored as arrived without its visit.
    const records = new Map<string, unknown>(
      visits.records.map(visit => [getVisitKey(visit), visit]),
    );
    if (visits.rejections.length > 0) {
      records.set(RECORD_KEYS.rejections, visits.rejections);
    }
    if (draw) {
      records.set(RECORD_KEYS.draw, draw);
    }
    records.set(RECORD_KEYS.account, account);
    records.set(RECORD_KEYS.filters, filters);
    records.set(RECORD_KEYS.settings, settings);
    return records;
  },
);

/** Loads the stored state, then saves each later change to it. */
export function startPersistence(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { state, lockedKeys, hasNewFailure } = await loadState(storage);
    dispatch(storageLoaded(state));
    if (hasNewFailure) {
      dispatch(noticeRaised({ kind: 'loadFailed' }));
    }

    const writeRecords = createRecordWriter(
      storage,
      selectRecords(getState()),
      lockedKeys,
    );
    dispatch(
      addListener.withTypes<RootState>()({
        // Entering or leaving the foreground retries a failed save.
        predicate: (action, current, previous) =>
          selectRecords(current) !== selectRecords(previous) ||
          foregroundChanged.match(action),
        effect: async () => {
          try {
            await writeRecords(selectRecords(getState()));
          } catch {
            dispatch(noticeRaised({ kind: 'saveFailed' }));
          }
        },
      }),
    );
  };
}
