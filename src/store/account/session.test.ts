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
import { ApiError } from '../../services/api/apiError';
import { selectIsPremium, selectUser } from './accountSelectors';
import { deleteAccount, signIn, signOut } from './sessionThunks';

const SIGNED_OUT = { user: null, entitlement: null };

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

it('signs out at launch if the keychain has no token', async () => {
  services.keychain.token = null;

  const store = await launchStore(services);

  expect(store.getState().account).toEqual(SIGNED_OUT);
});

it('keeps premium if the keychain cannot be read', async () => {
  services.tokenStorage.readToken.mockRejectedValue(
    new Error('Keychain is locked'),
  );

  const store = await launchStore(services);

  expect(selectIsPremium(store.getState())).toBe(true);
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

    expect(store.getState().account).toEqual(SIGNED_OUT);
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
  it('deletes the token although the server is unreachable', async () => {
    services.api.signOut.mockRejectedValue(new ApiError('network_error'));
    const store = await launchStore(services);

    store.dispatch(signOut());

    expect(services.keychain.token).toBeNull();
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

    expect(store.getState().account).toEqual(SIGNED_OUT);
  });
});

it('stays signed in if deleting the account fails', async () => {
  services.api.deleteAccount.mockRejectedValue(new ApiError('network_error'));
  const store = await launchStore(services);

  await store.dispatch(deleteAccount());

  expect(selectUser(store.getState())).toEqual(USER);
});
