import { screen } from '@testing-library/react-native';
import { advanceTime, createDevice, launchApp } from '../../../support/appHarness';
import { openTab, pressControl, showSigns } from '../../../support/riderActions';

async function openDetect(settings = {}) {
  const device = await launchApp(createDevice({ settings }));
  await openTab('Detect');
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
