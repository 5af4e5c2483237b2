import { randomUUID } from 'node:crypto';
import type { MailClient } from '../clients/mail.client.js';
import type {
  CountersRepository,
  Exhaustion,
  Quota,
} from '../db/repositories/counters.repository.js';
import type { EmailCodesRepository } from '../db/repositories/email-codes.repository.js';
import { ApiError } from '../errors.js';
import type { Language } from '../schemas/common.schemas.js';
import { DAY_MS, getSecondsUntil, MINUTE_MS, SECOND_MS } from '../time.js';
import { normalizeCode, normalizeEmail } from './email-code-input.js';
import { renderCodeMail, type CodePurpose } from './email-code-mail.js';
import type { KeyedHash } from './keyed-hash.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_INTERVAL_S = 30;

/** `perNetwork` is well under `total`, so one network cannot exhaust the total. */
interface DailyLimit {
  perNetwork: number;
  total: number;
}

/** Limits for each email address. */
export interface CodeLimits {
  mailsPerResendInterval: number;
  mails: DailyLimit;
  guesses: DailyLimit;
}

interface CodeRequest {
  /** As the user typed it. */
  email: string;
  purpose: CodePurpose;
  network: string;
}

interface Dependencies {
  codes: EmailCodesRepository;
  counters: CountersRepository;
  mailClient: MailClient;
  computeHash: KeyedHash;
  limits: CodeLimits;
}

function createRateLimitError({ retryAtMs }: Exhaustion): ApiError {
  return new ApiError(
    'rate_limited',
    'Too many requests for this email address',
    {
      retryAfterS: getSecondsUntil(retryAtMs),
    },
  );
}

/**
 * Proves that a user owns an email address. Requests from a stranger cannot
 * invalidate the owner's code: an unexpired code is mailed again, not replaced,
 * and each network has its own attempts at it.
 */
export function createEmailCodesService({
  codes,
  counters,
  mailClient,
  computeHash,
  limits,
}: Dependencies) {
  function deriveCode(nonce: string): string {
    const value = BigInt(`0x${computeHash(nonce)}`) % 1_000_000n;
    return value.toString().padStart(6, '0');
  }

  function getDailyQuotas(
    name: 'mails' | 'guesses',
    email: string,
    network: string,
  ): Quota[] {
    return [
      {
        key: `${name}:${computeHash(email, network)}`,
        limit: limits[name].perNetwork,
        windowMs: DAY_MS,
      },
      {
        key: `${name}:${computeHash(email)}`,
        limit: limits[name].total,
        windowMs: DAY_MS,
      },
    ];
  }

  function assertAttemptsRemain(attemptQuota: Quota): void {
    if (counters.isExhausted(attemptQuota)) {
      throw new ApiError(
        'code_attempts_exceeded',
        `The code's ${MAX_ATTEMPT_COUNT} attempts are used`,
      );
    }
  }

  return {
    /** Does not read accounts, so the response cannot disclose whether one exists. */
    async sendCode(
      request: CodeRequest,
      language: Language,
    ): Promise<{ resendAfterS: number }> {
      const { purpose, network } = request;
      const email = normalizeEmail(request.email);
      const quotas = [
        ...getDailyQuotas('mails', email, network),
        {
          key: `resend:${computeHash(email, network)}`,
          limit: limits.mailsPerResendInterval,
          windowMs: RESEND_INTERVAL_S * SECOND_MS,
        },
      ];
      const exhaustion = counters.consumeQuotas(quotas);
      if (exhaustion) {
        throw createRateLimitError(exhaustion);
      }

      const codeId = computeHash(email, purpose);
      const nonce = codes.findCode(codeId)?.nonce ?? randomUUID();
      codes.saveCode(codeId, {
        nonce,
        expiresAtMs: Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
      });
      const mail = renderCodeMail({
        code: deriveCode(nonce),
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
        purpose,
        language,
      });
      try {
        await mailClient.sendMail(email, mail);
      } catch (error) {
        counters.refundQuotas(quotas);
        throw error;
      }
      return { resendAfterS: RESEND_INTERVAL_S };
    },

    /**
     * Returns the normalized address if `codeInput` is its code. Synchronous, so
     * concurrent requests cannot share an attempt or a code.
     */
    consumeCode(request: CodeRequest, codeInput: string): string {
      const { purpose, network } = request;
      const email = normalizeEmail(request.email);
      const code = normalizeCode(codeInput);
      const codeId = computeHash(email, purpose);
      const stored = codes.findCode(codeId);
      if (!stored) {
        throw new ApiError(
          'code_expired',
          'No unexpired code exists for this email address',
        );
      }

      // Each mail changes expiresAtMs, and so renews the attempts.
      const attemptQuota = {
        key: `attempts:${computeHash(stored.nonce, network)}:${stored.expiresAtMs}`,
        limit: MAX_ATTEMPT_COUNT,
        windowMs: CODE_LIFETIME_MINUTES * MINUTE_MS,
      };
      assertAttemptsRemain(attemptQuota);
      const exhaustion = counters.consumeQuotas([
        attemptQuota,
        ...getDailyQuotas('guesses', email, network),
      ]);
      if (exhaustion) {
        throw createRateLimitError(exhaustion);
      }
      if (code !== deriveCode(stored.nonce)) {
        assertAttemptsRemain(attemptQuota);
        throw new ApiError('code_incorrect', 'code does not match');
      }
      codes.deleteCode(codeId);
      return email;
    },
  };
}
