import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getStopOnRoute, type BusNetwork } from '../../../entities/network/model/busNetwork';
import type { BusRoute } from '../../../entities/route/model/busRoute';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { SPACING } from '../../../shared/config/theme';
import { useFocusRequest } from '../../../shared/hooks/useFocusRequest';
import { Card } from '../../../shared/ui/Card';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { RouteHeader } from './RouteHeader';
import { RouteStopRow } from './RouteStopRow';

interface RouteTimelineProps {
  network: BusNetwork;
  route: BusRoute;
  riderStopCode: string;
  onSelect: (stop: BusStop) => void;
}

/** One direction of a service, opened at the rider's stop when it calls there. */
export function RouteTimeline({
  network,
  route,
  riderStopCode,
  onSelect,
}: RouteTimelineProps): ReactElement {
  const { isNarrow } = useTheme();
  const riderStopIndex = route.stops.findIndex(({ stopCode }) => stopCode === riderStopCode);
  const { getFocusRequest } = useFocusRequest(riderStopIndex);
  // One earlier stop shows that the list also scrolls up. Very large text has no room for it.
  const firstVisibleIndex = isNarrow ? riderStopIndex : riderStopIndex - 1;

  const header = (
    <RouteHeader
      network={network}
      route={route}
      riderStopIndex={riderStopIndex}
      isOpening={getFocusRequest(riderStopIndex) !== null}
    />
  );

  return (
    <>
      {!isNarrow && header}
      <Card style={styles.card}>
        <FlashList
          data={route.stops}
          // A loop visits a stop twice, so a stop's code is not a unique key.
          keyExtractor={(_routeStop, stopIndex) => String(stopIndex)}
          initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
          contentContainerStyle={styles.content}
          ListHeaderComponent={isNarrow ? header : null}
          renderItem={({ index: stopIndex }) => (
            <RouteStopRow
              stop={getStopOnRoute(network, route, stopIndex)}
              stopIndex={stopIndex}
              stopCount={route.stops.length}
              riderStopIndex={riderStopIndex}
              focusRequest={getFocusRequest(stopIndex)}
              onSelect={onSelect}
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { paddingHorizontal: SPACING.gap, paddingVertical: SPACING.small },
});
