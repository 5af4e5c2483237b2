import { z } from 'zod';
import { cachedEntitlementSchema } from './entitlement';
import { codeRequestSchema } from './signInCode';

const userSchema = z.object({ userId: z.string(), email: z.string() });

/** System backups include this record, so it must hold no token or receipt. */
export const accountSchema = z.object({
  user: userSchema.nullable(),
  entitlement: cachedEntitlementSchema.nullable(),
  /** The latest request for a sign-in code, until the session that it starts has ended. */
  codeRequest: codeRequestSchema.nullable().default(null),
  /** When the store reported a purchase as awaiting approval or payment. */
  purchasePendingSince: z.iso.datetime().nullable().default(null),
  /** True if a request to delete the account got no response. */
  isDeletionUnconfirmed: z.boolean().default(false),
  /** True from a sign-out until the server has revoked the token in the keychain. */
  hasUnrevokedToken: z.boolean().default(false),
});

export type User = z.infer<typeof userSchema>;
export type Account = z.infer<typeof accountSchema>;

export const SIGNED_OUT_ACCOUNT = accountSchema.parse({
  user: null,
  entitlement: null,
});
