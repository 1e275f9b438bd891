import type { ScreenStates } from './screenState';

const FRESH_INSTALL = { hasStopData: false, settings: { hasCompletedFirstLaunch: false } };

/** Leaves one page unanswered, which holds the download half way. */
export async function stallDownload(app) {
  await app.page.route(/BusRoutes.*skip=11000/, () => undefined);
}

async function launchDownloading(app) {
  await stallDownload(app);
  await app.launch(FRESH_INSTALL);
  await app.expectText(/^5\d%/);
}

async function launchWithUnreachableServer(app) {
  await app.page.route(/BusStops/, (route) => route.abort());
  await app.launch(FRESH_INSTALL);
  await app.expectText('Stop data not downloaded');
}

export const syncStates: ScreenStates = {
  'welcome-downloading': launchDownloading,
  'welcome-failed': launchWithUnreachableServer,
  'welcome-ready': async (app) => {
    await app.launch({ ...FRESH_INSTALL, hasStopData: true });
    await app.expectText('bus stops ready');
  },
  'nearby-downloading': async (app) => {
    await launchDownloading(app);
    await app.press('Continue');
    await app.expectText('Getting every bus stop');
  },
  'nearby-not-downloaded': async (app) => {
    await launchWithUnreachableServer(app);
    await app.press('Continue');
    await app.expectText('Find your stop');
  },
  'plan-not-downloaded': async (app) => {
    await launchWithUnreachableServer(app);
    await app.press('Continue');
    await app.openTab('Plan');
    await app.expectText('Current location');
  },
};
