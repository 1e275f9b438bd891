import type { ReactElement } from 'react';
import { StateMessage } from './StateMessage';
import { useAnnouncedState, type AnnouncedState } from './useAnnouncedState';

/** A screen's empty, denied or failed state. It announces itself. */
export function EmptyState(state: AnnouncedState): ReactElement {
  const content = useAnnouncedState(state);
  return <StateMessage {...content} />;
}
