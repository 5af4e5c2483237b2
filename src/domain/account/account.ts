import { z } from 'zod';
import { cachedEntitlementSchema } from './entitlement';

const userSchema = z.object({ userId: z.string(), email: z.string() });

export const accountSchema = z.object({
  user: userSchema.nullable(),
  entitlement: cachedEntitlementSchema.nullable(),
});

export type User = z.infer<typeof userSchema>;
export type Account = z.infer<typeof accountSchema>;

export const SIGNED_OUT_ACCOUNT: Account = { user: null, entitlement: null };
