import { expect, type Locator } from '@playwright/test';
import { test } from './support/fixtures';
import { patchPlaces } from './tours/patchResponse';

const TAP_INTERVAL_MS = 120;

/** The second tap hits whatever is at the same position by then. */
async function doubleTap(
  control: Locator,
  position?: { x: number; y: number },
) {
  await control.hover({ position });
  const { clock, mouse } = control.page();
  // The page's clock sets the interval, however busy the machine is.
  await clock.pauseAt(Date.now() + 5000);
  await mouse.down();
  await mouse.up();
  await clock.runFor(TAP_INTERVAL_MS);
  await mouse.down();
  await mouse.up();
  await clock.resume();
}

test('a double tap on "Start draw" starts a walk', async ({
  page,
  preview,
}) => {
  await page.clock.install();
  await preview.launchToHome({ hasPoorAccuracy: true });
  await preview.openTab('Navigate');

  // "Cancel" appears at this position.
  await doubleTap(preview.getButton('Start draw'), { x: 260, y: 30 });
  await preview.setPanelSwitch('Poor accuracy', false);

  await expect(preview.getButton('Give up')).toBeVisible();
});

test.describe('on Reveal', () => {
  test.beforeEach(async ({ page, preview }) => {
    await page.clock.install();
    await patchPlaces(page, places =>
      places.filter(place => place.photoRefs.length > 0),
    );
    await preview.launchToHome();
    await preview.startWalk();
    await preview.jumpToArrival();
  });

  test('a double tap on "Done" only returns to Home', async ({ preview }) => {
    await doubleTap(preview.getButton('Done'));

    await expect(preview.getText('How was lunch?')).toBeVisible();
  });

  test('a tap 3 px below "Done" does nothing', async ({ page, preview }) => {
    const doneButton = preview.getButton('Done');
    await doneButton.hover();
    const { x, y, height } = (await doneButton.boundingBox())!;

    await page.mouse.click(x + 10, y + height + 3);

    await doneButton.click();
    await expect(preview.getText('How was lunch?')).toBeVisible();
  });

  test('a double tap zooms the photo in the viewer', async ({ preview }) => {
    await preview.pressButton(/^Photo 1 of/);
    const photo = preview.phone.getByRole('img', { name: /^Photo 1 of/ });
    const { width } = (await photo.boundingBox())!;

    await photo.dblclick({ force: true, delay: 30 });

    await expect
      .poll(async () => (await photo.boundingBox())!.width)
      .toBeGreaterThan(2 * width);
  });
});

test('a toast leaves the tab bar uncovered', async ({ preview }) => {
  await preview.launchToHome();
  await preview.openTab('Settings');
  await preview.getText('Clear visit data').click();
  await preview.pressButton('Clear');
  const toast = preview.getText('Visit data cleared.');
  await toast.hover();

  const toastBox = (await toast.boundingBox())!;
  const tabBox = (await preview.phone.getByRole('tab').first().boundingBox())!;

  expect(tabBox.y + tabBox.height).toBeLessThanOrEqual(toastBox.y + 1);
});
