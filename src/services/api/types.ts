import type { components, operations } from '../../generated/apiSchema';

export type Schemas = components['schemas'];

export type Query<Name extends keyof operations> =
  operations[Name]['parameters']['query'];
