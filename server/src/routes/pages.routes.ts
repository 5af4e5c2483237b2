import accepts from '@fastify/accepts';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { prepareErrorResponse } from '../hooks/error-handler.js';
import {
  renderDeletionPage,
  type DeletionState,
} from '../pages/deletion-page.js';
import { renderLegalPage } from '../pages/legal-page.js';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  type Language,
} from '../schemas/common.schemas.js';
import {
  getPageSchema,
  submitDeletionSchema,
} from '../schemas/pages.schemas.js';
import { getNetwork } from './caller.js';
import type { App, RouteDependencies } from './types.js';

const config = { session: 'none' } as const;
const purpose = 'delete_account';

/** Reads a field of a query or a form body, which may not have been validated. */
function readField(fields: unknown, name: string): string | undefined {
  const value = (fields as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : undefined;
}

function getLanguage(request: FastifyRequest): Language {
  const findSupported = (tag: unknown) =>
    LANGUAGES.find(language => language === tag);
  return (
    findSupported(readField(request.query, 'language')) ??
    findSupported(request.languages([...LANGUAGES])) ??
    DEFAULT_LANGUAGE
  );
}

function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(page);
}

function sendDeletionPage(
  request: FastifyRequest,
  reply: FastifyReply,
  state: DeletionState,
): FastifyReply {
  return sendPage(reply, renderDeletionPage(state, getLanguage(request)));
}

/** Shows the submitted form again, with the error. */
function handleFormError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendDeletionPage(request, reply, {
    step: readField(request.body, 'code') === undefined ? 'email' : 'code',
    email: readField(request.body, 'email') ?? '',
    error: prepareErrorResponse(error, request, reply),
  });
}

export async function registerPagesRoutes(
  app: App,
  {
    accountsService,
    emailCodesService,
    limitRate,
    operator,
  }: RouteDependencies,
): Promise<void> {
  await app.register(accepts);
  await app.register(formbody);

  for (const name of ['privacy', 'terms'] as const) {
    app.get(`/${name}`, { schema: getPageSchema, config }, (request, reply) =>
      sendPage(reply, renderLegalPage(name, getLanguage(request), operator)),
    );
  }

  app.get(
    '/delete-account',
    { schema: getPageSchema, config },
    (request, reply) =>
      sendDeletionPage(request, reply, { step: 'email', email: '' }),
  );

  // The rate limits apply once the body is parsed, so that their error page keeps the address.
  app.post(
    '/delete-account',
    {
      schema: submitDeletionSchema,
      config,
      preValidation: limitRate('sendCode'),
      errorHandler: handleFormError,
    },
    async (request, reply) => {
      const { email } = request.body;
      await emailCodesService.sendCode(
        { email, purpose, network: getNetwork(request) },
        getLanguage(request),
      );
      return sendDeletionPage(request, reply, { step: 'code', email });
    },
  );

  app.post(
    '/confirm-deletion',
    {
      schema: submitDeletionSchema,
      config,
      preValidation: limitRate('verifyCode'),
      errorHandler: handleFormError,
    },
    (request, reply) => {
      const { email, code = '' } = request.body;
      const verifiedEmail = emailCodesService.consumeCode(
        { email, purpose, network: getNetwork(request) },
        code,
      );
      const step = accountsService.deleteAccountByEmail(verifiedEmail)
        ? 'deleted'
        : 'noAccount';
      return sendDeletionPage(request, reply, { step, email: verifiedEmail });
    },
  );
}
