import type { ScreenStates } from './screenState';

async function openDetect(app, conditions, expectedText) {
  await app.launch();
  await app.setConditions(conditions);
  await app.openTab('Detect');
  await app.expectText(expectedText);
}

export async function playSceneAtStop(app, scene, expectedLabel) {
  await app.launch();
  await app.setConditions({ cameraPermission: 'granted', scene });
  await app.useDevControls(() => app.press('Open Detect at Hotel Grand Pacific'));
  await app.expectLabel(expectedLabel);
}

export const detectionStates: ScreenStates = {
  'detect-not-asked': (app) => openDetect(app, {}, 'Allow camera'),
  'detect-denied': (app) => openDetect(app, { cameraPermission: 'denied' }, 'Camera is off'),
  'detect-no-camera': (app) => openDetect(app, { camera: 'missing' }, 'No camera found'),
  'detect-starting': (app) =>
    openDetect(app, { cameraPermission: 'granted', camera: 'frozen' }, 'Starting camera'),
  'detect-error': (app) =>
    openDetect(app, { cameraPermission: 'granted', camera: 'error' }, 'Camera stopped'),
  'detect-scanning': (app) => playSceneAtStop(app, 'stopPole', /^Scanning/),
  'detect-your-bus': (app) => playSceneAtStop(app, 'yourBus', 'Bus 12 — your bus'),
  'detect-wrong-bus': (app) => playSceneAtStop(app, 'wrongBus', 'does not stop here'),
  'detect-other-bus': (app) => playSceneAtStop(app, 'typedSign', 'Bus 61 M'),
  'detect-widest-number': async (app) => {
    await openDetect(app, { cameraPermission: 'granted' }, 'Looking for any bus');
    await app.useDevControls(() =>
      app.page.getByRole('textbox', { name: 'Typed sign' }).fill('225W'),
    );
    await app.expectLabel('Bus 225 W');
  },
  'detect-paused-with-old-result': async (app) => {
    await playSceneAtStop(app, 'wrongBus', 'does not stop here');
    await app.press('Pause');
    await app.expectText('seconds ago');
  },
  'detect-change-targets': async (app) => {
    await app.launch();
    await app.submitStopCode('03129');
    await app.press('Detect this bus');
    await app.press('Allow camera');
    await app.press('Change which bus to look for');
  },
};
