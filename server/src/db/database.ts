import { mkdirSync } from 'node:fs';
import { dirname, sep } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import Postgrator from 'postgrator';

/** Opens the database at `path`, creating it if necessary, and applies pending migrations. */
export async function openDatabase(path: string): Promise<Database> {
  mkdirSync(dirname(path), { recursive: true });
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // In WAL mode, NORMAL keeps every commit when the process is killed.
  database.pragma('synchronous = NORMAL');
  database.pragma('foreign_keys = ON');
  await migrateDatabase(database);
  return database;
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
