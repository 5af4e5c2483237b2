import Type from 'typebox';
import { EmailInputSchema } from './auth.schemas.js';

// Pages are not part of the API, so the OpenAPI file omits them.

export const getPageSchema = { hide: true };

export const submitDeletionSchema = {
  hide: true,
  body: Type.Object({
    email: EmailInputSchema,
    code: Type.Optional(Type.String()),
  }),
};
