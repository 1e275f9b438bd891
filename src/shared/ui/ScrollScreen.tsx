import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../config/theme';
import { Screen } from './Screen';

interface ScrollScreenProps {
  ref?: Ref<ScrollView>;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ ref, footer, children }: ScrollScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.screen },
});
