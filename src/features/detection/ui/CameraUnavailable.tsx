import type { ReactElement } from 'react';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { Toolbar } from '../../../shared/ui/Toolbar';
import type { CameraAccess } from './useCameraAccess';

interface CameraUnavailableProps {
  access: Exclude<CameraAccess, 'granted'>;
  stop: DetectParams | null;
  onRequestAccess: () => void;
  onFindStop: () => void;
}

export function CameraUnavailable({
  access,
  stop,
  onRequestAccess,
  onFindStop,
}: CameraUnavailableProps): ReactElement {
  const { system } = useServices();
  const actions = {
    undetermined: { label: t('detection.access.allow'), onPress: onRequestAccess },
    denied: { label: t('common.openSettings'), onPress: system.openAppSettings },
    noCamera: { label: t('detection.access.findStop'), onPress: onFindStop },
  };

  return (
    <ScrollScreen>
      {stop && <Toolbar />}
      <ScreenHeader
        title={t('detection.title')}
        subtitle={stop?.stopName}
        spokenSubtitle={stop ? getSpokenName(stop.stopName) : undefined}
      />
      <EmptyState
        icon="camera-outline"
        title={t(`detection.access.${access}.title`)}
        message={t(`detection.access.${access}.message`)}
        action={actions[access]}
        announcementKind="guidance"
      />
    </ScrollScreen>
  );
}
