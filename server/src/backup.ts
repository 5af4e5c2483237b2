import Database from 'better-sqlite3';

const [sourcePath, destinationPath] = process.argv.slice(2);
if (sourcePath === undefined || destinationPath === undefined) {
  console.error('Usage: npm run backup -- <database path> <backup path>');
  process.exit(1);
}

// VACUUM INTO writes a consistent copy while the server runs and refuses to
// overwrite an existing file.
const database = new Database(sourcePath, { readonly: true });
database.prepare('VACUUM INTO ?').run(destinationPath);
database.close();
