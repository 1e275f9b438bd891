import { screen, within } from '@testing-library/react-native';
import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { PALETTES } from '../../../../src/shared/config/theme';
import {
  advanceTime,
  createDevice,
  launchApp,
  restartApp,
  setOnline,
} from '../../../support/appHarness';
import {
  getButton,
  openTab,
  planTrip,
  pressControl,
  submitQuery,
} from '../../../support/riderActions';

async function openSettings(settings = {}) {
  const device = await launchApp(createDevice({ settings }));
  await openTab('Settings');
  return device;
}

function getTitle() {
  return within(screen.getByRole('heading', { name: 'Settings' })).getByText('Settings');
}

async function deleteAllData() {
  await pressControl('Delete all my data');
  await pressControl('Delete everything');
}

it.each([
  ['Text size: Extra large', { fontSize: 48 }],
  ['High contrast theme: Light', { color: PALETTES.light.text }],
])('applies "%s" at once', async (name, expectedStyle) => {
  await openSettings();

  await pressControl(name, 'radio');

  expect(getTitle()).toHaveStyle(expectedStyle);
});

it.each([
  ['Text size: Large', 'radio'],
  ['Speak arrivals automatically', 'switch'],
])('keeps "%s" after a restart', async (name, role) => {
  const device = await openSettings();
  await pressControl(name, role);

  await restartApp(device);
  await openTab('Settings');

  expect(screen.getByRole(role, { name })).toBeChecked();
});

it('applies a setting that cannot be stored, and says so', async () => {
  const { keyValueStorage, screenReader } = await openSettings();
  keyValueStorage.isFull = true;

  await pressControl('Text size: Large', 'radio');

  expect(getTitle()).toHaveStyle({ fontSize: 40 });
  expect(screenReader.announcements.at(-1)).toMatch(/^That change was not saved/);
});

describe('speech rate', () => {
  it('speaks a sample at the new rate', async () => {
    const { speech } = await openSettings();

    await pressControl('Faster speech');

    expect(speech.utterances).toMatchObject([
      { text: expect.stringMatching(/^Speech rate 1\.1\./), rate: 1.1 },
    ]);
  });

  it.each([
    [0.5, 'Slower speech'],
    [2, 'Faster speech'],
  ])('of %d disables "%s"', async (speechRate, name) => {
    await openSettings({ speechRate });

    expect(getButton(name)).toBeDisabled();
  });
});

describe('"Refresh now"', () => {
  it('shows progress, then announces the new data', async () => {
    const { lta, screenReader } = await openSettings();
    Object.assign(lta, { snapshot: generateSnapshot(), delayMs: 50 });

    await pressControl('Refresh now');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(4_000);
    expect(screenReader.announcements.at(-1)).toMatch(
      /^5,\d{3} bus stops\. Updated \d+ Jan 2027\.$/,
    );
  });

  it('keeps the old data when it fails', async () => {
    const device = await openSettings();
    await setOnline(device, false);

    await pressControl('Refresh now');

    expect(screen.getByText('7 bus stops')).toBeOnTheScreen();
    expect(device.screenReader.announcements.at(-1)).toBe(
      'Your phone is offline. Your stop data still works.',
    );
  });
});

describe('"Delete all my data"', () => {
  it('keeps the stop data', async () => {
    const device = await openSettings();

    await deleteAllData();
    await restartApp(device);

    expect(getButton(/^Hotel Grand Pacific/)).toBeOnTheScreen();
  });

  it('clears the trip that Plan was showing', async () => {
    await launchApp();
    await planTrip('01012', '77009');
    await openTab('Settings');

    await deleteAllData();
    await openTab('Plan');

    expect(getButton('Choose destination')).toBeOnTheScreen();
  });

  it('is confirmed', async () => {
    await openSettings();

    await deleteAllData();

    expect(screen.getByText(/^Your favourites and trips are deleted/)).toBeOnTheScreen();
  });

  it('removes cached arrivals', async () => {
    const device = await launchApp();
    await submitQuery('01012');
    await openTab('Settings');
    await setOnline(device, false);

    await deleteAllData();
    await openTab('Nearby');
    await submitQuery('01012');

    expect(screen.getByText('Offline — arrivals unavailable')).toBeOnTheScreen();
  });
});

it.each([/^Version 1\.2\.3$/, /Singapore Open Data Licence/, /SIL Open Font License/])(
  'shows %s in About',
  async (expectedText) => {
    await openSettings();

    await pressControl('About Mynah');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
