import { buildPlace } from '../../test/builders';
import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

function buildFormatter({
  units = 'm',
  language = 'en',
  currency = 'GBP',
} = {}) {
  const locale = {
    language,
    languageTag: language,
    uses24HourClock: true,
    currency,
  };
  return createFormatter(createI18n(language).t, locale, units);
}

it.each([
  ['m', 440, '440 m'],
  ['m', 15_200, '15,200 m'],
  ['km', 440, '0.44 km'],
  ['km', 15_240, '15.2 km'],
  ['mi', 30, '98 ft'],
  ['mi', 304.8, '1,000 ft'],
  ['mi', 800, '0.5 mi'],
])(
  'formats a distance in %s: %d m as "%s" without a break',
  (units, distanceM, expected) => {
    expect(buildFormatter({ units }).formatDistance(distanceM)).toBe(
      expected.replace(' ', '\u00A0'),
    );
  },
);

it.each([
  ['m', 1, '5 m'],
  ['m', 63, '60 m'],
  ['km', 63, '0.06 km'],
  ['mi', 63, '200 ft'],
])(
  'rounds a live distance in %s: %d m to "%s"',
  (units, distanceM, expected) => {
    expect(buildFormatter({ units }).formatRoundedDistance(distanceM)).toBe(
      expected.replace(' ', '\u00A0'),
    );
  },
);

it.each([
  [{ priceRange: { currency: 'JPY', min: 1000, max: 2000 } }, '¥1,000–2,000'],
  [{ priceRange: { currency: 'EUR', min: 100 } }, '€100+'],
  [{ priceLevel: 2, currency: 'EUR' }, '€€'],
  [{ priceLevel: 2, currency: 'CHF' }, '$$'],
  [{ priceLevel: undefined }, undefined],
])('formats the price of %j as %s', (overrides, expected) => {
  expect(buildFormatter().formatPrice(buildPlace('A', overrides))).toBe(
    expected,
  );
});

it.each([
  ['ja', 'USD', '$$'],
  ['en', 'JPY', '¥¥'],
])(
  'takes the price symbol from the country, not from the language %s',
  (language, currency, expected) => {
    expect(buildFormatter({ language, currency }).formatPriceLevel(2)).toBe(
      expected,
    );
  },
);
