import { z } from 'zod';

export const DISTANCE_UNITS = ['m', 'km'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  units: z.enum(DISTANCE_UNITS),
  haptics: z.boolean(),
  appearance: z.enum(APPEARANCES),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Appearance = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'm',
  haptics: true,
  appearance: 'system',
  onboardingDone: false,
};
