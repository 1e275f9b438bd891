import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

const DEV_BAR_HEIGHT = 28;

function createDisplay(width, height, displaySettings) {
  return { viewport: { width, height: height + DEV_BAR_HEIGHT }, displaySettings };
}

export const DISPLAYS = {
  dark: createDisplay(390, 844, { theme: 'dark' }),
  light: createDisplay(390, 844, { theme: 'light' }),
  'extra-large': createDisplay(320, 640, { textSize: 'extraLarge' }),
};

/** Chromium logs each HTTP error status, including those that a test asks the mock server for. */
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource/;

/** Every test also fails on a console warning, a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver; displaySettings: object }>({
  displaySettings: [{}, { option: true }],
  app: async ({ page, displaySettings }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
    });

    await runTest(new AppDriver(page, displaySettings));

    expect(problems).toEqual([]);
  },
});
