import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../app/App';
import { encodeNetwork } from '../../src/entities/network/model/networkFormat';
import { installFakeLta } from '../fakes/fakeLta';
import { createFakeServices } from '../fakes/fakeServices';
import { createBus, createService } from '../fakes/ltaReplies';
import { SAMPLE_NETWORK, WEEKDAY_NOON_MS } from '../fakes/sampleNetwork';
import { createStoredItems } from '../fakes/storedRecords';

/** React renders at the end of each `act`, so time moves in steps that let effects set timers. */
const TIME_STEP_MS = 250;
/** Long enough for focus to move and for announcements to follow. */
const IDLE_DELAY_MS = 1_000;

const appStateListeners = new Set<(appState: string) => void>();

function installFakeAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** A phone on which Mynah has never run. `lta` answers its requests. Time is noon on a weekday. */
export function createFreshDevice({ items = {}, files = {} } = {}) {
  jest.useFakeTimers({ now: WEEKDAY_NOON_MS });
  installFakeAppState();
  return { ...createFakeServices({ items, files }), lta: installFakeLta() };
}

/** A phone that has the sample network and `records`, with buses due at stop 01012. */
export function createDevice({ syncedAtMs = WEEKDAY_NOON_MS, ...records } = {}) {
  const device = createFreshDevice({
    items: createStoredItems(records),
    files: { 'network-1.json': encodeNetwork({ ...SAMPLE_NETWORK, syncedAtMs }) },
  });
  device.lta.servicesByStopCode['01012'] = [
    createService('12', createBus(7), createBus(18)),
    createService('190', createBus(3, { Feature: 'WAB' })),
    createService('2', createBus(10)),
  ];
  return device;
}

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, remainingMs)));
  }
}

/** Runs `action`, then lets the app finish responding to it. */
export async function performAction(action) {
  await act(async () => action());
  await advanceTime(IDLE_DELAY_MS);
}

export async function launchApp(device = createDevice()) {
  render(<App services={device} />);
  await advanceTime(IDLE_DELAY_MS);
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

export function setAppState(appState) {
  return performAction(() => {
    AppState.currentState = appState;
    [...appStateListeners].forEach((listener) => listener(appState));
  });
}

export function setOnline(device, isOnline) {
  return performAction(() => device.connectivity.setOnline(isOnline));
}
