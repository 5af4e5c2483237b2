import { buildEntitlement } from '../../../test/accountBuilders';
import { NOW_MS } from '../../../test/builders';
import { getPlanStatus, grantsPremium } from './entitlement';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../time';

function buildPastDue(overdueMs) {
  return {
    status: 'past_due',
    currentPeriodEnd: toIsoString(NOW_MS - overdueMs),
  };
}

function buildChecked(ageMs) {
  return { checkedAt: toIsoString(NOW_MS - ageMs) };
}

function hasPremium(overrides) {
  return grantsPremium(getPlanStatus(buildEntitlement(overrides), NOW_MS));
}

it.each([
  ['active', {}],
  ['past due for 72 h', buildPastDue(72 * HOUR_MS)],
  ['checked 7 days ago', buildChecked(7 * DAY_MS)],
  ['checked 5 minutes in the future', buildChecked(-5 * MINUTE_MS)],
])('grants premium if the entitlement is %s', (_title, overrides) => {
  expect(hasPremium(overrides)).toBe(true);
});

it.each([
  ['none', { status: 'none' }],
  ['canceled', { status: 'canceled' }],
  ['past due for 72 h and 1 ms', buildPastDue(72 * HOUR_MS + 1)],
  [
    'past due without a period end',
    { status: 'past_due', currentPeriodEnd: null },
  ],
  ['checked 7 days and 1 ms ago', buildChecked(7 * DAY_MS + 1)],
  ['checked over 5 minutes in the future', buildChecked(-5 * MINUTE_MS - 1)],
])('locks premium if the entitlement is %s', (_title, overrides) => {
  expect(hasPremium(overrides)).toBe(false);
});
