import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_SUFFIXES } from './database.js';

function withDatabase<Result>(
  path: string,
  options: Sqlite.Options,
  useDatabase: (database: Sqlite.Database) => Result,
): Result {
  const database = new Sqlite(path, { ...options, fileMustExist: true });
  try {
    return useDatabase(database);
  } finally {
    database.close();
  }
}

/** An empty file passes SQLite's integrity check, so the schema is checked too. */
function isIntact(database: Sqlite.Database): boolean {
  const usersTable = database
    .prepare("SELECT 1 FROM sqlite_schema WHERE name = 'users'")
    .get();
  return (
    usersTable !== undefined &&
    database.pragma('integrity_check', { simple: true }) === 'ok'
  );
}

/** Returns true if another connection has the database open. A corrupt or missing one is not in use. */
function isInUse(path: string): boolean {
  try {
    withDatabase(path, { timeout: 0 }, database =>
      database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE'),
    );
    return false;
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
  }
}

/**
 * Writes a consistent copy of the database at `sourcePath`, which may be in use.
 * The copy gets the name `destinationPath` only once it is checked and synced.
 */
export function copyDatabase(
  sourcePath: string,
  destinationPath: string,
): void {
  if (existsSync(destinationPath)) {
    throw new Error(`${destinationPath} already exists`);
  }
  const partialPath = `${destinationPath}.partial`;
  const descriptor = openSync(partialPath, 'w', 0o600);
  try {
    withDatabase(sourcePath, { readonly: true }, source =>
      source.prepare('VACUUM INTO ?').run(partialPath),
    );
    if (!withDatabase(partialPath, { readonly: true }, isIntact)) {
      throw new Error(`${sourcePath} is not an intact Lunchward database`);
    }
    fsyncSync(descriptor);
    renameSync(partialPath, destinationPath);
  } finally {
    closeSync(descriptor);
    rmSync(partialPath, { force: true });
  }
}

/** Replaces the database with the backup. Returns the new path of the old database, if one existed. */
export function restoreDatabase(
  backupPath: string,
  databasePath: string,
): string | undefined {
  if (isInUse(databasePath)) {
    throw new Error(`${databasePath} is in use; stop the server first`);
  }
  const restoredPath = `${databasePath}.restored-${Date.now()}`;
  const replacedPath = `${databasePath}.replaced-${Date.now()}`;
  copyDatabase(backupPath, restoredPath);
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (existsSync(databasePath + suffix)) {
      renameSync(databasePath + suffix, replacedPath + suffix);
    }
  }
  renameSync(restoredPath, databasePath);
  return existsSync(replacedPath) ? replacedPath : undefined;
}
