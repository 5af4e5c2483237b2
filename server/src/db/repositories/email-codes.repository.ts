import type { Database } from 'better-sqlite3';

interface StoredCode {
  nonce: string;
  expiresAtMs: number;
}

export type EmailCodesRepository = ReturnType<
  typeof createEmailCodesRepository
>;

export function createEmailCodesRepository(database: Database) {
  const replaceRow = database.prepare<[string, string, number]>(
    'REPLACE INTO email_codes (id, nonce, expires_at) VALUES (?, ?, ?)',
  );
  const selectUnexpired = database.prepare<[string, number], StoredCode>(
    'SELECT nonce, expires_at AS expiresAtMs FROM email_codes WHERE id = ? AND expires_at > ?',
  );
  const deleteRow = database.prepare<[string]>(
    'DELETE FROM email_codes WHERE id = ?',
  );

  return {
    saveCode(id: string, { nonce, expiresAtMs }: StoredCode): void {
      replaceRow.run(id, nonce, expiresAtMs);
    },

    findCode(id: string): StoredCode | undefined {
      return selectUnexpired.get(id, Date.now());
    },

    deleteCode(id: string): void {
      deleteRow.run(id);
    },
  };
}
