import { LANGUAGES, type Language } from '../../../src/domain/language';
import type { Locale } from '../../../src/services/types';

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

  return { language, languageTag, uses24HourClock: !hour12 };
}
