import { hash } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { dirname, sep } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import Postgrator from 'postgrator';

/** SQLite keeps a database in the files with these suffixes after its path. */
export const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

/** SQLite gives the files that it creates later the mode of the main file. */
function restrictToOwner(databasePath: string): void {
  const paths = DATABASE_FILE_SUFFIXES.map(suffix => databasePath + suffix);
  for (const path of paths.filter(existsSync)) {
    chmodSync(path, 0o600);
  }
}

/** Opens the database at `path`, creating it if necessary, and applies pending migrations. */
export async function openDatabase(path: string): Promise<Database> {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const database = new Sqlite(path);
  // Throws for a file that is not a database, before its mode is changed.
  database.pragma('journal_mode = WAL');
  if (!database.memory) {
    restrictToOwner(path);
  }
  // Syncs each commit to the disk, so that a power failure loses none.
  database.pragma('synchronous = FULL');
  // Overwrites deleted rows with zeros.
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  database.function('sha256', (text: string) => hash('sha256', text));
  await migrateDatabase(database);
  return database;
}

/**
 * Returns a transaction that does not block on a disk sync. Its commit survives a
 * killed process, but a power failure can lose it.
 */
export function createUnsyncedTransaction<Input, Result>(
  database: Database,
  runStatements: (input: Input) => Result,
): (input: Input) => Result {
  const runTransaction = database.transaction(runStatements);
  return input => {
    database.pragma('synchronous = NORMAL');
    try {
      return runTransaction(input);
    } finally {
      database.pragma('synchronous = FULL');
    }
  };
}

/** Empties the write-ahead log, which holds earlier versions of deleted rows. */
export function truncateLog(database: Database): void {
  database.pragma('wal_checkpoint(TRUNCATE)');
}

/** Returns a glob pattern that matches only `path`. Patterns use "/" on Windows too. */
export function escapeGlobPath(path: string): string {
  return path.replaceAll(sep, '/').replaceAll(/[?*()[\]{}]/g, '\\$&');
}

async function migrateDatabase(database: Database): Promise<void> {
  const postgrator = new Postgrator({
    driver: 'sqlite3',
    migrationPattern: `${escapeGlobPath(import.meta.dirname)}/migrations/*.sql`,
    execQuery: sql => {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return Promise.resolve({ rows: statement.all() });
      }
      statement.run();
      return Promise.resolve({ rows: [] });
    },
    execSqlScript: script => {
      database.exec(script);
      return Promise.resolve();
    },
  });
  // Postgrator records a version separately from running its script.
  database.exec('BEGIN IMMEDIATE');
  try {
    await postgrator.migrate();
    database.exec('COMMIT');
  } catch (error) {
    // Closing rolls the transaction back.
    database.close();
    throw error;
  }
}
