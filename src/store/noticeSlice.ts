import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A short message, shown as a toast. */
export type Notice =
  | { kind: 'visitDeleted'; visitId: string }
  | {
      kind:
        | 'accountDeleted'
        | 'accountDeletionFailed'
        | 'loadFailed'
        | 'offline'
        | 'openFailed'
        | 'saveFailed'
        | 'sessionExpired'
        | 'visitDataCleared'
        | 'walkExpired';
    };

interface NoticeState {
  latest: Notice | null;
}

const initialState: NoticeState = { latest: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeRaised(state, action: PayloadAction<Notice>) {
      state.latest = action.payload;
    },
  },
  selectors: { selectLatestNotice: state => state.latest },
});

export const { noticeRaised } = noticeSlice.actions;
export const { selectLatestNotice } = noticeSlice.selectors;
