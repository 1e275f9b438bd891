import { SCREEN_STATES } from './states';
import { DISPLAYS, test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
/** Metro shows its indicator whenever a file in the repository changes, a screenshot included. */
const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important; }';
/** Lets lists finish their layout and buttons leave their pressed state. */
const RENDER_DELAY_MS = 600;

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test.use({ ...display, deviceScaleFactor: 2 });

    for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        async function writeScreenshot(fileName) {
          await page.waitForTimeout(RENDER_DELAY_MS);
          await page.getByTestId('app').screenshot({
            path: `${OUTPUT_DIRECTORY}/${displayName}/${fileName}.png`,
            style: HIDE_REFRESH_INDICATOR,
          });
        }

        await openState(app);
        await writeScreenshot(stateName);

        // Most of a screen needs scrolling at this size.
        if (displayName === 'extra-large') {
          await page.mouse.move(160, 300);
          await page.mouse.wheel(0, 480);
          await writeScreenshot(`${stateName}-scrolled`);
        }
      });
    }
  });
}
