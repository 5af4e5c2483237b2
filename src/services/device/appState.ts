import { AppState } from 'react-native';
import type { AppStateService } from '../types';

/**
 * iOS reports a system dialog as 'inactive', which counts as the foreground. Android reports
 * one that pauses the activity, such as the permission prompt, as 'background'.
 */
export const appState: AppStateService = {
  watchForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';

    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });

    return () => subscription.remove();
  },
};
