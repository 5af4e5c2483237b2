import type {
  CountersRepository,
  Quota,
} from '../db/repositories/counters.repository.js';
import { ApiError } from '../errors.js';
import { DAY_MS, getSecondsUntil } from '../time.js';
import type { KeyedHash } from './keyed-hash.js';

/** Numbers of billed Google calls per day. */
export interface DailyBudgets {
  searches: number;
  routes: number;
  photos: number;
}
type BudgetName = keyof DailyBudgets;

/** The source of a request. */
export interface Caller {
  /** An IPv4 address or an IPv6 prefix. */
  network: string;
  /** Present if the request has the session of a premium user. */
  subscriptionId?: string;
}

/** The part of each budget that only subscribers can use. The rest is shared by everyone. */
const RESERVED_FRACTION = 1 / 3;
/** The part of a shared budget that one network can use. */
const NETWORK_FRACTION = 1 / 10;
/** What one subscription can use of the reserved budgets. */
const SUBSCRIBER_ALLOWANCES: DailyBudgets = {
  searches: 30,
  routes: 50,
  photos: 150,
};

export type BudgetService = ReturnType<typeof createBudgetService>;

export function createBudgetService(
  counters: CountersRepository,
  budgets: DailyBudgets,
  computeHash: KeyedHash,
) {
  const getReservedLimit = (name: BudgetName) =>
    Math.round(budgets[name] * RESERVED_FRACTION);

  /** Returns the consumed quotas, or undefined if one is exhausted. */
  function consumeReserved(
    name: BudgetName,
    subscriptionId: string,
  ): Quota[] | undefined {
    const quotas = [
      // Keyed by subscription, since deleting an account and restoring gives a new user ID.
      {
        key: `allowance:${name}:${computeHash(subscriptionId)}`,
        limit: SUBSCRIBER_ALLOWANCES[name],
        windowMs: DAY_MS,
      },
      {
        key: `reserved:${name}`,
        limit: getReservedLimit(name),
        windowMs: DAY_MS,
        isRefilling: true,
      },
    ];
    const exhaustion = counters.consumeQuotas(quotas);
    return exhaustion ? undefined : quotas;
  }

  /** Returns the consumed quotas, or throws if one is exhausted. */
  function consumeShared(name: BudgetName, network: string): Quota[] {
    const limit = budgets[name] - getReservedLimit(name);
    const sharedQuota = {
      key: `budget:${name}`,
      limit,
      windowMs: DAY_MS,
      isRefilling: true,
    };
    const networkQuota = {
      key: `network:${name}:${computeHash(network)}`,
      limit: Math.max(1, limit * NETWORK_FRACTION),
      windowMs: DAY_MS,
    };
    const quotas = [sharedQuota, networkQuota];
    const exhaustion = counters.consumeQuotas(quotas);
    if (exhaustion) {
      const details = { retryAfterS: getSecondsUntil(exhaustion.retryAtMs) };
      throw exhaustion.quota === sharedQuota
        ? new ApiError(
            'budget_exhausted',
            `The shared budget for ${name} is exhausted`,
            details,
          )
        : new ApiError(
            'rate_limited',
            `This network has used its part of the budget for ${name}`,
            details,
          );
    }
    return quotas;
  }

  return {
    /**
     * Counts a call that is about to be made, or throws `budget_exhausted` or
     * `rate_limited`. Returns a function that refunds the call.
     */
    consumeBudget(
      name: BudgetName,
      { network, subscriptionId }: Caller,
    ): () => void {
      const reservedQuotas =
        subscriptionId === undefined
          ? undefined
          : consumeReserved(name, subscriptionId);
      const quotas = reservedQuotas ?? consumeShared(name, network);
      return () => counters.refundQuotas(quotas);
    },
  };
}
