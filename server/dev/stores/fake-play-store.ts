import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { PlayStoreConfig } from '../../src/clients/stores/play-store.client.js';
import { APPLICATION_ID, PRODUCT_ID } from '../../src/config.js';
import { getBearerToken } from '../../src/routes/bearer-token.js';
import { startLoopbackServer } from '../loopback-server.js';
import { startFakeGoogleOAuth } from './fake-google-oauth.js';
import {
  GRACE_PERIOD_MS,
  type FakeSubscription,
  type FakeSubscriptionRepository,
} from './subscription-repository.js';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

const WIRE_STATES = {
  active: { name: 'ACTIVE', willRenew: true, notificationType: 2 },
  canceled: { name: 'CANCELED', willRenew: false, notificationType: 3 },
  past_due: { name: 'IN_GRACE_PERIOD', willRenew: true, notificationType: 6 },
  on_hold: { name: 'ON_HOLD', willRenew: true, notificationType: 5 },
  ended: { name: 'EXPIRED', willRenew: false, notificationType: 13 },
  refunded: { name: 'EXPIRED', willRenew: false, notificationType: 12 },
};

interface TokenRoute {
  Params: { token: string };
}

export function toPurchaseRecord({
  state,
  periodEndMs,
  accountToken,
  isAcknowledged,
  recordOverrides,
}: FakeSubscription) {
  const { name, willRenew } = WIRE_STATES[state];
  const expiresAtMs =
    periodEndMs + (state === 'past_due' ? GRACE_PERIOD_MS : 0);
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${name}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId: PRODUCT_ID,
        expiryTime: new Date(expiresAtMs).toISOString(),
        // Google's JSON omits false values.
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
    externalAccountIdentifiers: accountToken && {
      obfuscatedExternalAccountId: accountToken,
    },
    ...recordOverrides,
  };
}

/** Serves the subscription methods of the Google Play Developer API. */
export async function startFakePlayStore(
  subscriptions: FakeSubscriptionRepository,
) {
  const oauth = await startFakeGoogleOAuth();

  const api = await startLoopbackServer(app => {
    app.addHook('onRequest', async (request, reply) => {
      if (getBearerToken(request) !== oauth.accessToken) {
        await reply.status(401).send();
      }
    });

    app.get<TokenRoute>(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      ({ params }, reply) => {
        const subscription = subscriptions.findSubscription(
          'play_store',
          params.token,
        );
        return subscription
          ? toPurchaseRecord(subscription)
          : reply.callNotFound();
      },
    );

    app.post<TokenRoute>(
      `${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/:token(^[^:]+)::acknowledge`,
      ({ params }, reply) => {
        const subscription = subscriptions.findSubscription(
          'play_store',
          params.token,
        );
        if (!subscription) {
          return reply.callNotFound();
        }
        subscriptions.saveSubscription({
          ...subscription,
          isAcknowledged: true,
        });
        return reply.status(204).send();
      },
    );
  });

  const config: PlayStoreConfig = {
    ...oauth.config,
    apiUrl: api.url,
    packageName: APPLICATION_ID,
    productId: PRODUCT_ID,
  };

  /** Returns the Pub/Sub push request that carries `event`. */
  async function createPush(
    event: object,
    claimOverrides?: object,
  ): Promise<InjectOptions> {
    const notification = {
      version: '1.0',
      packageName: APPLICATION_ID,
      eventTimeMillis: String(Date.now()),
      ...event,
    };
    const data = Buffer.from(JSON.stringify(notification)).toString('base64');
    return {
      method: 'POST',
      url: '/billing/notifications/play-store',
      headers: {
        authorization: `Bearer ${await oauth.signPushToken(claimOverrides)}`,
      },
      body: {
        message: { data, messageId: randomUUID() },
        subscription: 'projects/fake/subscriptions/play',
      },
    };
  }

  return {
    config,
    createPush,
    createReceipt: ({ id }: FakeSubscription) => Promise.resolve(id),
    createNotification: ({ id, state }: FakeSubscription) =>
      createPush({
        subscriptionNotification: {
          notificationType: WIRE_STATES[state].notificationType,
          purchaseToken: id,
        },
      }),
    close: () => Promise.all([api.close(), oauth.close()]),
  };
}
