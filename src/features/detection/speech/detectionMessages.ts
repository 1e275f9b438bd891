import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import {
  getSpokenBus,
  getSpokenMinutes,
  getSpokenServiceNumber,
  joinClauses,
} from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { Detection } from '../model/detection';

const DIGIT_NAMES = t('detection.spoken.digits', { returnObjects: true });

export interface ClassifiedBus extends Pick<Detection, 'serviceNo' | 'classification'> {
  correctedServiceNo?: string | null;
  /** The rider's service calls at this stop in both directions. */
  isTwoWayTarget?: boolean;
}

/** The detection that was spoken last. */
export interface SpokenResult extends ClassifiedBus {
  /** Wall-clock time, because a monotonic clock stops while the phone sleeps. */
  spokenAtMs: number;
}

/** "Bus 7", "Bus 12 — your bus" or "Correction, bus 147". */
export function getDetectionMessage({
  serviceNo,
  classification,
  correctedServiceNo,
  isTwoWayTarget,
}: ClassifiedBus): string {
  const bus = correctedServiceNo
    ? t('detection.spoken.correction', { service: getSpokenServiceNumber(serviceNo) })
    : getSpokenBus(serviceNo);
  return t(`detection.spoken.${isTwoWayTarget ? 'twoWayTarget' : classification}`, { bus });
}

export function formatResultAge(ageMs: number): string {
  const seconds = millisecondsToSeconds(ageMs);
  const minutes = millisecondsToMinutes(ageMs);
  if (seconds < 1) return t('detection.spoken.justNow');
  const duration =
    minutes < 1 ? t('common.spoken.seconds', { count: seconds }) : getSpokenMinutes(minutes);
  return t('detection.result.age', { duration });
}

/** "Bus 13, one three, 20 seconds ago". The digits tell 13 from 30 in traffic noise. */
export function getRepeatMessage(result: SpokenResult | null, nowMs: number): string {
  if (!result) return t('detection.spoken.noResult');
  const { serviceNo, classification, spokenAtMs } = result;
  const spelling = [...serviceNo.toUpperCase()]
    .map((character) => DIGIT_NAMES[Number(character)] ?? character)
    .join(' ');
  const bus = t('detection.spoken.spelledBus', {
    service: getSpokenServiceNumber(serviceNo),
    spelling,
  });
  return joinClauses([
    t(`detection.spoken.${classification}`, { bus }),
    formatResultAge(nowMs - spokenAtMs),
  ]);
}
