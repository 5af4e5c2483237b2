import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { testEveryState } from './tours';

testEveryState(
  'axe finds no serious violation in',
  async ({ page }, stateName) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .include('[data-testid="phone"]')
        // Without iframes, these only save a second page and the details of passed checks.
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect
        .soft(seriousViolations, `${stateName}, ${colorScheme}`)
        .toEqual([]);
    }
  },
);
