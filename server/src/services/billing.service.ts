import type { AppStoreClient } from '../clients/stores/app-store.client.js';
import type { PlayStoreClient } from '../clients/stores/play-store.client.js';
import { createEndedState } from '../clients/stores/subscription-state.js';
import type { StoreSubscription } from '../clients/stores/types.js';
import type { SubscriptionsRepository } from '../db/repositories/subscriptions.repository.js';
import type { UsersRepository } from '../db/repositories/users.repository.js';
import { ApiError } from '../errors.js';
import type { Store } from '../schemas/billing.schemas.js';
import { DAY_MS } from '../time.js';

// Longer than a monthly period plus the 60 days for which Google keeps its token.
const REPLACED_RETENTION_MS = 120 * DAY_MS;

interface Dependencies {
  subscriptions: SubscriptionsRepository;
  users: UsersRepository;
  storeClients: { app_store: AppStoreClient; play_store: PlayStoreClient };
  timeoutMs: number;
}

export type BillingService = ReturnType<typeof createBillingService>;

/**
 * A receipt or notification only identifies a subscription. Its state is always
 * read from the store, so duplicate and out-of-order deliveries are harmless.
 */
export function createBillingService({
  subscriptions,
  users,
  storeClients,
  timeoutMs,
}: Dependencies) {
  /**
   * Returns the first existing account among the buyer, the current owner, the
   * owner of the replaced subscription and `claimantId`.
   */
  function findOwnerId(
    store: Store,
    id: string,
    { accountToken, previousId }: StoreSubscription,
    claimantId?: string,
  ): string | undefined {
    return [
      accountToken,
      subscriptions.findSubscription(store, id)?.userId,
      previousId && subscriptions.findSubscription(store, previousId)?.userId,
      claimantId,
    ].find(userId => userId && users.hasUser(userId));
  }

  /** Cancels a stored subscription whose period has ended and that the store has discarded. */
  function cancelIfEnded(store: Store, id: string, checkedAtMs: number): void {
    const stored = subscriptions.findSubscription(store, id);
    if (stored && (stored.periodEndMs ?? 0) <= checkedAtMs) {
      subscriptions.saveSubscription({
        ...stored,
        ...createEndedState(stored.periodEndMs),
        checkedAtMs,
      });
    }
  }

  /**
   * Stores the store's current state of subscription `id`. Returns its owner's ID,
   * or undefined if it is unknown to the store, replaced or without an owner.
   */
  async function syncSubscription(
    store: Store,
    id: string,
    claimantId?: string,
  ): Promise<string | undefined> {
    const checkedAtMs = Date.now();
    const current = await storeClients[store].fetchSubscription(
      id,
      AbortSignal.timeout(timeoutMs),
    );
    if (!current) {
      cancelIfEnded(store, id, checkedAtMs);
      return undefined;
    }
    const userId = findOwnerId(store, id, current, claimantId);
    if (userId === undefined || subscriptions.isReplaced(store, id)) {
      return undefined;
    }

    const { status, periodEndMs, graceEndMs, willRenew, previousId } = current;
    // A purchase that is not paid for yet replaces nothing.
    const replaced =
      previousId && status !== 'none'
        ? { id: previousId, expiresAtMs: checkedAtMs + REPLACED_RETENTION_MS }
        : undefined;
    subscriptions.saveSubscription(
      {
        store,
        id,
        userId,
        status,
        periodEndMs,
        graceEndMs,
        willRenew,
        checkedAtMs,
      },
      replaced,
    );
    await current.acknowledgePurchase?.();
    return userId;
  }

  return {
    syncSubscription,

    async verifyPurchase(
      userId: string,
      store: Store,
      receipt: string,
    ): Promise<void> {
      const id = await storeClients[store].verifyReceipt(receipt);
      const ownerId = id && (await syncSubscription(store, id, userId));
      if (!ownerId) {
        throw new ApiError(
          'invalid_receipt',
          'receipt does not identify a Lunchward subscription',
        );
      }
      if (ownerId !== userId) {
        throw new ApiError(
          'subscription_bound_to_other_account',
          'The subscription belongs to another account',
        );
      }
    },

    async handleAppStoreNotification(signedPayload: string): Promise<void> {
      const id = await storeClients.app_store.verifyNotification(signedPayload);
      if (id) {
        await syncSubscription('app_store', id);
      }
    },

    async handlePlayStoreNotification(
      pushToken: string,
      base64Data: string,
    ): Promise<void> {
      const id = await storeClients.play_store.verifyNotification(
        pushToken,
        base64Data,
      );
      if (id) {
        await syncSubscription('play_store', id);
      }
    },
  };
}
