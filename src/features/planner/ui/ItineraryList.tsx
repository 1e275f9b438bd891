import type { ReactElement } from 'react';
import { ApproximateLocationBanner } from '../../../entities/location/ui/ApproximateLocationBanner';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { getSpokenSummary } from '../model/itineraryText';
import type { BusLeg, Itinerary } from '../model/planner';
import { ItineraryCard } from './ItineraryCard';

interface ItineraryListProps {
  itineraries: readonly Itinerary[];
  isNextMorning: boolean;
  isLocationApproximate: boolean;
  onPlanAgain: () => void;
  onOpenBusLeg: (leg: BusLeg) => void;
}

export function ItineraryList({
  itineraries,
  isNextMorning,
  isLocationApproximate,
  onPlanAgain,
  onOpenBusLeg,
}: ItineraryListProps): ReactElement {
  const [fastestItinerary] = itineraries;
  useAnnouncement(
    joinSentences([
      t('planner.spoken.planCount', { count: itineraries.length }),
      fastestItinerary && getSpokenSummary(fastestItinerary),
    ]),
  );

  return (
    <>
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
