import { LANGUAGES, type Language } from '../language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { Place } from './place';

/** Full and abbreviated labels, indexed like `getDay`. */
const WEEKDAY_PATTERNS: Record<Language, RegExp[]> = {
  en: [/^sun/i, /^mon/i, /^tue/i, /^wed/i, /^thu/i, /^fri/i, /^sat/i],
  ja: [/^日/, /^月/, /^火/, /^水/, /^木/, /^金/, /^土/],
};

/** A label has no digit, which tells its colon from the one in "11:00". */
const LABEL_PATTERN = /^([^\d０-９:：]+)[:：]/;

/** Hours that end before this time of day began on the previous day. */
const OVERNIGHT_END_MS = 7 * HOUR_MS;

interface HoursLine {
  weekday: string;
  hours: string;
}

export interface HoursSummary {
  /** The closing time, if it is in the next 24 hours. */
  closesAtMs?: number;
  /** The day that `line` describes. */
  day: 'today' | 'previousDay' | 'visitDay';
  line?: HoursLine;
}

/** Splits "Monday: 11:00–21:00". `weekday` is empty if `line` has no label. */
export function parseHoursLine(line: string): HoursLine {
  const label = LABEL_PATTERN.exec(line)?.[1] ?? '';

  return {
    weekday: label.trim(),
    hours: line.replace(LABEL_PATTERN, '').trim(),
  };
}

/**
 * Shifts `timeMs` so that its UTC fields are the place's local time. Without
 * `utcOffsetMinutes`, the device's time zone applies.
 */
export function toPlaceTimeMs(
  timeMs: number,
  utcOffsetMinutes = -new Date(timeMs).getTimezoneOffset(),
): number {
  return timeMs + utcOffsetMinutes * MINUTE_MS;
}

/**
 * Finds the line for the place's weekday by name, because the order of lines depends
 * on the locale. `hoursText` may have been stored in any supported language.
 */
export function findHoursLine(
  hoursText: string[],
  timeMs: number,
  utcOffsetMinutes?: number,
): HoursLine | undefined {
  const weekdayIndex = new Date(
    toPlaceTimeMs(timeMs, utcOffsetMinutes),
  ).getUTCDay();

  return hoursText
    .map(parseHoursLine)
    .find(
      ({ weekday, hours }) =>
        hours !== '' &&
        LANGUAGES.some(language =>
          WEEKDAY_PATTERNS[language][weekdayIndex]?.test(weekday),
        ),
    );
}

/** The stored hours are known to hold only on the day of the visit, and until the closing time. */
export function summarizeHours(
  { closesAt, hoursText, utcOffsetMinutes }: Place,
  visitedAtMs: number,
  nowMs: number,
): HoursSummary {
  const getDayNumber = (timeMs: number) =>
    Math.floor(toPlaceTimeMs(timeMs, utcOffsetMinutes) / DAY_MS);
  const findLine = (timeMs: number) =>
    findHoursLine(hoursText, timeMs, utcOffsetMinutes);

  const closesAtMs = closesAt === undefined ? Infinity : Date.parse(closesAt);
  if (nowMs < closesAtMs && closesAtMs - nowMs < DAY_MS) {
    const isOvernight =
      getDayNumber(closesAtMs - OVERNIGHT_END_MS) < getDayNumber(nowMs);
    return isOvernight
      ? { closesAtMs, day: 'previousDay', line: findLine(nowMs - DAY_MS) }
      : { closesAtMs, day: 'today', line: findLine(nowMs) };
  }
  const isToday = getDayNumber(visitedAtMs) === getDayNumber(nowMs);
  return { day: isToday ? 'today' : 'visitDay', line: findLine(visitedAtMs) };
}
