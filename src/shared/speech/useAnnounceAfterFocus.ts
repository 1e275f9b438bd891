import { useCallback } from 'react';
import { FOCUS_DELAY_MS } from '../hooks/useAccessibilityFocus';
import { useAnnouncer } from './AnnouncerContext';

/** Moving focus cuts off a screen reader announcement, so the announcement comes second. */
export const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + 400;

/** Returns a function that announces the outcome of an action that also moves focus. */
export function useAnnounceAfterFocus(): (text: string) => void {
  const announcer = useAnnouncer();
  return useCallback(
    (text) => {
      setTimeout(() => announcer.announce(text), ANNOUNCEMENT_DELAY_MS);
    },
    [announcer],
  );
}
