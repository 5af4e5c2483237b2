import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header has no Bearer token',
    );
  }
  return token;
}
