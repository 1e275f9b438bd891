import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { isSameService } from '../../../entities/route/model/serviceNumber';
import { SPACING } from '../../../shared/config/theme';
import { getSpokenBus } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { ServiceBadge } from '../../../shared/ui/ServiceBadge';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { Toolbar } from '../../../shared/ui/Toolbar';
import { ToolbarButton } from '../../../shared/ui/ToolbarButton';
import { RouteTimeline } from './RouteTimeline';

export function ServiceRouteScreen({
  navigation,
  route,
}: StackScreenProps<'ServiceRoute'>): ReactElement {
  const { serviceNo, stopCode } = route.params;
  const { isNarrow } = useTheme();
  const network = useNetworkStore((state) => state.network);
  const [direction, setDirection] = useState(route.params.direction);

  const serviceRoutes =
    network?.routes.filter((busRoute) => isSameService(busRoute.serviceNo, serviceNo)) ?? [];
  const currentRoute = serviceRoutes.find((busRoute) => busRoute.direction === direction);
  const oppositeRoute = serviceRoutes.find((busRoute) => busRoute !== currentRoute);

  if (!network || !currentRoute) {
    return (
      <ScrollScreen>
        <Toolbar />
        <ScreenHeader
          title={t('serviceRoute.title', { service: serviceNo })}
          spokenTitle={getSpokenBus(serviceNo)}
        />
        <EmptyState
          icon="trail-sign-outline"
          title={t('serviceRoute.unknown')}
          message={t('serviceRoute.unknownMessage')}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <View style={styles.content}>
        <Toolbar>
          {/* With very large text the header scrolls away, so the number stays here. */}
          {isNarrow && (
            <View aria-hidden>
              <ServiceBadge serviceNo={currentRoute.serviceNo} />
            </View>
          )}
          {oppositeRoute && (
            <ToolbarButton
              label={t('serviceRoute.otherDirection')}
              spokenLabel={t('serviceRoute.otherDirection')}
              icon="swap-horizontal"
              onPress={() => setDirection(oppositeRoute.direction)}
            />
          )}
        </Toolbar>
        <RouteTimeline
          key={currentRoute.direction}
          network={network}
          route={currentRoute}
          riderStopCode={stopCode}
          onSelect={(stop) => navigation.navigate('StopDetail', { stopCode: stop.code })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.gap, padding: SPACING.screen, paddingBottom: SPACING.gap },
});
