import { describe, expect, it, vi } from 'vitest';
import { createFixedCity } from '../dev/city/city.js';
import { IP_LIMITS } from '../src/hooks/rate-limit.js';
import type { App } from '../src/routes/types.js';
import { HOUR_MS, MINUTE_MS } from '../src/time.js';
import {
  expectError,
  requestCode,
  requestPhoto,
  requestPlaces,
  requestRoute,
} from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';
import { buildPlaces } from './support/places.js';

const { perMinute, perDay } = IP_LIMITS.places;

/** Invalid requests count toward the limits without calling Google. */
function sendInvalidSearches(app: App, count: number) {
  return Promise.all(
    Array.from({ length: count }, () => app.inject('/places')),
  );
}

describe('limits per IP address', () => {
  it("allows the minute's last request", async () => {
    const app = await buildTestApp();
    await sendInvalidSearches(app, perMinute - 1);

    expect((await requestPlaces(app)).statusCode).toBe(200);
  });

  it("refuses a request over the minute's limit and says how long to wait", async () => {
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
    ['ignores X-Forwarded-For by default', [], 429],
    ['reads X-Forwarded-For from a trusted proxy', ['127.0.0.1'], 200],
  ])('%s', async (_behaviour, trustedProxies, status) => {
    const app = await buildTestApp({ trustedProxies });
    await sendInvalidSearches(app, perMinute);

    const response = await requestPlaces(app).headers({
      'x-forwarded-for': '192.0.2.1',
    });

    expect(response.statusCode).toBe(status);
  });
});

describe('daily budgets', () => {
  const dailyBudgets = { searches: 0, routes: 1, photos: 0 };

  it.each([requestPlaces, requestPhoto])(
    'refuse %o before calling Google',
    async sendRequest => {
      const app = await buildTestApp({ dailyBudgets });

      expectError(await sendRequest(app), 503, 'budget_exhausted');
      expect(fakes.google.requestCount).toBe(0);
    },
  );

  it('are separate for searches and routes', async () => {
    const app = await buildTestApp({
      dailyBudgets: { ...dailyBudgets, searches: 4 },
    });
    await requestPlaces(app);

    expect((await requestRoute(app)).statusCode).toBe(200);
  });

  it("do not discard the places of the day's last search", async () => {
    fakes.google.city = createFixedCity(buildPlaces(40));
    const app = await buildTestApp({
      dailyBudgets: { ...dailyBudgets, searches: 1 },
    });

    expect((await requestPlaces(app)).json()).toHaveLength(20);
  });

  it('survive a restart', async () => {
    const config = { dailyBudgets, databasePath: createTemporaryPath() };
    const app = await buildTestApp(config);
    await requestRoute(app);
    await app.close();

    expectError(
      await requestRoute(await buildTestApp(config)),
      503,
      'budget_exhausted',
    );
  });

  it('reset at midnight UTC', async () => {
    vi.setSystemTime('2027-06-01T23:00:00Z');
    const app = await buildTestApp({ dailyBudgets });
    await requestRoute(app);
    advanceClock(HOUR_MS);

    expect((await requestRoute(app)).statusCode).toBe(200);
  });
});
