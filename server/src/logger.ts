import type { FastifyError, FastifyRequest } from 'fastify';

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
  err: ({ name, code, message, stack = '' }: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
  }),
};
