import { addListener } from '@reduxjs/toolkit';
import { foregroundChanged } from '../device/deviceSlice';
import { noticeRaised } from '../noticeSlice';
import type { AppThunk, RootState } from '../types';
import { loadState } from './loadState';
import { haveRecordsChanged, selectRecordEntries } from './recordSelectors';
import { createRecordWriter } from './recordWriter';
import { storageLoaded } from './storedState';

/** Loads the stored state, then saves each later change to it. */
export function startPersistence(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { state, lockedKeys, hasNewFailure } = await loadState(services);
    dispatch(storageLoaded(state));
    if (hasNewFailure) {
      dispatch(noticeRaised({ kind: 'loadFailed' }));
    }

    const writeRecords = createRecordWriter(
      services.storage,
      selectRecordEntries(getState()),
      lockedKeys,
    );
    dispatch(
      addListener.withTypes<RootState>()({
        // Entering or leaving the foreground retries a failed save.
        predicate: (action, current, previous) =>
          haveRecordsChanged(current, previous) ||
          foregroundChanged.match(action),
        effect: async () => {
          try {
            await writeRecords(selectRecordEntries(getState()));
          } catch (error) {
            services.reportError(error, 'writeRecords');
            dispatch(noticeRaised({ kind: 'saveFailed' }));
          }
        },
      }),
    );
  };
}
