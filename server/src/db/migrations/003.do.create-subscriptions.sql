-- id is Apple's originalTransactionId or Google's purchase token. The primary key
-- binds one subscription to one account.
CREATE TABLE subscriptions (
  store TEXT NOT NULL CHECK (store IN ('app_store', 'play_store')),
  id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('none', 'active', 'past_due', 'canceled')),
  current_period_end INTEGER,
  checked_at INTEGER NOT NULL,
  PRIMARY KEY (store, id)
) STRICT;

CREATE INDEX subscriptions_user_id ON subscriptions (user_id);

-- Subscriptions that a later purchase replaced. The store may still report them
-- as active, so they are remembered independently of any account.
CREATE TABLE replaced_subscriptions (
  store TEXT NOT NULL,
  id TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (store, id)
) STRICT, WITHOUT ROWID;
