import { nativeSpeech, resetNativeMocks } from './nativeMocks';
import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeechService } from '../../src/device/speechService';
import type { SpeechService } from '../../src/shared/services/feedback';

let speech: SpeechService;

/** Starts an utterance, and returns a mock that is called when its promise resolves. */
function startUtterance(text = 'Bus 147', rate = 1): jest.Mock {
  const onResolved = jest.fn();
  void speech.speak(text, rate).then(onResolved);
  return onResolved;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetNativeMocks();
  nativeSpeech.isAutoCompleting = false;
  speech = createSpeechService();
});

afterEach(() => jest.clearAllTimers());

it("overrides the iOS silent switch, and leaves Android's audio routing alone", () => {
  const expectedCalls = Platform.select({
    ios: [[{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }]],
    android: [],
  });

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual(expectedCalls);
});

it("starts Android's engine before the first utterance", () => {
  expect(Speech.isSpeakingAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('speaks with a language code that the platform parses', () => {
  startUtterance('Bus 147');

  expect(nativeSpeech.utterances).toMatchObject([
    { text: 'Bus 147', options: { language: Platform.select({ ios: 'en-GB', android: 'en' }) } },
  ]);
});

it.each([
  { rate: 0.5, ios: 0.5, android: 0.5 },
  { rate: 1, ios: 1, android: 1 },
  { rate: 2, ios: 4 / 3, android: 2 },
])("converts rate $rate to the platform's scale", ({ rate, ios, android }) => {
  startUtterance('Bus 147', rate);

  expect(nativeSpeech.utterances[0]?.options.rate).toBeCloseTo(
    Platform.OS === 'ios' ? ios : android,
  );
});

it.each(['onDone', 'onStopped', 'onError'] as const)('resolves on %s', async (callbackName) => {
  const onResolved = startUtterance();

  nativeSpeech.utterances[0]?.options[callbackName]?.(new Error('Engine failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(onResolved).toHaveBeenCalled();
});

it('stops the native engine on stop', () => {
  speech.stop();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('resolves every utterance on stop without a native callback', async () => {
  const callbacks = [startUtterance(), startUtterance()];

  speech.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(callbacks.map((onResolved) => onResolved.mock.calls.length)).toEqual([1, 1]);
});

it("does not resolve an utterance on the previous one's late onStopped", async () => {
  startUtterance('Bus 47');
  speech.stop();
  const onResolved = startUtterance('Correction, bus 147');

  nativeSpeech.utterances[0]?.options.onStopped?.();
  await jest.advanceTimersByTimeAsync(0);

  expect(onResolved).not.toHaveBeenCalled();
});

it('resolves a stalled utterance after a timeout', async () => {
  const onResolved = startUtterance();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(onResolved).toHaveBeenCalled();
});

it('clears the native queue after a timeout', async () => {
  startUtterance();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('extends the timeout for long text at a slow rate', async () => {
  const onResolved = startUtterance('Bus 190, arriving in 3 minutes. '.repeat(4), 0.5);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onResolved).not.toHaveBeenCalled();
});

it('cancels the timeout of a completed utterance', async () => {
  startUtterance();
  nativeSpeech.utterances[0]?.options.onDone?.();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(Speech.stop).not.toHaveBeenCalled();
});
