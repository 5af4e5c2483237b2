import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, it } from 'vitest';
import { copyDatabase, restoreDatabase } from '../src/db/backups.js';
import type { Session } from '../src/schemas/auth.schemas.js';
import { signIn } from './support/accounts.js';
import { requestEntitlement } from './support/requests.js';
import {
  createTemporaryPath,
  writeTemporaryFile,
} from './support/temporary-path.js';
import { buildTestApp } from './support/test-app.js';

/** Backs up a running server, then starts a session that the backup lacks. */
async function setUpBackup() {
  const databasePath = createTemporaryPath();
  const backupPath = createTemporaryPath();
  const app = await buildTestApp({ databasePath });
  copyDatabase(databasePath, backupPath);
  return { app, databasePath, backupPath, laterSession: await signIn(app) };
}

async function hasSession(
  databasePath: string | undefined,
  session: Session,
): Promise<boolean> {
  const app = await buildTestApp({ databasePath });
  return (await requestEntitlement(app, session)).statusCode === 200;
}

describe('a backup', () => {
  it('is readable by its owner only', async () => {
    const { backupPath } = await setUpBackup();

    expect(statSync(backupPath).mode & 0o777).toBe(0o600);
  });

  it('does not overwrite a file', async () => {
    const { databasePath, backupPath } = await setUpBackup();

    expect(() => copyDatabase(databasePath, backupPath)).toThrow(
      'already exists',
    );
  });

  it('leaves no file when it fails', () => {
    const backupPath = createTemporaryPath();

    expect(() => copyDatabase(writeTemporaryFile(''), backupPath)).toThrow(
      'not an intact',
    );
    expect(readdirSync(dirname(backupPath))).toEqual([]);
  });
});

describe('a restore', () => {
  it('replaces the database', async () => {
    const { app, databasePath, backupPath, laterSession } = await setUpBackup();
    await app.close();

    restoreDatabase(backupPath, databasePath);

    expect(await hasSession(databasePath, laterSession)).toBe(false);
  });

  it('keeps the old database under another name', async () => {
    const { app, databasePath, backupPath, laterSession } = await setUpBackup();
    await app.close();

    const replacedPath = restoreDatabase(backupPath, databasePath);

    expect(await hasSession(replacedPath, laterSession)).toBe(true);
  });

  it('replaces a corrupt database', async () => {
    const { backupPath } = await setUpBackup();
    const databasePath = writeTemporaryFile('corrupt');

    restoreDatabase(backupPath, databasePath);

    const app = await buildTestApp({ databasePath });
    expect((await app.inject('/health')).statusCode).toBe(200);
  });

  it.each([0, 10_000])(
    'leaves the database unchanged when the backup is truncated to %i bytes',
    async byteCount => {
      const { app, databasePath, backupPath, laterSession } =
        await setUpBackup();
      await app.close();
      const truncatedPath = writeTemporaryFile(
        readFileSync(backupPath).subarray(0, byteCount),
      );

      expect(() => restoreDatabase(truncatedPath, databasePath)).toThrow(
        /not an intact|malformed/,
      );
      expect(await hasSession(databasePath, laterSession)).toBe(true);
    },
  );

  it('is refused while the server runs', async () => {
    const { databasePath, backupPath } = await setUpBackup();

    expect(() => restoreDatabase(backupPath, databasePath)).toThrow(
      'is in use',
    );
  });
});
