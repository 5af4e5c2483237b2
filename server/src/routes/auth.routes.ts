import {
  deleteAccountSchema,
  sendCodeSchema,
  signOutSchema,
  verifyCodeSchema,
} from '../schemas/auth.schemas.js';
import { DEFAULT_LANGUAGE } from '../schemas/common.schemas.js';
import { getBearerToken } from './bearer-token.js';
import type { App, RouteDependencies } from './types.js';

export function registerAuthRoutes(
  app: App,
  { signInService, accountsService, limitRate }: RouteDependencies,
): void {
  app.post(
    '/auth/email',
    { schema: sendCodeSchema, onRequest: limitRate('sendCode') },
    ({ body }) =>
      signInService.sendCode(body.email, body.language ?? DEFAULT_LANGUAGE),
  );

  app.post(
    '/auth/verify',
    { schema: verifyCodeSchema, onRequest: limitRate('verifyCode') },
    ({ body }) => signInService.verifyCode(body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    { schema: signOutSchema, onRequest: limitRate('account') },
    (request, reply) => {
      accountsService.endSession(getBearerToken(request));
      reply.status(204).send(null);
    },
  );

  app.delete(
    '/account',
    { schema: deleteAccountSchema, onRequest: limitRate('account') },
    (request, reply) => {
      const userId = accountsService.authenticateUser(getBearerToken(request));
      accountsService.deleteAccount(userId);
      reply.status(204).send(null);
    },
  );
}
