import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechService } from '../shared/services/feedback';

const TIMEOUT_BASE_MS = 3_000;
/** About twice the duration of a character at normal speed. */
const TIMEOUT_PER_CHARACTER_MS = 150;

/**
 * Estimated speed gained on iOS for each unit of `rate` above 1. expo-speech maps `rate` 2 to
 * AVSpeechUtterance's maximum, about four times normal speed. On Android, `rate` is a multiplier.
 */
const IOS_SPEED_PER_RATE_UNIT = 3;

function getVoiceOptions(rate: number): Speech.SpeechOptions {
  if (Platform.OS === 'ios') {
    const iosRate = rate > 1 ? 1 + (rate - 1) / IOS_SPEED_PER_RATE_UNIT : rate;
    return { language: 'en-GB', rate: iosRate };
  }
  // Android passes `language` to `Locale(String)`, which does not parse a region.
  return { language: 'en', rate };
}

function prepareSpeechEngine(): void {
  if (Platform.OS === 'ios') {
    // iOS only: on Android this call resets the system audio mode and turns on the speakerphone.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  } else {
    // Any call starts Android's engine. Until it is ready, `stop` cannot cancel an utterance.
    void Speech.isSpeakingAsync();
  }
}

export function createSpeechService(): SpeechService {
  const pendingCompletions = new Set<() => void>();

  function stop(): void {
    void Speech.stop();
    // An utterance that has not started may get no `onStopped` call.
    pendingCompletions.forEach((completeUtterance) => completeUtterance());
  }

  function speak(text: string, rate: number): Promise<void> {
    return new Promise((resolve) => {
      // iOS never calls `onError`. Stopping on timeout also clears the native queue, so that a
      // stalled bus number is not spoken after the bus has left.
      const timeoutMs = TIMEOUT_BASE_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
      const timeoutId = setTimeout(stop, timeoutMs);

      function completeUtterance(): void {
        clearTimeout(timeoutId);
        pendingCompletions.delete(completeUtterance);
        resolve();
      }

      pendingCompletions.add(completeUtterance);
      Speech.speak(text, {
        ...getVoiceOptions(rate),
        onDone: completeUtterance,
        onStopped: completeUtterance,
        onError: completeUtterance,
      });
    });
  }

  prepareSpeechEngine();
  return { speak, stop };
}
