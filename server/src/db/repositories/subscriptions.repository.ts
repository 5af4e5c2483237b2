import type { Database } from 'better-sqlite3';
import type { SubscriptionState } from '../../clients/stores/types.js';
import type { Store } from '../../schemas/billing.schemas.js';

export interface Subscription extends SubscriptionState {
  store: Store;
  id: string;
  userId: string;
  /** When the store request that returned this state was started, or 0 if the state is assumed. */
  checkedAtMs: number;
}

/** SQLite has no boolean type. */
type SubscriptionRow = Omit<Subscription, 'willRenew'> & { willRenew: number };

export type SubscriptionsRepository = ReturnType<
  typeof createSubscriptionsRepository
>;

const SELECT_SUBSCRIPTIONS = `
  SELECT store, id, user_id AS userId, status,
    current_period_end AS periodEndMs, grace_period_end AS graceEndMs,
    will_renew AS willRenew, checked_at AS checkedAtMs
  FROM subscriptions`;

function fromRow(row: SubscriptionRow): Subscription {
  return { ...row, willRenew: row.willRenew === 1 };
}

export function createSubscriptionsRepository(database: Database) {
  const selectById = database.prepare<[Store, string], SubscriptionRow>(
    `${SELECT_SUBSCRIPTIONS} WHERE store = ? AND id = ?`,
  );
  const selectByUser = database.prepare<[string], SubscriptionRow>(
    `${SELECT_SUBSCRIPTIONS} WHERE user_id = ?`,
  );
  const upsertRow = database.prepare<SubscriptionRow>(
    `INSERT INTO subscriptions
       (store, id, user_id, status, current_period_end, grace_period_end, will_renew, checked_at)
     VALUES (@store, @id, @userId, @status, @periodEndMs, @graceEndMs, @willRenew, @checkedAtMs)
     ON CONFLICT (store, id) DO UPDATE SET
       user_id = @userId, status = @status, current_period_end = @periodEndMs,
       grace_period_end = @graceEndMs, will_renew = @willRenew, checked_at = @checkedAtMs
     WHERE checked_at <= @checkedAtMs`,
  );
  const deleteRow = database.prepare<[Store, string]>(
    'DELETE FROM subscriptions WHERE store = ? AND id = ?',
  );
  const insertReplaced = database.prepare<[Store, string, number]>(
    'REPLACE INTO replaced_subscriptions (store, id_hash, expires_at) VALUES (?, sha256(?), ?)',
  );
  const selectReplaced = database.prepare<[Store, string]>(
    'SELECT 1 FROM replaced_subscriptions WHERE store = ? AND id_hash = sha256(?)',
  );

  return {
    findSubscription(store: Store, id: string): Subscription | undefined {
      const row = selectById.get(store, id);
      return row && fromRow(row);
    },

    listSubscriptions(userId: string): Subscription[] {
      return selectByUser.all(userId).map(fromRow);
    },

    /**
     * Stores `subscription` unless the stored state is from a later store request,
     * and marks the subscription `replaced.id` as replaced.
     */
    saveSubscription: database.transaction(
      (
        subscription: Subscription,
        replaced?: { id: string; expiresAtMs: number },
      ): void => {
        upsertRow.run({
          ...subscription,
          willRenew: Number(subscription.willRenew),
        });
        if (replaced) {
          deleteRow.run(subscription.store, replaced.id);
          insertReplaced.run(
            subscription.store,
            replaced.id,
            replaced.expiresAtMs,
          );
        }
      },
    ),

    isReplaced(store: Store, id: string): boolean {
      return selectReplaced.get(store, id) !== undefined;
    },
  };
}
