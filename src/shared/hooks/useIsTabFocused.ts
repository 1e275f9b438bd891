import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Unlike `useIsFocused`, this stays true while another screen of the same tab is on top. */
export function useIsTabFocused(): boolean {
  const tabNavigation = useNavigation().getParent();
  const subscribeToTabs = useCallback(
    (onChange: () => void) => {
      tabNavigation?.addListener('state', onChange);
      return () => tabNavigation?.removeListener('state', onChange);
    },
    [tabNavigation],
  );
  return useSyncExternalStore(subscribeToTabs, () => tabNavigation?.isFocused() ?? true);
}
