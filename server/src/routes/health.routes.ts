import Type from 'typebox';
import type { App } from './types.js';

const getHealthSchema = {
  operationId: 'getHealth',
  summary: 'Check that the server accepts requests',
  response: {
    200: Type.Object(
      { status: Type.Literal('ok') },
      { description: 'The server is running' },
    ),
  },
};

export function registerHealthRoutes(app: App): void {
  app.get('/health', { schema: getHealthSchema }, () => ({
    status: 'ok' as const,
  }));
}
