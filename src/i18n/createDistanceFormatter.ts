import type { DistanceUnits } from '../domain/settings';

const METRES_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
const FRACTION_DIGITS = { m: 0, km: 2, ft: 0, mi: 2 };
const MAX_FEET = 1000;

type Unit = keyof typeof METRES_PER_UNIT;

export function createDistanceFormatter(
  languageTag: string,
  units: DistanceUnits,
) {
  const numberFormat = new Intl.NumberFormat(languageTag);

  function getUnit(distanceM: number): Unit {
    const isShort = Math.round(distanceM / METRES_PER_UNIT.ft) <= MAX_FEET;
    return units === 'mi' && isShort ? 'ft' : units;
  }

  function formatDistanceParts(distanceM: number) {
    const unit = getUnit(distanceM);
    const value = distanceM / METRES_PER_UNIT[unit];
    const fractionDigits = Math.min(FRACTION_DIGITS[unit], value < 10 ? 2 : 1);
    return {
      value: numberFormat.format(Number(value.toFixed(fractionDigits))),
      unit,
    };
  }

  /** Joins value and unit with a no-break space. */
  function formatDistance(distanceM: number): string {
    const { value, unit } = formatDistanceParts(distanceM);
    return `${value}\u00A0${unit}`;
  }

  /** Rounds a live distance so that it does not flicker. The result is never zero. */
  function formatRoundedDistance(distanceM: number): string {
    const isNear = distanceM < 50;
    const stepM = {
      m: isNear ? 5 : 10,
      km: 10,
      mi: (isNear ? 10 : 50) * METRES_PER_UNIT.ft,
    }[units];
    return formatDistance(Math.max(1, Math.round(distanceM / stepM)) * stepM);
  }

  return { formatDistance, formatDistanceParts, formatRoundedDistance };
}
