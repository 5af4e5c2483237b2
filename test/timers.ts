/** Resolves to `value` after `delayMs` on the fake clock. */
export function resolveAfter<Value>(
  delayMs: number,
  value: Value,
): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

/** Advances the fake clock and runs every promise callback that becomes ready. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}
