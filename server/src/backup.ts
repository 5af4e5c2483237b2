import { copyDatabase } from './db/backups.js';

const [databasePath, backupPath] = process.argv.slice(2);
if (databasePath === undefined || backupPath === undefined) {
  console.error('Usage: npm run backup -- <database path> <backup path>');
  process.exit(1);
}

try {
  copyDatabase(databasePath, backupPath);
} catch (error) {
  console.error(`Cannot back up ${databasePath}. ${String(error)}`);
  process.exit(1);
}
