import { includesService } from '../../../entities/route/model/serviceNumber';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { formatList, getSpokenServiceNumber, joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { findLookalikes } from '../model/lookalikes';

const MAX_LISTED_TARGET_COUNT = 3;

function getFullGoal(targetServiceNumbers: readonly string[]): string {
  if (targetServiceNumbers.length === 0) return t('detection.lookingForAny');
  return t('detection.lookingFor', { services: formatList(targetServiceNumbers, 'or') });
}

/** Kept short, because the panel covers the camera. */
export function formatGoal(targetServiceNumbers: readonly string[]): string {
  const count = targetServiceNumbers.length;
  return count > MAX_LISTED_TARGET_COUNT
    ? t('detection.lookingForMany', { count })
    : getFullGoal(targetServiceNumbers);
}

export function getSpokenGoal(stop: DetectParams | null): string {
  if (!stop) return getFullGoal([]);
  const goal = getFullGoal(stop.targetServiceNumbers.map(getSpokenServiceNumber));
  return t('detection.spoken.atStop', { goal, stop: getSpokenName(stop.stopName) });
}

export function getTwoWayTargets({
  targetServiceNumbers,
  twoWayServiceNumbers = [],
}: DetectParams): string[] {
  return targetServiceNumbers.filter((serviceNo) =>
    includesService(twoWayServiceNumbers, serviceNo),
  );
}

function getCaution(
  kind: 'lookalikes' | 'twoWay',
  serviceNumbers: readonly string[],
): string | null {
  if (serviceNumbers.length === 0) return null;
  const services = formatList(serviceNumbers, 'and');
  return t(`detection.cautions.${kind}`, { count: serviceNumbers.length, services });
}

/** How the rider could still board the wrong bus. Empty when there is no such risk. */
function getCautions(stop: DetectParams, formatService: (serviceNo: string) => string): string {
  const twoWayTargets = getTwoWayTargets(stop);
  return joinSentences([
    getCaution('lookalikes', findLookalikes(stop).map(formatService)),
    getCaution('twoWay', twoWayTargets.map(formatService)),
    twoWayTargets.length > 0 && t('detection.cautions.checkDirection'),
  ]);
}

export function formatCautions(stop: DetectParams): string {
  return getCautions(stop, (serviceNo) => serviceNo);
}

export function getSpokenCautions(stop: DetectParams): string {
  return getCautions(stop, getSpokenServiceNumber);
}

export function getOpeningMessage(stop: DetectParams | null): string {
  const advice = stop ? getSpokenCautions(stop) : t('detection.status.scanning.message');
  return joinSentences([getSpokenGoal(stop), advice]);
}
