import {
  CUISINES,
  DIETS,
  type Cuisine,
  type Diet,
} from '../../schemas/places.schemas.js';

// Every type in this module is from Table A of the Places API.

const toRestaurantTypes = (...prefixes: string[]) =>
  prefixes.map(prefix => `${prefix}_restaurant`);

/** The most general type of each cuisine is first. */
const CUISINE_TYPES: Record<Cuisine, string[]> = {
  ramen: toRestaurantTypes('ramen'),
  sushi: toRestaurantTypes('sushi'),
  japanese: toRestaurantTypes(
    'japanese',
    'japanese_izakaya',
    'tonkatsu',
    'yakitori',
  ),
  curry: toRestaurantTypes(
    'indian',
    'japanese_curry',
    'north_indian',
    'south_indian',
    'pakistani',
    'bangladeshi',
    'sri_lankan',
  ),
  chinese: toRestaurantTypes(
    'chinese',
    'chinese_noodle',
    'cantonese',
    'dim_sum',
    'dumpling',
    'hot_pot',
    'taiwanese',
  ),
  korean: toRestaurantTypes('korean', 'korean_barbecue'),
  southeast_asian: toRestaurantTypes(
    'thai',
    'vietnamese',
    'indonesian',
    'malaysian',
    'filipino',
    'burmese',
    'cambodian',
  ),
  italian: toRestaurantTypes('italian', 'pizza'),
  burgers: toRestaurantTypes('hamburger'),
  mexican: toRestaurantTypes('mexican', 'taco', 'burrito', 'tex_mex'),
  mediterranean: [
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
  grill: [
    ...toRestaurantTypes('barbecue', 'yakiniku', 'korean_barbecue'),
    'steak_house',
    'bar_and_grill',
  ],
  sandwiches: ['sandwich_shop', 'deli', 'bagel_shop'],
  cafe: [
    'cafe',
    'coffee_shop',
    'bakery',
    ...toRestaurantTypes('brunch', 'breakfast'),
  ],
  vegetarian: toRestaurantTypes('vegetarian', 'vegan'),
  halal: toRestaurantTypes('halal'),
};

export const DIET_TYPES: Record<Diet, string[]> = {
  vegetarian: CUISINE_TYPES.vegetarian,
  vegan: toRestaurantTypes('vegan'),
  halal: CUISINE_TYPES.halal,
};

export function getCuisineTypes(cuisines: readonly Cuisine[]): string[] {
  return [...new Set(cuisines.flatMap(cuisine => CUISINE_TYPES[cuisine]))];
}

/** Covers every cuisine, since a place with a `_restaurant` type also has `restaurant`. */
export const DINING_TYPES = [
  'restaurant',
  'fast_food_restaurant',
  'bistro',
  'cafeteria',
  'diner',
  'food_court',
  'gastropub',
  'hot_dog_stand',
  'meal_takeaway',
  'noodle_shop',
  'salad_shop',
  ...getCuisineTypes(CUISINES).filter(type => !type.endsWith('_restaurant')),
];

/**
 * The commonest businesses that have a dining type although their main purpose is not meals.
 * Google's filter for a general primary type can match its more specific types, so `bar` and
 * `pub` are omitted: they could exclude `bar_and_grill` and `gastropub`.
 */
export const NON_DINING_PRIMARY_TYPES = [
  'banquet_hall',
  'bowling_alley',
  'butcher_shop',
  'cake_shop',
  'catering_service',
  'cocktail_bar',
  'confectionery',
  'convenience_store',
  'department_store',
  'dessert_restaurant',
  'dessert_shop',
  'event_venue',
  'gas_station',
  'golf_course',
  'grocery_store',
  'hotel',
  'ice_cream_shop',
  'karaoke',
  'meal_delivery',
  'movie_theater',
  'night_club',
  'pastry_shop',
  'pizza_delivery',
  'resort_hotel',
  'shopping_mall',
  'supermarket',
  'wine_bar',
];

/** A snack bar is not searched for, so it is found only if it also has a type that serves meals. */
const DINING_PRIMARY_TYPES = [...DINING_TYPES, 'snack_bar'];

/** The allow-list: returns true if a business of `primaryType` mainly serves meals. */
export function isDiningType(primaryType: string): boolean {
  return (
    (DINING_PRIMARY_TYPES.includes(primaryType) ||
      primaryType.endsWith('_restaurant')) &&
    !NON_DINING_PRIMARY_TYPES.includes(primaryType)
  );
}

/** Returns the cuisines that match `types`, in the order of `types`. */
export function matchCuisines(types: string[]): Cuisine[] {
  const cuisines = types.flatMap(type =>
    CUISINES.filter(cuisine => CUISINE_TYPES[cuisine].includes(type)),
  );
  return [...new Set(cuisines)];
}

export function matchDiets(
  types: string[],
  servesVegetarianFood = false,
): Diet[] {
  return DIETS.filter(
    diet =>
      DIET_TYPES[diet].some(type => types.includes(type)) ||
      (diet === 'vegetarian' && servesVegetarianFood),
  );
}
