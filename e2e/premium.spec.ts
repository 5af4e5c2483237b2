import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { createEmail, type Preview } from './support/preview';

async function completeSignIn(preview: Preview, email = createEmail()) {
  await preview.enterCode(await preview.requestCode(email));
}

test('a user subscribes from Filters and draws the chosen cuisine', async ({
  preview,
}) => {
  await preview.launchToHome();
  await preview.pressButton(/^Filters/);
  await preview.pressButton('Unlock with Premium');
  await preview.pressButton('Sign in');
  await completeSignIn(preview, `r&d-${createEmail()}`);
  await preview.pressButton('Subscribe');
  await preview.phone.getByRole('checkbox', { name: 'Ramen' }).click();
  await preview.goBack();

  await preview.startWalk();
  await preview.jumpToArrival();

  await expect(preview.getText(/^Ramen$/)).toBeVisible();
});

test('a code can still be entered after going back', async ({ preview }) => {
  await preview.launchToHome();
  await preview.pressButton('Get Premium');
  await preview.pressButton('Sign in');
  const code = await preview.requestCode(createEmail());
  await preview.goBack();

  await preview.pressButton('Sign in');
  await preview.enterCode(code);

  await expect(preview.getButton('Subscribe')).toBeVisible();
});

test('the code field shows every digit at 320 px and 200 % text', async ({
  preview,
}) => {
  await preview.page.setViewportSize({ width: 320, height: 568 });
  // Without a response, the code stays in the field.
  await preview.page.route('**/auth/verify', () => {});
  await preview.launchToHome({ fontScale: 2 });
  await preview.pressButton('Get Premium');
  await preview.pressButton('Sign in');
  await preview.phone.getByLabel('Email address').fill(createEmail());
  await preview.pressButton('Send code');

  await preview.enterCode('000000');

  const overflowPx = await preview.phone
    .getByLabel('6-digit code')
    .evaluate(field => field.scrollWidth - field.clientWidth);
  expect(overflowPx).toBe(0);
});

test.describe('with a subscription', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.launchToHome();
    await preview.signIn();
    await preview.buySubscription();
  });

  test('a swipe deletes a visit from History', async ({ preview }) => {
    await preview.loadSampleVisits();
    await preview.openTab('History');
    const visitCount = preview.phone.getByText(/^\d+$/).first();
    const initialCount = Number(await visitCount.innerText());

    await preview.swipeLeft(preview.getHistoryRows().first());
    await preview
      .getButton(/^Delete /)
      .first()
      .click();

    await expect(visitCount).toHaveText(String(initialCount - 1));
  });

  test('History locks when the store ends the subscription', async ({
    preview,
  }) => {
    await preview.goBack();
    await preview.openTab('History');

    await preview.pressPanelButton('Ended');

    await expect(preview.getText('History is part of Premium')).toBeVisible();
  });

  test('Restore moves the subscription of a deleted account to a new one', async ({
    preview,
  }) => {
    await preview.pressButton('Delete account');
    await preview.phone
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Delete account' })
      .click();
    await expect(preview.getButton('Sign in')).toBeVisible();

    await preview.pressButton('Restore');
    await completeSignIn(preview);

    await expect(preview.getText("You're Premium")).toBeVisible();
  });

  test.describe(() => {
    test.use({ expectedError: /status of 409/ });

    test('Restore refuses the subscription of another account', async ({
      preview,
    }) => {
      await preview.pressButton('Sign out');

      await preview.pressButton('Restore');
      await completeSignIn(preview);

      await expect(
        preview.getText('belongs to another Lunchward account'),
      ).toBeVisible();
    });
  });

  test('an offline sign-out revokes the session on reconnect', async ({
    preview,
  }) => {
    await preview.setPanelSwitch('Offline', true);
    await preview.pressButton('Sign out');
    const response = preview.page.waitForResponse('**/auth/sign-out');

    await preview.setPanelSwitch('Offline', false);

    expect((await response).status()).toBe(204);
  });
});
