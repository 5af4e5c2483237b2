import type { EntitlementStatus } from '../../schemas/billing.schemas.js';
import { DAY_MS } from '../../time.js';

/** The app grants premium for this long after a `past_due` period ends. */
export const GRACE_PERIOD_MS = 3 * DAY_MS;

export interface SubscriptionState {
  status: EntitlementStatus;
  currentPeriodEnd: number | null;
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
