import { screen } from '@testing-library/react-native';
import { createFavourite } from '../../../fakes/storedRecords';
import { advanceTime, createDevice, launchApp } from '../../../support/appHarness';
import { openDetectAtStop, openTab, pressControl, showSigns } from '../../../support/riderActions';

async function openDetect(settings = {}) {
  const device = await launchApp(createDevice({ settings }));
  await openTab('Detect');
  return device;
}

async function waitForBus12(stopCode = '01012') {
  const device = await launchApp(
    createDevice({ favourites: [createFavourite(stopCode, { pinnedServices: ['12'] })] }),
  );
  await openDetectAtStop(stopCode);
  return device;
}

describe('a detection', () => {
  it('is spoken at the rider’s rate, and not by the screen reader', async () => {
    const { speech, screenReader } = await openDetect({ speechRate: 1.4 });

    await showSigns(['7']);

    expect(speech.utterances).toMatchObject([{ text: 'Bus 7', rate: 1.4 }]);
    expect(screenReader.announcements).not.toContain('Bus 7');
  });

  it('is spoken again after the repeat gap', async () => {
    const { speech } = await openDetect();

    await showSigns(['7'], 10_000);

    expect(speech.getTexts()).toEqual(['Bus 7', 'Bus 7']);
  });

  it('is not repeated early when the system clock jumps forward', async () => {
    const { speech } = await openDetect();
    await showSigns(['7']);

    jest.setSystemTime(Date.now() + 3_600_000);
    await showSigns(['7'], 2_000);

    expect(speech.getTexts()).toEqual(['Bus 7']);
  });

  it('interrupts its own fragment with a correction', async () => {
    const { speech } = await openDetect();
    speech.durationMs = 3_000;

    await showSigns(['47']);
    await showSigns(['147']);

    expect(speech.utterances).toMatchObject([
      { text: 'Bus 47', isStopped: true },
      { text: 'Correction, bus 147' },
    ]);
  });

  it('starts no repeat gap when it is dropped for waiting too long', async () => {
    const { speech } = await openDetect();
    speech.durationMs = 4_000;

    await showSigns(['7', '190'], 5_500);

    expect(speech.getTexts()).toEqual(['Bus 7', 'Bus 190']);
  });

  it('takes no vote from a frame before a pause', async () => {
    const { speech } = await openDetect();

    await showSigns(['7'], 333);
    await pressControl('Pause');
    await pressControl('Resume');
    await showSigns(['7'], 333);

    expect(speech.getTexts()).toEqual([]);
  });

  it('does not vibrate when haptics are off', async () => {
    const { haptics } = await openDetect({ haptics: false });

    await showSigns(['7']);

    expect(haptics.vibrate).not.toHaveBeenCalled();
  });
});

describe('the last result', () => {
  it('shows its age after 8 s', async () => {
    await openDetect();
    await showSigns(['7']);
    expect(screen.queryByText(/ago$/)).toBeNull();

    await showSigns([], 9_500);

    expect(screen.getByText('9 seconds ago')).toBeOnTheScreen();
  });

  it('is repeated with its digits and age', async () => {
    const { speech } = await openDetect();
    await showSigns(['13']);
    await pressControl('Pause');
    await advanceTime(19_000);

    await pressControl('Repeat the last bus');

    expect(speech.getTexts().at(-1)).toBe('Bus 13, one three, 20 seconds ago');
  });
});

describe('with a stop', () => {
  it.each([
    ['12', 'Bus 12 — your bus', 'success'],
    ['190', 'Bus 190', 'impact'],
    ['147', 'Bus 147 — does not stop here', 'error'],
  ])('speaks, shows and vibrates for %s as "%s"', async (sign, expectedText, expectedPattern) => {
    const { speech, haptics } = await waitForBus12();

    await showSigns([sign]);

    expect(speech.getTexts()).toEqual([expectedText]);
    expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
    expect(haptics.vibrate.mock.calls).toEqual([[expectedPattern]]);
  });

  it('speaks the rider’s bus before another in the same frame', async () => {
    const { speech } = await waitForBus12();

    await showSigns(['190', '12'], 2_000);

    expect(speech.getTexts()).toEqual(['Bus 12 — your bus', 'Bus 190']);
  });

  it('opens by naming the target and its look-alike', async () => {
    const { screenReader } = await waitForBus12();

    await showSigns([]);

    expect(screenReader.announcements.at(-1)).toBe(
      'Looking for bus 12 at Hotel Grand Pacific. 12 E also stops here.',
    );
  });

  it('says to check the direction when the target calls in both directions', async () => {
    const { screenReader } = await waitForBus12('01112');

    await showSigns([]);

    expect(screenReader.announcements.at(-1)).toMatch(
      /both directions\. Check the direction with the driver\.$/,
    );
  });

  it('looks for the services chosen with Change', async () => {
    const { speech } = await waitForBus12();

    await pressControl(/^Change/);
    await pressControl('Bus 190', 'checkbox');
    await pressControl('Done');
    await showSigns(['190']);

    expect(speech.getTexts()).toEqual(['Bus 190 — your bus']);
  });

  it('returns to the stop with Back', async () => {
    await waitForBus12();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Hotel Grand Pacific' })).toBeOnTheScreen();
  });

  it('does not carry the stop over to a visit from the tab bar', async () => {
    const { speech } = await waitForBus12();

    await openTab('Settings');
    await openTab('Detect');
    await showSigns(['147']);

    expect(speech.getTexts()).toEqual(['Bus 147']);
  });
});
