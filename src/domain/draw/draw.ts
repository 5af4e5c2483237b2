import { z } from 'zod';
import type { Coordinates } from '../geo/coordinates';
import { placeSnapshotSchema, type Place } from '../places/place';
import { redactRoute } from '../redaction/redaction';
import {
  createOdometer,
  odometerSchema,
  type Odometer,
} from '../guidance/odometer';
import { walkingRouteSchema, type WalkingRoute } from '../guidance/route';
import { getElapsedMs, HOUR_MS, toIsoString } from '../time';
import type { Visit } from '../visits/visit';

const MAX_DRAW_AGE_MS = 3 * HOUR_MS;
const MAX_ROUTE_TO_RADIUS_RATIO = 2.5;

const drawRequestSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  radiusM: z.int(),
  rerouteCount: z.int(),
});

const pendingDrawSchema = drawRequestSchema.extend({
  state: z.literal('drawing'),
});

const activeDrawSchema = drawRequestSchema.extend({
  state: z.literal('active'),
  originLat: z.number(),
  originLng: z.number(),
  placeId: z.string(),
  destLat: z.number(),
  destLng: z.number(),
  place: placeSnapshotSchema,
  /** Redacted: its text does not identify `place`. */
  route: walkingRouteSchema.extend({ computedAt: z.iso.datetime() }),
  /** As of the latest reroute or pause. Guidance holds the current value. */
  odometer: odometerSchema,
});

const endedDrawSchema = drawRequestSchema.extend({
  state: z.enum(['arrived', 'abandoned', 'failed']),
  endedAt: z.iso.datetime(),
});

export const drawSchema = z.discriminatedUnion('state', [
  pendingDrawSchema,
  activeDrawSchema,
  endedDrawSchema,
]);

export type Draw = z.infer<typeof drawSchema>;
export type PendingDraw = z.infer<typeof pendingDrawSchema>;
export type ActiveDraw = z.infer<typeof activeDrawSchema>;
type EndedDraw = z.infer<typeof endedDrawSchema>;

export interface DrawResult {
  origin: Coordinates;
  place: Place;
  route: WalkingRoute;
}

export function isDrawInProgress(
  draw: Draw | null,
): draw is PendingDraw | ActiveDraw {
  return draw?.state === 'drawing' || draw?.state === 'active';
}

/** An expired walk is abandoned, and an expired ended draw is removed, which closes Reveal. */
export function isDrawExpired(draw: Draw, nowMs: number): boolean {
  const startTime = isDrawInProgress(draw) ? draw.createdAt : draw.endedAt;
  return getElapsedMs(startTime, nowMs) > MAX_DRAW_AGE_MS;
}

/**
 * Returns true if another draw arrived after `draw` started, and so could not be
 * saved over it. A visit after `nowMs` shows only that the clock was set back.
 */
export function isDrawSuperseded(
  draw: Draw,
  visits: Visit[],
  nowMs: number,
): boolean {
  return visits.some(
    ({ drawId, arrivedAt }) =>
      drawId !== draw.id &&
      arrivedAt > draw.createdAt &&
      getElapsedMs(arrivedAt, nowMs) >= 0,
  );
}

export function isRouteAcceptable(
  route: WalkingRoute,
  radiusM: number,
): boolean {
  return route.totalM <= MAX_ROUTE_TO_RADIUS_RATIO * radiusM;
}

/** Converts a route from the API to the form in which a draw holds it. */
export function prepareRoute(
  route: WalkingRoute,
  place: Place,
  nowMs: number,
): ActiveDraw['route'] {
  return { ...redactRoute(route, place), computedAt: toIsoString(nowMs) };
}

export function activateDraw(
  draw: PendingDraw,
  { origin, place, route }: DrawResult,
  nowMs: number,
): ActiveDraw {
  return {
    ...draw,
    state: 'active',
    originLat: origin.lat,
    originLng: origin.lng,
    placeId: place.placeId,
    destLat: place.lat,
    destLng: place.lng,
    place: { ...place, fetchedAt: toIsoString(nowMs) },
    route: prepareRoute(route, place, nowMs),
    odometer: createOdometer(origin, nowMs),
  };
}

/** The result has no place, route or coordinates: parsing strips them. */
export function endDraw(
  draw: PendingDraw | ActiveDraw,
  state: EndedDraw['state'],
  endedAt: string,
): EndedDraw {
  return endedDrawSchema.parse({ ...draw, state, endedAt });
}

export function createVisit(
  draw: ActiveDraw,
  odometer: Odometer,
  id: string,
  nowMs: number,
): Visit {
  return {
    id,
    drawId: draw.id,
    placeId: draw.placeId,
    arrivedAt: toIsoString(nowMs),
    deleted: false,
    walkedM: Math.round(odometer.distanceM),
    walkDurationS: Math.round(odometer.durationS),
    place: draw.place,
  };
}
