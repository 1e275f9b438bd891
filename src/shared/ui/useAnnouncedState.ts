import { useState } from 'react';
import type { AnnouncementKind } from '../speech/announcement';
import { useAnnouncement } from '../speech/useAnnouncement';
import { getSpokenState, type StateContent } from './StateMessage';

export interface AnnouncedState extends StateContent {
  announcementKind?: AnnouncementKind;
  /** Defaults to the spoken label. Set it when the label changes with time but the state does not. */
  announcement?: string;
}

/**
 * Announces `state`, and returns it with an action that announces it again if it persists.
 * Otherwise a Retry that fails at once would be met with silence.
 */
export function useAnnouncedState(state: AnnouncedState): StateContent {
  const { action, announcementKind, announcement = getSpokenState(state) } = state;
  const [pressCount, setPressCount] = useState(0);
  useAnnouncement(announcement, { kind: announcementKind, revision: pressCount });

  function runAction(): void {
    setPressCount(pressCount + 1);
    action?.onPress();
  }

  return { ...state, action: action && { label: action.label, onPress: runAction } };
}
