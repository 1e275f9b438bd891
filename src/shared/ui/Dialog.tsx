import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../config/theme';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout';
import { SpokenGroup } from './SpokenGroup';
import { useTheme } from './ThemeProvider';

export interface DialogProps {
  title: string;
  /** Defaults to `title`. */
  spokenTitle?: string;
  message?: string;
  /** Also called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A themed modal that holds screen reader focus. Mount it only while it is open. */
export function Dialog({
  title,
  spokenTitle = title,
  message,
  onClose,
  children,
}: DialogProps & { children: ReactNode }): ReactElement {
  const { colors, isStacked } = useTheme();
  const insets = useSafeAreaInsets();
  const titleRef = useAccessibilityFocus(true);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[layout.fill, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.content}
        >
          <Card accentColor="outline" style={styles.card}>
            <SpokenGroup ref={titleRef} role="heading" spokenLabel={spokenTitle}>
              <AppText variant={isStacked ? 'heading' : 'subtitle'}>{title}</AppText>
            </SpokenGroup>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.card },
  card: { width: '100%', maxWidth: 360 },
});
