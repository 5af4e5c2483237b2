import { USER } from '../../../test/accountBuilders';
import { launchStore } from '../../../test/launchStore';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { ApiError } from '../../services/api/apiError';
import { selectUser } from './accountSelectors';
import { deleteAccount } from './deleteAccount';

const networkError = new ApiError('network_error');

let services;
let store;

beforeEach(async () => {
  services = createTestServices();
  storeAccount(services);
  store = await launchStore(services);
});

function getResult() {
  return { user: selectUser(store.getState()), notice: store.getNoticeKind() };
}

/** The server deletes the account, but its response does not arrive. */
function dropNextResponse() {
  const deleteOnServer = services.api.deleteAccount.getMockImplementation();
  services.api.deleteAccount.mockImplementationOnce(async () => {
    await deleteOnServer();
    throw networkError;
  });
}

it('signs out after the deletion', async () => {
  await store.dispatch(deleteAccount());

  expect(getResult()).toEqual({ user: null, notice: 'accountDeleted' });
});

it('requires a connection', async () => {
  services.network.setOffline(true);

  await store.dispatch(deleteAccount());

  expect(getResult()).toEqual({ user: USER, notice: 'accountDeletionFailed' });
});

it.each(['network_error', 'internal_error'])(
  'reports a failure if the account still exists after a %s',
  async code => {
    services.api.deleteAccount.mockRejectedValue(new ApiError(code));

    await store.dispatch(deleteAccount());

    expect(getResult()).toEqual({
      user: USER,
      notice: 'accountDeletionFailed',
    });
  },
);

it('does not report an expired session as a deletion', async () => {
  services.api.deleteAccount.mockRejectedValue(new ApiError('unauthorized'));

  await store.dispatch(deleteAccount());

  expect(getResult()).toEqual({ user: null, notice: 'sessionExpired' });
});

it('confirms a deletion whose response was lost', async () => {
  dropNextResponse();

  await store.dispatch(deleteAccount());

  expect(getResult()).toEqual({ user: null, notice: 'accountDeleted' });
});

describe('a lost response, if the server then stays unreachable,', () => {
  beforeEach(async () => {
    dropNextResponse();
    services.api.getEntitlement.mockRejectedValueOnce(networkError);
    await store.dispatch(deleteAccount());
  });

  it('is reported as unconfirmed', () => {
    expect(getResult()).toEqual({
      user: USER,
      notice: 'accountDeletionUnconfirmed',
    });
  });

  it('is confirmed by a second attempt', async () => {
    await store.dispatch(deleteAccount());

    expect(getResult()).toEqual({ user: null, notice: 'accountDeleted' });
  });

  it('is confirmed at the next launch', async () => {
    store.killProcess();

    store = await launchStore(services);

    expect(getResult()).toEqual({ user: null, notice: 'accountDeleted' });
  });
});
