import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { includesService, toggleService } from '../../../entities/route/model/serviceNumber';
import { SIZES, SPACING } from '../../../shared/config/theme';
import { getSpokenBus } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { Button } from '../../../shared/ui/Button';
import { Dialog } from '../../../shared/ui/Dialog';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { StopServices } from '../model/detection';

interface TargetsDialogProps {
  stopServices: StopServices;
  onDone: (targetServiceNumbers: readonly string[]) => void;
}

export function TargetsDialog({ stopServices, onDone }: TargetsDialogProps): ReactElement {
  const { isStacked, isNarrow } = useTheme();
  const [targets, setTargets] = useState(stopServices.targetServiceNumbers);

  return (
    <Dialog
      title={t('detection.targets.title')}
      message={t('detection.targets.message')}
      onClose={() => onDone(targets)}
      footer={<Button label={t('common.done')} onPress={() => onDone(targets)} />}
    >
      <View style={layout.wrap}>
        {stopServices.serviceNumbers.map((serviceNo) => {
          const isTarget = includesService(targets, serviceNo);
          return (
            <Button
              key={serviceNo}
              role="checkbox"
              aria-checked={isTarget}
              label={serviceNo}
              spokenLabel={getSpokenBus(serviceNo)}
              icon={isTarget ? 'checkmark' : undefined}
              variant={isTarget ? 'primary' : 'secondary'}
              isCompact={isNarrow}
              onPress={() => setTargets(toggleService(targets, serviceNo))}
              style={[styles.option, { minWidth: isStacked ? '48%' : '31.5%' }]}
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.tiny, minHeight: SIZES.mainControl, paddingHorizontal: SPACING.tiny },
});
