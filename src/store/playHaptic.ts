import type { HapticPattern } from '../services/types';
import type { AppThunk } from './types';

export function playHaptic(pattern: HapticPattern): AppThunk {
  return (_dispatch, getState, { haptics }) => {
    if (getState().settings.haptics) {
      haptics.playPattern(pattern);
    }
  };
}
