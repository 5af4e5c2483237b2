import { LANGUAGES } from '../src/domain/language';
import { test } from './support/fixtures';
import { testEveryState } from './tours';

const SMALL_PHONE_CSS = `
  .phone { width: 342px; height: 590px; --inset-top: 20px; --inset-bottom: 0px; }
  .phone, .phone-screen { border-radius: 0; }
  .camera-cutout, .home-bar { visibility: hidden; height: 0; }
  .status-bar { font-size: 12px; }`;

const phoneSizes = { '390x844': ' ', '320x568': SMALL_PHONE_CSS };

const variants = [
  { name: 'large-text', colorScheme: 'light', textSize: '200%' },
  { name: 'dark', colorScheme: 'dark', textSize: '100%' },
  { name: 'light', colorScheme: 'light', textSize: '100%' },
] as const;

/** Time for the app to lay out again, which it does not signal. */
const LAYOUT_DELAY_MS = 200;

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ language });

    testEveryState('captures', async ({ page, panel, phone }, stateName) => {
      for (const [phoneSize, css] of Object.entries(phoneSizes)) {
        const style = await page.addStyleTag({ content: css });
        for (const { name, colorScheme, textSize } of variants) {
          await page.emulateMedia({ colorScheme });
          await panel.getByText(textSize).click();
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await phone.screenshot({
            path: `screenshots/${language}/${phoneSize}-${name}/${stateName}.png`,
          });
        }
        await style.evaluate(element =>
          element.parentNode?.removeChild(element),
        );
      }
    });
  });
}
