import { fireEvent, screen } from '@testing-library/react-native';
import { createFavourite } from '../../../fakes/storedRecords';
import { advanceTime, createDevice, launchApp, setOnline } from '../../../support/appHarness';
import {
  getButton,
  getLabels,
  openTab,
  pressControl,
  saveName,
  submitQuery,
} from '../../../support/riderActions';

const HOME = createFavourite('01012', { label: 'Home', pinnedServices: ['12'] });
const CHURCH = createFavourite('01013');

async function openFavourites(favourites = [HOME, CHURCH]) {
  const device = await launchApp(createDevice({ favourites }));
  await openTab('Favourites');
  return device;
}

async function editFavourites() {
  const device = await openFavourites();
  await pressControl('Edit favourites');
  return device;
}

describe('a card', () => {
  it('gives the next arrival of each pinned service', async () => {
    await openFavourites([HOME]);

    expect(getLabels(/^Bus /)).toEqual(['Bus 12, arriving in 7 minutes.']);
  });

  it('gives the soonest services, in natural order, when none is pinned', async () => {
    await openFavourites([createFavourite('01012')]);

    expect(getLabels(/^Bus /).map((label) => label.split(',')[0])).toEqual([
      'Bus 2',
      'Bus 12',
      'Bus 190',
    ]);
  });

  it('stays, marked, when its stop is withdrawn', async () => {
    await openFavourites([createFavourite('00001', { label: 'Old flat' })]);

    expect(screen.getByText('This stop is no longer in use')).toBeOnTheScreen();
  });

  it('shares its cache with Stop Detail', async () => {
    const { lta } = await openFavourites([HOME]);

    await pressControl(/^Home\./);

    expect(lta.requests).toHaveLength(1);
  });

  it('is marked offline until the network returns', async () => {
    const device = await openFavourites([HOME]);

    await setOnline(device, false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await setOnline(device, true);
    expect(screen.queryByText('Offline')).toBeNull();
  });
});

describe('50 favourites', () => {
  const favourites = Array.from({ length: 50 }, (_, index) =>
    createFavourite(String(20_000 + index)),
  );

  it('send one request at a time', async () => {
    const { lta } = await launchApp(createDevice({ favourites }));
    lta.delayMs = 2_000;

    await openTab('Favourites');
    await advanceTime(4_000);

    expect(lta.requests).toHaveLength(3);
  });

  it('send requests only for mounted cards', async () => {
    const { lta } = await openFavourites(favourites);

    expect(lta.requests).toHaveLength(getLabels(/^Stop 2/).length);
    expect(lta.requests.length).toBeLessThan(25);
  });
});

describe('adding a stop', () => {
  it('appends it and moves focus to it', async () => {
    const { screenReader } = await openFavourites();
    await pressControl('Add a stop');

    await submitQuery('01112');

    expect(screenReader.focusedLabels.at(-1)).toMatch(/^Opposite Bugis Station/);
  });

  it('that is already saved moves focus to its entry', async () => {
    const { screenReader } = await openFavourites();
    await pressControl('Add a stop');

    await submitQuery('01012');

    expect(screen.getByText('2 saved stops')).toBeOnTheScreen();
    expect(screenReader.focusedLabels.at(-1)).toMatch(/^Home\./);
    expect(screenReader.announcements).toContain('That stop is already in your favourites.');
  });
});

describe('editing', () => {
  it('announces a move, and focus follows the item', async () => {
    const { screenReader } = await editFavourites();

    await pressControl('Move Home down');

    expect(screenReader.announcements.at(-1)).toBe('Home, now 2 of 2');
    expect(screenReader.focusedLabels.at(-1)).toMatch(/^Home\./);
  });

  it('announces a deletion, and focus moves to the next item', async () => {
    const { screenReader } = await editFavourites();

    await pressControl('Delete Home');
    await pressControl('Delete');

    expect(screenReader.announcements.at(-1)).toBe('Home deleted');
    expect(screenReader.focusedLabels.at(-1)).toMatch(/^Saint Joseph's Church/);
  });

  it.each(['阿嬷家 🏠', '{{position}} $t(common.back)', '<b>Dr Tan</b>'])(
    'keeps the label %s as text',
    async (label) => {
      const { screenReader } = await editFavourites();
      await pressControl('Rename Home');
      await saveName(label);

      await pressControl(`Move ${label} down`);

      expect(screenReader.announcements.at(-1)).toBe(`${label}, now 2 of 2`);
    },
  );

  it('does not take a double tap on Delete for a confirmation', async () => {
    await editFavourites();

    fireEvent.press(getButton('Delete Home'));
    await pressControl('Delete');

    expect(screen.getByText('Delete Home?')).toBeOnTheScreen();
  });

  it('announces why a label is invalid', async () => {
    const { screenReader } = await editFavourites();
    await pressControl('Rename Home');

    await saveName('   ');

    expect(screenReader.announcements.at(-1)).toBe('Enter a name.');
  });

  it('keeps the typed label when it cannot be stored', async () => {
    const { keyValueStorage } = await editFavourites();
    await pressControl('Rename Home');
    keyValueStorage.isFull = true;

    await saveName('Flat');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat');
  });

  it('moves focus into a dialog, and back to its button', async () => {
    const { screenReader } = await editFavourites();

    await pressControl('Rename Home');
    await pressControl('Cancel');

    expect(screenReader.focusedLabels.slice(-2)).toEqual(['Rename favourite', 'Rename Home']);
  });
});

it('recovers with Retry when the list could not be read', async () => {
  const device = createDevice({ favourites: [HOME] });
  device.keyValueStorage.unreadableKeys.add('mynah.favourites');
  await launchApp(device);
  await openTab('Favourites');
  device.keyValueStorage.unreadableKeys.clear();

  await pressControl('Retry');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
