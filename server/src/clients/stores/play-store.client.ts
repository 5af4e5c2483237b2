import Type from 'typebox';
import { Compile } from 'typebox/compile';
import {
  assertSuccess,
  fetchUpstream,
  getErrorReason,
  parseJson,
  readJson,
  type UpstreamResponse,
} from '../upstream.js';
import { createPlayAuth, type PlayAuthConfig } from './play-store.auth.js';
import { createEndedState, mapPlayStoreState } from './subscription-state.js';
import type { StoreClient } from './types.js';

export interface PlayStoreConfig extends PlayAuthConfig {
  apiUrl: string;
  packageName: string;
  productId: string;
}

export interface PlayStoreClient extends StoreClient {
  /** Authenticates a Pub/Sub push and returns the subscription ID it concerns, if any. */
  verifyNotification(
    pushToken: string,
    base64Data: string,
  ): Promise<string | undefined>;
}

// A token becomes a URL path segment, where "." and ".." would change the path.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const CONCURRENT_UPDATE_STATUS = 409;
const TOKEN_NO_LONGER_VALID_STATUS = 410;

const AccountIdentifiersSchema = Type.Optional(
  Type.Object({ obfuscatedExternalAccountId: Type.Optional(Type.String()) }),
);

const purchaseValidator = Compile(
  Type.Object({
    subscriptionState: Type.String(),
    acknowledgementState: Type.Optional(Type.String()),
    lineItems: Type.Array(
      Type.Object({
        productId: Type.String(),
        expiryTime: Type.Optional(Type.String({ format: 'date-time' })),
        autoRenewingPlan: Type.Optional(
          Type.Object({ autoRenewEnabled: Type.Optional(Type.Boolean()) }),
        ),
      }),
    ),
    linkedPurchaseToken: Type.Optional(Type.String()),
    externalAccountIdentifiers: AccountIdentifiersSchema,
    outOfAppPurchaseContext: Type.Optional(
      Type.Object({
        expiredExternalAccountIdentifiers: AccountIdentifiersSchema,
        expiredPurchaseToken: Type.Optional(Type.String()),
      }),
    ),
  }),
);

const PurchaseEventSchema = Type.Optional(
  Type.Object({ purchaseToken: Type.String() }),
);

const notificationValidator = Compile(
  Type.Object({
    packageName: Type.String(),
    subscriptionNotification: PurchaseEventSchema,
    voidedPurchaseNotification: PurchaseEventSchema,
  }),
);

/** `applicationNotFound` has status 404 too, but is a fault of our configuration. */
function isUnknownToken(response: UpstreamResponse): boolean {
  return (
    [400, 404].includes(response.status) &&
    getErrorReason(response) !== 'applicationNotFound'
  );
}

export function createPlayStoreClient(
  config: PlayStoreConfig,
  timeoutMs: number,
): PlayStoreClient {
  const auth = createPlayAuth(config, timeoutMs);
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;

  async function sendRequest(
    method: 'GET' | 'POST',
    path: string,
    deadline: AbortSignal,
  ) {
    const headers = await auth.getRequestHeaders(deadline);
    headers.set('Content-Type', 'application/json');
    return fetchUpstream('Google Play', purchasesUrl + path, {
      method,
      headers,
      body: method === 'POST' ? '{}' : undefined,
      signal: deadline,
    });
  }

  return {
    // A purchase token is an unsigned secret; `fetchSubscription` shows whether it is valid.
    verifyReceipt: receipt =>
      Promise.resolve(
        PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : undefined,
      ),

    async verifyNotification(pushToken, base64Data) {
      await auth.verifyPushToken(pushToken);
      const notification = parseJson(
        Buffer.from(base64Data, 'base64'),
        notificationValidator,
      );
      if (notification?.packageName !== config.packageName) {
        return undefined;
      }
      const event =
        notification.subscriptionNotification ??
        notification.voidedPurchaseNotification;
      return event?.purchaseToken;
    },

    async fetchSubscription(purchaseToken, deadline) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest(
        'GET',
        `/subscriptionsv2/${tokenPath}`,
        deadline,
      );
      if (response.status === TOKEN_NO_LONGER_VALID_STATUS) {
        return createEndedState(null);
      }
      if (isUnknownToken(response)) {
        return undefined;
      }
      const purchase = readJson(response, purchaseValidator);
      const item = purchase.lineItems.find(
        ({ productId }) => productId === config.productId,
      );
      if (!item) {
        return undefined;
      }

      async function acknowledgePurchase(): Promise<void> {
        const path = `/subscriptions/${config.productId}/${tokenPath}:acknowledge`;
        const acknowledgement = await sendRequest('POST', path, deadline);
        // The app's verification and Google's notification both acknowledge a new purchase.
        if (acknowledgement.status !== CONCURRENT_UPDATE_STATUS) {
          assertSuccess(acknowledgement);
        }
      }

      const state = mapPlayStoreState(
        purchase.subscriptionState,
        item.expiryTime ? Date.parse(item.expiryTime) : undefined,
        item.autoRenewingPlan?.autoRenewEnabled ?? false,
      );
      const needsAcknowledgement =
        state.status === 'active' &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      // A resubscription made in the Play Store has no identifiers of its own.
      const resubscription = purchase.outOfAppPurchaseContext;
      const identifiers =
        purchase.externalAccountIdentifiers ??
        resubscription?.expiredExternalAccountIdentifiers;
      return {
        ...state,
        accountToken: identifiers?.obfuscatedExternalAccountId,
        previousId:
          purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken,
        acknowledgePurchase: needsAcknowledgement
          ? acknowledgePurchase
          : undefined,
      };
    },
  };
}
