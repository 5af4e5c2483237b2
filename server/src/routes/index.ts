import { registerAuthRoutes } from './auth.routes.js';
import { registerBillingRoutes } from './billing.routes.js';
import { registerDirectionsRoutes } from './directions.routes.js';
import { registerHealthRoutes } from './health.routes.js';
import { registerPagesRoutes } from './pages.routes.js';
import { registerPhotosRoutes } from './photos.routes.js';
import { registerPlacesRoutes } from './places.routes.js';
import type { App, RouteDependencies } from './types.js';

export function registerRoutes(
  app: App,
  dependencies: RouteDependencies,
): void {
  registerHealthRoutes(app, dependencies);
  registerPlacesRoutes(app, dependencies);
  registerDirectionsRoutes(app, dependencies);
  registerPhotosRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  // As a plugin, so that only the pages accept form bodies.
  app.register(registerPagesRoutes, dependencies);
}
