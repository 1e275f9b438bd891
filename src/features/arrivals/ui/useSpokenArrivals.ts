import { useState } from 'react';
import { getBriefArrivalLabel } from '../../../entities/arrival/model/arrivalLabel';
import type { StopArrivals } from '../../../entities/arrival/model/arrivalReply';
import {
  selectFeaturedRows,
  type RiderServices,
} from '../../../entities/arrival/model/rowSelection';
import type { StopArrivalsView } from '../../../entities/arrival/store/useStopArrivals';
import { useSettingsStore } from '../../../entities/settings/store/settingsStore';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';

interface ReplySummary {
  arrivals: StopArrivals | null;
  labels: readonly string[];
  /** The labels that changed most recently. */
  text: string;
}

/** Announces that arrivals have loaded or, with the setting on, speaks them whenever they change. */
export function useSpokenArrivals(
  stopArrivals: StopArrivalsView,
  riderServices: RiderServices,
): void {
  const { rows, arrivals, failure, staleMinutes } = stopArrivals;
  const isAutoSpeakEnabled = useSettingsStore((state) => state.settings.autoSpeakArrivals);
  const isCurrent =
    arrivals !== null && failure === null && staleMinutes === null && rows.length > 0;

  // The summary is taken once for each reply and visit. The countdown would speak far too often.
  const visibleArrivals = useIsScreenActive() ? arrivals : null;
  const [summary, setSummary] = useState<ReplySummary>({ arrivals: null, labels: [], text: '' });
  if (summary.arrivals !== visibleArrivals) {
    const labels = selectFeaturedRows(rows, riderServices).map(getBriefArrivalLabel);
    const previousLabels = summary.arrivals ? summary.labels : [];
    const changes = joinSentences(labels.filter((label) => !previousLabels.includes(label)));
    const text = labels.length === 0 ? t('arrivals.noBusesDue') : changes || summary.text;
    setSummary({ arrivals: visibleArrivals, labels, text });
  }

  const text = isAutoSpeakEnabled ? summary.text : t('arrivals.spoken.loaded');
  useAnnouncement(isCurrent ? text : null, { kind: isAutoSpeakEnabled ? 'guidance' : 'status' });
}
