import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  mapAppStoreState,
  mapPlayStoreState,
} from '../src/clients/stores/subscription-state.js';

const getJuneDate = (day: number) => Date.UTC(2027, 5, day);

beforeEach(() => {
  vi.setSystemTime(getJuneDate(15));
});

describe('mapAppStoreState', () => {
  const dates = {
    expiresDate: getJuneDate(10),
    revocationDate: getJuneDate(5),
    gracePeriodExpiresDate: getJuneDate(26),
  };

  it.each([
    [1, 'active', 10],
    [2, 'canceled', 10],
    [3, 'past_due', 10],
    [4, 'past_due', 10],
    [5, 'canceled', 5],
  ])(
    'maps status %i to %s with the period ending on June %i',
    (storeStatus, status, day) => {
      expect(mapAppStoreState(storeStatus, dates)).toMatchObject({
        status,
        periodEndMs: getJuneDate(day),
      });
    },
  );

  it("ends the grace period at Apple's date", () => {
    expect(mapAppStoreState(4, dates).graceEndMs).toBe(getJuneDate(26));
  });

  it('gives a billing retry 3 days of grace when Apple states none', () => {
    expect(
      mapAppStoreState(3, { expiresDate: getJuneDate(10) }).graceEndMs,
    ).toBe(getJuneDate(13));
  });

  it('throws on an unknown status', () => {
    expect(() => mapAppStoreState(6, dates)).toThrow(
      'unknown subscription status 6',
    );
  });
});

describe('mapPlayStoreState on June 15', () => {
  it.each([
    ['ACTIVE', 30, 'active', 30],
    ['CANCELED', 30, 'active', 30],
    ['CANCELED', 15, 'canceled', 15],
    ['IN_GRACE_PERIOD', 17, 'past_due', 14],
    ['ON_HOLD', 14, 'past_due', 14],
    ['PAUSED', 10, 'canceled', 10],
    ['EXPIRED', 10, 'canceled', 10],
  ])(
    'maps %s expiring on June %i to %s with the period ending on June %i',
    (state, expiryDay, status, day) => {
      expect(
        mapPlayStoreState(
          `SUBSCRIPTION_STATE_${state}`,
          getJuneDate(expiryDay),
          true,
        ),
      ).toMatchObject({ status, periodEndMs: getJuneDate(day) });
    },
  );

  it('throws on an unknown state', () => {
    expect(() =>
      mapPlayStoreState('SUBSCRIPTION_STATE_NEW', getJuneDate(30), true),
    ).toThrow('unknown subscription state NEW');
  });
});
