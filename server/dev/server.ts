import { envSchema } from 'env-schema';
import Type, { type Static } from 'typebox';
import { LISTEN_VARIABLES } from '../src/environment.js';
import { buildDevApp } from './app.js';

const EnvironmentSchema = Type.Object({
  ...LISTEN_VARIABLES,
  DATABASE_PATH: Type.String({ default: 'data/development.sqlite' }),
  LIMITS: Type.Enum(['raised', 'production'], { default: 'raised' }),
  GOOGLE_MAPS_API_KEY: Type.Optional(Type.String()),
  FAKE_GOOGLE_LATENCY_MS: Type.Integer({ minimum: 0, default: 0 }),
});

const environment = envSchema<Static<typeof EnvironmentSchema>>({
  schema: EnvironmentSchema,
  dotenv: true,
});

const app = await buildDevApp({
  databasePath: environment.DATABASE_PATH,
  logLevel: 'warn',
  limits: environment.LIMITS,
  googleMapsApiKey: environment.GOOGLE_MAPS_API_KEY,
  fakeGoogleLatencyMs: environment.FAKE_GOOGLE_LATENCY_MS,
  onMail: ({ email, code }) => console.log(`Code for ${email}: ${code}`),
});

const url = await app.listen({
  host: environment.HOST,
  port: environment.PORT,
});
const placeSource = environment.GOOGLE_MAPS_API_KEY
  ? 'Google Maps'
  : 'the fake city';
console.log(`Lunchward API: ${url} (places from ${placeSource})`);
