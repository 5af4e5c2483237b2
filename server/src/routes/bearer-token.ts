import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';

export function findBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function getBearerToken(request: FastifyRequest): string {
  const token = findBearerToken(request);
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header has no Bearer token',
    );
  }
  return token;
}
