import type { SpeechService } from '../../src/shared/services/feedback';
import { logOutput } from '../devState';

const MS_PER_CHARACTER = 65;

/** Logs each utterance and takes about as long as a voice would, so that queueing is realistic. */
export function createStubSpeech(): SpeechService {
  let finishUtterance: (() => void) | undefined;
  return {
    speak: (text, rate) =>
      new Promise((resolve) => {
        logOutput('Speech', text);
        finishUtterance = resolve;
        setTimeout(resolve, (text.length * MS_PER_CHARACTER) / rate);
      }),
    stop: () => finishUtterance?.(),
  };
}
