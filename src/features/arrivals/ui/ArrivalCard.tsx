import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArrivalLabel } from '../../../entities/arrival/model/arrivalLabel';
import type { ArrivalRow } from '../../../entities/arrival/model/arrivalRows';
import { formatLaterBuses } from '../../../entities/arrival/model/laterBuses';
import { BusWarnings } from '../../../entities/arrival/ui/BusWarnings';
import { RowStatus } from '../../../entities/arrival/ui/RowStatus';
import { ServiceLine } from '../../../entities/arrival/ui/ServiceLine';
import type { Favourite } from '../../../entities/favourite/model/favourite';
import { formatDestination } from '../../../entities/network/model/destination';
import { SIZES, SPACING } from '../../../shared/config/theme';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { TouchableCard } from '../../../shared/ui/Card';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { PinButton } from './PinButton';

interface ArrivalCardProps {
  row: ArrivalRow;
  /** Rows have a pin button only on a saved stop. */
  favourite: Favourite | undefined;
  isPlannedBus: boolean;
  onPress: () => void;
}

export function ArrivalCard({
  row,
  favourite,
  isPlannedBus,
  onPress,
}: ArrivalCardProps): ReactElement {
  const { isStacked } = useTheme();
  const laterBuses = row.buses.slice(1);
  const isStatusFullWidth = isStacked && laterBuses.length > 0;

  return (
    <View>
      <TouchableCard
        spokenLabel={getArrivalLabel(row)}
        accessibilityHint={joinSentences([
          isPlannedBus && t('arrivals.yourBus'),
          t('arrivals.spoken.routeHint'),
        ])}
        onPress={onPress}
        style={styles.card}
      >
        <ServiceLine row={row}>
          {isPlannedBus && (
            <AppText variant="secondaryBold" color="success">
              {t('arrivals.yourBus')}
            </AppText>
          )}
          {row.destination && (
            <AppText variant="secondary" color="textSecondary">
              {formatDestination(row.destination)}
            </AppText>
          )}
          {isStatusFullWidth && <RowStatus row={row} />}
        </ServiceLine>
        <View style={favourite && styles.besidePin}>
          {!isStatusFullWidth && <RowStatus row={row} />}
          {laterBuses.length > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {t('arrivals.then')}
              <AppText variant="secondaryBold">{formatLaterBuses(laterBuses)}</AppText>
            </AppText>
          )}
          <BusWarnings buses={row.buses} />
        </View>
      </TouchableCard>
      {favourite && (
        <View style={styles.pin}>
          <PinButton favourite={favourite} serviceNo={row.serviceNo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  besidePin: {
    justifyContent: 'center',
    minHeight: SIZES.minTarget,
    paddingRight: SIZES.minTarget + SPACING.tiny,
  },
  pin: { position: 'absolute', right: SPACING.card, bottom: SPACING.card },
});
