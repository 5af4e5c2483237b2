import { expect } from '@playwright/test';
import axe from 'axe-core';
import { test } from './support/fixtures';
import { testEveryState } from './tours';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The schemes differ only in color, so the other rules run once. */
const PASSES: { colorScheme: 'light' | 'dark'; ruleIds?: string[] }[] = [
  { colorScheme: 'light' },
  { colorScheme: 'dark', ruleIds: ['color-contrast', 'link-in-text-block'] },
];

/** Runs in the browser. */
async function findSeriousViolations(
  element: Element,
  runOnly?: string[],
): Promise<string[]> {
  // The status bar is the preview's drawing, whose color the app cannot set.
  const context = { include: element, exclude: '.status-bar' };
  const { violations } = await window.axe.run(context, {
    resultTypes: ['violations'],
    runOnly,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.beforeEach(({ page }) => page.addInitScript(axe.source));

testEveryState(
  'axe finds no serious violation in',
  async ({ page, phone }, stateName) => {
    for (const { colorScheme, ruleIds } of PASSES) {
      await page.emulateMedia({ colorScheme });
      // The app learns of the change in the next frame, and renders it by the one after.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });

      expect
        .soft(
          await phone.evaluate(findSeriousViolations, ruleIds),
          `${stateName}, ${colorScheme}`,
        )
        .toEqual([]);
    }
  },
);
