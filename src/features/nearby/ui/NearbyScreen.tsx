import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { NetworkPending } from '../../../entities/network/ui/NetworkPending';
import { StopSearchResults } from '../../../entities/network/ui/StopSearchResults';
import { useStopSearch } from '../../../entities/network/ui/useStopSearch';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { layout } from '../../../shared/ui/layout';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { SearchField } from '../../../shared/ui/SearchField';
import { findNearbyStops, formatStopCount, getSpokenStopCount } from '../model/nearbyStops';
import { NearbyStopList } from './NearbyStopList';
import { StopMap } from './StopMap';
import { useRiderLocation } from './useRiderLocation';

export function NearbyScreen({ navigation }: StackScreenProps<'Nearby'>): ReactElement {
  const network = useNetworkStore((state) => state.network);
  const { locationResult, updateLocation } = useRiderLocation();
  const [viewMode, setViewMode] = useState<'list' | 'map'>('list');
  const openStop = (stop: BusStop): void =>
    navigation.navigate('StopDetail', { stopCode: stop.code });
  const search = useStopSearch(network, openStop);

  const riderLocation = locationResult?.status === 'located' ? locationResult.coordinates : null;
  const nearbyStops = network && riderLocation ? findNearbyStops(network, riderLocation) : [];
  const isCountShown = nearbyStops.length > 0 && !search.hasQuery;
  const otherViewMode = viewMode === 'list' ? 'map' : 'list';

  function toggleViewMode(): void {
    search.setQuery('');
    setViewMode(otherViewMode);
  }

  function renderContent(): ReactElement {
    if (!network) return <NetworkPending />;
    if (search.hasQuery)
      return <StopSearchResults network={network} search={search} onSelect={openStop} />;
    if (viewMode === 'map') {
      return (
        <StopMap
          stops={network.stops}
          riderLocation={riderLocation}
          onSelect={openStop}
          onShowList={toggleViewMode}
        />
      );
    }
    return (
      <NearbyStopList
        network={network}
        locationResult={locationResult}
        nearbyStops={nearbyStops}
        onSelect={openStop}
        onUpdateLocation={updateLocation}
      />
    );
  }

  return (
    <ScrollScreen>
      <ScreenHeader
        title={t('nearby.title')}
        subtitle={isCountShown ? formatStopCount(nearbyStops.length) : t('nearby.subtitle')}
        spokenSubtitle={isCountShown ? getSpokenStopCount(nearbyStops.length) : undefined}
      >
        {network && (
          <View style={layout.wrap}>
            <IconButton icon="locate" spokenLabel={t('nearby.update')} onPress={updateLocation} />
            <Button
              label={t(`nearby.${otherViewMode}`)}
              spokenLabel={t(`nearby.spoken.${otherViewMode}`)}
              icon={`${otherViewMode}-outline`}
              variant="secondary"
              isCompact
              onPress={toggleViewMode}
            />
          </View>
        )}
      </ScreenHeader>
      {network && (
        <SearchField
          query={search.query}
          onQueryChange={search.setQuery}
          onSubmit={search.submitQuery}
        />
      )}
      {renderContent()}
    </ScrollScreen>
  );
}
