import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import { ApiError } from '../../services/api/apiError';

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderApp(services);
  await pressButton('Get Premium');
  await pressButton('Sign in');
});

async function requestCode(input = 'user@example.com') {
  await enterText('Email address', input);
  await pressButton('Send code');
}

describe('the email form', () => {
  it('requests a code for the normalized address', async () => {
    await requestCode(' User@Example.com ');

    expect(services.api.requestSignInCode).toHaveBeenCalledWith(
      'user@example.com',
    );
  });

  it('refuses an invalid address', async () => {
    await requestCode('user@example');

    expect(screen.getByText(/Enter an email address like/)).toBeVisible();
  });

  it('says how long a rate limit lasts', async () => {
    services.api.requestSignInCode.mockRejectedValue(
      new ApiError('rate_limited', 900),
    );

    await requestCode();

    expect(
      screen.getByText('Too many tries. Please wait 15 min.'),
    ).toBeVisible();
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

  it('signs in with the right code after a wrong one', async () => {
    services.api.verifySignInCode.mockRejectedValueOnce(
      new ApiError('code_incorrect'),
    );
    await enterText('6-digit code', '000000');

    await enterText('6-digit code', '123456');

    expect(
      screen.getByRole('button', { name: 'Subscribe monthly' }),
    ).toBeVisible();
  });

  it('offers no subscription while the plan is unknown', async () => {
    services.api.getEntitlement.mockRejectedValue(
      new ApiError('network_error'),
    );

    await enterText('6-digit code', '123456');

    expect(screen.getByText(/couldn't confirm your plan/)).toBeVisible();
    expect(screen.queryByText('Subscribe monthly')).toBeNull();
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
