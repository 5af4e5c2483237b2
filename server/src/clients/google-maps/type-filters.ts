import type { Cuisine, Diet } from '../../schemas/places.schemas.js';
import {
  DIET_TYPES,
  DINING_TYPES,
  getCuisineTypes,
  NON_DINING_PRIMARY_TYPES,
} from './place-types.js';

/** Google's limit for each list of types. */
const MAX_TYPE_COUNT = 50;

export interface FoodFilters {
  /** Empty means any cuisine. */
  cuisines: Cuisine[];
  excludedCuisines: Cuisine[];
  diet?: Diet;
}

/** A place of any type can serve vegetarian food; the other diets are known only by type. */
function getRequiredDietTypes(diet?: Diet): string[] | undefined {
  return diet && diet !== 'vegetarian' ? DIET_TYPES[diet] : undefined;
}

/**
 * Returns the type lists of a Nearby Search. They admit every place that passes
 * the filters, and as few others as Google's limits allow.
 */
export function getNearbyTypeFilter({
  cuisines,
  excludedCuisines,
  diet,
}: FoodFilters) {
  const requiredTypes = getRequiredDietTypes(diet) ?? getCuisineTypes(cuisines);
  const excludedTypes = getCuisineTypes(excludedCuisines);
  const includedTypes =
    requiredTypes.length > 0 && requiredTypes.length <= MAX_TYPE_COUNT
      ? requiredTypes
      : DINING_TYPES.filter(type => !excludedTypes.includes(type));
  return {
    includedTypes,
    // Google refuses a type that is in both lists.
    excludedTypes: excludedTypes
      .filter(type => !includedTypes.includes(type))
      .slice(0, MAX_TYPE_COUNT),
    excludedPrimaryTypes: NON_DINING_PRIMARY_TYPES,
  };
}

/** Returns the query of a Text Search, which takes one type and has no "or" operator. */
export function getTextTypeFilter({ cuisines, diet }: FoodFilters) {
  const [includedType = 'restaurant'] = getRequiredDietTypes(diet) ?? [
    ...getCuisineTypes(cuisines),
    ...(diet ? DIET_TYPES[diet] : []),
  ];
  return {
    textQuery: includedType.replaceAll('_', ' '),
    includedType,
    strictTypeFiltering: true,
  };
}
