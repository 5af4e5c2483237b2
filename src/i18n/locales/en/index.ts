import { account } from './account';
import { common } from './common';
import { draw } from './draw';
import { guidance } from './guidance';
import { visits } from './visits';

export const en = { ...account, ...common, ...draw, ...guidance, ...visits };
