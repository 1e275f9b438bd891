import type { ScreenStates } from './screenState';
import { stallDownload } from './sync';

async function openSettings(app, conditions = {}) {
  await app.launch();
  await app.setConditions(conditions);
  await app.openTab('Settings');
}

export const settingsStates: ScreenStates = {
  settings: (app) => openSettings(app),
  'settings-refreshing': async (app) => {
    await stallDownload(app);
    await openSettings(app);
    await app.press('Refresh now');
    await app.expectText(/^5\d%/);
  },
  'settings-refresh-failed': async (app) => {
    await openSettings(app, { network: 'offline' });
    await app.press('Refresh now');
    await app.expectText('Could not refresh');
  },
  'settings-delete': async (app) => {
    await openSettings(app);
    await app.press('Delete all my data');
  },
  about: async (app) => {
    await openSettings(app);
    await app.press('About Mynah');
  },
};
