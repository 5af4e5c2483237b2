import { once } from 'node:events';
import { get, type ServerResponse } from 'node:http';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/time.js';
import { buildAppWithGoogleStub } from './support/stubs.js';
import { getErrorLogLines } from './support/test-app.js';

/** Disconnects once Google has the request, and waits until the app has handled the error. */
async function disconnectDuringGoogleCall(path: string) {
  const googleResponses: ServerResponse[] = [];
  const app = await buildAppWithGoogleStub(
    (_request, reply) => {
      googleResponses.push(reply.raw);
      clientRequest.destroy();
    },
    { upstreamTimeoutMs: HOUR_MS },
  );
  let isHandled = false;
  app.addHook('onSend', (_request, _reply, _payload, done) => {
    isHandled = true;
    done();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const clientRequest = get(url + path);
  await once(clientRequest, 'error');
  await expect.poll(() => isHandled).toBe(true);
  return { googleResponses };
}

describe.each([
  '/places?lat=0&lng=0&radius=800&openNow=true',
  '/route?fromLat=0&fromLng=0&toLat=0&toLng=0.001&mode=walking',
  '/places/a/photos',
  '/photo?ref=places/a/photos/0&maxWidth=200',
])('a client that disconnects from %s', path => {
  it('closes the connection to Google', async () => {
    const { googleResponses } = await disconnectDuringGoogleCall(path);

    await expect
      .poll(() => googleResponses.map(response => response.destroyed))
      .toEqual([true]);
  });

  it('is not logged as an error', async () => {
    await disconnectDuringGoogleCall(path);

    expect(getErrorLogLines()).toEqual([]);
  });
});
