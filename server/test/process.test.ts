import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeSmtp } from '../dev/fake-smtp.js';
import type { Session } from '../src/schemas/auth.schemas.js';
import { setUpSubscriber } from './support/accounts.js';
import { createProductionEnvironment } from './support/production-environment.js';
import { EMAIL, getEntitlement } from './support/requests.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { buildTestApp, fakes } from './support/test-app.js';

function runScript(...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...args], {
    env: {},
  });
}

async function startServer(variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    env: { ...createProductionEnvironment(), PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));

  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () =>
      reject(new Error('The server exited before listening')),
    );
    child.stdout.on('data', chunk => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
      if (match) {
        resolve(match[0]);
      }
    });
  });

  const postJson = (path: string, body: object) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  return { child, exited, postJson };
}

describe('the server process', () => {
  it('refuses to start without its configuration', async () => {
    await expect(runScript('src/server.ts')).rejects.toThrow(
      /Cannot start.*GOOGLE_MAPS_API_KEY/,
    );
  });

  it('finishes a request in progress on SIGTERM, then exits with status 0', async () => {
    const smtp = await startFakeSmtp({
      onMail: () => server.child.kill('SIGTERM'),
    });
    onTestFinished(smtp.close);
    const server = await startServer({ SMTP_URL: smtp.config.smtpUrl });

    const response = await server.postJson('/auth/email', { email: EMAIL });

    expect(response.status).toBe(200);
    expect(await server.exited).toEqual([0, null]);
  });

  it('loses no acknowledged session on SIGKILL during writes', async () => {
    const databasePath = createTemporaryPath();
    const server = await startServer({
      DATABASE_PATH: databasePath,
      IP_LIMIT_MULTIPLIER: '100',
    });
    const sessions: Session[] = [];

    async function signInUntilKilled(client: number): Promise<never> {
      for (let index = 0; ; index++) {
        const email = `user-${client}-${index}@example.com`;
        await server.postJson('/auth/email', { email });
        const response = await server.postJson('/auth/verify', {
          email,
          code: fakes.findLatestMail(email)?.code,
        });
        sessions.push((await response.json()) as Session);
        if (sessions.length === 30) {
          server.child.kill('SIGKILL');
        }
      }
    }
    await Promise.allSettled([1, 2, 3, 4, 5, 6, 7, 8].map(signInUntilKilled));
    await server.exited;

    const app = await buildTestApp({ databasePath });
    expect(sessions.length).toBeGreaterThanOrEqual(30);
    for (const session of sessions) {
      expect(await getEntitlement(app, session)).toMatchObject({
        userId: session.userId,
        status: 'none',
      });
    }
  });
});

it('restores sessions and subscriptions from a backup of a running server', async () => {
  const databasePath = createTemporaryPath();
  const backupPath = createTemporaryPath();
  const restoredPath = createTemporaryPath();
  const { session } = await setUpSubscriber('app_store', { databasePath });

  await runScript('src/backup.ts', databasePath, backupPath);
  await runScript('src/restore.ts', backupPath, restoredPath);

  const restoredApp = await buildTestApp({ databasePath: restoredPath });
  expect((await getEntitlement(restoredApp, session)).status).toBe('active');
});
