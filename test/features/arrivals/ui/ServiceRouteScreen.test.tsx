import { screen } from '@testing-library/react-native';
import { launchApp, setOnline } from '../../../support/appHarness';
import { getLabels, pressControl, submitQuery } from '../../../support/riderActions';

async function openRoute(stopCode, rowLabel) {
  const device = await launchApp();
  await submitQuery(stopCode);
  await pressControl(rowLabel);
  return device;
}

function getStopNames() {
  return getLabels(/ of \d+\. .* stop /).map((label) => label.split(',')[0]);
}

it('moves focus to the rider’s stop', async () => {
  const { screenReader } = await openRoute('01012', /^Bus 12,/);

  expect(screenReader.focusedLabels.at(-1)).toBe(
    'Hotel Grand Pacific, your stop, 2 of 4. Victoria Street, stop 0 1 0 1 2.',
  );
});

it('announces the destination and today’s first and last bus', async () => {
  const { screenReader } = await openRoute('01012', /^Bus 12,/);

  expect(screenReader.announcements.at(-1)).toBe(
    'Bus 12. To Pasir Ris Interchange. Today 6:00\u00A0am to 12:30\u00A0am.',
  );
});

it('switches direction', async () => {
  await openRoute('01012', /^Bus 12,/);

  await pressControl('Other direction');

  expect(getStopNames()).toEqual([
    'Pasir Ris Interchange',
    'Opposite Bugis Station',
    'Kampong Bahru Terminal',
  ]);
});

it('lists both visits of a loop', async () => {
  await openRoute('01013', /^Bus 61 M,/);

  expect(getStopNames().filter((name) => name === "Saint Joseph's Church")).toHaveLength(2);
});

it('opens a stop', async () => {
  await openRoute('01012', /^Bus 12,/);

  await pressControl(/^Opposite Bugis Station/);

  expect(screen.getByRole('heading', { name: 'Opposite Bugis Station' })).toBeOnTheScreen();
});

it('stays on screen when the network is lost', async () => {
  const device = await openRoute('01012', /^Bus 12,/);

  await setOnline(device, false);

  expect(getStopNames()).toHaveLength(4);
});

it('returns focus to the service’s row after Back', async () => {
  const { screenReader } = await openRoute('01012', /^Bus 12,/);

  await pressControl('Back');

  expect(screenReader.focusedLabels.at(-1)).toMatch(/^Bus 12,/);
});
