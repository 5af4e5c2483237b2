import { z } from 'zod';
import { CUISINES, DIETS } from '../places/cuisine';

export const MIN_RADIUS_M = 300;
export const MAX_RADIUS_M = 1500;
export const RADIUS_STEP_M = 100;
const WIDEN_STEP_M = 400;

export const CUISINE_MODES = ['only', 'except'] as const;
export const MAX_PRICE_OPTIONS = [1, 2, 3, 4] as const;
export const MIN_RATING_OPTIONS = [3.5, 4, 4.5] as const;
export const EXCLUDE_DAYS_OPTIONS = [3, 7, 14] as const;

export const filterSettingsSchema = z.object({
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M).default(800),
  diet: z.enum(DIETS).optional(),
  cuisineMode: z.enum(CUISINE_MODES).default('only'),
  /** The cuisines that `cuisineMode` applies to. Empty means every cuisine. */
  categories: z.array(z.enum(CUISINES)).default([]),
  maxPrice: z.literal(MAX_PRICE_OPTIONS).optional(),
  minRating: z.literal(MIN_RATING_OPTIONS).optional(),
  excludeDays: z.literal(EXCLUDE_DAYS_OPTIONS).default(7),
});

export type FilterSettings = z.infer<typeof filterSettingsSchema>;

export const DEFAULT_FILTERS = filterSettingsSchema.parse({});

export function restrictsPlaceTypes({
  diet,
  categories,
}: FilterSettings): boolean {
  return diet !== undefined || categories.length > 0;
}

export function widenRadiusM(radiusM: number): number {
  return Math.min(radiusM + WIDEN_STEP_M, MAX_RADIUS_M);
}
