import type { BackButtonService } from '../../../src/services/types';

/** Escape acts as Android's back button, unless a system dialog has handled the key. */
export const previewBackButton: BackButtonService = {
  interceptPress(listener) {
    function handleKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape' && !event.defaultPrevented) {
        listener();
      }
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
};
