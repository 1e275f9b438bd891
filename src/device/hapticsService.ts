import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { HapticPattern, HapticsService } from '../shared/services/feedback';

/**
 * Start time of each pulse. The patterns differ in both count and tempo. expo-haptics' own success
 * and error notifications are too alike: on Android, two and three weak pulses at the same tempo.
 */
const PULSE_OFFSETS_MS: Record<HapticPattern, readonly number[]> = {
  success: [0, 110, 220, 330, 440],
  error: [0, 440],
  impact: [0],
};

export const hapticsService: HapticsService = {
  vibrate(pattern) {
    for (const offsetMs of PULSE_OFFSETS_MS[pattern]) {
      setTimeout(() => void impactAsync(ImpactFeedbackStyle.Heavy), offsetMs);
    }
  },
};
