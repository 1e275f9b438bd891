import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDownloadFailure } from '../../../entities/network/ui/useDownloadFailure';
import { useSettingsStore } from '../../../entities/settings/store/settingsStore';
import { SPACING } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { InfoCard } from '../../../shared/ui/InfoCard';
import { Logo } from '../../../shared/ui/Logo';
import { ScreenTitle } from '../../../shared/ui/ScreenTitle';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { FirstDownloadStatus } from './FirstDownloadStatus';

export function WelcomeScreen(): ReactElement {
  const { colors, isStacked } = useTheme();
  const downloadFailure = useDownloadFailure();
  const insets = useSafeAreaInsets();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  const footer = (
    <View style={[styles.footer, { marginBottom: insets.bottom, borderColor: colors.border }]}>
      <FirstDownloadStatus />
      <Button
        label={t('onboarding.continue')}
        onPress={() => void updateSettings({ hasCompletedFirstLaunch: true })}
      />
    </View>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={styles.introduction}>
        <Logo />
        <ScreenTitle title={t('onboarding.title')} variant={isStacked ? 'title' : 'display'} />
      </View>
      <InfoCard
        icon="camera"
        title={t('onboarding.camera.title')}
        message={t('onboarding.camera.message')}
      />
      <InfoCard
        icon="location"
        title={t('onboarding.location.title')}
        message={t('onboarding.location.message')}
      />
      <View style={styles.failure}>
        {downloadFailure && <Banner {...downloadFailure} announcementKind="guidance" />}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.screen, paddingVertical: SPACING.gap },
  failure: { flexGrow: 1, justifyContent: 'flex-end' },
  footer: {
    gap: SPACING.screen,
    padding: SPACING.screen,
    paddingTop: SPACING.card,
    borderTopWidth: 1,
  },
});
