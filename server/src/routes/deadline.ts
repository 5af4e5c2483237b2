import type { FastifyReply } from 'fastify';

/**
 * Returns a signal that aborts after `timeoutMs` or when the client disconnects.
 * It avoids `AbortSignal.any`, which in Node 20 lets a timeout signal be garbage
 * collected before it aborts.
 */
export function createDeadline(
  reply: FastifyReply,
  timeoutMs: number,
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}
