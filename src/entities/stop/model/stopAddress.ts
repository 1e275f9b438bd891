import { getSpokenDigits, joinDetails } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { BusStop } from './busStop';
import { getSpokenName } from './spokenName';

export function formatStopAddress({ roadName, code }: BusStop): string {
  return joinDetails([roadName, code]);
}

export function getSpokenStopAddress({ roadName, code }: BusStop): string {
  return t('common.spoken.stopAddress', {
    road: getSpokenName(roadName),
    code: getSpokenDigits(code),
  });
}
