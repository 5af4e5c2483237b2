-- A budget refills continuously, so its count is fractional.
CREATE TABLE new_counters (
  key TEXT PRIMARY KEY,
  count REAL NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

INSERT INTO new_counters SELECT key, count, expires_at FROM counters;
DROP TABLE counters;
ALTER TABLE new_counters RENAME TO counters;
