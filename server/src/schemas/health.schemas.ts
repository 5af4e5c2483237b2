import Type from 'typebox';
import { describeErrors } from './common.schemas.js';

export const getHealthSchema = {
  operationId: 'getHealth',
  summary: 'Check that the server can write to its database',
  response: {
    200: Type.Object(
      { status: Type.Literal('ok') },
      { description: 'The server is healthy' },
    ),
    ...describeErrors('storage_unavailable'),
  },
};
