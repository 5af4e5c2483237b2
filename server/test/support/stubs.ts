import type { RouteHandlerMethod } from 'fastify';
import { onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server.js';
import type { Config } from '../../src/config.js';
import { buildTestApp, fakes } from './test-app.js';

/** Starts a server that handles every request with `handler` and returns its URL. */
export async function startStub(handler: RouteHandlerMethod): Promise<string> {
  const { url, close } = await startLoopbackServer(app =>
    app.all('/*', handler),
  );
  onTestFinished(close);
  return url;
}

/** For responses that the fake Google never sends. */
export async function buildAppWithGoogleStub(
  handler: RouteHandlerMethod,
  overrides?: Partial<Config>,
) {
  const url = await startStub(handler);
  return buildTestApp({
    googleMaps: { ...fakes.config.googleMaps, placesUrl: url, routesUrl: url },
    ...overrides,
  });
}

export function respondWithStatus(status: number): RouteHandlerMethod {
  return (_request, reply) => reply.status(status).send();
}

export const neverRespond: RouteHandlerMethod = () => undefined;
