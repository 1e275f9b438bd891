import type { ReactElement } from 'react';
import { getFavouriteText } from '../../../entities/favourite/model/favouriteText';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import type { BusNetwork } from '../../../entities/network/model/busNetwork';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { t } from '../../../shared/i18n/translate';
import { TouchableCard } from '../../../shared/ui/Card';
import { IconRow } from '../../../shared/ui/IconRow';
import { SectionHeading } from '../../../shared/ui/SectionHeading';

interface SuggestedPlacesProps {
  network: BusNetwork;
  onSelectLocation: () => void;
  onSelectStop: (stop: BusStop) => void;
}

export function SuggestedPlaces({
  network,
  onSelectLocation,
  onSelectStop,
}: SuggestedPlacesProps): ReactElement {
  const favourites = useFavouriteStore((state) => state.records);
  const favouriteStops = favourites.flatMap((favourite) => {
    const stop = network.stopsByCode.get(favourite.stopCode);
    return stop ? [{ stop, ...getFavouriteText(favourite, stop) }] : [];
  });

  return (
    <>
      <TouchableCard spokenLabel={t('planner.currentLocation')} onPress={onSelectLocation}>
        <IconRow icon="locate" title={t('planner.currentLocation')} />
      </TouchableCard>
      {favouriteStops.length > 0 && <SectionHeading title={t('favourites.title')} />}
      {favouriteStops.map(({ stop, name, detail, spokenLabel }) => (
        <TouchableCard key={stop.code} spokenLabel={spokenLabel} onPress={() => onSelectStop(stop)}>
          <IconRow icon="star" title={name} detail={detail} />
        </TouchableCard>
      ))}
    </>
  );
}
