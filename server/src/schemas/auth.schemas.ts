import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  LanguageSchema,
  NoContentSchema,
  SESSION_SECURITY,
  UPSTREAM_CALL_ERRORS,
} from './common.schemas.js';

export const EmailInputSchema = Type.String({
  maxLength: 254,
  description: 'Case, character width and surrounding spaces are ignored.',
});

export const SessionComponent = defineComponent(
  'Session',
  Type.Object({
    token: Type.String(),
    userId: Type.String({ format: 'uuid' }),
    email: Type.String(),
  }),
);
export type Session = Static<typeof SessionComponent.ref>;

export const sendCodeSchema = {
  operationId: 'sendCode',
  summary: 'Email a sign-in code',
  description:
    'An unexpired code is sent again, with a new lifetime and new attempts.',
  body: Type.Object({
    email: EmailInputSchema,
    language: Type.Optional(LanguageSchema),
  }),
  response: {
    200: Type.Object(
      { resendAfterS: Type.Integer() },
      { description: 'The code was sent' },
    ),
    ...describeErrors(...UPSTREAM_CALL_ERRORS, 'email_rejected'),
  },
};

export const verifyCodeSchema = {
  operationId: 'verifyCode',
  summary: 'Exchange a sign-in code for a session',
  body: Type.Object({
    email: EmailInputSchema,
    code: Type.String({
      maxLength: 32,
      description:
        'Six digits. Character width, spaces and hyphens are ignored.',
    }),
  }),
  response: {
    200: SessionComponent.ref,
    ...describeErrors(
      'invalid_request',
      'code_incorrect',
      'code_expired',
      'code_attempts_exceeded',
      'rate_limited',
    ),
  },
};

export const signOutSchema = {
  operationId: 'signOut',
  summary: 'End the session; succeeds if it has already ended',
  security: SESSION_SECURITY,
  response: {
    204: NoContentSchema,
    ...describeErrors('unauthorized', 'rate_limited'),
  },
};

export const deleteAccountSchema = {
  operationId: 'deleteAccount',
  summary: 'Delete the account and release its subscriptions',
  response: {
    204: NoContentSchema,
    ...describeErrors('unauthorized', 'rate_limited'),
  },
};
