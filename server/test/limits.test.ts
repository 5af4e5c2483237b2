import { describe, expect, it } from 'vitest';
import { IP_LIMITS } from '../src/hooks/rate-limit.js';
import type { App } from '../src/routes/types.js';
import { MINUTE_MS } from '../src/time.js';
import { setUpSubscriber } from './support/accounts.js';
import {
  expectError,
  getAuthHeaders,
  getProxyHeaders,
  requestCode,
  requestPlaces,
} from './support/requests.js';
import {
  advanceClock,
  buildTestApp,
  getErrorLogLines,
} from './support/test-app.js';

const { perMinute, perDay } = IP_LIMITS.places;

/** Invalid requests count toward the limits without calling Google. */
function sendInvalidSearches(app: App, count: number, headers = {}) {
  return Promise.all(
    Array.from({ length: count }, () =>
      app.inject({ url: '/places', headers }),
    ),
  );
}

describe('limits per network', () => {
  it("allows the minute's last request", async () => {
    const app = await buildTestApp();
    await sendInvalidSearches(app, perMinute - 1);

    expect((await requestPlaces(app)).statusCode).toBe(200);
  });

  it("refuses a request over the minute's limit with Retry-After", async () => {
    const app = await buildTestApp();
    await sendInvalidSearches(app, perMinute);

    const response = await requestPlaces(app);

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('60');
  });

  it("refuses a request over the day's limit", async () => {
    const app = await buildTestApp();
    for (let count = 0; count < perDay; count += perMinute) {
      await sendInvalidSearches(app, perMinute);
      advanceClock(MINUTE_MS);
    }

    expectError(await requestPlaces(app), 429, 'rate_limited');
  });

  it('limits sign-in mail across email addresses', async () => {
    const app = await buildTestApp({
      ipLimitMultiplier: 1 / IP_LIMITS.sendCode.perMinute,
    });
    await requestCode(app, 'first@example.com');

    expectError(
      await requestCode(app, 'second@example.com'),
      429,
      'rate_limited',
    );
  });

  it.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['192.0.2.1:50001', '192.0.2.1:50002', 429],
    ['[2001:db8::1]:50001', '[2001:db8::2]:50002', 429],
    ['2001:db8:0:1::1', '2001:db8:0:ff00::1', 429],
    ['2001:db8:0:1::1', '2001:db8:1:1::1', 200],
  ])(
    'after %s has reached the limit, responds to %s with %i',
    async (firstAddress, secondAddress, status) => {
      const app = await buildTestApp();
      await sendInvalidSearches(app, perMinute, getProxyHeaders(firstAddress));

      const response = await requestPlaces(app).headers(
        getProxyHeaders(secondAddress),
      );

      expect(response.statusCode).toBe(status);
    },
  );

  it('serves a subscriber whose network has reached the limit', async () => {
    const { app, session } = await setUpSubscriber('app_store');
    await sendInvalidSearches(app, perMinute);

    const response = await requestPlaces(app).headers(getAuthHeaders(session));

    expect(response.statusCode).toBe(200);
  });
});

describe('X-Forwarded-For', () => {
  const headers = getProxyHeaders('192.0.2.1');
  const trustedProxies = ['10.0.0.1'];

  it('is ignored from an untrusted proxy', async () => {
    const app = await buildTestApp({ trustedProxies });
    await sendInvalidSearches(app, perMinute);

    expectError(await requestPlaces(app).headers(headers), 429, 'rate_limited');
  });

  it('from an untrusted proxy is logged as an error once', async () => {
    await sendInvalidSearches(
      await buildTestApp({ trustedProxies }),
      3,
      headers,
    );

    expect(getErrorLogLines()).toEqual([
      expect.stringContaining('TRUSTED_PROXIES'),
    ]);
  });

  it('from a proxy on the same host is not logged as an error', async () => {
    await sendInvalidSearches(await buildTestApp(), 1, headers);

    expect(getErrorLogLines()).toEqual([]);
  });
});
