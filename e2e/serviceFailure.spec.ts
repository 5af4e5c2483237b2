import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.use({ expectedError: /status of 502/ });

test('a retry succeeds after a service failure', async ({ preview }) => {
  await preview.launchToHome();
  await preview.setServiceFailure('Error');
  await preview.pressButton('Decide lunch');
  await expect(preview.getText("Couldn't reach place data")).toBeVisible();

  await preview.setServiceFailure('None');
  await preview.pressButton('Try again');

  await expect(preview.getButton('Give up')).toBeVisible();
});
