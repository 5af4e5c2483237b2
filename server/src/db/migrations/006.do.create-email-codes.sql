DROP TABLE sign_in_codes;

-- id is a keyed hash of the address and the code's purpose. The code is a keyed
-- hash of nonce, so it can be mailed again although it is not stored.
CREATE TABLE email_codes (
  id TEXT PRIMARY KEY,
  nonce TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
