import { requireUserId } from '../hooks/session.js';
import {
  deleteAccountSchema,
  sendCodeSchema,
  signOutSchema,
  verifyCodeSchema,
} from '../schemas/auth.schemas.js';
import { DEFAULT_LANGUAGE } from '../schemas/common.schemas.js';
import { getBearerToken } from './bearer-token.js';
import { getNetwork } from './caller.js';
import type { App, RouteDependencies } from './types.js';

export function registerAuthRoutes(
  app: App,
  { emailCodesService, accountsService, limitRate }: RouteDependencies,
): void {
  app.post(
    '/auth/email',
    {
      schema: sendCodeSchema,
      config: { session: 'none' },
      onRequest: limitRate('sendCode'),
    },
    request => {
      const { email, language = DEFAULT_LANGUAGE } = request.body;
      return emailCodesService.sendCode(
        { email, purpose: 'sign_in', network: getNetwork(request) },
        language,
      );
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: verifyCodeSchema,
      config: { session: 'none' },
      onRequest: limitRate('verifyCode'),
    },
    request => {
      const { email, code } = request.body;
      const verifiedEmail = emailCodesService.consumeCode(
        { email, purpose: 'sign_in', network: getNetwork(request) },
        code,
      );
      return accountsService.startSession(verifiedEmail);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: signOutSchema,
      config: { session: 'none' },
      onRequest: limitRate('account'),
    },
    (request, reply) => {
      accountsService.endSession(getBearerToken(request));
      reply.status(204).send(null);
    },
  );

  app.delete(
    '/account',
    { schema: deleteAccountSchema, onRequest: limitRate('account') },
    (request, reply) => {
      accountsService.deleteAccount(requireUserId(request));
      reply.status(204).send(null);
    },
  );
}
