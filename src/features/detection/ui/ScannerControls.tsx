import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { Button } from '../../../shared/ui/Button';
import { layout } from '../../../shared/ui/layout';
import { ToolbarButton } from '../../../shared/ui/ToolbarButton';

interface ScannerControlsProps {
  isPaused: boolean;
  onToggle: () => void;
  onRepeat: () => void;
}

export function ScannerControls({
  isPaused,
  onToggle,
  onRepeat,
}: ScannerControlsProps): ReactElement {
  return (
    <View style={layout.wrap}>
      <Button
        label={t(isPaused ? 'detection.resume' : 'detection.pause')}
        icon={isPaused ? 'play' : 'pause'}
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
