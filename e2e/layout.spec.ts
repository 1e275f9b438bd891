import { expect } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { DISPLAYS, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutAudit';

// The theme does not affect layout, so one theme is enough.
for (const displayName of ['dark', 'extra-large']) {
  test.describe(`${displayName}: targets are 48 pt and text fits in`, () => {
    test.use(DISPLAYS[displayName]);

    for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        await openState(app);

        expect(await page.evaluate(findLayoutProblems)).toEqual([]);
      });
    }
  });
}
