import { screen } from '@testing-library/react-native';
import { createBus, createService } from '../../../fakes/ltaReplies';
import { createFavourite } from '../../../fakes/storedRecords';
import { createDevice, launchApp, setAppState } from '../../../support/appHarness';
import { openDetectAtStop, openTab, pressControl, showSigns } from '../../../support/riderActions';

async function openDetectForBus12(stopCode = '01012') {
  const device = await launchApp(
    createDevice({ favourites: [createFavourite(stopCode, { pinnedServices: ['12'] })] }),
  );
  await openDetectAtStop(stopCode);
  return device;
}

it.each([
  ['12', 'Bus 12 — your bus', 'success'],
  ['190', 'Bus 190', 'impact'],
  ['147', 'Bus 147 — does not stop here', 'error'],
])('speaks, shows and vibrates for %s as "%s"', async (sign, expectedText, expectedPattern) => {
  const { speech, haptics } = await openDetectForBus12();

  await showSigns([sign]);

  expect(speech.getTexts()).toEqual([expectedText]);
  expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
  expect(haptics.vibrate.mock.calls).toEqual([[expectedPattern]]);
});

it('speaks the rider’s bus before another in the same frame', async () => {
  const { speech } = await openDetectForBus12();

  await showSigns(['190', '12'], 2_000);

  expect(speech.getTexts()).toEqual(['Bus 12 — your bus', 'Bus 190']);
});

it('opens by naming the target and its look-alike', async () => {
  const { screenReader } = await openDetectForBus12();

  await showSigns([]);

  expect(screenReader.announcements.at(-1)).toBe(
    'Looking for bus 12 at Hotel Grand Pacific. 12 E also stops here.',
  );
});

it('also shows the look-alike, in LTA’s spelling', async () => {
  await openDetectForBus12();

  expect(screen.getByText('12e also stops here.')).toBeOnTheScreen();
});

it('says to check the direction when the target calls in both directions', async () => {
  const { screenReader } = await openDetectForBus12('01112');

  await showSigns([]);

  expect(screenReader.announcements.at(-1)).toMatch(
    /both directions\. Check the direction with the driver\.$/,
  );
});

it('looks for the services chosen with Change', async () => {
  const { speech } = await openDetectForBus12();

  await pressControl(/^Change/);
  await pressControl('Bus 190', 'checkbox');
  await pressControl('Done');
  await showSigns(['190']);

  expect(speech.getTexts()).toEqual(['Bus 190 — your bus']);
});

it('returns to the stop with Back', async () => {
  await openDetectForBus12();

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Hotel Grand Pacific' })).toBeOnTheScreen();
});

it('does not carry the stop over to a visit from the tab bar', async () => {
  const { speech } = await openDetectForBus12();

  await openTab('Settings');
  await openTab('Detect');
  await showSigns(['147']);

  expect(speech.getTexts()).toEqual(['Bus 147']);
});

it.each([
  [5, 'Bus 147 — does not stop here'],
  [20, 'Bus 147'],
])('after %d minutes in the background, announces "%s"', async (minutes, expectedText) => {
  const { speech } = await openDetectForBus12();
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await setAppState('active');

  await showSigns(['147']);

  expect(speech.getTexts()).toEqual([expectedText]);
});

it('repeats the caution when a target that calls in both directions arrives', async () => {
  const { speech } = await openDetectForBus12('01112');

  await showSigns(['12']);

  expect(speech.getTexts()).toEqual(['Bus 12 — your bus. Check the direction']);
});

it('never flags a pinned service that the downloaded routes lack', async () => {
  const { speech } = await openDetectForBus12('01013');

  await showSigns(['12']);

  expect(speech.getTexts()).toEqual(['Bus 12 — your bus']);
});

it('flags no bus at a stop whose routes are not downloaded', async () => {
  const device = createDevice({ favourites: [createFavourite('00001', { label: 'New' })] });
  device.lta.servicesByStopCode['00001'] = [createService('7', createBus(2))];
  await launchApp(device);
  await openTab('Favourites');
  await pressControl(/^New\./);
  await pressControl('Detect this bus');

  await showSigns(['147']);

  expect(device.speech.getTexts()).toEqual(['Bus 147']);
});
