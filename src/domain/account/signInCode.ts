import { z } from 'zod';
import { getElapsedMs, MINUTE_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** The request for a code. It never holds the code itself. */
export const codeRequestSchema = z.object({
  email: z.string(),
  requestedAt: z.iso.datetime(),
  resendAfterS: z.number(),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;

export function hasCodeExpired(request: CodeRequest, nowMs: number): boolean {
  return getElapsedMs(request.requestedAt, nowMs) > CODE_LIFETIME_MS;
}

/** Returns the time until the server accepts another request, from 0 to `resendAfterS`. */
export function getResendDelayS(request: CodeRequest, nowMs: number): number {
  const ageMs = Math.max(0, getElapsedMs(request.requestedAt, nowMs));
  return Math.max(0, Math.ceil(request.resendAfterS - ageMs / 1000));
}

/** Extracts the code's digits from typed or pasted text. */
export function normalizeSignInCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}
