import { screen } from '@testing-library/react-native';
import { createDevice, launchApp } from '../support/appHarness';
import { openTab, pressControl } from '../support/riderActions';

it.each(['Nearby', 'Favourites', 'Detect', 'Plan', 'Settings'])(
  'moves focus to the title of %s',
  async (tabName) => {
    const { screenReader } = await launchApp();

    await openTab(tabName);

    expect(screenReader.focusedLabels.at(-1)).toBe(tabName);
  },
);

describe('after a rendering error', () => {
  async function crashApp() {
    jest.spyOn(console, 'error').mockImplementation();
    const device = createDevice();
    device.map.View = () => {
      throw new Error('Rendering failed');
    };
    await launchApp(device);
    await pressControl('Map of bus stops');
    return device;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('tells the rider that it is not looking for buses', async () => {
    const { screenReader } = await crashApp();

    expect(screenReader.announcements.at(-1)).toMatch(/is not looking for buses/);
  });

  it('restarts on request', async () => {
    await crashApp();

    await pressControl('Restart Mynah');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });
});
