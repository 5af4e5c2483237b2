import type { onRequestHookHandler } from 'fastify';
import { HOUR_MS } from '../time.js';

/** Returns a hook that logs, at most once an hour, that X-Forwarded-For was ignored. */
export function createUntrustedProxyHook(): onRequestHookHandler {
  let loggedAtMs = -Infinity;
  return (request, _reply, done) => {
    // `ips` holds the peer's address, then the addresses that trusted proxies forwarded.
    const isIgnored =
      'x-forwarded-for' in request.headers && request.ips?.length === 1;
    if (isIgnored && Date.now() - loggedAtMs >= HOUR_MS) {
      loggedAtMs = Date.now();
      request.log.error(
        'X-Forwarded-For came from a proxy that is not in TRUSTED_PROXIES, so its clients share one rate limit',
      );
    }
    done();
  };
}
