import { buildEntitlement } from '../../../test/accountBuilders';
import { NOW_MS } from '../../../test/builders';
import { DAY_MS, MINUTE_MS, toIsoString } from '../time';
import { grantsPremium } from './entitlement';

function buildChecked(ageMs) {
  return { checkedAt: toIsoString(NOW_MS - ageMs) };
}

it.each([
  ['at premiumUntil', { premiumUntil: toIsoString(NOW_MS) }],
  ['if checked 7 days ago', buildChecked(7 * DAY_MS)],
  ['if checked 5 minutes in the future', buildChecked(-5 * MINUTE_MS)],
])('grants premium %s', (_title, overrides) => {
  expect(grantsPremium(buildEntitlement(overrides), NOW_MS)).toBe(true);
});

it.each([
  ['without premiumUntil', { premiumUntil: null }],
  ['1 ms after premiumUntil', { premiumUntil: toIsoString(NOW_MS - 1) }],
  ['if checked 7 days and 1 ms ago', buildChecked(7 * DAY_MS + 1)],
  ['if checked over 5 minutes in the future', buildChecked(-5 * MINUTE_MS - 1)],
])('locks premium %s', (_title, overrides) => {
  expect(grantsPremium(buildEntitlement(overrides), NOW_MS)).toBe(false);
});
