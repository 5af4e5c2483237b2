import { getHealthSchema } from '../schemas/health.schemas.js';
import type { App, RouteDependencies } from './types.js';

export function registerHealthRoutes(
  app: App,
  { healthService }: RouteDependencies,
): void {
  app.get(
    '/health',
    { schema: getHealthSchema, config: { session: 'none' } },
    () => {
      healthService.checkStorage();
      return { status: 'ok' as const };
    },
  );
}
