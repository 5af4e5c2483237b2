import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import Fastify from 'fastify';
import type { App } from '../src/routes/types.js';

/** Serves the routes that `registerRoutes` adds on an ephemeral loopback port. */
export async function startLoopbackServer(registerRoutes: (app: App) => void) {
  const app = Fastify({
    forceCloseConnections: true,
    // Photo references and purchase tokens exceed the default of 100 characters.
    routerOptions: { maxParamLength: 4096 },
    // Like the real services, reject the properties that a schema forbids.
    ajv: { customOptions: { removeAdditional: false } },
  }).withTypeProvider<TypeBoxTypeProvider>();
  registerRoutes(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
