ALTER TABLE subscriptions ADD COLUMN grace_period_end INTEGER;
ALTER TABLE subscriptions ADD COLUMN will_renew INTEGER NOT NULL DEFAULT 0 CHECK (will_renew IN (0, 1));

-- Existing rows get the stores' defaults, auto-renewal and a grace period of 3 days,
-- until their state is next read from the store.
UPDATE subscriptions SET will_renew = 1 WHERE status IN ('active', 'past_due');
UPDATE subscriptions SET grace_period_end = current_period_end + 3 * 86400000 WHERE status = 'past_due';
