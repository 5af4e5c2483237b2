import { z } from 'zod';
import { maneuverValues } from '../../generated/apiSchema';
import { coordinatesSchema } from '../geo/coordinates';

const maneuverSchema = z.enum(maneuverValues);

/** `maneuver` and `instruction` apply at the start of the step. */
const routeStepSchema = z.object({
  /** The provider's text; empty if there is none. */
  instruction: z.string(),
  maneuver: maneuverSchema.optional(),
  distanceM: z.number(),
  endLat: z.number(),
  endLng: z.number(),
  /** True if `instruction` was removed because it could identify the place. */
  isRedacted: z.boolean().optional(),
  /** True if there are stairs somewhere along the step. */
  hasStairs: z.boolean().optional(),
});

export const walkingRouteSchema = z.object({
  polyline: z.array(coordinatesSchema).min(1),
  steps: z.array(routeStepSchema),
  totalM: z.number(),
  durationS: z.number(),
  warnings: z.array(z.string()).optional(),
});

export type Maneuver = z.infer<typeof maneuverSchema>;
export type RouteStep = z.infer<typeof routeStepSchema>;
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;
