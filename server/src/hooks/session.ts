import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';
import { findBearerToken } from '../routes/bearer-token.js';
import type { Services } from '../services/index.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * A route requires a session unless it sets this. With `optional`, a request
     * without a valid session is anonymous. With `none`, the session is not read.
     */
    session?: 'optional' | 'none';
  }

  interface FastifyRequest {
    userId?: string;
    /** Set for a premium user where the session is optional. */
    subscriptionId?: string;
  }
}

/** Returns the ID of the signed-in user, or throws `unauthorized`. */
export function requireUserId({ userId }: FastifyRequest): string {
  if (userId === undefined) {
    throw new ApiError(
      'unauthorized',
      'The session token is missing, unknown or expired',
    );
  }
  return userId;
}

export function registerSessionHook(
  app: FastifyInstance,
  { accountsService, entitlementService }: Services,
): void {
  app.decorateRequest('userId');
  app.decorateRequest('subscriptionId');

  app.addHook('onRequest', (request, _reply, done) => {
    const { session } = request.routeOptions.config;
    if (session === 'none' || request.is404) {
      return done();
    }
    const token = findBearerToken(request);
    request.userId = token && accountsService.findSessionUserId(token);
    if (session === 'optional') {
      request.subscriptionId =
        request.userId &&
        entitlementService.findPremiumSubscriptionId(request.userId);
    } else {
      requireUserId(request);
    }
    done();
  });
}
