import { account } from './account';
import { common } from './common';
import { draw } from './draw';
import { guidance } from './guidance';
import { visits } from './visits';

/** Hermes has no `Intl.PluralRules`, without which i18next looks up `_one` keys in every language. */
export const ja = { ...account, ...common, ...draw, ...guidance, ...visits };
