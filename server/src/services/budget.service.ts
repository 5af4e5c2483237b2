import type { CountersRepository } from '../db/repositories/counters.repository.js';
import { ApiError } from '../errors.js';
import { DAY_MS, getSecondsUntil } from '../time.js';

/** The maximum number of billed Google calls per UTC day. */
export interface DailyBudgets {
  searches: number;
  routes: number;
  photos: number;
}

export type BudgetService = ReturnType<typeof createBudgetService>;

export function createBudgetService(
  counters: CountersRepository,
  budgets: DailyBudgets,
) {
  return {
    /** Counts one call that is about to be made, or throws `budget_exhausted`. */
    consumeBudget(name: keyof DailyBudgets): void {
      const nextMidnight = (Math.floor(Date.now() / DAY_MS) + 1) * DAY_MS;
      const { exhaustedUntil } = counters.consumeQuotas([
        {
          key: `budget:${name}`,
          limit: budgets[name],
          expiresAtMs: nextMidnight,
        },
      ]);
      if (exhaustedUntil !== undefined) {
        throw new ApiError(
          'budget_exhausted',
          `The daily budget for ${name} is exhausted`,
          {
            retryAfterS: getSecondsUntil(exhaustedUntil),
          },
        );
      }
    },
  };
}
