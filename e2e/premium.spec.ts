import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ preview }) => {
  await preview.launchToHome();
  await preview.signIn();
  await preview.buySubscription();
});

test('a subscriber draws a place of the chosen cuisine', async ({
  preview,
}) => {
  await preview.goBack();
  await preview.pressButton(/^Filters/);
  await preview.phone.getByRole('checkbox', { name: 'Ramen' }).click();
  await preview.goBack();

  await preview.startWalk();
  await preview.jumpToArrival();

  await expect(preview.getText(/^Ramen$/)).toBeVisible();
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
  await preview.goBack();
  await preview.signIn();

  await preview.pressButton('Restore');

  await expect(preview.getText("You're Premium")).toBeVisible();
});

test.describe(() => {
  test.use({ expectedError: /status of 409/ });

  test('Restore refuses the subscription of another account', async ({
    preview,
  }) => {
    await preview.pressButton('Sign out');
    await preview.goBack();
    await preview.signIn();

    await preview.pressButton('Restore');

    await expect(
      preview.getText('belongs to another Lunchward account'),
    ).toBeVisible();
  });
});
