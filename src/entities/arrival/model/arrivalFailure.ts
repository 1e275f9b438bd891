import type { LtaFailure } from '../../../shared/api/ltaError';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { getSpokenAge } from './arrivalLabel';
import { hasEstimates, type StopArrivals } from './arrivalReply';
import { getStaleMinutes } from './freshness';

/** `emptyReply` is a reply with no estimates while the timetable says that buses run. */
export type ArrivalFailure = LtaFailure | 'emptyReply';

export interface FailureMessage {
  title: string;
  message: string;
  spokenLabel?: string;
  /** Leaves out the age, so that a lasting failure is announced once. */
  announcement?: string;
}

export function getFailureMessage(
  failure: ArrivalFailure,
  arrivals: StopArrivals | null,
  nowMs: number,
): FailureMessage {
  const cause = t(`arrivals.failure.${failure}`);
  if (!arrivals || !hasEstimates(arrivals.services)) {
    const message = t(failure === 'missingKey' ? 'arrivals.detectHint' : 'arrivals.retryHint');
    return { title: t('arrivals.unavailable', { cause }), message };
  }

  const announcement = joinSentences([cause, t('arrivals.spoken.showingCache')]);
  const staleMinutes = getStaleMinutes(arrivals, nowMs);
  if (staleMinutes === null) {
    return { title: cause, message: t('arrivals.lastUpdatedRecently'), announcement };
  }
  return {
    title: cause,
    message: t('arrivals.lastUpdated', { minutes: staleMinutes }),
    spokenLabel: joinSentences([cause, getSpokenAge(staleMinutes)]),
    announcement,
  };
}
