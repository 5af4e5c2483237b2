import type { ReactNode } from 'react';
import type { Appearance } from '../../../src/domain/settings';
import { createObservable } from '../observable';

const NOTICE_DURATION_MS = 5000;

export interface Notice {
  title: string;
  text: string;
  url?: string;
}

interface SystemUiState {
  appearance: Appearance;
  /** A queue; only the first dialog is visible. */
  dialogs: ReactNode[];
  notice: Notice | null;
}

/** Holds what the simulated operating system draws over the app. */
export function createSystemUi() {
  const observable = createObservable<SystemUiState>({
    appearance: 'system',
    dialogs: [],
    notice: null,
  });
  const { getState, setState } = observable;
  let noticeTimerId: number | undefined;

  return {
    ...observable,
    /** Resolves to the value that the dialog passes to `close`. */
    showDialog<Result>(
      renderDialog: (close: (result: Result) => void) => ReactNode,
    ) {
      return new Promise<Result>(resolve => {
        const dialog = renderDialog(result => {
          setState({
            dialogs: getState().dialogs.filter(other => other !== dialog),
          });
          resolve(result);
        });
        setState({ dialogs: [...getState().dialogs, dialog] });
      });
    },
    showNotice(notice: Notice) {
      setState({ notice });
      window.clearTimeout(noticeTimerId);
      noticeTimerId = window.setTimeout(
        () => setState({ notice: null }),
        NOTICE_DURATION_MS,
      );
    },
  };
}
