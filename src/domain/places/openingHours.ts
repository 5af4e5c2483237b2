import { MINUTE_MS } from '../time';

/** Full and abbreviated labels in English and Japanese, indexed like `getDay`. */
const WEEKDAY_PATTERNS = [
  /^(sun|日)/i,
  /^(mon|月)/i,
  /^(tue|火)/i,
  /^(wed|水)/i,
  /^(thu|木)/i,
  /^(fri|金)/i,
  /^(sat|土)/i,
];

/** A label has no digit, which tells its colon from the one in "11:00". */
const LABEL_PATTERN = /^([^\d０-９:：]+)[:：]/;

/** Splits "Monday: 11:00–21:00". `weekday` is empty if `line` has no label. */
export function parseHoursLine(line: string): {
  weekday: string;
  hours: string;
} {
  const label = LABEL_PATTERN.exec(line)?.[1] ?? '';

  return {
    weekday: label.trim(),
    hours: line.replace(LABEL_PATTERN, '').trim(),
  };
}

/**
 * Returns the hours for the weekday at the place, or null if there are none.
 * The line is found by name, because the order of lines depends on the locale.
 * Without `utcOffsetMinutes`, the device's time zone applies.
 */
export function getTodaysHours(
  hoursText: string[],
  nowMs: number,
  utcOffsetMinutes?: number,
): string | null {
  const weekdayIndex =
    utcOffsetMinutes === undefined
      ? new Date(nowMs).getDay()
      : new Date(nowMs + utcOffsetMinutes * MINUTE_MS).getUTCDay();
  const todaysLine = hoursText
    .map(parseHoursLine)
    .find(({ weekday }) => WEEKDAY_PATTERNS[weekdayIndex]?.test(weekday));

  return todaysLine?.hours || null;
}
