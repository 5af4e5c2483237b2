import Type, { type Static } from 'typebox';
import { ApiError } from '../../errors.js';
import type { Coordinates } from '../../geo.js';
import {
  LatitudeSchema,
  LongitudeSchema,
} from '../../schemas/common.schemas.js';
import { fetchUpstream } from '../upstream.js';

const CONNECTION_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
];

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

export interface GoogleCall {
  deadline: AbortSignal;
  /** Called if it is certain that Google does not bill the request. */
  onUnbilled?: () => void;
}

/** After any other failure, such as a timeout, Google may have completed the request. */
function isConnectionFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    CONNECTION_ERROR_CODES.includes(error.details.reason ?? '')
  );
}

export function createGoogleRequester(
  serviceName: string,
  baseUrl: string,
  apiKey: string,
) {
  return async (
    { path, fields, body }: GoogleRequest,
    { deadline, onUnbilled }: GoogleCall,
  ) => {
    try {
      const response = await fetchUpstream(serviceName, baseUrl + path, {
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
      if (response.status >= 400) {
        onUnbilled?.();
      }
      return response;
    } catch (error) {
      if (isConnectionFailure(error)) {
        onUnbilled?.();
      }
      throw error;
    }
  };
}
