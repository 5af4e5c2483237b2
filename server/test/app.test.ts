import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/time.js';
import { receiveCode, setUpSubscriber } from './support/accounts.js';
import {
  EMAIL,
  expectError,
  ORIGIN,
  requestCode,
  requestPlaces,
  requestRoute,
  submitCode,
} from './support/requests.js';
import {
  advanceClock,
  buildTestApp,
  fakes,
  logLines,
} from './support/test-app.js';

describe('errors', () => {
  it('returns not_found for a development route', async () => {
    const app = await buildTestApp();

    expectError(await app.inject('/dev/mail/latest'), 404, 'not_found');
  });

  it('returns invalid_request for a malformed URL', async () => {
    const app = await buildTestApp();

    expectError(await app.inject('/places/%zz/photos'), 400, 'invalid_request');
  });

  it('returns invalid_request for malformed JSON', async () => {
    const app = await buildTestApp();

    const response = await app
      .inject()
      .post('/auth/email')
      .headers({ 'content-type': 'application/json' })
      .body('{');

    expectError(response, 400, 'invalid_request');
  });

  it('refuses a body over 64 KiB', async () => {
    expectError(
      await requestCode(await buildTestApp(), 'a'.repeat(64 * 1024)),
      413,
      'invalid_request',
    );
  });

  it('hides the message of an unexpected error', async () => {
    const app = await buildTestApp();
    app.get('/failure', { config: { session: 'none' } }, () => {
      throw new Error('Internal detail');
    });

    expect((await app.inject('/failure')).json()).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
  });
});

describe('CORS', () => {
  const origin = 'https://example.com';

  it('allows no origin by default', async () => {
    const app = await buildTestApp();

    const { headers } = await app.inject({
      url: '/health',
      headers: { origin },
    });

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it("exposes the API's headers to a configured origin", async () => {
    const app = await buildTestApp({ corsOrigins: [origin] });

    const { headers } = await requestPlaces(app).headers({ origin });

    expect(headers).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-expose-headers':
        'X-Filtered-Count, X-Closed-Count, X-Complete, X-Covered-Radius, Retry-After',
    });
  });

  it('needs no session for a preflight request', async () => {
    const app = await buildTestApp({ corsOrigins: [origin] });

    const response = await app
      .inject()
      .options('/account')
      .headers({ origin, 'access-control-request-method': 'DELETE' });

    expect(response.statusCode).toBe(204);
  });
});

describe('logs', () => {
  it('name the route and the cause of an upstream failure', async () => {
    fakes.google.failureMode = 'error';

    await requestPlaces(await buildTestApp());

    expect(logLines.join()).toMatch(
      /"route":"\/places".*Places API returned status 500/s,
    );
  });

  it("name the vendor's error reason", async () => {
    const googleMaps = { ...fakes.config.googleMaps, apiKey: 'revoked' };

    await requestPlaces(await buildTestApp({ googleMaps }));

    expect(logLines.join()).toContain('"reason":"API_KEY_INVALID"');
  });

  it('hold no email address, code, token, key or coordinate', async () => {
    const { app, session, purchase } = await setUpSubscriber('play_store');
    advanceClock(MINUTE_MS);
    const code = await receiveCode(app);
    await submitCode(app, code);
    await requestPlaces(app);
    await requestPlaces(app, { radius: 0 });
    await app.inject(`/unknown?lat=${ORIGIN.lat}`);
    await app.inject(`/%zz?lat=${ORIGIN.lat}`);
    fakes.google.failureMode = 'error';
    await requestRoute(app);

    const log = logLines
      .join()
      .replaceAll(/"(pid|time|responseTime)":[\d.]+/g, '');
    for (const secret of [
      EMAIL,
      code,
      session.token,
      purchase.receipt,
      fakes.config.googleMaps.apiKey,
      ORIGIN.lat,
      ORIGIN.lng,
    ]) {
      expect(log).not.toContain(String(secret));
    }
  });
});
