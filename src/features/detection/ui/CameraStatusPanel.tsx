import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import type { IconName } from '../../../shared/ui/Icon';
import { InfoCard } from '../../../shared/ui/InfoCard';
import type { CameraStatus } from './useCameraStatus';

const STATUS_ICONS: Record<CameraStatus, IconName> = {
  starting: 'camera',
  scanning: 'scan',
  paused: 'pause',
};

export function CameraStatusPanel({ status }: { status: CameraStatus }): ReactElement {
  return (
    <InfoCard
      icon={STATUS_ICONS[status]}
      title={t(`detection.status.${status}.title`)}
      message={t(`detection.status.${status}.message`)}
    />
  );
}
