import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { parseCategory } from '../domain/places/cuisine';
import { toPlaceTimeMs } from '../domain/places/openingHours';
import type { Place, PriceRange } from '../domain/places/place';
import type { Settings } from '../domain/settings';
import type { Locale } from '../services/types';
import { createDistanceFormatter } from './createDistanceFormatter';

/** One-character symbols by currency. Other currencies show a price level as '$'. */
const PRICE_SYMBOLS: Record<string, string> = {
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  NGN: '₦',
  PHP: '₱',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  VND: '₫',
};

export type Formatter = ReturnType<typeof createFormatter>;

/** A time in epoch milliseconds or ISO 8601. */
type Time = number | string;

export function createFormatter(
  t: TFunction,
  { languageTag, uses24HourClock, currency: localCurrency }: Locale,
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

  function createPlaceTimeFormat(options: Intl.DateTimeFormatOptions) {
    const formatUtc = createTimeFormat({ ...options, timeZone: 'UTC' });
    return (timeMs: number, place: Place) =>
      formatUtc(toPlaceTimeMs(timeMs, place.utcOffsetMinutes));
  }

  const formatInteger = createNumberFormat({ maximumFractionDigits: 0 });
  const formatTenths = createNumberFormat({
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatShortDay = createTimeFormat({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const clockOptions = {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  } as const;
  const dateOptions = {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  } as const;

  // History's search names the category of every visit, for which `t` is too slow.
  const categoryNames = t('categories', { returnObjects: true });
  const distanceFormatter = createDistanceFormatter(languageTag, units);

  function formatPriceLevel(level: number, currency = localCurrency): string {
    const symbol = PRICE_SYMBOLS[currency] ?? '$';
    return level === 0 ? t('format.free') : symbol.repeat(level);
  }

  function formatPriceRange({ currency, min, max }: PriceRange): string {
    const formatAmount = createNumberFormat({
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    return (
      formatAmount(min) + (max === undefined ? '+' : `–${formatInteger(max)}`)
    );
  }

  return {
    ...distanceFormatter,
    formatDuration: (durationS: number) =>
      t('format.minutes', { minutes: Math.max(1, Math.round(durationS / 60)) }),
    formatInteger,
    formatRating: formatTenths,
    formatPriceLevel,
    /** Returns the price range, else the price level, else undefined. */
    formatPrice: ({ priceRange, priceLevel, currency }: Place) => {
      if (priceRange) {
        return formatPriceRange(priceRange);
      }
      return priceLevel === undefined
        ? undefined
        : formatPriceLevel(priceLevel, currency);
    },

    formatClockTime: createTimeFormat(clockOptions),
    formatPlaceTime: createPlaceTimeFormat(clockOptions),
    formatLongDay: createTimeFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    formatDate: createTimeFormat(dateOptions),
    formatPlaceDate: createPlaceTimeFormat(dateOptions),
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
        : categoryNames[category];
    },
  };
}
