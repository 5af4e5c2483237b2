import type { Coordinates } from '../../src/geo.js';

interface Country {
  code: string;
  currencyCode: string;
  /** Where each of the four price ranges starts. The last has no upper bound. */
  startPrices: number[];
}

const UNITED_STATES: Country = {
  code: 'US',
  currencyCode: 'USD',
  startPrices: [10, 20, 50, 100],
};
const GERMANY: Country = {
  code: 'DE',
  currencyCode: 'EUR',
  startPrices: [10, 20, 40, 100],
};
const JAPAN: Country = {
  code: 'JP',
  currencyCode: 'JPY',
  startPrices: [1, 1000, 3000, 10_000],
};

/** Divides the globe by longitude among three countries. */
export function getCountry({ lng }: Coordinates): Country {
  if (lng < -30) {
    return UNITED_STATES;
  }
  return lng < 60 ? GERMANY : JAPAN;
}
