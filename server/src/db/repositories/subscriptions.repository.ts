import type { Database } from 'better-sqlite3';
import type {
  EntitlementStatus,
  Store,
} from '../../schemas/billing.schemas.js';

export interface Subscription {
  store: Store;
  id: string;
  userId: string;
  status: EntitlementStatus;
  currentPeriodEnd: number | null;
  /** When the store request that returned this state was started. */
  checkedAt: number;
}

export type SubscriptionsRepository = ReturnType<
  typeof createSubscriptionsRepository
>;

const SELECT_SUBSCRIPTIONS = `
  SELECT store, id, user_id AS userId, status,
    current_period_end AS currentPeriodEnd, checked_at AS checkedAt
  FROM subscriptions`;

export function createSubscriptionsRepository(database: Database) {
  const selectById = database.prepare<[Store, string], Subscription>(
    `${SELECT_SUBSCRIPTIONS} WHERE store = ? AND id = ?`,
  );
  const selectByUser = database.prepare<[string], Subscription>(
    `${SELECT_SUBSCRIPTIONS} WHERE user_id = ?`,
  );
  const upsertRow = database.prepare<Subscription>(
    `INSERT INTO subscriptions (store, id, user_id, status, current_period_end, checked_at)
     VALUES (@store, @id, @userId, @status, @currentPeriodEnd, @checkedAt)
     ON CONFLICT (store, id) DO UPDATE SET
       user_id = @userId, status = @status,
       current_period_end = @currentPeriodEnd, checked_at = @checkedAt
     WHERE checked_at <= @checkedAt`,
  );
  const deleteRow = database.prepare<[Store, string]>(
    'DELETE FROM subscriptions WHERE store = ? AND id = ?',
  );
  const insertReplaced = database.prepare<[Store, string, number]>(
    'REPLACE INTO replaced_subscriptions (store, id, expires_at) VALUES (?, ?, ?)',
  );
  const selectReplaced = database.prepare<[Store, string]>(
    'SELECT 1 FROM replaced_subscriptions WHERE store = ? AND id = ?',
  );

  return {
    findSubscription(store: Store, id: string): Subscription | undefined {
      return selectById.get(store, id);
    },

    listSubscriptions(userId: string): Subscription[] {
      return selectByUser.all(userId);
    },

    /**
     * Stores `subscription` unless the stored state is from a later store request,
     * and retires the subscription that it replaces.
     */
    saveSubscription: database.transaction(
      (
        subscription: Subscription,
        replaced?: { id: string; expiresAt: number },
      ): void => {
        upsertRow.run(subscription);
        if (replaced) {
          deleteRow.run(subscription.store, replaced.id);
          insertReplaced.run(
            subscription.store,
            replaced.id,
            replaced.expiresAt,
          );
        }
      },
    ),

    isReplaced(store: Store, id: string): boolean {
      return selectReplaced.get(store, id) !== undefined;
    },
  };
}
