import Type, { type Static } from 'typebox';
import type { Coordinates } from '../../geo.js';
import {
  LatitudeSchema,
  LongitudeSchema,
} from '../../schemas/common.schemas.js';
import { fetchUpstream } from '../upstream.js';

export const OptionalString = Type.Optional(Type.String());

// Google's JSON omits zero values, so either coordinate can be absent.
export const LatLngSchema = Type.Partial(
  Type.Object({ latitude: LatitudeSchema, longitude: LongitudeSchema }),
);

export function fromLatLng({
  latitude = 0,
  longitude = 0,
}: Static<typeof LatLngSchema>): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toLatLng({ lat, lng }: Coordinates) {
  return { latitude: lat, longitude: lng };
}

interface GoogleRequest {
  path: string;
  fields?: string[];
  /** Sent as JSON with POST. A request without a body uses GET. */
  body?: object;
}

export function createGoogleRequester(
  serviceName: string,
  baseUrl: string,
  apiKey: string,
) {
  return ({ path, fields, body }: GoogleRequest, deadline: AbortSignal) =>
    fetchUpstream(serviceName, baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'X-Goog-Api-Key': apiKey,
        ...(fields && { 'X-Goog-FieldMask': fields.join(',') }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // Following a redirect would send the API key to another host.
      redirect: 'error',
      signal: deadline,
    });
}
