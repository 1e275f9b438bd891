import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import type { TripField } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { PlanResult } from '../model/planner';

interface NoPlanStateProps {
  status: Exclude<PlanResult['status'], 'found'>;
  onPickPlace: (field: TripField) => void;
}

export function NoPlanState({ status, onPickPlace }: NoPlanStateProps): ReactElement {
  const field = status === 'noStopNearOrigin' ? 'origin' : 'destination';
  return (
    <EmptyState
      icon={status === 'samePlace' ? 'flag-outline' : 'trail-sign-outline'}
      title={t(`planner.${status}.title`)}
      message={t(`planner.${status}.message`)}
      action={{ label: t(`planner.change.${field}`), onPress: () => onPickPlace(field) }}
    />
  );
}
