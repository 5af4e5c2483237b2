import countryToCurrency from 'country-to-currency';
import Type from 'typebox';
import { Compile } from 'typebox/compile';
import {
  CurrencySchema,
  type PriceRange,
} from '../../schemas/places.schemas.js';

const CURRENCY_BY_COUNTRY = new Map<string, string>(
  Object.entries(countryToCurrency),
);

// Google's JSON has 64-bit integers as strings and omits zero values.
const MoneySchema = Type.Optional(
  Type.Object({
    currencyCode: CurrencySchema,
    units: Type.Optional(Type.String({ pattern: '^\\d{1,15}$' })),
  }),
);
const priceRangeValidator = Compile(
  Type.Object({ startPrice: MoneySchema, endPrice: MoneySchema }),
);

const addressComponentValidator = Compile(
  Type.Object({ shortText: Type.String(), types: Type.Array(Type.String()) }),
);

export function parsePriceRange(record: unknown): PriceRange | undefined {
  if (!priceRangeValidator.Check(record)) {
    return undefined;
  }
  const { startPrice, endPrice } = record;
  const price = startPrice ?? endPrice;
  return (
    price && {
      currency: price.currencyCode,
      min: Number(startPrice?.units ?? 0),
      max: endPrice?.units ? Number(endPrice.units) : undefined,
    }
  );
}

/** Returns the currency of the country in `addressComponents`. */
export function parseCountryCurrency(
  addressComponents: unknown[] = [],
): string | undefined {
  const country = addressComponents
    .filter(component => addressComponentValidator.Check(component))
    .find(({ types }) => types.includes('country'));
  return country && CURRENCY_BY_COUNTRY.get(country.shortText);
}
