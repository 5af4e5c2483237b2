import { randomInt, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Store } from '../../src/schemas/billing.schemas.js';
import { DAY_MS } from '../../src/time.js';

export const PERIOD_MS = 30 * DAY_MS;

export interface FakeSubscription {
  store: Store;
  storeAccountId: string;
  /** Apple's originalTransactionId or Google's purchase token. */
  id: string;
  transactionId: string;
  accountToken?: string;
  state: 'active' | 'past_due' | 'ended' | 'refunded';
  periodEnd: number;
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

export type Ledger = ReturnType<typeof openLedger>;

export function isCurrent({ state }: FakeSubscription): boolean {
  return state === 'active' || state === 'past_due';
}

/** An active subscription renews by itself. */
function applyRenewals(subscription: FakeSubscription): FakeSubscription {
  let { periodEnd } = subscription;
  while (subscription.state === 'active' && periodEnd <= Date.now()) {
    periodEnd += PERIOD_MS;
  }
  return { ...subscription, periodEnd };
}

/** The subscriptions that both fake stores have sold, kept in the JSON file `path` if given. */
export function openLedger(path?: string) {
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
      .map(applyRenewals);
  }

  return {
    saveSubscription,
    listSubscriptions,

    findSubscription(store: Store, id: string): FakeSubscription | undefined {
      const subscription = subscriptions.find(
        item => item.store === store && item.id === id,
      );
      return subscription && applyRenewals(subscription);
    },

    /** Becoming active starts a new period; every other state ends the period now. */
    changeState(
      subscription: FakeSubscription,
      state: FakeSubscription['state'],
    ): FakeSubscription {
      const periodEnd = Date.now() + (state === 'active' ? PERIOD_MS : 0);
      return saveSubscription({ ...subscription, state, periodEnd });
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
        periodEnd: Date.now() + PERIOD_MS,
      });
    },
  };
}
