import { NativeModules } from 'react-native';
import { getLocale } from './locale';

jest.mock('react-native-localize', () => {
  jest.requireActual('react-native').NativeModules.RNLocalize = {
    getCountry: jest.fn(),
    getCurrencies: () => ['EUR', 'JPY'],
    getLocales: jest.fn(),
    uses24HourClock: () => true,
  };
  return jest.requireActual('react-native-localize');
});

function stubPreferences(languageTags: string[], country: string) {
  NativeModules.RNLocalize.getCountry.mockReturnValue(country);
  NativeModules.RNLocalize.getLocales.mockReturnValue(
    languageTags.map(languageTag => {
      const { language, region } = new Intl.Locale(languageTag);
      return { languageTag, languageCode: language, countryCode: region };
    }),
  );
}

it('uses the first supported language with its own region', () => {
  stubPreferences(['de-DE', 'ja-JP', 'en-GB'], 'DE');

  expect(getLocale()).toEqual({
    language: 'ja',
    languageTag: 'ja-JP',
    uses24HourClock: true,
    countryCode: 'DE',
    currency: 'EUR',
  });
});

it('uses English with the device region when no language is supported', () => {
  stubPreferences(['zh-Hant-TW'], 'TW');

  expect(getLocale()).toMatchObject({ language: 'en', languageTag: 'en-TW' });
});

it.each(['', 'USA'])('omits the malformed region %p', region => {
  stubPreferences(['de'], region);

  expect(getLocale().languageTag).toBe('en');
});
