import { useEffect, useId, useRef } from 'react';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import type { AnnouncementKind } from './announcement';
import { useAnnouncer } from './AnnouncerContext';
import { ANNOUNCEMENT_DELAY_MS } from './useAnnounceAfterFocus';

interface StateAnnouncementOptions {
  kind?: AnnouncementKind;
  /** A state that ends sooner than this, such as a quick load, is not announced. */
  debounceMs?: number;
  /** A new value announces the same text again. */
  revision?: number | string;
}

/** Announces `text` whenever it changes while the screen is active. Null announces nothing. */
export function useAnnouncement(
  text: string | null,
  { kind = 'status', debounceMs = ANNOUNCEMENT_DELAY_MS, revision }: StateAnnouncementOptions = {},
): void {
  const announcer = useAnnouncer();
  const isScreenActive = useIsScreenActive();
  const topic = useId();
  const isAnnouncedRef = useRef(false);

  useEffect(() => {
    isAnnouncedRef.current = false;
  }, [revision, text]);

  useEffect(() => {
    if (!isScreenActive || text === null) return;
    // Returning to a screen repeats its guidance, but not a status that has not changed.
    if (kind === 'status' && isAnnouncedRef.current) return;
    const timer = setTimeout(() => {
      isAnnouncedRef.current = true;
      announcer.announce(text, { kind, topic });
    }, debounceMs);
    return () => clearTimeout(timer);
  }, [announcer, debounceMs, isScreenActive, kind, revision, text, topic]);

  useEffect(() => {
    if (isScreenActive) return () => announcer.cancelTopic(topic);
  }, [announcer, isScreenActive, topic]);
}
