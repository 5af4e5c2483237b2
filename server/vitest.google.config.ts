import { defineConfig } from 'vitest/config';

// Google bills these tests, so `npm test` does not run them.
export default defineConfig({
  test: {
    include: ['test/contract/google.live.ts'],
    reporters: ['verbose'],
    testTimeout: 30_000,
  },
});
