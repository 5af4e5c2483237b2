import type { ErrorLog } from '../types';

/** Time for the error log to reach storage before a fatal error terminates the process. */
const TERMINATION_DELAY_MS = 500;

/** The part of `HermesInternal` that React Native calls but does not declare. */
interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
}

/** Passes uncaught exceptions and unhandled rejections to `reportError`. Call it once. */
export function reportUncaughtErrors(
  reportError: ErrorLog['reportError'],
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, 'uncaughtException');
    setTimeout(() => defaultHandler(error, isFatal), TERMINATION_DELAY_MS);
  });

  // Hermes has one tracker, which React Native uses for LogBox in a debug build.
  if (!__DEV__) {
    (HermesInternal as RejectionTracking).enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_rejectionId, error) =>
        reportError(error, 'unhandledRejection'),
    });
  }
}
