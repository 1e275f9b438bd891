import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BusNetwork } from '../../../entities/network/model/busNetwork';
import {
  formatDestination,
  getRouteDestination,
  getSpokenDestination,
} from '../../../entities/network/model/destination';
import type { BusRoute } from '../../../entities/route/model/busRoute';
import { SPACING } from '../../../shared/config/theme';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { getSpokenBus, joinSentences } from '../../../shared/i18n/phrases';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { layout } from '../../../shared/ui/layout';
import { ServiceBadge } from '../../../shared/ui/ServiceBadge';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { useTitleFocus } from '../../../shared/ui/useTitleFocus';
import { formatTodaysHours } from '../model/operatingHours';

interface RouteHeaderProps {
  network: BusNetwork;
  route: BusRoute;
  /** -1 when this direction does not call at the rider's stop. */
  riderStopIndex: number;
  /** While the route opens, the rider's stop takes focus and the header is announced instead. */
  isOpening: boolean;
}

export function RouteHeader({
  network,
  route,
  riderStopIndex,
  isOpening,
}: RouteHeaderProps): ReactElement {
  const { isNarrow } = useTheme();
  const nowMs = useCurrentTime(millisecondsInMinute);
  const riderStop = route.stops[riderStopIndex];
  const destination = getRouteDestination(network, route, riderStop?.stopCode ?? null);
  const timetable = (riderStop ?? route.stops[0])?.timetable;
  const hours = timetable && formatTodaysHours(timetable, nowMs);
  const spokenLabel = joinSentences([
    getSpokenBus(route.serviceNo),
    getSpokenDestination(destination),
    hours,
  ]);

  const titleRef = useTitleFocus(!isOpening);
  useAnnouncement(isOpening ? spokenLabel : null);

  return (
    <SpokenGroup
      ref={titleRef}
      role="heading"
      spokenLabel={spokenLabel}
      style={isNarrow ? styles.narrow : layout.row}
    >
      {!isNarrow && <ServiceBadge serviceNo={route.serviceNo} />}
      <View style={!isNarrow && layout.fill}>
        <AppText variant="heading">{formatDestination(destination)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {hours}
        </AppText>
      </View>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingVertical: SPACING.small },
});
