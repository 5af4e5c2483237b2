import type { onRequestHookHandler } from 'fastify';

/**
 * Many HTTP clients send a default Content-Type even without a body, and Fastify
 * would then refuse the request on a route that takes none.
 */
export const removeEmptyBodyContentType: onRequestHookHandler = (
  { raw: { headers } },
  _reply,
  done,
) => {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    headers['content-type'] = undefined;
  }
  done();
};
