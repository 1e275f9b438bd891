import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ArrivalRow } from '../../../entities/arrival/model/arrivalRows';
import { isRiderRow, sortRiderRowsFirst } from '../../../entities/arrival/model/rowSelection';
import { useArrivalPolling } from '../../../entities/arrival/store/useArrivalPolling';
import { useStopArrivals } from '../../../entities/arrival/store/useStopArrivals';
import { findFavourite } from '../../../entities/favourite/model/favourite';
import { useFavouriteStore } from '../../../entities/favourite/store/favouriteStore';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { NetworkPending } from '../../../entities/network/ui/NetworkPending';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { CardList } from '../../../shared/ui/CardList';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { layout } from '../../../shared/ui/layout';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { StatusLine } from '../../../shared/ui/StatusLine';
import { getDetectParams } from '../model/detectParams';
import { ArrivalCard } from './ArrivalCard';
import { StopHeader } from './StopHeader';
import { useSpokenArrivals } from './useSpokenArrivals';

export function StopDetailScreen({
  navigation,
  route,
}: StackScreenProps<'StopDetail'>): ReactElement {
  const { stopCode, plannedBus } = route.params;
  const network = useNetworkStore((state) => state.network);
  const stop = network?.stopsByCode.get(stopCode);
  const favourite = useFavouriteStore((state) => findFavourite(state.records, stopCode));
  const stopArrivals = useStopArrivals(stopCode);
  const { rows, isLoading } = stopArrivals;

  const riderServices = plannedBus
    ? { serviceNumbers: [plannedBus.serviceNo], direction: plannedBus.direction }
    : { serviceNumbers: favourite?.pinnedServices ?? [] };
  // The order is fixed on opening, so that pinning a service does not move its row.
  const [leadingServices] = useState(riderServices);
  const isPinHintVisible =
    favourite && leadingServices.serviceNumbers.length === 0 && rows.length > 0;

  useArrivalPolling(stopCode);
  useSpokenArrivals(stopArrivals, riderServices);

  function openDetect(): void {
    const targetServiceNumbers = riderServices.serviceNumbers;
    navigation.navigate(
      'DetectTab',
      getDetectParams({ stopCode, stop, rows, targetServiceNumbers }),
    );
  }

  function openRoute(row: ArrivalRow): void {
    navigation.navigate('ServiceRoute', {
      serviceNo: row.serviceNo,
      direction: row.route?.direction ?? null,
      stopCode,
    });
  }

  function renderEmptyList(): ReactElement {
    if (isLoading) return <SkeletonCards label={t('arrivals.loading')} />;
    if (!network) return <NetworkPending />;
    const message = t(stop ? 'arrivals.noServicesMessage' : 'arrivals.unlistedStopMessage');
    return <EmptyState icon="bus-outline" title={t('arrivals.noServices')} message={message} />;
  }

  return (
    <Screen>
      <CardList
        data={isLoading ? [] : sortRiderRowsFirst(rows, leadingServices)}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => (
          <ArrivalCard
            row={row}
            favourite={favourite}
            isPlannedBus={plannedBus !== undefined && isRiderRow(row, riderServices)}
            onPress={() => openRoute(row)}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StopHeader
              stopCode={stopCode}
              stop={stop}
              favourite={favourite}
              stopArrivals={stopArrivals}
            />
            {rows.length > 0 && (
              <Button label={t('arrivals.detect')} icon="scan" onPress={openDetect} />
            )}
            {isPinHintVisible && (
              <StatusLine icon="bookmark-outline" title={t('arrivals.pinHint')} />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
