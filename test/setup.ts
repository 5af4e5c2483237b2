import { format } from 'node:util';
import { NOW_MS } from './builders';

// Hermes lacks it, so the tests run without it too.
Reflect.deleteProperty(Intl, 'PluralRules');

// A warning is a failure, so that the test output stays clean.
const loggedMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...args: unknown[]) => {
      loggedMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
