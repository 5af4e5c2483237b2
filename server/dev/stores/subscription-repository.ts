import { randomInt, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Store } from '../../src/schemas/billing.schemas.js';
import { DAY_MS } from '../../src/time.js';

export const PERIOD_MS = 30 * DAY_MS;
/** The billing grace period that is configured in both stores. */
export const GRACE_PERIOD_MS = 3 * DAY_MS;

/**
 * `canceled` is paid for with auto-renewal off, `past_due` is in the grace period
 * and `on_hold` is still unpaid after it.
 */
export const FAKE_STATES = [
  'active',
  'canceled',
  'past_due',
  'on_hold',
  'ended',
  'refunded',
] as const;
export type FakeState = (typeof FAKE_STATES)[number];

export interface FakeSubscription {
  store: Store;
  storeAccountId: string;
  /** Apple's originalTransactionId or Google's purchase token. */
  id: string;
  transactionId: string;
  accountToken?: string;
  state: FakeState;
  periodEndMs: number;
  /** Google Play only. */
  isAcknowledged?: boolean;
  /** Replaces fields of the store's purchase or transaction record. */
  recordOverrides?: object;
}

export interface Order {
  store: Store;
  storeAccountId: string;
  accountToken?: string;
}

export type FakeSubscriptionRepository = ReturnType<
  typeof openSubscriptionRepository
>;

/** Returns true if the store on the phone lists the purchase. */
export function isCurrent({ state }: FakeSubscription): boolean {
  return state === 'active' || state === 'canceled' || state === 'past_due';
}

/** At the end of its period an active subscription renews and a canceled one ends. */
function applyElapsedTime(subscription: FakeSubscription): FakeSubscription {
  let { state, periodEndMs } = subscription;
  while (state === 'active' && periodEndMs <= Date.now()) {
    periodEndMs += PERIOD_MS;
  }
  if (state === 'canceled' && periodEndMs <= Date.now()) {
    state = 'ended';
  }
  return { ...subscription, state, periodEndMs };
}

/** Returns the end of the paid period once `subscription` has changed to `state`. */
function getPeriodEndMs(
  subscription: FakeSubscription,
  state: FakeState,
): number {
  switch (state) {
    case 'active':
      return Date.now() + PERIOD_MS;
    case 'canceled':
      return subscription.periodEndMs;
    case 'on_hold':
      return Date.now() - GRACE_PERIOD_MS;
    default:
      return Date.now();
  }
}

/** The subscriptions that both fake stores have sold, kept in the JSON file `path` if given. */
export function openSubscriptionRepository(path?: string) {
  let subscriptions =
    path && existsSync(path)
      ? (JSON.parse(readFileSync(path, 'utf8')) as FakeSubscription[])
      : [];

  function saveSubscription(subscription: FakeSubscription): FakeSubscription {
    subscriptions = [
      ...subscriptions.filter(({ id }) => id !== subscription.id),
      subscription,
    ];
    if (path) {
      writeFileSync(path, JSON.stringify(subscriptions, null, 2));
    }
    return subscription;
  }

  /** Returns the account's subscriptions, the most recently changed last. */
  function listSubscriptions(storeAccountId: string): FakeSubscription[] {
    return subscriptions
      .filter(subscription => subscription.storeAccountId === storeAccountId)
      .map(applyElapsedTime);
  }

  return {
    saveSubscription,
    listSubscriptions,

    findSubscription(store: Store, id: string): FakeSubscription | undefined {
      const subscription = subscriptions.find(
        item => item.store === store && item.id === id,
      );
      return subscription && applyElapsedTime(subscription);
    },

    changeState(
      subscription: FakeSubscription,
      state: FakeState,
    ): FakeSubscription {
      const periodEndMs = getPeriodEndMs(subscription, state);
      return saveSubscription({ ...subscription, state, periodEndMs });
    },

    /** Starts a subscription, or returns the one that the store account already has. */
    sellSubscription(order: Order): FakeSubscription {
      const previous = listSubscriptions(order.storeAccountId).findLast(
        ({ store }) => store === order.store,
      );
      if (previous && isCurrent(previous)) {
        return previous;
      }
      const transactionId = String(randomInt(1e13, 1e14));
      return saveSubscription({
        ...order,
        // On resubscription Apple keeps the original ID and Google issues a new token.
        id:
          order.store === 'app_store'
            ? (previous?.id ?? transactionId)
            : `fake.${randomUUID()}`,
        transactionId,
        state: 'active',
        periodEndMs: Date.now() + PERIOD_MS,
      });
    },
  };
}
