import { resetNativeMocks } from './nativeMocks';
import { impactAsync } from 'expo-haptics';
import { hapticsService } from '../../src/device/hapticsService';

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  await resetNativeMocks();
});

it.each([
  ['success', 'five fast pulses', [0, 110, 220, 330, 440]],
  ['error', 'two slow pulses', [0, 440]],
  ['impact', 'one pulse', [0]],
] as const)('plays %s as %s', (pattern, _description, expectedTimesMs) => {
  const pulseTimesMs: number[] = [];
  jest.mocked(impactAsync).mockImplementation(async () => void pulseTimesMs.push(Date.now()));

  hapticsService.vibrate(pattern);
  jest.runAllTimers();

  expect(pulseTimesMs).toEqual(expectedTimesMs);
});
