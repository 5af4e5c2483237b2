import type { Language } from '../../src/schemas/common.schemas.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';

export interface Schedule {
  /** Hours since local midnight. A closing hour over 24 is on the next day. */
  periods: { openHour: number; closeHour: number }[];
  /** 0 is Sunday. */
  closedWeekday?: number;
}

export const ALWAYS_OPEN: Schedule = {
  periods: [{ openHour: 0, closeHour: 24 }],
};

/** At least three of these are open at any time. */
export const SCHEDULES: Schedule[] = [
  ALWAYS_OPEN,
  { periods: [{ openHour: 4, closeHour: 16 }] },
  { periods: [{ openHour: 7, closeHour: 19 }], closedWeekday: 0 },
  { periods: [{ openHour: 5, closeHour: 23 }] },
  { periods: [{ openHour: 11, closeHour: 21 }], closedWeekday: 3 },
  { periods: [{ openHour: 11, closeHour: 22.5 }] },
  { periods: [{ openHour: 10, closeHour: 29 }] },
  { periods: [{ openHour: 11.5, closeHour: 30 }] },
  {
    periods: [
      { openHour: 11.5, closeHour: 15 },
      { openHour: 17.5, closeHour: 22 },
    ],
    closedWeekday: 1,
  },
];

// 1970-01-05, a Monday, and the six days after it.
const REFERENCE_WEEK = [4, 5, 6, 7, 8, 9, 10].map(
  day => new Date(day * DAY_MS),
);

const createFormat = (
  language: Language,
  options: Intl.DateTimeFormatOptions,
) => new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });

const formatMinute = (hour: number) => String((hour % 1) * 60).padStart(2, '0');

/** Google's formats, including its narrow and thin spaces. */
const FORMATS = {
  en: {
    weekday: createFormat('en', { weekday: 'long' }),
    closed: 'Closed',
    alwaysOpen: 'Open 24 hours',
    rangeSeparator: '\u2009–\u2009',
    formatTime: (hour: number) =>
      `${Math.floor(hour) % 12 || 12}:${formatMinute(hour)}\u202f${hour % 24 < 12 ? 'AM' : 'PM'}`,
  },
  ja: {
    weekday: createFormat('ja', { weekday: 'long' }),
    closed: '定休日',
    alwaysOpen: '24 時間営業',
    rangeSeparator: '～',
    formatTime: (hour: number) =>
      `${Math.floor(hour) % 24}時${formatMinute(hour)}分`,
  },
};

export function getUtcOffsetMinutes(lng: number): number {
  return Math.round(lng / 15) * 60;
}

function getPeriods(schedule: Schedule, localDate: Date) {
  return localDate.getUTCDay() === schedule.closedWeekday
    ? []
    : schedule.periods;
}

function describeDay(
  schedule: Schedule,
  localDate: Date,
  language: Language,
): string {
  const { weekday, closed, alwaysOpen, rangeSeparator, formatTime } =
    FORMATS[language];
  const ranges = getPeriods(schedule, localDate).map(
    ({ openHour, closeHour }) =>
      formatTime(openHour) + rangeSeparator + formatTime(closeHour),
  );
  const hours =
    schedule === ALWAYS_OPEN ? alwaysOpen : ranges.join(', ') || closed;
  return `${weekday.format(localDate)}: ${hours}`;
}

/** Returns the end of the current period, which may have started yesterday. */
function findClosingTime(schedule: Schedule, lng: number): Date | undefined {
  const offsetMs = getUtcOffsetMinutes(lng) * MINUTE_MS;
  const localNowMs = Date.now() + offsetMs;
  const todayStartMs = localNowMs - (localNowMs % DAY_MS);
  for (const dayStartMs of [todayStartMs - DAY_MS, todayStartMs]) {
    const hour = (localNowMs - dayStartMs) / HOUR_MS;
    const period = getPeriods(schedule, new Date(dayStartMs)).find(
      ({ openHour, closeHour }) => openHour <= hour && hour < closeHour,
    );
    if (period) {
      return new Date(dayStartMs + period.closeHour * HOUR_MS - offsetMs);
    }
  }
  return undefined;
}

export function isOpenNow(schedule: Schedule, lng: number): boolean {
  return findClosingTime(schedule, lng) !== undefined;
}

/** Returns `currentOpeningHours` in the format of the Places API, without `periods`. */
export function describeOpeningHours(
  schedule: Schedule,
  lng: number,
  language: Language,
) {
  const closingTime = findClosingTime(schedule, lng);
  return {
    openNow: closingTime !== undefined,
    weekdayDescriptions: REFERENCE_WEEK.map(date =>
      describeDay(schedule, date, language),
    ),
    nextCloseTime:
      schedule === ALWAYS_OPEN ? undefined : closingTime?.toISOString(),
  };
}
