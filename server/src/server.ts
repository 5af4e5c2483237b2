import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { loadConfig, parseEnvironment } from './environment.js';
import { SECOND_MS } from './time.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const app = await buildApp(loadConfig(environment), {
    level: environment.LOG_LEVEL,
  });

  // `app.close()` would wait for the keep-alive timeout of every connection that
  // was busy when it was called.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) {
      reply.header('Connection', 'close');
    }
    done();
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });

  await app.listen({ host: environment.HOST, port: environment.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(`Cannot start the server. ${String(error)}`);
  process.exit(1);
}
