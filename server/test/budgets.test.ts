import { describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../dev/loopback-server.js';
import type { App } from '../src/routes/types.js';
import { MINUTE_MS } from '../src/time.js';
import { setUpAccount, setUpSubscriber, signIn } from './support/accounts.js';
import {
  deleteAccount,
  expectError,
  getAuthHeaders,
  getProxyHeaders,
  OTHER_EMAIL,
  requestPhoto,
  requestPlaces,
  requestRoute,
  submitPurchase,
} from './support/requests.js';
import {
  buildAppWithGoogleStub,
  neverRespond,
  respondWithStatus,
} from './support/stubs.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';

/** A budget of 30 has 10 calls for subscribers, and 20 shared with 2 for each network. */
const withBudgets = (count: number) => ({
  dailyBudgets: { searches: count, routes: count, photos: count },
});

/** Requests routes until one is refused, and returns how many succeeded. */
async function exhaustRoutes(app: App, headers = {}): Promise<number> {
  let count = 0;
  while ((await requestRoute(app).headers(headers)).statusCode === 200) {
    count++;
  }
  return count;
}

/** Exhausts the routes of 12 networks, and returns how many succeeded. */
async function exhaustSharedRoutes(app: App): Promise<number> {
  let count = 0;
  for (let host = 1; host <= 12; host++) {
    count += await exhaustRoutes(app, getProxyHeaders(`192.0.2.${host}`));
  }
  return count;
}

describe('the shared budget', () => {
  it.each([requestPlaces, requestRoute, requestPhoto])(
    'refuses %o before calling Google',
    async sendRequest => {
      const app = await buildTestApp(withBudgets(0));

      expectError(await sendRequest(app), 503, 'budget_exhausted');
      expect(fakes.google.requestCount).toBe(0);
    },
  );

  it('is two thirds of the daily budget', async () => {
    expect(await exhaustSharedRoutes(await buildTestApp(withBudgets(30)))).toBe(
      20,
    );
  });

  it('gives a tenth to all addresses of one IPv6 network together', async () => {
    const app = await buildTestApp(withBudgets(30));

    const counts = [
      await exhaustRoutes(app, getProxyHeaders('2001:db8:0:1::1')),
      await exhaustRoutes(app, getProxyHeaders('2001:db8:0:2::1')),
    ];

    expect(counts).toEqual([2, 0]);
  });

  it('is separate for searches and routes', async () => {
    const app = await buildTestApp(withBudgets(1));
    await requestPlaces(app);

    expect((await requestRoute(app)).statusCode).toBe(200);
  });

  it('sets Retry-After to the refill time of one call', async () => {
    const app = await buildTestApp(withBudgets(30));
    await exhaustSharedRoutes(app);

    expect((await requestRoute(app)).headers['retry-after']).toBe(
      String(72 * 60),
    );
  });

  it('refills by a twentieth in a twentieth of a day', async () => {
    const app = await buildTestApp(withBudgets(30));
    await exhaustSharedRoutes(app);
    advanceClock(72 * MINUTE_MS);

    expect(await exhaustRoutes(app)).toBe(1);
  });

  it('survives a restart', async () => {
    const config = { ...withBudgets(1), databasePath: createTemporaryPath() };
    const app = await buildTestApp(config);
    await requestRoute(app);
    await app.close();

    expectError(
      await requestRoute(await buildTestApp(config)),
      503,
      'budget_exhausted',
    );
  });
});

describe('the reserved budget', () => {
  it('gives a subscriber the last third once the shared budget is exhausted', async () => {
    const { app, session } = await setUpSubscriber(
      'app_store',
      withBudgets(30),
    );
    await exhaustSharedRoutes(app);

    expect(await exhaustRoutes(app, getAuthHeaders(session))).toBe(10);
  });

  it('gives nothing to a signed-in user without a subscription', async () => {
    const { app, session } = await setUpAccount(withBudgets(30));
    await exhaustSharedRoutes(app);

    expect(await exhaustRoutes(app, getAuthHeaders(session))).toBe(0);
  });

  it("gives one subscriber an allowance of 50 routes, on top of their network's share", async () => {
    const { app, session } = await setUpSubscriber(
      'app_store',
      withBudgets(180),
    );

    expect(await exhaustRoutes(app, getAuthHeaders(session))).toBe(50 + 12);
  });

  it('gives no new allowance to a subscription that moves to a new account', async () => {
    const { app, session, purchase } = await setUpSubscriber(
      'app_store',
      withBudgets(180),
    );
    await exhaustRoutes(app, getAuthHeaders(session));
    await deleteAccount(app, session);
    const newSession = await signIn(app, OTHER_EMAIL);
    await submitPurchase(app, newSession, purchase);

    expect(await exhaustRoutes(app, getAuthHeaders(newSession))).toBe(0);
  });
});

describe.each([requestPlaces, requestRoute, requestPhoto])(
  'the last call of a budget in %o',
  sendRequest => {
    async function getSecondStatus(app: App): Promise<number> {
      await sendRequest(app);
      return (await sendRequest(app)).statusCode;
    }

    it('is refunded when Google returns an error', async () => {
      const app = await buildAppWithGoogleStub(
        respondWithStatus(500),
        withBudgets(1),
      );

      expect(await getSecondStatus(app)).toBe(502);
    });

    it('is refunded when the connection is refused', async () => {
      const { url, close } = await startLoopbackServer(() => undefined);
      await close();
      const app = await buildTestApp({
        ...withBudgets(1),
        googleMaps: {
          ...fakes.config.googleMaps,
          placesUrl: url,
          routesUrl: url,
        },
      });

      expect(await getSecondStatus(app)).toBe(502);
    });

    it('is counted after a timeout, since Google may bill it', async () => {
      const app = await buildAppWithGoogleStub(neverRespond, {
        ...withBudgets(1),
        upstreamTimeoutMs: 50,
      });

      expect(await getSecondStatus(app)).toBe(503);
    });
  },
);

it('does not count a photo that does not exist', async () => {
  const app = await buildTestApp(withBudgets(1));
  await requestPhoto(app);

  expectError(await requestPhoto(app), 404, 'photo_not_found');
});
