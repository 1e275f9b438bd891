import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { createPressTracker, PressTrackerContext } from './pressTracker';
import { useTheme } from './ThemeProvider';

/** The frame of a screen: themed background, clear of the status bar and the keyboard. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [pressTracker] = useState(createPressTracker);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <PressTrackerContext value={pressTracker}>{children}</PressTrackerContext>
    </KeyboardAvoidingView>
  );
}
