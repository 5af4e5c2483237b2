import type { Database } from 'better-sqlite3';

export type SessionsRepository = ReturnType<typeof createSessionsRepository>;

export function createSessionsRepository(database: Database) {
  const insertRow = database.prepare<[string, string, number]>(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)',
  );
  const selectUnexpired = database.prepare<
    [string, number],
    { userId: string }
  >(
    'SELECT user_id AS userId FROM sessions WHERE token_hash = ? AND expires_at > ?',
  );
  const deleteRow = database.prepare<[string]>(
    'DELETE FROM sessions WHERE token_hash = ?',
  );

  return {
    insertSession(
      tokenHash: string,
      userId: string,
      expiresAtMs: number,
    ): void {
      insertRow.run(tokenHash, userId, expiresAtMs);
    },

    findUserId(tokenHash: string): string | undefined {
      return selectUnexpired.get(tokenHash, Date.now())?.userId;
    },

    deleteSession(tokenHash: string): void {
      deleteRow.run(tokenHash);
    },
  };
}
