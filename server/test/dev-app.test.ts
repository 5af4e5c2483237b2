import { describe, expect, it, onTestFinished } from 'vitest';
import { buildDevApp, type DevOptions } from '../dev/app.js';
import type { App } from '../src/routes/types.js';
import type { Session } from '../src/schemas/auth.schemas.js';
import {
  EMAIL,
  expectError,
  getEntitlement,
  OTHER_EMAIL,
  requestCode,
  requestPlaces,
  submitCode,
  submitPurchase,
} from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';

const storeAccountId = 'phone';

async function startDevApp(options?: Partial<DevOptions>): Promise<App> {
  const app = await buildDevApp({
    databasePath: ':memory:',
    logLevel: 'silent',
    ...options,
  });
  onTestFinished(() => app.close());
  return app;
}

async function signInAndSubscribe(app: App): Promise<Session> {
  await requestCode(app);
  const { code } = (await app.inject(`/dev/mail/latest?email=${EMAIL}`)).json<{
    code: string;
  }>();
  const session = (await submitCode(app, code)).json<Session>();
  const purchase = await app
    .inject()
    .post('/dev/store/purchases')
    .body({ store: 'app_store', storeAccountId, accountToken: session.userId });
  await submitPurchase(app, session, purchase.json());
  return session;
}

async function listPurchases(app: App) {
  const response = await app.inject(
    `/dev/store/purchases?storeAccountId=${storeAccountId}`,
  );
  return response.json<{ store: string; receipt: string }[]>();
}

function changeState(app: App, state: string) {
  return app
    .inject()
    .put('/dev/store/subscription')
    .body({ storeAccountId, state });
}

function simulateGoogleError(app: App) {
  return app.inject().put('/dev/google/failure').body({ mode: 'error' });
}

describe('the development app', () => {
  it('has no latest mail for an address that requested no code', async () => {
    const app = await startDevApp();
    await requestCode(app);

    expect(
      (await app.inject(`/dev/mail/latest?email=${OTHER_EMAIL}`)).json(),
    ).toBeNull();
  });

  it("applies the fake store's state change to the entitlement", async () => {
    const app = await startDevApp();
    const session = await signInAndSubscribe(app);

    await changeState(app, 'past_due');

    expect((await getEntitlement(app, session)).status).toBe('past_due');
  });

  it('lists no purchase once the subscription has ended', async () => {
    const app = await startDevApp();
    await signInAndSubscribe(app);

    await changeState(app, 'ended');

    expect(await listPurchases(app)).toEqual([]);
  });

  it('refuses a state change before a purchase', async () => {
    expectError(
      await changeState(await startDevApp(), 'ended'),
      404,
      'not_found',
    );
  });

  it('restores a purchase after a restart', async () => {
    const databasePath = createTemporaryPath();
    const firstApp = await startDevApp({ databasePath });
    const session = await signInAndSubscribe(firstApp);
    await firstApp.close();

    const app = await startDevApp({ databasePath });
    const purchases = await listPurchases(app);
    const responses = await Promise.all(
      purchases.map(purchase => submitPurchase(app, session, purchase)),
    );

    expect(responses.map(response => response.json<unknown>())).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('reports the selected Google failure mode', async () => {
    const app = await startDevApp();

    await simulateGoogleError(app);

    expect((await app.inject('/dev/google/failure')).json()).toEqual({
      mode: 'error',
    });
  });

  it('fails a search while a Google error is simulated', async () => {
    const app = await startDevApp();

    await simulateGoogleError(app);

    expectError(await requestPlaces(app), 502, 'upstream_failed');
  });

  it.each([
    ['raised', 200],
    ['production', 429],
  ] as const)(
    'with %s limits responds %i to an immediate resend',
    async (limits, status) => {
      const app = await startDevApp({ limits });
      await requestCode(app);

      expect((await requestCode(app)).statusCode).toBe(status);
    },
  );

  it.each([
    ['http://localhost:3000', true],
    ['http://127.0.0.1:5173', true],
    ['http://localhost.example.com', false],
  ])('allows the origin %s: %s', async (origin, isAllowed) => {
    const app = await startDevApp();

    const { headers } = await app.inject({
      url: '/dev/google/failure',
      headers: { origin },
    });

    expect('access-control-allow-origin' in headers).toBe(isAllowed);
  });
});
