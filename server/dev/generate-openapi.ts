import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.js';
import { startFakes } from './fakes.js';

const fakes = await startFakes();
const app = await buildApp(fakes.config, { level: 'warn' });
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await Promise.all([app.close(), fakes.close()]);
