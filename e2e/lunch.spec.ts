import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { patchPlaces } from './tours/patchResponse';

test('a first-time visitor on a phone gets from launch to Reveal', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/');

  await preview.pressButton('Allow location');
  await preview.pressButton('Allow While Using App');
  await preview.pressButton('Decide lunch');

  await expect(preview.getText('You made it')).toBeVisible({ timeout: 90_000 });
});

test('the page holds no name of the place before arrival', async ({
  page,
  preview,
}) => {
  await preview.launchToHome();
  await preview.startWalk();
  const pageText = await page.locator('body').textContent();
  const accessibilityTree = await preview.phone.ariaSnapshot();

  await preview.jumpToArrival();

  const name = await preview.phone.getByRole('heading').innerText();
  expect(`${pageText} ${accessibilityTree}`).not.toContain(name);
});

test('Reveal shows a place that the server returned', async ({
  page,
  preview,
}) => {
  await preview.launchToHome();
  const names: string[] = [];
  await patchPlaces(page, places => {
    names.push(...places.map(place => place.name));
    return places;
  });
  await preview.startWalk();

  await preview.jumpToArrival();

  const name = await preview.phone.getByRole('heading').innerText();
  expect(names).toContain(name);
});

test('a reload resumes the walk', async ({ page, preview }) => {
  await preview.launchToHome();
  await preview.startWalk();
  const distance = await preview.getText(/^[\d,]+$/).innerText();

  await page.reload();

  await expect(preview.getText(/^[\d,]+$/)).toHaveText(distance);
});

test('leaving the route fetches a new one', async ({ page, preview }) => {
  await preview.launchToHome();
  await preview.startWalk();
  const reroute = page.waitForResponse('**/route?*', { timeout: 30_000 });

  await preview.pressPanelButton('Go off route');

  expect((await reroute).status()).toBe(200);
});

test('giving up returns Navigate to its idle state', async ({ preview }) => {
  await preview.launchToHome();
  await preview.startWalk();

  await preview.pressButton('Give up');
  await preview.phone
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Give up' })
    .click();

  await expect(preview.getButton('Start draw')).toBeVisible();
});
