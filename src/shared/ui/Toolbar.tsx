import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from './BackButton';
import { layout } from './layout';

/** The top row of a pushed screen: Back, then the screen's own buttons. */
export function Toolbar({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={layout.spread}>
      <BackButton />
      <View style={layout.tightRow}>{children}</View>
    </View>
  );
}
