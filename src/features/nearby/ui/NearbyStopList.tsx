import type { ReactElement } from 'react';
import type { LocationResult } from '../../../entities/location/model/locateRider';
import { ApproximateLocationBanner } from '../../../entities/location/ui/ApproximateLocationBanner';
import { LocationFailureState } from '../../../entities/location/ui/LocationFailureState';
import type { BusNetwork } from '../../../entities/network/model/busNetwork';
import { StopCard } from '../../../entities/network/ui/StopCard';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import type { Neighbour } from '../../../shared/utils/spatialIndex';
import { getSpokenNearestStop, getSpokenStopCount } from '../model/nearbyStops';

interface NearbyStopListProps {
  network: BusNetwork;
  locationResult: LocationResult | null;
  nearbyStops: readonly Neighbour<BusStop>[];
  onSelect: (stop: BusStop) => void;
  onUpdateLocation: () => void;
}

export function NearbyStopList({
  network,
  locationResult,
  nearbyStops,
  onSelect,
  onUpdateLocation,
}: NearbyStopListProps): ReactElement {
  const countMessage = getSpokenStopCount(nearbyStops.length);
  const [nearest] = nearbyStops;
  useAnnouncement(nearest ? joinSentences([countMessage, getSpokenNearestStop(nearest)]) : null);

  if (!locationResult) return <SkeletonCards label={t('location.locating')} />;
  if (locationResult.status !== 'located') {
    return <LocationFailureState failure={locationResult.status} onRetry={onUpdateLocation} />;
  }
  return (
    <>
      {locationResult.isApproximate && <ApproximateLocationBanner />}
      {nearbyStops.length === 0 && (
        <EmptyState
          icon="bus-outline"
          title={countMessage}
          message={t('nearby.noStopsMessage')}
          action={{ label: t('common.retry'), onPress: onUpdateLocation }}
        />
      )}
      {nearbyStops.map(({ item: stop, distanceMetres }) => (
        <StopCard
          key={stop.code}
          network={network}
          stop={stop}
          distanceMetres={distanceMetres}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
