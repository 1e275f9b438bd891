import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config/theme';
import { formatDistance } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { TouchableCard } from '../../../shared/ui/Card';
import { Chip } from '../../../shared/ui/Chip';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { BusStop } from '../../stop/model/busStop';
import { formatStopAddress } from '../../stop/model/stopAddress';
import type { BusNetwork } from '../model/busNetwork';
import { getSpokenStopSummary, summarizeStop } from '../model/stopSummary';

const MAX_CHIP_COUNT = 5;

interface StopCardProps {
  network: BusNetwork;
  stop: BusStop;
  distanceMetres?: number;
  onSelect: (stop: BusStop) => void;
}

export function StopCard({ network, stop, distanceMetres, onSelect }: StopCardProps): ReactElement {
  const { isStacked } = useTheme();
  const summary = summarizeStop(network, stop);
  const { serviceNumbers, nextStop } = summary;
  const overflowCount = serviceNumbers.length - MAX_CHIP_COUNT;

  return (
    <TouchableCard
      spokenLabel={getSpokenStopSummary(summary, distanceMetres)}
      onPress={() => onSelect(stop)}
    >
      <View>
        <View style={!isStacked && styles.titleRow}>
          <AppText variant="heading" style={layout.shrink}>
            {stop.description}
          </AppText>
          {distanceMetres !== undefined && (
            <AppText variant="heading" color="primary">
              {formatDistance(distanceMetres)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {formatStopAddress(stop)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {nextStop
            ? t('search.nextStop', { stop: nextStop.description })
            : t('arrivals.noServices')}
        </AppText>
      </View>
      {serviceNumbers.length > 0 && (
        <View style={[layout.wrap, styles.chips]}>
          {serviceNumbers.slice(0, MAX_CHIP_COUNT).map((serviceNo) => (
            <Chip key={serviceNo} label={serviceNo} />
          ))}
          {overflowCount > 0 && <Chip label={t('search.moreServices', { count: overflowCount })} />}
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.gap },
  chips: { gap: 6 },
});
