import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';
import { useTheme } from './ThemeProvider';

/** Content that opens another screen. With very large text the chevron gives its width to the words. */
export function DisclosureRow({ children }: { children: ReactNode }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <View style={layout.tightRow}>
      <View style={layout.fill}>{children}</View>
      {!isNarrow && <Icon name="chevron-forward" />}
    </View>
  );
}
