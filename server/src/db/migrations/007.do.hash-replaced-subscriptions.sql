-- These rows outlive their account, so they must not hold its purchase token.
ALTER TABLE replaced_subscriptions RENAME COLUMN id TO id_hash;
UPDATE replaced_subscriptions SET id_hash = sha256(id_hash);
