import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { useServices } from '../../../shared/services/ServicesContext';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ClusteredMap, type ClusteredMapProps } from './ClusteredMap';

interface StopMapProps extends ClusteredMapProps {
  onShowList: () => void;
}

export function StopMap({ onShowList, ...mapProps }: StopMapProps): ReactElement {
  const { map } = useServices();
  if (map.isAvailable) return <ClusteredMap {...mapProps} />;
  return (
    <EmptyState
      icon="map-outline"
      title={t('nearby.mapUnavailable')}
      message={t('nearby.mapUnavailableMessage')}
      action={{ label: t('nearby.showList'), onPress: onShowList }}
    />
  );
}
