import { expect } from '@playwright/test';
import { test } from './support/fixtures';

/** Runs in the browser. Counts the positions that `element` takes during 10 frames. */
async function countPositions(element: Element): Promise<number> {
  const positions = new Set<number>();
  for (let frame = 0; frame < 10; frame += 1) {
    await new Promise(requestAnimationFrame);
    positions.add(element.getBoundingClientRect().x);
  }
  return positions.size;
}

const cases = [
  {
    title: 'orbit during a draw',
    reducedMotion: 'no-preference',
    isMoving: true,
  },
  {
    title: 'stand still with Reduce Motion',
    reducedMotion: 'reduce',
    isMoving: false,
  },
] as const;

for (const { title, reducedMotion, isMoving } of cases) {
  test(`the food bubbles ${title}`, async ({ page, preview }) => {
    await page.emulateMedia({ reducedMotion });
    await preview.launchToHome({ hasPoorAccuracy: true });

    await preview.pressButton('Decide lunch');

    const bubble = preview.phone.locator('img').first();
    expect((await bubble.evaluate(countPositions)) > 1).toBe(isMoving);
  });
}
