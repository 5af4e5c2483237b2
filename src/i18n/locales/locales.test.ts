import { en } from './en';
import { ja } from './ja';

/** Returns `[key, sorted placeholders]` for each message. */
function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in Japanese as in English', () => {
  expect(new Map(listPlaceholders(ja))).toEqual(new Map(listPlaceholders(en)));
});
