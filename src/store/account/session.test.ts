import { buildEntitlement, USER } from '../../../test/accountBuilders';
import { buildPlace, buildVisit } from '../../../test/builders';
import { launchStore, launchStoreWithWalk } from '../../../test/launchStore';
import {
  readStoredDraw,
  readStoredVisits,
  storeAccount,
  storeFilters,
  storeVisits,
} from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { advanceTime, resolveAfter } from '../../../test/timers';
import { SIGNED_OUT_ACCOUNT } from '../../domain/account/account';
import { ApiError } from '../../services/api/apiError';
import { selectIsPremium, selectUser } from './accountSelectors';
import { signOut } from './sessionThunks';
import { signIn } from './signInThunks';

let services;

beforeEach(() => {
  services = createTestServices();
  storeAccount(services);
});

it('stores the token in the keychain and nowhere else', async () => {
  const store = await launchStore(services);

  await store.dispatch(signIn(USER.email, '123456'));
  await advanceTime();

  expect(services.keychain.token).toBe('new-token');
  expect([...services.storage.values.values()].join()).not.toContain(
    'new-token',
  );
});

it('passes the stored token to the API client at launch', async () => {
  await launchStore(services);

  expect(services.api.setToken).toHaveBeenCalledWith('stored-token');
});

describe('an account restored from a backup, without its token', () => {
  let store;

  beforeEach(async () => {
    services.keychain.token = null;
    store = await launchStore(services);
  });

  it('is signed out', () => {
    expect(store.getState().account).toEqual(SIGNED_OUT_ACCOUNT);
  });

  it('is asked to sign in', () => {
    expect(store.getNoticeKind()).toBe('signInRequired');
  });
});

describe('a keychain that cannot be read', () => {
  const error = new Error('Keychain is locked');
  let store;

  beforeEach(async () => {
    services.tokenStorage.readToken.mockRejectedValue(error);
    store = await launchStore(services);
  });

  it('does not lock premium', () => {
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('is logged', () => {
    expect(services.reportError).toHaveBeenCalledWith(error, 'syncAccount');
  });
});

it('does not log an unreachable server', async () => {
  services.api.getEntitlement.mockRejectedValue(new ApiError('network_error'));

  await launchStore(services);

  expect(services.reportError).not.toHaveBeenCalled();
});

describe('a 401', () => {
  beforeEach(() => {
    services.api.getEntitlement.mockImplementationOnce(async () => {
      throw await resolveAfter(1000, new ApiError('unauthorized'));
    });
  });

  it('for the current token signs out', async () => {
    const store = await launchStore(services);

    await advanceTime(1000);

    expect(store.getState().account).toEqual(SIGNED_OUT_ACCOUNT);
  });

  it('for a replaced token is ignored', async () => {
    const store = await launchStore(services);
    store.dispatch(signOut());
    await store.dispatch(signIn(USER.email, '123456'));

    await advanceTime(1000);

    expect(selectUser(store.getState())).toEqual(USER);
  });

  it('does not affect a draw', async () => {
    await launchStoreWithWalk(services);

    await advanceTime(1000);

    expect(readStoredDraw(services).state).toBe('active');
  });
});

describe('signing out', () => {
  it('deletes the token', async () => {
    const store = await launchStore(services);

    store.dispatch(signOut());
    await advanceTime();

    expect(services.keychain.token).toBeNull();
  });

  it('keeps the token of a sign-in that overtakes the revocation', async () => {
    services.api.signOut.mockReturnValueOnce(resolveAfter(5000, undefined));
    const store = await launchStore(services);
    store.dispatch(signOut());
    await store.dispatch(signIn(USER.email, '123456'));

    await advanceTime(5000);

    expect(services.keychain.token).toBe('new-token');
  });

  it('keeps visits and filters', async () => {
    storeVisits(services, [buildVisit(buildPlace('A'))]);
    storeFilters(services, { radiusM: 400 });
    const store = await launchStore(services);

    store.dispatch(signOut());
    await advanceTime();

    expect(readStoredVisits(services)).toHaveLength(1);
    expect(store.getState().filters.radiusM).toBe(400);
  });

  it('ignores an entitlement that arrives later', async () => {
    services.api.getEntitlement.mockReturnValue(
      resolveAfter(1000, buildEntitlement()),
    );
    const store = await launchStore(services);

    store.dispatch(signOut());
    await advanceTime(1000);

    expect(store.getState().account).toEqual(SIGNED_OUT_ACCOUNT);
  });
});

describe('signing out offline', () => {
  let store;

  beforeEach(async () => {
    store = await launchStore(services);
    services.network.setOffline(true);
    services.api.signOut.mockRejectedValueOnce(new ApiError('network_error'));
    store.dispatch(signOut());
    await advanceTime();
    services.api.signOut.mockClear();
  });

  it('ends the session on the device', () => {
    expect(selectUser(store.getState())).toBeNull();
    expect(services.api.setToken).toHaveBeenLastCalledWith(null);
  });

  it.each([
    ['on reconnect', () => services.network.setOffline(false)],
    [
      'at the next launch',
      () => {
        store.killProcess();
        return launchStore(services);
      },
    ],
    ['at the next sign-in', () => store.dispatch(signIn(USER.email, '123456'))],
  ])('revokes the token %s', async (_title, runAction) => {
    await runAction();
    await advanceTime();

    expect(services.api.signOut.mock.calls).toEqual([['stored-token']]);
  });
});
