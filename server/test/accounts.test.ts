import { describe, expect, it } from 'vitest';
import { createFixedCity } from '../dev/city/city.js';
import type { App } from '../src/routes/types.js';
import type { Session } from '../src/schemas/auth.schemas.js';
import { DAY_MS, MINUTE_MS } from '../src/time.js';
import { setUpAccount, signIn } from './support/accounts.js';
import { buildPlace } from './support/places.js';
import {
  deleteAccount,
  expectError,
  getAuthHeaders,
  getEntitlement,
  requestEntitlement,
  requestPhoto,
  requestPlaces,
  requestRoute,
} from './support/requests.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';

function signOut(app: App, session: Session) {
  return app.inject().post('/auth/sign-out').headers(getAuthHeaders(session));
}

function signInAgain(app: App): Promise<Session> {
  advanceClock(MINUTE_MS);
  return signIn(app);
}

describe('sessions', () => {
  it('gives a new account no entitlement', async () => {
    const { app, session } = await setUpAccount();

    expect(await getEntitlement(app, session)).toEqual({
      userId: session.userId,
      status: 'none',
      currentPeriodEnd: null,
      premiumUntil: null,
      willRenew: false,
    });
  });

  it('signs the same address in to the same account', async () => {
    const { app, session } = await setUpAccount();

    expect((await signInAgain(app)).userId).toBe(session.userId);
  });

  it.each([
    {},
    { authorization: 'Bearer unknown' },
    { authorization: 'Basic abc' },
  ])('refuses the headers %j', async headers => {
    const app = await buildTestApp();

    expectError(
      await app.inject({ url: '/entitlement', headers }),
      401,
      'unauthorized',
    );
  });

  it('requires a session for a route that does not declare itself public', async () => {
    const app = await buildTestApp();
    app.get('/new-route', () => 'content');

    expectError(await app.inject('/new-route'), 401, 'unauthorized');
  });

  it('refuses a session that is a year old', async () => {
    const { app, session } = await setUpAccount();
    advanceClock(365 * DAY_MS);

    expectError(await requestEntitlement(app, session), 401, 'unauthorized');
  });

  it.each([requestPlaces, requestRoute, requestPhoto])(
    'ignores a stale token in %o',
    async sendRequest => {
      fakes.google.city = createFixedCity([buildPlace('a')]);

      const response = await sendRequest(await buildTestApp()).headers(
        getAuthHeaders({ token: 'stale' }),
      );

      expect(response.statusCode).toBe(200);
    },
  );
});

describe('POST /auth/sign-out', () => {
  it('ends only the calling session', async () => {
    const { app, session } = await setUpAccount();
    const otherSession = await signInAgain(app);

    await signOut(app, session);

    expect((await requestEntitlement(app, session)).statusCode).toBe(401);
    expect((await requestEntitlement(app, otherSession)).statusCode).toBe(200);
  });

  it('succeeds for a session that has already ended', async () => {
    const { app, session } = await setUpAccount();
    await signOut(app, session);

    expect((await signOut(app, session)).statusCode).toBe(204);
  });
});

describe('DELETE /account', () => {
  it("ends the account's other sessions", async () => {
    const { app, session } = await setUpAccount();

    const response = await deleteAccount(app, await signInAgain(app));

    expect(response.statusCode).toBe(204);
    expectError(await requestEntitlement(app, session), 401, 'unauthorized');
  });

  it('lets the address start a new account', async () => {
    const { app, session } = await setUpAccount();
    await deleteAccount(app, session);

    const newSession = await signInAgain(app);

    expect(newSession.email).toBe(session.email);
    expect(newSession.userId).not.toBe(session.userId);
  });
});

describe.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
] as const)('%s %s without a body', (method, url) => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'ignores Content-Type %s',
    async contentType => {
      const { app, session } = await setUpAccount();
      const headers = {
        ...getAuthHeaders(session),
        'content-type': contentType,
      };

      const response = await app.inject({ method, url, headers });

      expect(response.statusCode).toBe(204);
    },
  );
});
