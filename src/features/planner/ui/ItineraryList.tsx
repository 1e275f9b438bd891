import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { ApproximateLocationBanner } from '../../../entities/location/ui/ApproximateLocationBanner';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { getSpokenSummary } from '../model/itineraryText';
import type { BusLeg, Itinerary } from '../model/planner';
import { ItineraryCard } from './ItineraryCard';

const MAX_PLAN_AGE_MS = 30 * millisecondsInMinute;

interface ItineraryListProps {
  itineraries: readonly Itinerary[];
  departureMs: number;
  isNextMorning: boolean;
  isLocationApproximate: boolean;
  onPlanAgain: () => void;
  onOpenBusLeg: (leg: BusLeg) => void;
}

export function ItineraryList({
  itineraries,
  departureMs,
  isNextMorning,
  isLocationApproximate,
  onPlanAgain,
  onOpenBusLeg,
}: ItineraryListProps): ReactElement {
  const [fastestItinerary] = itineraries;
  const isOutdated = useCurrentTime(millisecondsInMinute) - departureMs > MAX_PLAN_AGE_MS;
  const summary = joinSentences([
    t('planner.spoken.planCount', { count: itineraries.length }),
    fastestItinerary && getSpokenSummary(fastestItinerary),
  ]);
  useAnnouncement(isOutdated ? null : summary);

  return (
    <>
      {isOutdated && (
        <Banner
          icon="time-outline"
          title={t('planner.outdated.title')}
          message={t('planner.outdated.message')}
          action={{ label: t('planner.outdated.action'), onPress: onPlanAgain }}
        />
      )}
      {isNextMorning && (
        <Banner
          icon="moon-outline"
          title={t('planner.morning.title')}
          message={t('planner.morning.message')}
        />
      )}
      {isLocationApproximate && <ApproximateLocationBanner />}
      {itineraries.map((itinerary, index) => (
        <ItineraryCard
          key={index}
          itinerary={itinerary}
          isInitiallyExpanded={index === 0}
          onOpenBusLeg={onOpenBusLeg}
        />
      ))}
      <AppText variant="secondary" color="textSecondary">
        {t('planner.estimateNote')}
      </AppText>
      <Button
        label={t('planner.planAgain')}
        icon="refresh"
        variant="secondary"
        isCompact
        onPress={onPlanAgain}
      />
    </>
  );
}
