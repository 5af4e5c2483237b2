import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import Fastify from 'fastify';
import type { Config } from './config.js';
import { openDatabase } from './db/database.js';
import { scheduleMaintenance } from './db/maintenance.js';
import { ApiError } from './errors.js';
import { removeEmptyBodyContentType } from './hooks/empty-body.js';
import { handleError } from './hooks/error-handler.js';
import { createRateLimitHook } from './hooks/rate-limit.js';
import { registerSessionHook } from './hooks/session.js';
import { createUntrustedProxyHook } from './hooks/untrusted-proxy.js';
import { logSerializers, type LogOptions } from './logger.js';
import { registerOpenApi } from './openapi.js';
import { registerRoutes } from './routes/index.js';
import type { App } from './routes/types.js';
import { MAX_PLACE_ID_LENGTH } from './schemas/photos.schemas.js';
import { SearchHeadersSchema } from './schemas/places.schemas.js';
import { createServices } from './services/index.js';
import { SECOND_MS } from './time.js';

// The largest body is an App Store notification, which holds three certificate chains.
const BODY_LIMIT_BYTES = 64 * 1024;

export async function buildApp(
  config: Config,
  logOptions: LogOptions,
): Promise<App> {
  const app = Fastify({
    logger: { ...logOptions, serializers: logSerializers },
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND_MS,
    routerOptions: { maxParamLength: MAX_PLACE_ID_LENGTH },
    // With strictNumbers, Ajv skips the range checks for the string "Infinity".
    ajv: { customOptions: { strictNumbers: false } },
    frameworkErrors: handleError,
  }).withTypeProvider<TypeBoxTypeProvider>();

  const database = await openDatabase(config.databasePath).catch(
    (cause: unknown) => {
      throw new Error(
        `DATABASE_PATH cannot be opened as a database: ${String(cause)}`,
        { cause },
      );
    },
  );
  const stopMaintenance = scheduleMaintenance(database, app.log);
  app.addHook('onClose', () => {
    stopMaintenance();
    database.close();
  });

  app.addHook('onRequest', removeEmptyBodyContentType);
  app.addHook('onRequest', createUntrustedProxyHook());
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [
      ...Object.keys(SearchHeadersSchema.properties),
      'Retry-After',
    ],
  });
  await app.register(rateLimit, { global: false });
  await registerOpenApi(app);

  const services = createServices(config, database, app.log);
  // Added after CORS, so that preflight requests need no session.
  registerSessionHook(app, services);

  registerRoutes(app, {
    ...services,
    limitRate: group =>
      createRateLimitHook(app, group, config.ipLimitMultiplier),
    upstreamTimeoutMs: config.upstreamTimeoutMs,
    operator: config.operator,
  });
  return app;
}
