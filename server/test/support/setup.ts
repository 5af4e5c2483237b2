import { afterEach, beforeEach, vi } from 'vitest';
import { createFakeGoogleState } from '../../dev/google/fake-google.js';
import { fakes, logLines } from './test-app.js';

beforeEach(() => {
  vi.useFakeTimers();
  logLines.length = 0;
});

afterEach(() => {
  vi.useRealTimers();
  Object.assign(fakes.google, createFakeGoogleState());
});
