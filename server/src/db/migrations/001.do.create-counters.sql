-- Timestamps in all tables are milliseconds since the Unix epoch.

-- Fixed-window counters that survive a restart: the daily upstream budgets and
-- the sign-in codes sent to each email address.
CREATE TABLE counters (
  key TEXT PRIMARY KEY,
  count INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
