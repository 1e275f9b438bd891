import { useAnnouncer } from './AnnouncerContext';

const TOPIC = 'playback';

/** Returns a function that speaks `text` for a button, cutting off what the last press started. */
export function usePlayback(): (text: string) => void {
  const announcer = useAnnouncer();
  return (text) => {
    announcer.cancelTopic(TOPIC);
    announcer.announce(text, { kind: 'playback', topic: TOPIC });
  };
}
