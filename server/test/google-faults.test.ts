import { Readable } from 'node:stream';
import type { RouteHandlerMethod } from 'fastify';
import { describe, expect, it } from 'vitest';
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

function* generateEndlessSpaces() {
  for (;;) {
    yield Buffer.alloc(65_536, ' ');
  }
}

const FAILURES: Record<string, RouteHandlerMethod> = {
  'status 403': respondWithStatus(403),
  'status 429': respondWithStatus(429),
  'status 500': respondWithStatus(500),
  'a body that is not JSON': () => '<html>',
  'JSON of another shape': () => [],
  'an endless stream of data': () => Readable.from(generateEndlessSpaces()),
  'a truncated body': (_request, { raw }) => {
    raw.write('{"places": [', () => raw.destroy());
  },
};

const DELAYS: Record<string, RouteHandlerMethod> = {
  'no response': neverRespond,
  'a body that stalls': (_request, { raw }) => {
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

describe('retries', () => {
  /** Google responds with `statuses` in turn, then with an empty result. */
  async function searchPlaces(...statuses: number[]) {
    let requestCount = 0;
    const app = await buildAppWithGoogleStub((_request, reply) =>
      reply.status(statuses[requestCount++] ?? 200).send({}),
    );
    const { statusCode } = await requestPlaces(app);
    return { statusCode, requestCount };
  }

  it('recover from one 503', async () => {
    expect(await searchPlaces(503)).toEqual({
      statusCode: 200,
      requestCount: 2,
    });
  });

  it('stop after the second 503', async () => {
    expect(await searchPlaces(503, 503)).toEqual({
      statusCode: 502,
      requestCount: 2,
    });
  });

  it.each([400, 403, 429])('do not follow status %i', async status => {
    expect(await searchPlaces(status)).toEqual({
      statusCode: 502,
      requestCount: 1,
    });
  });
});
