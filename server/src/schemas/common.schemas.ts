import Type, { type Static, type TSchema } from 'typebox';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.js';

/**
 * Declares a named OpenAPI component. `definition` is registered with Fastify;
 * `ref` is used in other schemas and has the static type of `schema`.
 */
export function defineComponent<Schema extends TSchema>(
  name: string,
  schema: Schema,
) {
  return {
    definition: { ...schema, $id: name },
    ref: Type.Unsafe<Static<Schema>>(Type.Ref(name)),
  };
}

export const LatitudeSchema = Type.Number({ minimum: -90, maximum: 90 });
export const LongitudeSchema = Type.Number({ minimum: -180, maximum: 180 });
export const NoContentSchema = Type.Null({ description: 'No content' });

export const LANGUAGES = ['en', 'ja'] as const;
export const DEFAULT_LANGUAGE = 'en';
export const LanguageSchema = Type.Enum(LANGUAGES, {
  type: 'string',
  description: `Defaults to "${DEFAULT_LANGUAGE}".`,
});
export type Language = Static<typeof LanguageSchema>;

export const SESSION_SECURITY = [{ sessionToken: [] }];

const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

export const ErrorResponseComponent = defineComponent(
  'ErrorResponse',
  Type.Object({
    code: Type.Unsafe<ErrorCode>(Type.String({ enum: ERROR_CODES })),
    message: Type.String({ description: 'For developers; not localized.' }),
    field: Type.Optional(
      Type.String({ description: 'The parameter that is invalid.' }),
    ),
  }),
);
export type ErrorResponse = Static<typeof ErrorResponseComponent.ref>;

/** Returns the response schemas for `codes` and `internal_error`, by status. */
export function describeErrors(...codes: ErrorCode[]) {
  const codesByStatus = new Map<number, ErrorCode[]>();
  for (const code of [...codes, 'internal_error' as const]) {
    const status = STATUS_BY_ERROR_CODE[code];
    codesByStatus.set(status, [...(codesByStatus.get(status) ?? []), code]);
  }
  return Object.fromEntries(
    [...codesByStatus].map(([status, statusCodes]) => [
      status,
      { ...ErrorResponseComponent.ref, description: statusCodes.join(', ') },
    ]),
  );
}

/** Errors of every rate-limited operation that calls an upstream service. */
export const UPSTREAM_CALL_ERRORS = [
  'invalid_request',
  'rate_limited',
  'upstream_failed',
  'upstream_timeout',
] as const;

export const GOOGLE_MAPS_CALL_ERRORS = [
  ...UPSTREAM_CALL_ERRORS,
  'budget_exhausted',
] as const;
