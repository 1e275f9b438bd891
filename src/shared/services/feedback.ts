import type { HostInstance } from 'react-native';

export interface SpeechService {
  /**
   * Speaks `text` at `rate` (0.5 to 2, where 1 is normal speed). Resolves when the utterance
   * ends, is stopped or fails; it never rejects.
   */
  speak: (text: string, rate: number) => Promise<void>;
  stop: () => void;
}

export interface ScreenReaderService {
  isEnabled: () => Promise<boolean>;
  /** Adds `text` after the screen reader's current speech, where the platform supports that. */
  announce: (text: string) => void;
  moveFocus: (element: HostInstance) => void;
}

export type HapticPattern = 'success' | 'error' | 'impact';

export interface HapticsService {
  vibrate: (pattern: HapticPattern) => void;
}
