import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING, type ColorName } from '../../../shared/config/theme';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { layout } from '../../../shared/ui/layout';
import type { Load } from '../model/arrivalReply';
import type { ArrivalRow } from '../model/arrivalRows';
import { WheelchairIcon } from './WheelchairIcon';

const LOAD_COLORS: Record<Load, ColorName> = { SEA: 'success', SDA: 'warning', LSD: 'danger' };

function getStatusText({ buses: [nextBus], emptyStatus }: ArrivalRow): string {
  if (!nextBus) return t(`arrivals.status.${emptyStatus}`);
  if (nextBus.load) return t(`arrivals.load.${nextBus.load}`);
  if (nextBus.isScheduled) return t('arrivals.scheduled');
  return nextBus.isWheelchairAccessible ? t('arrivals.wheelchair') : '';
}

/** The next bus's load and wheelchair access, or why there is no next bus. */
export function RowStatus({ row }: { row: ArrivalRow }): ReactElement {
  const [nextBus] = row.buses;
  const color = nextBus?.load ? LOAD_COLORS[nextBus.load] : 'textSecondary';
  return (
    <View style={[layout.tightRow, { gap: SPACING.tiny }]}>
      {nextBus?.isWheelchairAccessible && <WheelchairIcon color={color} />}
      <AppText variant="secondaryBold" color={color} style={layout.shrink}>
        {getStatusText(row)}
      </AppText>
    </View>
  );
}
