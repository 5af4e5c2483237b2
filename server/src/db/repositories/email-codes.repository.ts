import type { Database } from 'better-sqlite3';

interface SignInCode {
  codeHash: string;
  attemptCount: number;
}

export type SignInCodesRepository = ReturnType<
  typeof createSignInCodesRepository
>;

export function createSignInCodesRepository(database: Database) {
  const replaceRow = database.prepare<[string, string, number]>(
    'REPLACE INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES (?, ?, ?)',
  );
  const incrementAttemptCount = database.prepare<[string, number], SignInCode>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = ? AND expires_at > ?
     RETURNING code_hash AS codeHash, attempt_count AS attemptCount`,
  );
  const deleteRow = database.prepare<[string]>(
    'DELETE FROM sign_in_codes WHERE email_hash = ?',
  );

  return {
    /** Stores a code in place of any earlier code for the address. */
    saveCode(emailHash: string, codeHash: string, expiresAtMs: number): void {
      replaceRow.run(emailHash, codeHash, expiresAtMs);
    },

    /** Counts an attempt and returns the updated code, unless none is unexpired. */
    recordAttempt(emailHash: string): SignInCode | undefined {
      return incrementAttemptCount.get(emailHash, Date.now());
    },

    deleteCode(emailHash: string): void {
      deleteRow.run(emailHash);
    },
  };
}
