import { restoreDatabase } from './db/backups.js';

const [backupPath, databasePath] = process.argv.slice(2);
if (backupPath === undefined || databasePath === undefined) {
  console.error('Usage: npm run restore -- <backup path> <database path>');
  process.exit(1);
}

try {
  const replacedPath = restoreDatabase(backupPath, databasePath);
  if (replacedPath) {
    console.log(`The previous database is kept as ${replacedPath}`);
  }
} catch (error) {
  console.error(`Cannot restore ${backupPath}. ${String(error)}`);
  process.exit(1);
}
