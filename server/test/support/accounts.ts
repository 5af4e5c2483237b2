import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { FakeSubscription } from '../../dev/stores/subscription-repository.js';
import type { Config } from '../../src/config.js';
import type { App } from '../../src/routes/types.js';
import type { Session } from '../../src/schemas/auth.schemas.js';
import type { Store } from '../../src/schemas/billing.schemas.js';
import { EMAIL, requestCode, submitCode, submitPurchase } from './requests.js';
import { buildTestApp, fakes } from './test-app.js';

export const STORES: Store[] = ['app_store', 'play_store'];

/** Requests a sign-in code and reads it from the mail. */
export async function receiveCode(app: App, email = EMAIL): Promise<string> {
  assert.equal((await requestCode(app, email)).statusCode, 200);
  const code = fakes.findLatestMail()?.code;
  assert(code);
  return code;
}

export function getWrongCode(code?: string): string {
  return code === '000000' ? '111111' : '000000';
}

export async function signIn(app: App, email = EMAIL): Promise<Session> {
  const response = await submitCode(app, await receiveCode(app, email), email);
  return response.json<Session>();
}

/** Buys a subscription in the fake store without telling the app. */
export async function buySubscription(
  store: Store,
  accountToken?: string,
  overrides?: Partial<FakeSubscription>,
) {
  const sold = fakes.subscriptions.sellSubscription({
    store,
    storeAccountId: randomUUID(),
    accountToken,
    ...overrides,
  });
  const subscription = fakes.subscriptions.saveSubscription({
    ...sold,
    ...overrides,
  });
  return {
    ...subscription,
    receipt: await fakes.stores[store].createReceipt(subscription),
  };
}

export async function setUpAccount(overrides?: Partial<Config>) {
  const app = await buildTestApp(overrides);
  return { app, session: await signIn(app) };
}

export async function setUpSubscriber(
  store: Store,
  overrides?: Partial<Config>,
) {
  const { app, session } = await setUpAccount(overrides);
  const purchase = await buySubscription(store, session.userId);
  assert.equal((await submitPurchase(app, session, purchase)).statusCode, 200);
  return { app, session, purchase };
}
