import type { RouteHandlerMethod } from 'fastify';
import { describe, it } from 'vitest';
import {
  expectError,
  requestPhoto,
  requestPlaces,
  requestRoute,
} from './support/requests.js';
import {
  buildAppWithGoogleStub,
  neverRespond,
  respondWithStatus,
} from './support/stubs.js';

const FAILURES: Record<string, RouteHandlerMethod> = {
  'status 403': respondWithStatus(403),
  'status 429': respondWithStatus(429),
  'status 500': respondWithStatus(500),
  'a body that is not JSON': () => '<html>',
  'JSON of another shape': () => [],
  'a truncated body': (_request, { raw }) => {
    raw.write('{"places": [', () => raw.destroy());
  },
};

const DELAYS: Record<string, RouteHandlerMethod> = {
  'no response': neverRespond,
  'a body that never ends': (_request, { raw }) => {
    raw.write('{');
  },
};

describe.each([
  ['GET /places', requestPlaces],
  ['GET /route', requestRoute],
  ['GET /photo', requestPhoto],
])('%s', (_operation, sendRequest) => {
  it.each(Object.entries(FAILURES))(
    'returns 502 when Google sends %s',
    async (_fault, handler) => {
      const app = await buildAppWithGoogleStub(handler);

      expectError(await sendRequest(app), 502, 'upstream_failed');
    },
  );

  it.each(Object.entries(DELAYS))(
    'returns 504 when Google sends %s',
    async (_fault, handler) => {
      const app = await buildAppWithGoogleStub(handler, {
        upstreamTimeoutMs: 50,
      });

      expectError(await sendRequest(app), 504, 'upstream_timeout');
    },
  );
});
