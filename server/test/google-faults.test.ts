import type { RouteHandlerMethod } from 'fastify';
import { describe, expect, it } from 'vitest';
import { toPlaceRecord } from '../dev/google/place-record.js';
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
import { ALWAYS_CLOSED, buildPlaces } from './support/places.js';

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

/** Returns a search response with 20 places, of which `openCount` are open. */
function buildSaturatedResponse(openCount: number) {
  const places = buildPlaces(20).map((place, index) =>
    index < openCount ? place : { ...place, schedule: ALWAYS_CLOSED },
  );
  return { places: places.map(place => toPlaceRecord(place, 'en')) };
}

describe('GET /places when only the first search succeeds', () => {
  async function searchPlaces(openCount: number) {
    let requestCount = 0;
    const app = await buildAppWithGoogleStub((_request, reply) =>
      requestCount++ === 0
        ? buildSaturatedResponse(openCount)
        : reply.status(500).send(),
    );
    return requestPlaces(app);
  }

  it.each([20, 1])(
    'returns the %i open places that it found',
    async openCount => {
      expect((await searchPlaces(openCount)).json()).toHaveLength(openCount);
    },
  );

  it('returns 502 if it found no open place', async () => {
    expectError(await searchPlaces(0), 502, 'upstream_failed');
  });
});
