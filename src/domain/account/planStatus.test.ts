import { buildEntitlement } from '../../../test/accountBuilders';
import { NOW_MS } from '../../../test/builders';
import { DAY_MS, toIsoString } from '../time';
import { getEntitlementStatus, getPlanTerm } from './planStatus';

const YESTERDAY = toIsoString(NOW_MS - DAY_MS);
const TOMORROW = toIsoString(NOW_MS + DAY_MS);

describe('getEntitlementStatus', () => {
  it.each([
    [
      'onHold',
      'the grace period has ended',
      { status: 'past_due', premiumUntil: YESTERDAY },
    ],
    [
      'ended',
      'the last period has ended',
      { premiumUntil: YESTERDAY, willRenew: false },
    ],
    ['unconfirmed', 'a renewal is overdue', { premiumUntil: YESTERDAY }],
    [
      'unconfirmed',
      'the cache is too old',
      { checkedAt: toIsoString(NOW_MS - 8 * DAY_MS) },
    ],
  ])('is %s if %s', (expected, _title, overrides) => {
    expect(getEntitlementStatus(buildEntitlement(overrides), NOW_MS)).toBe(
      expected,
    );
  });
});

describe('getPlanTerm', () => {
  it.each([
    ['renews', true],
    ['ends', false],
    ['paid', null],
  ])('is "%s" at the period end if willRenew is %s', (kind, willRenew) => {
    const entitlement = buildEntitlement({
      currentPeriodEnd: TOMORROW,
      willRenew,
    });

    expect(getPlanTerm(entitlement)).toEqual({ kind, date: TOMORROW });
  });

  it('ends with the grace period if a payment is past due', () => {
    const entitlement = buildEntitlement({
      status: 'past_due',
      premiumUntil: TOMORROW,
    });

    expect(getPlanTerm(entitlement)).toEqual({ kind: 'ends', date: TOMORROW });
  });

  it('is null while the server cannot confirm a renewal', () => {
    expect(
      getPlanTerm(buildEntitlement({ currentPeriodEnd: YESTERDAY })),
    ).toBeNull();
  });
});
