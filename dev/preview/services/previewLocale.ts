import { LANGUAGES, type Language } from '../../../src/domain/language';
import type { Locale } from '../../../src/services/types';

/** A browser does not report its region's currency. */
const CURRENCIES: Record<string, string> = { GB: 'GBP', JP: 'JPY', US: 'USD' };

function parseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

export function getPreviewLocale(preference: Language | 'browser'): Locale {
  const browserLanguage =
    navigator.languages.map(parseLanguage).find(Boolean) ?? 'en';
  const language = preference === 'browser' ? browserLanguage : preference;
  const { locale: browserTag } = new Intl.DateTimeFormat().resolvedOptions();
  const languageTag =
    parseLanguage(browserTag) === language ? browserTag : language;
  const { hour12 } = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();

  const countryCode = new Intl.Locale(languageTag).maximize().region ?? 'US';

  return {
    language,
    languageTag,
    uses24HourClock: !hour12,
    countryCode,
    currency: CURRENCIES[countryCode] ?? 'EUR',
  };
}
