import type { HapticPattern } from '../services/types';
import type { AppThunk } from './types';

export function playHaptic(pattern: HapticPattern): AppThunk {
  return (_dispatch, getState, { haptics }) => {
    const { settings, guidance } = getState();
    // Starting pocket mode is a request to be guided by haptics.
    if (settings.haptics || guidance.isPocketMode) {
      haptics.playPattern(pattern);
    }
  };
}
