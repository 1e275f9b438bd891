import type { SpeechOptions } from 'expo-speech';

interface Utterance {
  text: string;
  options: SpeechOptions;
}

export const nativeSpeech = {
  utterances: [] as Utterance[],
  /** When false, an utterance gets no callback unless the test calls one of its `options`. */
  isAutoCompleting: true,
  reset(): void {
    nativeSpeech.utterances = [];
    nativeSpeech.isAutoCompleting = true;
  },
};

function mockSpeak(text: string, options: SpeechOptions): void {
  nativeSpeech.utterances.push({ text, options });
  if (nativeSpeech.isAutoCompleting) void Promise.resolve().then(() => options.onDone?.());
}

jest.mock('expo-speech', () => ({
  speak: mockSpeak,
  stop: jest.fn(async () => {}),
  isSpeakingAsync: jest.fn(async () => false),
}));

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
