import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { SessionsRepository } from '../db/repositories/sessions.repository.js';
import type { UsersRepository } from '../db/repositories/users.repository.js';
import { ApiError } from '../errors.js';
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

    /** Returns the ID of the user whose session has `token`, or throws `unauthorized`. */
    authenticateUser(token: string): string {
      const userId = sessions.findUserId(hashToken(token));
      if (userId === undefined) {
        throw new ApiError(
          'unauthorized',
          'The session token is unknown or has expired',
        );
      }
      return userId;
    },

    endSession(token: string): void {
      sessions.deleteSession(hashToken(token));
    },

    deleteAccount(userId: string): void {
      users.deleteUser(userId);
    },
  };
}
