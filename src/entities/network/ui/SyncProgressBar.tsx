import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import type { AnnouncementKind } from '../../../shared/speech/announcement';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { SyncProgress } from '../model/networkDownload';

const MILESTONE_PERCENT = 25;

function getMilestoneMessage(percent: number): string {
  const milestone = percent - (percent % MILESTONE_PERCENT);
  return milestone === 0
    ? t('sync.spoken.started')
    : t('sync.spoken.progress', { percent: milestone });
}

interface SyncProgressBarProps {
  progress: SyncProgress;
  announcementKind?: AnnouncementKind;
}

export function SyncProgressBar({
  progress,
  announcementKind,
}: SyncProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const { phase, percent } = progress;
  const label = t(`sync.phase.${phase}`);
  useAnnouncement(getMilestoneMessage(percent), { kind: announcementKind });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tightStack}
    >
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="label">{t('sync.percent', { percent })}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 12, borderRadius: RADII.round } });
