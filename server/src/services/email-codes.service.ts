import { createHmac, randomInt } from 'node:crypto';
import type { MailClient } from '../clients/mail.client.js';
import type {
  CountersRepository,
  Quota,
} from '../db/repositories/counters.repository.js';
import type { SignInCodesRepository } from '../db/repositories/sign-in-codes.repository.js';
import { ApiError } from '../errors.js';
import type { Session } from '../schemas/auth.schemas.js';
import type { Language } from '../schemas/common.schemas.js';
import { DAY_MS, getSecondsUntil, MINUTE_MS, SECOND_MS } from '../time.js';
import type { AccountsService } from './accounts.service.js';
import { normalizeCode, normalizeEmail } from './sign-in-input.js';
import { renderSignInMail } from './sign-in-mail.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_INTERVAL_S = 30;

/** Codes per email address. `perDay` also bounds the guesses that resending allows. */
export interface CodeLimits {
  perResendInterval: number;
  perDay: number;
}

interface Dependencies {
  codes: SignInCodesRepository;
  counters: CountersRepository;
  accountsService: AccountsService;
  mailClient: MailClient;
  secret: string;
  limits: CodeLimits;
}

export function createSignInService({
  codes,
  counters,
  accountsService,
  mailClient,
  secret,
  limits,
}: Dependencies) {
  // The hash is keyed because a million possible codes could be enumerated.
  const computeHmac = (value: string) =>
    createHmac('sha256', secret).update(value).digest('hex');
  const hashCode = (email: string, code: string) =>
    computeHmac(`${email}:${code}`);

  function getQuotas(emailHash: string): Quota[] {
    return [
      {
        key: `codes:${emailHash}`,
        limit: limits.perDay,
        expiresAtMs: Date.now() + DAY_MS,
      },
      {
        key: `resend:${emailHash}`,
        limit: limits.perResendInterval,
        expiresAtMs: Date.now() + RESEND_INTERVAL_S * SECOND_MS,
      },
    ];
  }

  return {
    /** Does not read accounts, so the response cannot disclose whether one exists. */
    async sendCode(
      emailInput: string,
      language: Language,
    ): Promise<{ resendAfterS: number }> {
      const email = normalizeEmail(emailInput);
      const emailHash = computeHmac(email);
      const quotas = getQuotas(emailHash);
      const { exhaustedUntil } = counters.consumeQuotas(quotas);
      if (exhaustedUntil !== undefined) {
        throw new ApiError(
          'rate_limited',
          'Too many codes were requested for this email address',
          {
            retryAfterS: getSecondsUntil(exhaustedUntil),
          },
        );
      }

      const code = randomInt(1_000_000).toString().padStart(6, '0');
      try {
        await mailClient.sendMail(
          email,
          renderSignInMail(code, CODE_LIFETIME_MINUTES, language),
        );
      } catch (error) {
        // No code is stored for a failed mail, so the refund allows no extra guess.
        counters.refundQuotas(quotas);
        throw error;
      }
      codes.saveCode(
        emailHash,
        hashCode(email, code),
        Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
      );
      return { resendAfterS: RESEND_INTERVAL_S };
    },

    /** Synchronous, so concurrent requests cannot share an attempt or a code. */
    verifyCode(emailInput: string, codeInput: string): Session {
      const email = normalizeEmail(emailInput);
      const code = normalizeCode(codeInput);
      const emailHash = computeHmac(email);
      const stored = codes.recordAttempt(emailHash);
      if (!stored) {
        throw new ApiError(
          'code_expired',
          'No unexpired code exists for this email address',
        );
      }
      if (
        stored.attemptCount <= MAX_ATTEMPT_COUNT &&
        stored.codeHash === hashCode(email, code)
      ) {
        codes.deleteCode(emailHash);
        return accountsService.startSession(email);
      }
      throw stored.attemptCount < MAX_ATTEMPT_COUNT
        ? new ApiError('code_incorrect', 'code does not match')
        : new ApiError(
            'code_attempts_exceeded',
            `The code's ${MAX_ATTEMPT_COUNT} attempts are used`,
          );
    },
  };
}
