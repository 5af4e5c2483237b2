export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns a negative value if `isoTime` is after `nowMs`. */
export function getElapsedMs(isoTime: string, nowMs: number): number {
  return nowMs - Date.parse(isoTime);
}
