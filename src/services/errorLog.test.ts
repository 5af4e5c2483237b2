import { createMemoryStorage } from '../../test/memoryStorage';
import { advanceTime } from '../../test/timers';
import { ApiError } from './api/apiError';
import { createErrorLog } from './errorLog';

let storage;
let log;

beforeEach(() => {
  storage = createMemoryStorage();
  log = createErrorLog(storage);
});

it('names the operation, the error and its code', async () => {
  log.reportError(new ApiError('upstream_failed'), 'searchPlaces');

  expect(await log.readErrorLog()).toContain(
    'searchPlaces: Error upstream_failed',
  );
});

it('names the function that threw', async () => {
  function createError() {
    return new TypeError('undefined is not a function');
  }

  log.reportError(createError(), 'render');

  expect(await log.readErrorLog()).toContain(
    'render: TypeError at createError',
  );
});

it.each([
  new Error('No route to Ramen Go at 35.681,139.767'),
  new Error('Step text:\n    at Ramen (Go)'),
  Object.assign(new Error(), { code: 'Ramen Go, 35.681' }),
  'Ramen Go',
  { name: 'Ramen Go', lat: 35.681 },
])('omits the personal data in %p', async error => {
  log.reportError(error, 'getRoute');

  expect(await log.readErrorLog()).not.toMatch(/Ramen|35\.681/);
});

it('keeps the errors of an earlier launch', async () => {
  log.reportError(new Error(), 'first');
  await advanceTime();
  const nextLog = createErrorLog(storage);

  nextLog.reportError(new Error(), 'second');

  expect(await nextLog.readErrorLog()).toMatch(/first.*\n.*second/);
});

it('keeps the latest 30 errors', async () => {
  for (let index = 1; index <= 40; index++) {
    log.reportError(new Error(), `operation${index}`);
  }

  expect(await log.readErrorLog()).toMatch(
    /^\S+ operation11:(.*\n){29}\S+ operation40:.*$/,
  );
});

it('keeps an error in memory if storage fails', async () => {
  storage.multiGet.mockRejectedValue(new Error('I/O error'));
  storage.setItem.mockRejectedValue(new Error('I/O error'));

  log.reportError(new Error(), 'writeRecords');
  await advanceTime();

  expect(await log.readErrorLog()).toContain('writeRecords');
});

it('keeps an error that precedes many repeats of another', async () => {
  log.reportError(new TypeError(), 'render');

  for (let index = 0; index < 40; index++) {
    log.reportError(new ApiError('network_error'), 'refreshPhotos');
  }

  expect(await log.readErrorLog()).toContain('render');
});
