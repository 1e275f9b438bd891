import type { ReactElement } from 'react';
import type { RailLineId } from '../../../entities/rail/model/railLines';
import { t } from '../../../shared/i18n/translate';
import { Chip } from '../../../shared/ui/Chip';
import type { RideLeg } from '../model/planner';
import { LINE_COLORS } from './legColors';

export function LineChip({ lineId }: { lineId: RailLineId }): ReactElement {
  return (
    <Chip icon="subway" label={t(`planner.lines.${lineId}`)} fillColor={LINE_COLORS[lineId]} />
  );
}

export function RideChip({ leg }: { leg: RideLeg }): ReactElement {
  if (leg.mode === 'mrt') return <LineChip lineId={leg.serviceOrLine} />;
  return <Chip icon="bus" label={leg.serviceOrLine} fillColor="primary" />;
}
