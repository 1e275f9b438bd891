import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { Button } from '../../../shared/ui/Button';
import type { IconName } from '../../../shared/ui/Icon';
import { layout } from '../../../shared/ui/layout';
import { ToolbarButton } from '../../../shared/ui/ToolbarButton';
import type { CameraStatus } from './useCameraStatus';

const TOGGLE_BUTTONS: Record<CameraStatus, { label: string; icon: IconName }> = {
  starting: { label: t('detection.pause'), icon: 'pause' },
  scanning: { label: t('detection.pause'), icon: 'pause' },
  paused: { label: t('detection.resume'), icon: 'play' },
  failed: { label: t('common.retry'), icon: 'refresh' },
};

interface ScannerControlsProps {
  status: CameraStatus;
  onToggle: () => void;
  onRepeat: () => void;
}

export function ScannerControls({
  status,
  onToggle,
  onRepeat,
}: ScannerControlsProps): ReactElement {
  return (
    <View style={layout.wrap}>
      <Button
        {...TOGGLE_BUTTONS[status]}
        onPress={onToggle}
        style={[layout.grow, styles.control]}
      />
      <ToolbarButton
        label={t('detection.repeat')}
        spokenLabel={t('detection.spoken.repeat')}
        icon="volume-high"
        onPress={onRepeat}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 72, minHeight: 72, borderRadius: RADII.control },
});
