-- Migration 004 assumes that an active subscription renews. A checked_at of 0 makes
-- the next GET /entitlement read its actual state from the store.
UPDATE subscriptions SET checked_at = 0 WHERE status = 'active';
