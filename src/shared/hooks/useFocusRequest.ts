import { useCallback, useEffect, useState } from 'react';
import type { FocusRequest } from './useAccessibilityFocus';

/** Long enough for a list to scroll to the row and mount it. */
const REQUEST_LIFETIME_MS = 1_500;

interface FocusRequestControls<Key> {
  requestFocus: (rowKey: Key) => void;
  /** The value for that row's `useAccessibilityFocus`. */
  getFocusRequest: (rowKey: Key) => FocusRequest;
}

/**
 * Sends screen reader focus to one row of a virtualized list. A request expires, so that the row
 * does not take focus again each time it scrolls back into view.
 */
export function useFocusRequest<Key>(initialRowKey?: Key): FocusRequestControls<Key> {
  const [request, setRequest] = useState<{ rowKey?: Key } | null>({ rowKey: initialRowKey });
  const requestFocus = useCallback((rowKey: Key) => setRequest({ rowKey }), []);

  useEffect(() => {
    if (!request) return;
    const timer = setTimeout(() => setRequest(null), REQUEST_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return {
    requestFocus,
    getFocusRequest: (rowKey) => (request?.rowKey === rowKey ? request : null),
  };
}
