import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from './errors.js';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: { write: (line: string) => void };
}

/**
 * Log serializers that select known-safe fields. URLs hold coordinates and place
 * IDs, and the extra properties of a library's error can hold credentials.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    reason: error instanceof ApiError ? error.details.reason : undefined,
    stack: error.stack ?? '',
  }),
};
