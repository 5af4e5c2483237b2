export const CUISINES = [
  'ramen',
  'sushi',
  'japanese',
  'curry',
  'chinese',
  'korean',
  'italian',
  'burgers',
  'mexican',
  'grill',
  'sandwiches',
  'cafe',
  'southeast_asian',
  'mediterranean',
  'vegetarian',
  'halal',
] as const;

export type Cuisine = (typeof CUISINES)[number];
export type Category = Cuisine | 'restaurant';

/** Maps a `category` that this app version does not know to 'restaurant'. */
export function parseCategory(category: string): Category {
  return CUISINES.find(cuisine => cuisine === category) ?? 'restaurant';
}
