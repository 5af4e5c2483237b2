import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { SessionsRepository } from '../db/repositories/sessions.repository.js';
import type { UsersRepository } from '../db/repositories/users.repository.js';
import type { Session } from '../schemas/auth.schemas.js';
import { DAY_MS } from '../time.js';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

// A token has 256 random bits, so its hash needs no key or salt.
const hashToken = (token: string) => hash('sha256', token);

export type AccountsService = ReturnType<typeof createAccountsService>;

export function createAccountsService(
  users: UsersRepository,
  sessions: SessionsRepository,
) {
  function createUser(email: string): string {
    const userId = randomUUID();
    users.insertUser(userId, email);
    return userId;
  }

  return {
    /** Starts a session for the verified address `email`, creating its account if necessary. */
    startSession(email: string): Session {
      const userId = users.findUserId(email) ?? createUser(email);
      const token = randomBytes(32).toString('base64url');
      sessions.insertSession(
        hashToken(token),
        userId,
        Date.now() + SESSION_LIFETIME_MS,
      );
      return { token, userId, email };
    },

    /** Returns undefined if `token` is unknown or has expired. */
    findSessionUserId(token: string): string | undefined {
      return sessions.findUserId(hashToken(token));
    },

    endSession(token: string): void {
      sessions.deleteSession(hashToken(token));
    },

    deleteAccount(userId: string): void {
      users.deleteUser(userId);
    },

    /** Deletes the account of the verified address `email`. Returns false if it has none. */
    deleteAccountByEmail(email: string): boolean {
      const userId = users.findUserId(email);
      if (userId !== undefined) {
        users.deleteUser(userId);
      }
      return userId !== undefined;
    },
  };
}
