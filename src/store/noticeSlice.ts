import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { visitDataCleared } from './visits/visitsSlice';

type NoticeKind =
  | 'accountDeleted'
  | 'accountDeletionFailed'
  | 'accountDeletionUnconfirmed'
  | 'loadFailed'
  | 'openFailed'
  | 'placeUnblocked'
  | 'saveFailed'
  | 'sessionExpired'
  | 'signInRequired'
  | 'visitDataCleared'
  | 'visitDeleted'
  | 'walkExpired';

/** A short message, shown as a toast. */
export interface Notice {
  kind: NoticeKind;
  /** One for each change that "Undo" reverts. */
  undoActions: UnknownAction[];
}

/** Oldest first. The latest is shown, and the others wait until it is dismissed. */
const initialState: Notice[] = [];

export const noticeSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    /** Merges with a waiting notice of the same kind, so that no Undo is lost. */
    noticeRaised(
      state,
      action: PayloadAction<{ kind: NoticeKind; undoAction?: UnknownAction }>,
    ) {
      const { kind, undoAction } = action.payload;
      const undoActions =
        state.find(notice => notice.kind === kind)?.undoActions ?? [];
      return [
        ...removeNotice(state, kind),
        { kind, undoActions: undoActions.concat(undoAction ?? []) },
      ];
    },
    noticeDismissed: (state, action: PayloadAction<NoticeKind>) =>
      removeNotice(state, action.payload),
  },
  extraReducers: builder =>
    builder.addCase(visitDataCleared, state =>
      state.filter(notice => notice.undoActions.length === 0),
    ),
  selectors: { selectLatestNotice: state => state.at(-1) },
});

function removeNotice(notices: Notice[], kind: NoticeKind): Notice[] {
  return notices.filter(notice => notice.kind !== kind);
}

export const { noticeDismissed, noticeRaised } = noticeSlice.actions;
export const { selectLatestNotice } = noticeSlice.selectors;
