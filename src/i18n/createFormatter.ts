import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { parseCategory } from '../domain/places/cuisine';
import type { Instruction } from '../domain/guidance/instructions';
import type { Place } from '../domain/places/place';
import type { Settings } from '../domain/settings';
import type { Locale } from '../services/types';

export type Formatter = ReturnType<typeof createFormatter>;

/** A time in epoch milliseconds or ISO 8601. */
type Time = number | string;

export function createFormatter(
  t: TFunction,
  { languageTag, uses24HourClock }: Locale,
  units: Settings['units'],
) {
  function createNumberFormat(options: Intl.NumberFormatOptions) {
    const numberFormat = new Intl.NumberFormat(languageTag, options);
    return (value: number) => numberFormat.format(value);
  }

  function createTimeFormat(options: Intl.DateTimeFormatOptions) {
    const timeFormat = new Intl.DateTimeFormat(languageTag, options);
    return (time: Time) => timeFormat.format(new Date(time));
  }

  const formatInteger = createNumberFormat({ maximumFractionDigits: 0 });
  const formatHundredths = createNumberFormat({ maximumFractionDigits: 2 });
  const formatTenths = createNumberFormat({
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatShortDay = createTimeFormat({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  const formatDistanceValue = (distanceM: number) =>
    units === 'm'
      ? formatInteger(distanceM)
      : formatHundredths(distanceM / 1000);

  return {
    distanceUnit: units,
    formatDistanceValue,
    formatDistance: (distanceM: number) =>
      `${formatDistanceValue(distanceM)} ${units}`,
    formatTotalDistance: (distanceM: number) =>
      `${formatTenths(distanceM / 1000)} km`,
    formatDuration: (durationS: number) =>
      t('format.minutes', { minutes: Math.max(1, Math.round(durationS / 60)) }),
    formatInteger,
    formatRating: formatTenths,
    formatPriceLevel: (level: number) =>
      level === 0 ? t('format.free') : t('format.priceSymbol').repeat(level),

    formatClockTime: createTimeFormat({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    formatLongDay: createTimeFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    formatDate: createTimeFormat({
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatMonth: createTimeFormat({ month: 'long', year: 'numeric' }),
    formatRelativeDay: (time: Time, todayMs: number) => {
      switch (differenceInCalendarDays(todayMs, time)) {
        case 0:
          return t('format.today');
        case 1:
          return t('format.yesterday');
        default:
          return formatShortDay(time);
      }
    },

    formatCategory: (place: Place) => {
      const category = parseCategory(place.category);
      return category === 'restaurant' && place.categoryName
        ? place.categoryName
        : t(`categories.${category}`);
    },

    /** The distance to a turn is always in metres, rounded so that it does not flicker. */
    formatInstruction: ({ action, distanceM }: Instruction) => {
      const stepM = distanceM < 50 ? 5 : 10;
      const roundedM = Math.max(stepM, Math.round(distanceM / stepM) * stepM);
      const distance = `${formatInteger(roundedM)} m`;
      const timing = t(distanceM < stepM ? 'timing.now' : 'timing.ahead', {
        distance,
      });
      return t(`instructions.${action}`, { distance, timing });
    },
  };
}
