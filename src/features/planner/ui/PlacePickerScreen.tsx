import type { ReactElement } from 'react';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { NetworkPending } from '../../../entities/network/ui/NetworkPending';
import { StopSearchResults } from '../../../entities/network/ui/StopSearchResults';
import { useStopSearch } from '../../../entities/network/ui/useStopSearch';
import { getStationLabel, type RailStation } from '../../../entities/rail/model/railStations';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { useAsyncValue } from '../../../shared/hooks/useAsyncValue';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps, TripEndpoint } from '../../../shared/navigation/routes';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { SearchField } from '../../../shared/ui/SearchField';
import { Toolbar } from '../../../shared/ui/Toolbar';
import { buildStationIndex } from '../model/stationSearch';
import { StationResults } from './StationResults';
import { SuggestedPlaces } from './SuggestedPlaces';

const MAX_STATION_COUNT = 4;

export function PlacePickerScreen({
  navigation,
  route,
}: StackScreenProps<'PlacePicker'>): ReactElement {
  const { field } = route.params;
  const network = useNetworkStore((state) => state.network);

  function selectEndpoint(endpoint: TripEndpoint): void {
    navigation.popTo('Plan', { [field]: endpoint }, { merge: true });
  }

  function selectStop({ description, lat, lng }: BusStop): void {
    selectEndpoint({ name: description, lat, lng });
  }

  function selectStation(station: RailStation): void {
    selectEndpoint({ ...station, name: getStationLabel(station) });
  }

  const search = useStopSearch(network, selectStop);
  const stations = useAsyncValue(buildStationIndex)?.search(search.query, MAX_STATION_COUNT) ?? [];
  const hasOnlyStations = stations.length > 0 && search.result?.status === 'noMatch';

  function renderContent(): ReactElement {
    if (!network) return <NetworkPending />;
    if (!search.hasQuery) {
      return (
        <SuggestedPlaces
          network={network}
          onSelectLocation={() => selectEndpoint('currentLocation')}
          onSelectStop={selectStop}
        />
      );
    }
    return (
      <>
        {stations.length > 0 && (
          <StationResults stations={stations} query={search.query} onSelect={selectStation} />
        )}
        {!hasOnlyStations && (
          <StopSearchResults network={network} search={search} onSelect={selectStop} />
        )}
      </>
    );
  }

  return (
    <ScrollScreen>
      <Toolbar />
      <ScreenHeader title={t(`planner.pickerTitle.${field}`)} />
      {network && (
        <SearchField
          query={search.query}
          onQueryChange={search.setQuery}
          onSubmit={search.submitQuery}
          placeholder={t('planner.searchPlaceholder')}
          spokenLabel={t('planner.spoken.searchField')}
        />
      )}
      {renderContent()}
    </ScrollScreen>
  );
}
