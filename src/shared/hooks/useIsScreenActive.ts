import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useAppState';

/** Whether this is the screen in front, with the app in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
