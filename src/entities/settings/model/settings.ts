import { z } from 'zod';
import { TEXT_SIZES, THEME_NAMES } from '../../../shared/config/theme';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

/** A missing or invalid field takes its default, and the other fields keep their values. */
export const settingsSchema = z.object({
  textSize: z.enum(TEXT_SIZES).catch('standard'),
  theme: z.enum(THEME_NAMES).catch('dark'),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
  haptics: z.boolean().catch(true),
  autoSpeakArrivals: z.boolean().catch(false),
  hasCompletedFirstLaunch: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Moves `speechRate` by one step of 0.1, within its limits. */
export function stepSpeechRate(speechRate: number, direction: -1 | 1): number {
  const steppedRate = (Math.round(speechRate * 10) + direction) / 10;
  return Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, steppedRate));
}
