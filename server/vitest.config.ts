import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/setup.ts'],
    reporters: ['dot'],
    // Each worker loads the app and starts the fakes once, not once per file.
    isolate: false,
    maxWorkers: 2,
    // Tests that start a server process need this long on a busy machine.
    testTimeout: 60_000,
    expect: { poll: { interval: 10, timeout: 10_000 } },
    // Sockets and deadlines keep real timers; only the clock is faked.
    fakeTimers: { toFake: ['Date'] },
  },
});
