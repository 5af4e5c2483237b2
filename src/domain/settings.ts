import { z } from 'zod';

/** 'mi' stands for feet and miles. */
export const DISTANCE_UNITS = ['m', 'km', 'mi'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** A missing or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  units: z.enum(DISTANCE_UNITS).catch('m'),
  haptics: z.boolean().catch(true),
  appearance: z.enum(APPEARANCES).catch('system'),
  onboardingDone: z.boolean().catch(false),
  /** True once the user has been told that locking the phone pauses guidance. */
  hasSeenLockHint: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];
export type DistanceUnits = Settings['units'];

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export function getDefaultUnits(countryCode: string): DistanceUnits {
  return countryCode === 'US' ? 'mi' : DEFAULT_SETTINGS.units;
}
