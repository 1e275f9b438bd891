import { includesService } from '../../../entities/route/model/serviceNumber';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { formatList, getSpokenServiceNumber, joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { findLookalikes } from '../model/lookalikes';

export function formatGoal(targetServiceNumbers: readonly string[]): string {
  if (targetServiceNumbers.length === 0) return t('detection.lookingForAny');
  return t('detection.lookingFor', { services: formatList(targetServiceNumbers, 'or') });
}

export function getSpokenGoal(stop: DetectParams | null): string {
  if (!stop) return formatGoal([]);
  const goal = formatGoal(stop.targetServiceNumbers.map(getSpokenServiceNumber));
  return t('detection.spoken.atStop', { goal, stop: getSpokenName(stop.stopName) });
}

function getCaution(
  kind: 'lookalikes' | 'twoWay',
  serviceNumbers: readonly string[],
): string | null {
  if (serviceNumbers.length === 0) return null;
  const services = formatList(serviceNumbers.map(getSpokenServiceNumber), 'and');
  return t(`detection.spoken.${kind}`, { count: serviceNumbers.length, services });
}

/** What Detect is looking for, and how the rider could still board the wrong bus. */
export function getOpeningMessage(stop: DetectParams | null): string {
  if (!stop) return joinSentences([getSpokenGoal(null), t('detection.status.scanning.message')]);
  const { targetServiceNumbers, twoWayServiceNumbers = [] } = stop;
  const twoWayTargets = targetServiceNumbers.filter((serviceNo) =>
    includesService(twoWayServiceNumbers, serviceNo),
  );
  return joinSentences([
    getSpokenGoal(stop),
    getCaution('lookalikes', findLookalikes(stop)),
    getCaution('twoWay', twoWayTargets),
    twoWayTargets.length > 0 && t('detection.spoken.checkDirection'),
  ]);
}
