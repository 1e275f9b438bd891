import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import {
  createRecognition,
  nativeCamera,
  nativeSpeech,
  resetNativeMocks,
} from '../device/nativeMocks';
import { generateSnapshot } from '../../dev/lta/generator/generateSnapshot';
import { installFakeLta } from '../fakes/fakeLta';
import { advanceTime } from '../support/appHarness';
import { openTab, pressControl } from '../support/riderActions';

// These tests run index.ts and every adapter in src/device. Only native modules and HTTP are fake.
let RootComponent;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  await resetNativeMocks();
  jest.useFakeTimers();
  installFakeLta().snapshot = generateSnapshot();
  render(<RootComponent />);
  await advanceTime(1_000);
  await pressControl('Continue');
});

it('lists the stops near the device’s location', () => {
  expect(screen.getByText('Hotel Grand Pacific')).toBeOnTheScreen();
});

it('speaks a sign that the native camera recognises', async () => {
  await openTab('Detect');

  for (const x of [400, 401, 402]) {
    await act(async () => nativeCamera.emitFrame({ recognition: createRecognition('61M', { x }) }));
    await advanceTime(333);
  }

  expect(nativeSpeech.utterances.map(({ text }) => text)).toContain('Bus 61 M');
});
