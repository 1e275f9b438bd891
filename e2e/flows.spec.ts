import { expect } from '@playwright/test';
import { playSceneAtStop } from './states/detection';
import { openPlan } from './states/planner';
import { test } from './support/fixtures';

test('first launch downloads the stops, which are still there after a restart offline', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.expectText(/^5,\d{3} bus stops ready/);
  await app.press('Continue');

  await page.route(/ltaodataservice/, (route) => route.abort());
  await page.reload();

  await app.expectText('Hotel Grand Pacific');
});

test('a rider saves a stop, pins a bus and hears it arrive', async ({ app }) => {
  await app.launch();
  await app.setConditions({ scene: 'yourBus' });

  await app.press(/^Hotel Grand Pacific/);
  await app.press('Save to favourites');
  await app.press('Pin bus 12');
  await app.press('Detect this bus');
  await app.press('Allow camera');

  await app.expectSpoken('Speech: Bus 12 — your bus');
});

test('a planned bus leg leads to Detect looking for that bus', async ({ app }) => {
  await openPlan(app);
  await app.pickPlace('To', '01211', /^Opposite Block 461/);

  await app.press(/^Take bus/);
  await app.press('Detect this bus');
  await app.press('Allow camera');

  await app.expectText(/^Looking for bus \w+$/);
});

test('arrivals recover from a server failure', async ({ app }) => {
  await app.launch();
  await app.setConditions({ ltaFault: 'failure' });
  await app.submitStopCode('01012');
  await app.expectText('LTA is not answering');

  await app.setConditions({ ltaFault: 'none' });
  await app.press('Retry');

  await app.expectText('Updated just now');
});

test('two buses are both announced, the rider’s first', async ({ app }) => {
  await playSceneAtStop(app, 'twoBuses', 'Bus 7');

  // The log is newest first.
  await app.expectSpoken(/Speech: Bus 7.*Speech: Bus 12 — your bus/);
});

test('a flickering sign is corrected', async ({ app }) => {
  await playSceneAtStop(app, 'flickeringSign', 'Bus 175');

  await app.expectSpoken('Correction, bus 175');
});

test('the stop’s pole is not announced', async ({ app, page }) => {
  await playSceneAtStop(app, 'stopPole', /^Scanning/);

  await page.waitForTimeout(3_000);
  await app.press('Dev controls');

  await expect(page.getByRole('log')).not.toContainText('Speech:');
});
