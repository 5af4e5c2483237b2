import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 3010);
const API_PORT = PREVIEW_PORT + 1000;
const SERVICE_FAILURE_SPEC = 'serviceFailure.spec.ts';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
const viteOptions = '--config dev/preview/vite.config.mts';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 1440, height: 1000 },
    locale: 'en-GB',
    // Animating in software is slow. The first journey and motion.spec.ts turn it on.
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Each test's window would otherwise start a renderer for its address bar, and a spare one.
      args: [
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
      ],
    },
  },
  projects: [
    {
      name: 'journeys',
      testMatch: '*.spec.ts',
      testIgnore: SERVICE_FAILURE_SPEC,
      teardown: 'service failure',
    },
    // The simulated failure is state of the one server, so it runs after the other tests.
    { name: 'service failure', testMatch: SERVICE_FAILURE_SPEC },
    { name: 'screenshots', testMatch: 'screenshots.ts', timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'npm run dev',
      cwd: '../server',
      env: {
        PORT: String(API_PORT),
        DATABASE_PATH: ':memory:',
        LIMITS: 'production',
        // Overrides a key in server/.env, so that the tests use the fake city.
        GOOGLE_MAPS_API_KEY: '',
      },
      url: `${API_URL}/health`,
    },
    {
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${PREVIEW_PORT}`,
      cwd: '..',
      env: { VITE_API_BASE_URL: API_URL },
      port: PREVIEW_PORT,
      timeout: 180_000,
    },
  ],
});
