import { defineConfig } from '@playwright/test';
import which from 'which';

const APP_URL = 'http://localhost:8081';
const environment: Record<string, string | undefined> = process.env;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: environment.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    env: { BROWSER: 'none' },
    // Waiting for the bundle keeps the first build out of the tests' time.
    url: `${APP_URL}/index.tsx.bundle?platform=web`,
    timeout: 300_000,
    reuseExistingServer: !environment.CI,
  },
});
