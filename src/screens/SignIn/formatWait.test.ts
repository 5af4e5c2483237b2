import { createI18n } from '../../i18n/createI18n';
import { formatWait } from './formatWait';

const { t } = createI18n('en');

it.each([
  [59, '59\u00A0s'],
  [60, '1\u00A0min'],
  [61, '2\u00A0min'],
  [5400, '90\u00A0min'],
  [5401, '2\u00A0hours'],
])('formats %i s as %s', (durationS, expected) => {
  expect(formatWait(t, durationS)).toBe(expected);
});
