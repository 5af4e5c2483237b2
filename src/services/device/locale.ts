import {
  findBestLanguageTag,
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import { LANGUAGES } from '../../domain/language';
import type { Locale } from '../types';

const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

export function getLocale(): Locale {
  const language = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
  const region =
    getLocales().find(({ languageCode }) => languageCode === language)
      ?.countryCode ?? getCountry();

  return {
    language,
    // Intl throws a RangeError for a malformed tag.
    languageTag: REGION_SUBTAG_PATTERN.test(region)
      ? `${language}-${region}`
      : language,
    uses24HourClock: uses24HourClock(),
    countryCode: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
  };
}
