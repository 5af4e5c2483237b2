import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import { MINUTE_MS } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderApp(services);
  await openSignIn();
});

async function openSignIn() {
  await pressButton('Get Premium');
  await pressButton('Sign in');
}

async function requestCode(input = 'user@example.com') {
  await enterText('Email address', input);
  await pressButton('Send code');
}

describe('the email form', () => {
  it.each(['r&d@example.com', 'ab.@docomo.ne.jp'])(
    'leaves the validation of %s to the server',
    async email => {
      await requestCode(` ${email} `);

      expect(services.api.requestSignInCode).toHaveBeenCalledWith(email);
    },
  );

  it('requests no code for an empty field', async () => {
    await requestCode(' ');

    expect(services.api.requestSignInCode).not.toHaveBeenCalled();
  });

  it.each([
    ['invalid_request', /Enter an email address like/],
    ['email_rejected', /Check it for typos/],
  ])('explains the error %s', async (code, expected) => {
    services.api.requestSignInCode.mockRejectedValue(new ApiError(code));

    await requestCode();

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('logs an unexpected error', async () => {
    const error = new ApiError('upstream_failed');
    services.api.requestSignInCode.mockRejectedValue(error);

    await requestCode();

    expect(services.reportError).toHaveBeenCalledWith(error, 'signIn');
  });

  describe('when rate limited', () => {
    beforeEach(async () => {
      services.api.requestSignInCode.mockRejectedValue(
        new ApiError('rate_limited', 1435 * 60),
      );
      await requestCode();
    });

    it('says how long to wait', () => {
      expect(
        screen.getByText('Too many tries. Please wait 24 hours.'),
      ).toBeVisible();
    });

    it('accepts a code that was sent earlier', async () => {
      await pressButton('I already have a code');
      await enterText('6-digit code', '123456');

      expect(services.api.verifySignInCode).toHaveBeenCalledWith(
        'user@example.com',
        '123456',
      );
    });
  });
});

describe('the code form', () => {
  beforeEach(() => requestCode());

  it('submits a pasted code without a further press', async () => {
    await enterText('6-digit code', '123 456');

    expect(services.api.verifySignInCode).toHaveBeenCalledWith(
      'user@example.com',
      '123456',
    );
  });

  it('does not spend an attempt on an incomplete code', async () => {
    await enterText('6-digit code', '123');

    await pressButton('Continue');

    expect(services.api.verifySignInCode).not.toHaveBeenCalled();
  });

  it.each([
    ['code_incorrect', /isn't right/],
    ['code_expired', /has expired/],
    ['code_attempts_exceeded', /Too many wrong tries/],
    ['network_error', /Couldn't connect/],
  ])('explains the error %s', async (code, expected) => {
    services.api.verifySignInCode.mockRejectedValue(new ApiError(code));

    await enterText('6-digit code', '123456');

    expect(screen.getByText(expected)).toBeVisible();
  });

  describe('after a wrong code', () => {
    beforeEach(() => enterText('6-digit code', '000000'));

    it('is empty', () => {
      expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    });

    it('signs in with the right one', async () => {
      await enterText('6-digit code', '123456');

      expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
    });
  });

  it('keeps a code that did not reach the server', async () => {
    services.api.verifySignInCode.mockRejectedValue(
      new ApiError('network_error'),
    );

    await enterText('6-digit code', '123456');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  it('requests the entitlement once', async () => {
    await enterText('6-digit code', '123456');

    expect(services.api.getEntitlement).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['returns while the code is valid', 9, '6-digit code'],
    ['does not return after the code has expired', 11, 'Email address'],
  ])('%s', async (_title, elapsedMinutes, expectedLabel) => {
    jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
    await relaunchApp(services);

    await openSignIn();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('disables resending until its timer ends', async () => {
    await advanceAppTime(29_000);

    expect(
      screen.getByRole('button', { name: 'Resend code in 1 s' }),
    ).toBeDisabled();
  });

  it('resends the code after its timer ends', async () => {
    await advanceAppTime(30_000);

    await pressButton('Resend code');

    expect(services.api.requestSignInCode).toHaveBeenCalledTimes(2);
  });

  it('returns to the typed address for a correction', async () => {
    await pressButton('Use another email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
      'user@example.com',
    );
  });
});
