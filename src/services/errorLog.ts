import { toIsoString } from '../domain/time';
import type { ErrorLog, KeyValueStorage } from './types';

const STORAGE_KEY = 'lunchward/errorLog';
const MAX_ENTRY_COUNT = 30;
const MAX_FRAME_COUNT = 6;

/** Matches the function name of a stack frame, in the formats of Hermes and V8. */
const FRAME_PATTERN = /^ +at ([\w$.<>]+) \(/gm;
const ERROR_CODE_PATTERN = /^[A-Za-z_]{1,40}$/;

/** Omits the message, which can quote a coordinate, a place, an address or a token. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  const code = 'code' in error ? String(error.code) : '';
  const frames = error.stack?.replace(error.message, '') ?? '';
  const functionNames = [...frames.matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName]) => `at ${functionName}`);
  return [
    error.name,
    ...(ERROR_CODE_PATTERN.test(code) ? [code] : []),
    ...functionNames,
  ].join(' ');
}

/** Keeps the latest errors as lines of text. It bypasses the store, so that it works if the store fails. */
export function createErrorLog(storage: KeyValueStorage): ErrorLog {
  const newLines = new Map<string, string>();
  let storedLines: Promise<string[]> | undefined;

  async function readErrorLog(): Promise<string> {
    storedLines ??= storage.multiGet([STORAGE_KEY]).then(
      ([entry]) => entry?.[1]?.split('\n') ?? [],
      error => [`readErrorLog: ${describeError(error)}`],
    );
    return [...(await storedLines), ...newLines.values()]
      .slice(-MAX_ENTRY_COUNT)
      .join('\n');
  }

  function addLine(error: unknown, operation: string): void {
    const description = `${operation}: ${describeError(error)}`;
    // A repeated error keeps one line, so that it does not evict the others.
    newLines.delete(description);
    newLines.set(description, `${toIsoString(Date.now())} ${description}`);
  }

  return {
    readErrorLog,
    reportError: (error, operation) => {
      addLine(error, operation);
      readErrorLog()
        .then(text => storage.setItem(STORAGE_KEY, text))
        .catch(writeError => addLine(writeError, 'writeErrorLog'));
    },
  };
}
