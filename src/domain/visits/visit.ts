import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import { placeSnapshotSchema } from '../places/place';

export const visitSchema = z.object({
  id: z.string(),
  drawId: z.string(),
  placeId: z.string(),
  arrivedAt: z.iso.datetime(),
  /** A deleted visit is kept for Undo until the next launch. */
  deleted: z.boolean(),
  walkedM: z.number(),
  walkDurationS: z.number(),
  /** Embedded, so that a visit is one write and a corrupt record affects no other visit. */
  place: placeSnapshotSchema,
});

/** A place that the user reached and could not eat at. */
export const rejectionSchema = z.object({
  placeId: z.string(),
  rejectedAt: z.iso.datetime(),
});

export type Visit = z.infer<typeof visitSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

/** A rejection lasts until midnight in the device's time zone. */
export function isRejectionCurrent(
  rejection: Rejection,
  nowMs: number,
): boolean {
  return isSameDay(rejection.rejectedAt, nowMs);
}
