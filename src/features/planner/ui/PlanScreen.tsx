import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { LocationFailureState } from '../../../entities/location/ui/LocationFailureState';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { NetworkPending } from '../../../entities/network/ui/NetworkPending';
import type { SavedTrip } from '../../../entities/trip/model/savedTrip';
import { useTripStore } from '../../../entities/trip/store/tripStore';
import type { FocusRequest } from '../../../shared/hooks/useAccessibilityFocus';
import { t } from '../../../shared/i18n/translate';
import type { StackScreenProps, TripField } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { ScrollScreen } from '../../../shared/ui/ScrollScreen';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { ItineraryList } from './ItineraryList';
import { NoPlanState } from './NoPlanState';
import { SavedTripList } from './SavedTripList';
import { SaveTripButton } from './SaveTripButton';
import { TripForm } from './TripForm';
import { useTripPlan } from './useTripPlan';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactElement {
  const { origin = 'currentLocation', destination = null } = route.params ?? {};
  const hasNetwork = useNetworkStore((state) => state.network !== null);
  const hasSavedTrips = useTripStore((state) => state.records.length > 0);
  const { outcome, planAgain } = useTripPlan(origin, destination);
  const scrollViewRef = useRef<ScrollView>(null);
  const [formFocusRequest, setFormFocusRequest] = useState<FocusRequest>(null);
  const foundPlan =
    outcome && 'result' in outcome && outcome.result.status === 'found' ? outcome : null;

  function pickPlace(field: TripField): void {
    navigation.navigate('PlacePicker', { field });
  }

  function openTrip(trip: SavedTrip): void {
    navigation.setParams({
      origin: { name: trip.originLabel, lat: trip.originLat, lng: trip.originLng },
      destination: { name: trip.destLabel, lat: trip.destLat, lng: trip.destLng },
    });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    setFormFocusRequest({});
  }

  function renderResult(): ReactElement | null {
    if (!hasNetwork) return <NetworkPending />;
    if (!origin || !destination) {
      if (hasSavedTrips) return null;
      const field = destination ? 'origin' : 'destination';
      const action = { label: t(`planner.empty.action.${field}`), onPress: () => pickPlace(field) };
      return (
        <EmptyState
          icon="navigate-outline"
          title={t(`planner.empty.title.${field}`)}
          message={t('planner.empty.message')}
          action={action}
        />
      );
    }
    if (!outcome) return <SkeletonCards label={t('planner.planning')} />;
    if ('locationFailure' in outcome)
      return <LocationFailureState failure={outcome.locationFailure} onRetry={planAgain} />;
    if (outcome.result.status !== 'found')
      return <NoPlanState status={outcome.result.status} onPickPlace={pickPlace} />;
    return (
      <ItineraryList
        itineraries={outcome.result.itineraries}
        departureMs={outcome.departureMs}
        isNextMorning={outcome.result.isNextMorning}
        isLocationApproximate={outcome.isLocationApproximate}
        onPlanAgain={planAgain}
        onOpenBusLeg={(leg) =>
          navigation.navigate('StopDetail', {
            stopCode: leg.fromStopCode,
            plannedBus: { serviceNo: leg.serviceOrLine, direction: leg.direction },
          })
        }
      />
    );
  }

  return (
    <ScrollScreen ref={scrollViewRef}>
      <ScreenHeader title={t('planner.title')}>
        {foundPlan && <SaveTripButton plan={foundPlan} />}
      </ScreenHeader>
      <TripForm
        origin={origin}
        destination={destination}
        focusRequest={formFocusRequest}
        onPickPlace={pickPlace}
        onSwap={() => navigation.setParams({ origin: destination, destination: origin })}
      />
      {renderResult()}
      <SavedTripList onOpen={openTrip} onLastDeleted={() => setFormFocusRequest({})} />
    </ScrollScreen>
  );
}
