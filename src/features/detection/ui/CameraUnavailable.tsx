import type { ReactElement } from 'react';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { Toolbar } from '../../../shared/ui/Toolbar';
import type { CameraAccess } from './useCameraAccess';

interface CameraUnavailableProps {
  reason: Exclude<CameraAccess, 'granted'> | 'failed';
  stop: DetectParams | null;
  onAction: () => void;
}

export function CameraUnavailable({
  reason,
  stop,
  onAction,
}: CameraUnavailableProps): ReactElement {
  return (
    <ScrollScreen>
      {stop && <Toolbar />}
      <ScreenHeader
        title={t('detection.title')}
        subtitle={stop?.stopName}
        spokenSubtitle={stop ? getSpokenName(stop.stopName) : undefined}
      />
      <EmptyState
        icon={reason === 'failed' ? 'warning-outline' : 'camera-outline'}
        title={t(`detection.unavailable.${reason}.title`)}
        message={t(`detection.unavailable.${reason}.message`)}
        action={{ label: t(`detection.unavailable.${reason}.action`), onPress: onAction }}
        announcementKind="guidance"
      />
    </ScrollScreen>
  );
}
