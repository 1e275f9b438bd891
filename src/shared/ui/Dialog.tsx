import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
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

interface DialogContentProps extends DialogProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A themed modal that holds screen reader focus. Mount it only while it is open. */
export function Dialog({
  title,
  spokenTitle = title,
  message,
  onClose,
  footer,
  children,
}: DialogContentProps): ReactElement {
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
        <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Card accentColor="outline" style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scrollView}
              contentContainerStyle={layout.stack}
            >
              <SpokenGroup ref={titleRef} role="heading" spokenLabel={spokenTitle}>
                <AppText variant={isStacked ? 'heading' : 'subtitle'}>{title}</AppText>
              </SpokenGroup>
              {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
              {children}
            </ScrollView>
            {footer}
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.card },
  card: { flexShrink: 1, width: '100%', maxWidth: 360 },
  scrollView: { flexGrow: 0 },
});
