import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { useServices } from '../../../shared/services/ServicesContext';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { LocationFailure } from '../model/locateRider';

interface LocationFailureStateProps {
  failure: LocationFailure;
  onRetry: () => void;
}

export function LocationFailureState({
  failure,
  onRetry,
}: LocationFailureStateProps): ReactElement {
  const { system } = useServices();
  return (
    <EmptyState
      icon={failure === 'noFix' ? 'locate-outline' : 'location-outline'}
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
      action={
        failure === 'denied'
          ? { label: t('common.openSettings'), onPress: system.openAppSettings }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
