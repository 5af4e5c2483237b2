import type { EntitlementStatus } from '../../schemas/billing.schemas.js';

export interface SubscriptionState {
  status: EntitlementStatus;
  /** The end of the paid period. */
  periodEndMs: number | null;
  /** The end of a `past_due` subscription's grace period, if it has one. */
  graceEndMs: number | null;
  willRenew: boolean;
}

export interface StoreSubscription extends SubscriptionState {
  /** The user ID that the app passed to the store at purchase. */
  accountToken?: string;
  /** The ID of an earlier subscription that this one replaces. */
  previousId?: string;
  /** Present while the store waits for the purchase to be acknowledged. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreClient {
  /** Returns the subscription ID in `receipt`, or undefined if `receipt` is invalid. */
  verifyReceipt(receipt: string): Promise<string | undefined>;
  /** Returns undefined if the store has no subscription to our product under `id`. */
  fetchSubscription(
    id: string,
    deadline: AbortSignal,
  ): Promise<StoreSubscription | undefined>;
}
