import type { Listing } from '../clients/google-maps/place.parser.js';
import type { PlaceFilters } from '../clients/google-maps/places.client.js';
import type { Cuisine, PriceRange } from '../schemas/places.schemas.js';

/** By currency, the highest typical price per person of price levels 1, 2 and 3. */
const PRICE_BANDS: Record<string, number[]> = {
  AUD: [20, 50, 90],
  CAD: [20, 45, 90],
  CHF: [25, 50, 90],
  EUR: [15, 35, 75],
  GBP: [15, 35, 75],
  HKD: [75, 200, 450],
  INR: [300, 800, 1800],
  JPY: [1000, 3000, 8000],
  KRW: [10_000, 30_000, 80_000],
  SGD: [15, 45, 90],
  THB: [200, 500, 900],
  TWD: [200, 600, 1500],
  USD: [15, 40, 75],
};

/** Returns the price level of the middle of `range`, or undefined for a currency without bands. */
function estimatePriceLevel(range: PriceRange): number | undefined {
  const typicalPrice = (range.min + (range.max ?? range.min)) / 2;
  const bands = PRICE_BANDS[range.currency];
  return bands && 1 + bands.filter(maxPrice => typicalPrice > maxPrice).length;
}

/** An unknown price passes. An unknown rating or diet fails. */
export function passesFilters(
  listing: Listing,
  filters: PlaceFilters,
): boolean {
  const {
    cuisines,
    excludedCuisines,
    diet,
    maxPrice = Infinity,
    minRating = 0,
  } = filters;
  const hasCuisine = (cuisine: Cuisine) => listing.cuisines?.includes(cuisine);
  const priceLevel =
    listing.priceLevel ??
    (listing.priceRange && estimatePriceLevel(listing.priceRange));
  return (
    (cuisines.length === 0 || cuisines.some(hasCuisine)) &&
    !excludedCuisines.some(hasCuisine) &&
    (diet === undefined || listing.diets.includes(diet)) &&
    (priceLevel ?? 0) <= maxPrice &&
    (listing.rating ?? 0) >= minRating
  );
}
