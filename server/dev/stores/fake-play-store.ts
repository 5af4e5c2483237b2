import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { PlayStoreConfig } from '../../src/clients/stores/play-store.client.js';
import { GRACE_PERIOD_MS } from '../../src/clients/stores/types.js';
import { APPLICATION_ID, PRODUCT_ID } from '../../src/config.js';
import { getBearerToken } from '../../src/routes/bearer-token.js';
import { startLoopbackServer } from '../loopback-server.js';
import { startFakeGoogleOAuth } from './fake-google-oauth.js';
import { type FakeSubscription, type Ledger } from './ledger.js';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

const WIRE_STATES = {
  active: { name: 'ACTIVE', notificationType: 2 },
  past_due: { name: 'IN_GRACE_PERIOD', notificationType: 6 },
  refunded: { name: 'EXPIRED', notificationType: 12 },
  ended: { name: 'EXPIRED', notificationType: 13 },
};

interface TokenRoute {
  Params: { token: string };
}

function toPurchaseRecord({
  state,
  periodEnd,
  accountToken,
  isAcknowledged,
  recordOverrides,
}: FakeSubscription) {
  const expiresAt = periodEnd + (state === 'past_due' ? GRACE_PERIOD_MS : 0);
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${WIRE_STATES[state].name}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId: PRODUCT_ID,
        expiryTime: new Date(expiresAt).toISOString(),
      },
    ],
    externalAccountIdentifiers: accountToken && {
      obfuscatedExternalAccountId: accountToken,
    },
    ...recordOverrides,
  };
}

/** Serves the subscription methods of the Google Play Developer API. */
export async function startFakePlayStore(ledger: Ledger) {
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
        const subscription = ledger.findSubscription(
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
        const subscription = ledger.findSubscription(
          'play_store',
          params.token,
        );
        if (!subscription) {
          return reply.callNotFound();
        }
        ledger.saveSubscription({ ...subscription, isAcknowledged: true });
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
