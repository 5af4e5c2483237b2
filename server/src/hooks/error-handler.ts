import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';
import type { ErrorResponse } from '../schemas/common.schemas.js';

/** Returns the top-level parameter that failed validation, else the request part. */
function getInvalidField(error: FastifyError): string | undefined {
  const [failure] = error.validation ?? [];
  const missingProperty = failure?.params.missingProperty;
  return (
    failure?.instancePath.split('/')[1] ??
    (typeof missingProperty === 'string'
      ? missingProperty
      : error.validationContext)
  );
}

function toErrorResponse(error: FastifyError): ErrorResponse {
  const { message, statusCode = 500 } = error;
  if (error instanceof ApiError) {
    return { code: error.code, message, field: error.details.field };
  }
  if (statusCode < 500) {
    return { code: 'invalid_request', message, field: getInvalidField(error) };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

/** Logs a server fault, sets the status and headers for `error`, and returns the API's body. */
export function prepareErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const { statusCode = 500 } = error;
  // A client that disconnects aborts the deadline, which is not a server fault.
  const isCanceled = error.code === 'upstream_timeout' && reply.raw.destroyed;
  if (statusCode >= 500 && !isCanceled) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (error instanceof ApiError && error.details.retryAfterS !== undefined) {
    reply.header('Retry-After', error.details.retryAfterS);
  }
  reply.status(statusCode);
  return toErrorResponse(error);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorResponse(error, request, reply));
}
