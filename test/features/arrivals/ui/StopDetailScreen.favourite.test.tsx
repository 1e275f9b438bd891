import { screen } from '@testing-library/react-native';
import { createBus, createService } from '../../../fakes/ltaReplies';
import { createFavourite } from '../../../fakes/storedRecords';
import { advanceTime, createDevice, launchApp } from '../../../support/appHarness';
import { getButton, getLabels, pressControl, submitQuery } from '../../../support/riderActions';

const PINNED_190 = [createFavourite('01012', { pinnedServices: ['190'] })];

async function openStop(records) {
  const device = await launchApp(createDevice(records));
  device.screenReader.isOn = false;
  await submitQuery('01012');
  return device;
}

function getRowOrder() {
  return getLabels(/^Bus /).map((label) => label.split(',')[0]);
}

describe('pinned services', () => {
  it('come first when the screen opens', async () => {
    await openStop({ favourites: PINNED_190 });

    expect(getRowOrder()).toEqual(['Bus 190', 'Bus 2', 'Bus 12', 'Bus 12 E']);
  });

  it('do not move while the screen is open', async () => {
    await openStop({ favourites: PINNED_190 });
    const initialOrder = getRowOrder();

    await pressControl('Pin bus 12');
    await pressControl('Unpin bus 190');

    expect(getRowOrder()).toEqual(initialOrder);
  });
});

describe('the favourite toggle', () => {
  it('asks before removing a favourite that has pins', async () => {
    await openStop({ favourites: PINNED_190 });

    await pressControl(/Remove from favourites/);
    await pressControl('Cancel');

    expect(getButton('Unpin bus 190')).toBeOnTheScreen();
  });

  it('names the limit at 50 favourites', async () => {
    await openStop({
      favourites: Array.from({ length: 50 }, (_, index) => createFavourite(String(20_000 + index))),
    });

    await pressControl('Save to favourites');

    expect(screen.getByText(/^You have 50 favourites/)).toBeOnTheScreen();
  });

  it('withdraws the failure message once a write succeeds', async () => {
    const { keyValueStorage } = await openStop({});
    keyValueStorage.isFull = true;
    await pressControl('Save to favourites');
    keyValueStorage.isFull = false;

    await pressControl('Save to favourites');

    expect(screen.queryByText(/^That change was not saved/)).toBeNull();
  });

  it('reports a failed write and stays off', async () => {
    const { keyValueStorage } = await openStop({});
    keyValueStorage.isFull = true;

    await pressControl('Save to favourites');

    expect(screen.getByText(/^That change was not saved/)).toBeOnTheScreen();
    expect(getButton('Save to favourites')).toBeOnTheScreen();
  });
});

describe('speaking arrivals automatically', () => {
  const settings = { autoSpeakArrivals: true };

  it('is off by default', async () => {
    const { speech } = await openStop({});

    expect(speech.getTexts()).toEqual([]);
  });

  it('speaks the pinned services', async () => {
    const { speech } = await openStop({ settings, favourites: PINNED_190 });

    expect(speech.getTexts()).toEqual(['Bus 190, arriving in 3 minutes, wheelchair accessible.']);
  });

  it('speaks the soonest three when none is pinned', async () => {
    const { speech } = await openStop({ settings });

    expect(speech.getTexts()).toEqual([expect.stringMatching(/^Bus 190, .* Bus 12, .* Bus 2, /)]);
  });

  it('stays silent when a refresh changes nothing', async () => {
    const { speech } = await openStop({ settings });

    await pressControl('Refresh arrivals');

    expect(speech.getTexts()).toHaveLength(1);
  });

  it('later speaks only the services that changed', async () => {
    const { lta, speech } = await openStop({ settings });
    lta.servicesByStopCode['01012'][0] = createService('12', createBus(5));

    await pressControl('Refresh arrivals');
    await advanceTime(1_000);

    expect(speech.getTexts().at(-1)).toBe('Bus 12, arriving in 5 minutes.');
  });

  it('speaks a change without interrupting speech', async () => {
    const device = createDevice({ settings, favourites: PINNED_190 });
    device.screenReader.isOn = false;
    device.speech.durationMs = 35_000;
    await launchApp(device);
    await submitQuery('01012');

    await advanceTime(36_000);

    expect(device.speech.utterances).toMatchObject([
      { isStopped: false },
      { text: expect.stringContaining('2 minutes') },
    ]);
  });
});
