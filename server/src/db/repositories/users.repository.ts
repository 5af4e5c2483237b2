import type { Database } from 'better-sqlite3';
import { truncateLog } from '../database.js';

export type UsersRepository = ReturnType<typeof createUsersRepository>;

export function createUsersRepository(database: Database) {
  const insertRow = database.prepare<[string, string, number]>(
    'INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)',
  );
  const selectByEmail = database.prepare<[string], { id: string }>(
    'SELECT id FROM users WHERE email = ?',
  );
  const selectById = database.prepare<[string]>(
    'SELECT 1 FROM users WHERE id = ?',
  );
  const deleteRow = database.prepare<[string]>(
    'DELETE FROM users WHERE id = ?',
  );

  return {
    insertUser(userId: string, email: string): void {
      insertRow.run(userId, email, Date.now());
    },

    findUserId(email: string): string | undefined {
      return selectByEmail.get(email)?.id;
    },

    hasUser(userId: string): boolean {
      return selectById.get(userId) !== undefined;
    },

    /** Erases the user and, by cascade, their sessions and subscriptions. */
    deleteUser(userId: string): void {
      deleteRow.run(userId);
      truncateLog(database);
    },
  };
}
