import { z } from 'zod';
import { coordinatesSchema } from '../geo/coordinates';
import { getDistanceM } from '../geo/geo';
import { getElapsedMs, HOUR_MS, toIsoString } from '../time';
import type { Visit } from '../visits/visit';
import type { ActiveDraw } from './draw';

const MAX_CONTINUATION_DELAY_MS = HOUR_MS;
const MAX_CONTINUATION_DISTANCE_M = 2500;

/** What Home needs of the latest walk once its draw is gone. */
export const lastWalkSchema = z.object({
  startedAt: z.iso.datetime(),
  /** Home asks about this draw's visit. */
  drawId: z.string().optional(),
  /** Where "Walk back" leads. It is removed at the end of the day. */
  start: coordinatesSchema.optional(),
});

export type LastWalk = z.infer<typeof lastWalkSchema>;

/** A walk that follows one without a lunch, soon and nearby, keeps that walk's start. */
export function createLastWalk(
  draw: ActiveDraw,
  previousWalk: LastWalk | null,
  previousLunch: Visit | undefined,
  nowMs: number,
): LastWalk {
  const origin = { lat: draw.originLat, lng: draw.originLng };
  const isContinuation =
    previousWalk?.start &&
    !previousLunch &&
    getDistanceM(previousWalk.start, origin) < MAX_CONTINUATION_DISTANCE_M &&
    getElapsedMs(previousWalk.startedAt, nowMs) < MAX_CONTINUATION_DELAY_MS;

  return {
    startedAt: toIsoString(nowMs),
    drawId: draw.id,
    start: isContinuation ? previousWalk.start : origin,
  };
}
