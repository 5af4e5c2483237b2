import { MINUTE_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services/types';
import { runWhile } from '../runWhile';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectPlanStatus } from './accountSelectors';
import { syncAccount } from './subscriptionThunks';

const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Retries a pending or unverified purchase while the app is in the foreground. */
export function addPurchaseRetryListener(startListening: StartListening): void {
  runWhile(startListening, selectRetriedStatus, startRetrying);
}

function selectRetriedStatus(state: RootState) {
  const status = selectPlanStatus(state);
  const needsRetry = status === 'pending' || status === 'verifying';
  return needsRetry && state.device.isForeground ? status : null;
}

/** Calls `syncAccount` with exponential backoff. */
function startRetrying(): AppThunk<Unsubscribe> {
  return dispatch => {
    let timeout: ReturnType<typeof setTimeout>;

    function scheduleRetry(delayMs: number) {
      timeout = setTimeout(() => {
        scheduleRetry(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
        void dispatch(syncAccount());
      }, delayMs);
    }

    scheduleRetry(INITIAL_RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  };
}
