import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Accepts surrounding spaces, capitals and full-width characters. Returns null if invalid. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return emailSchema.safeParse(email).data ?? null;
}

/** Extracts the code's digits from typed or pasted text. */
export function normalizeSignInCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}
