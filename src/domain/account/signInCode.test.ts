import { NOW_MS } from '../../../test/builders';
import { MINUTE_MS, toIsoString } from '../time';
import {
  getResendDelayS,
  hasCodeExpired,
  normalizeSignInCode,
} from './signInCode';

const request = {
  email: 'user@example.com',
  requestedAt: toIsoString(NOW_MS),
  resendAfterS: 30,
};

it.each([
  ['is valid for 10 minutes', 10 * MINUTE_MS, false],
  ['expires after 10 minutes', 10 * MINUTE_MS + 1, true],
])('a code %s', (_title, ageMs, expected) => {
  expect(hasCodeExpired(request, NOW_MS + ageMs)).toBe(expected);
});

it.each([
  ['rounds up', 29_001, 1],
  ['stops at 0', MINUTE_MS, 0],
  ['does not grow when the clock is set back', -MINUTE_MS, 30],
])('the resend delay %s', (_title, ageMs, expectedS) => {
  expect(getResendDelayS(request, NOW_MS + ageMs)).toBe(expectedS);
});

describe('normalizeSignInCode', () => {
  it.each([
    '123 456',
    '123-456',
    '１２３４５６',
    'Code 123456, valid for 10 minutes',
  ])('extracts the code from %j', input => {
    expect(normalizeSignInCode(input)).toBe('123456');
  });
});
