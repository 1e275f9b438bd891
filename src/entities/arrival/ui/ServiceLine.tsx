import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { layout } from '../../../shared/ui/layout';
import { Minutes } from '../../../shared/ui/Minutes';
import { ServiceBadge } from '../../../shared/ui/ServiceBadge';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { ArrivalRow, ExpectedBus } from '../model/arrivalRows';

function NextArrival({ bus }: { bus: ExpectedBus }): ReactElement {
  if (bus.minutes === 0) return <AppText variant="subtitle">{t('arrivals.arriving')}</AppText>;
  return (
    <View style={styles.minutes}>
      {bus.isScheduled && (
        <AppText variant="secondary" color="textSecondary" style={styles.qualifier}>
          {t('common.about')}
        </AppText>
      )}
      <Minutes minutes={bus.minutes} />
    </View>
  );
}

interface ServiceLineProps {
  row: ArrivalRow;
  /** Shown between the number and the minutes, or under them with large text. */
  children: ReactNode;
}

/** A service's number and its next arrival. */
export function ServiceLine({ row, children }: ServiceLineProps): ReactElement {
  const { isStacked } = useTheme();
  const [nextBus] = row.buses;
  return (
    <View style={layout.tightStack}>
      <View style={isStacked ? layout.spread : layout.row}>
        <ServiceBadge serviceNo={row.serviceNo} />
        {!isStacked && <View style={layout.fill}>{children}</View>}
        {nextBus && <NextArrival bus={nextBus} />}
      </View>
      {isStacked && <View>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  minutes: { alignItems: 'flex-end' },
  qualifier: { marginVertical: -5 },
});
