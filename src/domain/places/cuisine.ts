import { cuisineValues, dietValues } from '../../generated/apiSchema';

export type Category = (typeof cuisineValues)[number] | 'restaurant';
export type Diet = (typeof dietValues)[number];
export type Cuisine = Exclude<Category, Diet | 'restaurant'>;

export const DIETS = dietValues;

/** The categories that the cuisine filter offers. A diet is its own filter. */
export const CUISINES = cuisineValues.filter(
  (category): category is Cuisine => !DIETS.some(diet => diet === category),
);

/** Maps a `category` that this app version does not know to 'restaurant'. */
export function parseCategory(category: string): Category {
  return cuisineValues.find(value => value === category) ?? 'restaurant';
}
