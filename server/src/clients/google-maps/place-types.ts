import { CUISINES, type Cuisine } from '../../schemas/places.schemas.js';

const MAX_INCLUDED_TYPE_COUNT = 50;

const toRestaurantTypes = (...prefixes: string[]) =>
  prefixes.map(prefix => `${prefix}_restaurant`);

/** Each cuisine's Text Search query and its place types from Google's Table A. */
const CUISINE_DEFINITIONS: Record<Cuisine, { query: string; types: string[] }> =
  {
    ramen: { query: 'ramen restaurant', types: toRestaurantTypes('ramen') },
    sushi: { query: 'sushi restaurant', types: toRestaurantTypes('sushi') },
    japanese: {
      query: 'Japanese restaurant',
      types: toRestaurantTypes(
        'japanese',
        'japanese_izakaya',
        'tonkatsu',
        'yakitori',
      ),
    },
    curry: {
      query: 'curry restaurant',
      types: toRestaurantTypes(
        'japanese_curry',
        'indian',
        'north_indian',
        'south_indian',
        'pakistani',
        'bangladeshi',
        'sri_lankan',
      ),
    },
    chinese: {
      query: 'Chinese restaurant',
      types: toRestaurantTypes(
        'chinese',
        'chinese_noodle',
        'cantonese',
        'dim_sum',
        'dumpling',
        'hot_pot',
        'taiwanese',
      ),
    },
    korean: {
      query: 'Korean restaurant',
      types: toRestaurantTypes('korean', 'korean_barbecue'),
    },
    southeast_asian: {
      query: 'Southeast Asian restaurant',
      types: toRestaurantTypes(
        'thai',
        'vietnamese',
        'indonesian',
        'malaysian',
        'filipino',
        'burmese',
        'cambodian',
      ),
    },
    italian: {
      query: 'Italian restaurant',
      types: toRestaurantTypes('italian', 'pizza'),
    },
    burgers: {
      query: 'hamburger restaurant',
      types: toRestaurantTypes('hamburger'),
    },
    mexican: {
      query: 'Mexican restaurant',
      types: toRestaurantTypes('mexican', 'taco', 'burrito', 'tex_mex'),
    },
    mediterranean: {
      query: 'Mediterranean restaurant',
      types: [
        ...toRestaurantTypes(
          'mediterranean',
          'greek',
          'spanish',
          'tapas',
          'turkish',
          'lebanese',
          'moroccan',
          'middle_eastern',
          'falafel',
          'gyro',
          'shawarma',
        ),
        'kebab_shop',
      ],
    },
    grill: {
      query: 'grill restaurant',
      types: [
        ...toRestaurantTypes('barbecue', 'yakiniku', 'korean_barbecue'),
        'steak_house',
        'bar_and_grill',
      ],
    },
    sandwiches: {
      query: 'sandwich shop',
      types: ['sandwich_shop', 'deli', 'bagel_shop'],
    },
    cafe: {
      query: 'cafe',
      types: [
        ...toRestaurantTypes('brunch', 'breakfast'),
        'cafe',
        'coffee_shop',
        'bakery',
      ],
    },
    vegetarian: {
      query: 'vegetarian restaurant',
      types: toRestaurantTypes('vegetarian', 'vegan'),
    },
    halal: { query: 'halal restaurant', types: toRestaurantTypes('halal') },
  };

function getCuisineTypes(cuisines: readonly Cuisine[]): string[] {
  return [
    ...new Set(cuisines.flatMap(cuisine => CUISINE_DEFINITIONS[cuisine].types)),
  ];
}

/** Covers every cuisine, since a place with a `_restaurant` type also has `restaurant`. */
const LUNCH_TYPES = [
  'restaurant',
  'fast_food_restaurant',
  'bistro',
  'cafeteria',
  'diner',
  'food_court',
  'gastropub',
  'meal_takeaway',
  'noodle_shop',
  'salad_shop',
  ...getCuisineTypes(CUISINES).filter(type => !type.endsWith('_restaurant')),
];

/** Businesses that often have a food type although their main purpose is another. */
export const NON_DINING_PRIMARY_TYPES = [
  'convenience_store',
  'gas_station',
  'hotel',
  'karaoke',
  'movie_theater',
  'shopping_mall',
  'supermarket',
];

/**
 * Returns Nearby Search's `includedTypes`. Where `cuisines` have more types than
 * Google accepts, the search covers all lunch types and the caller filters.
 */
export function getIncludedTypes(cuisines: Cuisine[]): string[] {
  const types = getCuisineTypes(cuisines);
  return types.length === 0 || types.length > MAX_INCLUDED_TYPE_COUNT
    ? LUNCH_TYPES
    : types;
}

export function getTextQuery(cuisines: Cuisine[]): string {
  return (
    cuisines.map(cuisine => CUISINE_DEFINITIONS[cuisine].query).join(' or ') ||
    'restaurant'
  );
}

/** Returns the cuisines that match `types`, in the order of `types`. */
export function matchCuisines(types: string[]): Cuisine[] {
  const cuisines = types.flatMap(type =>
    CUISINES.filter(cuisine =>
      CUISINE_DEFINITIONS[cuisine].types.includes(type),
    ),
  );
  return [...new Set(cuisines)];
}
