import { once } from 'node:events';
import { get } from 'node:http';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/time.js';
import { buildAppWithGoogleStub } from './support/stubs.js';
import { logLines } from './support/test-app.js';

/** Disconnects once Google has the request, and waits until Google's connection closes. */
async function disconnectDuringGoogleCall(path: string): Promise<void> {
  let upstreamClosed: Promise<unknown> | undefined;
  const app = await buildAppWithGoogleStub(
    (_request, reply) => {
      upstreamClosed = once(reply.raw, 'close');
      clientRequest.destroy();
    },
    { upstreamTimeoutMs: HOUR_MS },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const clientRequest = get(url + path);
  await once(clientRequest, 'error');
  await upstreamClosed;
}

describe.each([
  '/places?lat=0&lng=0&radius=800&openNow=true',
  '/route?fromLat=0&fromLng=0&toLat=0&toLng=0.001&mode=walking',
  '/places/a/photos',
  '/photo?ref=places/a/photos/0&maxWidth=200',
])('a client that disconnects from %s', path => {
  it('aborts the call to Google', async () => {
    await expect(disconnectDuringGoogleCall(path)).resolves.toBeUndefined();
  });

  it('is not logged as an error', async () => {
    await disconnectDuringGoogleCall(path);

    expect(logLines.join()).not.toContain('"level":50');
  });
});
