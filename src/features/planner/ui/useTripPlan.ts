import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { locateRider } from '../../../entities/location/model/locateRider';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { useAsyncValue } from '../../../shared/hooks/useAsyncValue';
import type { TripEndpoint } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { createLocalPlanner } from '../model/routing/localPlanner';
import { createTripPlan, type TripOutcome } from '../model/tripPlan';

interface TripPlanState {
  /** Null while planning, and while an endpoint or the stop data is missing. */
  outcome: TripOutcome | null;
  planAgain: () => void;
}

/** Plans when an endpoint changes and on request, so a plan stays put while the rider follows it. */
export function useTripPlan(
  origin: TripEndpoint | null,
  destination: TripEndpoint | null,
): TripPlanState {
  const { location } = useServices();
  const network = useNetworkStore((state) => state.network);
  const planner = useMemo(() => network && createLocalPlanner(network), [network]);
  // Each new object starts a new attempt.
  const [attempt, setAttempt] = useState({ canPrompt: true });

  const loadOutcome = useMemo(() => {
    if (!network || !planner || !origin || !destination) return null;
    return () =>
      createTripPlan(origin, destination, {
        planner,
        network,
        getLocation: () => locateRider(location, attempt),
      });
  }, [attempt, destination, location, network, origin, planner]);
  const outcome = useAsyncValue(loadOutcome);

  const hasLocationFailed = outcome !== null && 'locationFailure' in outcome;

  // The rider may switch location on while the app is in the background.
  useEffect(() => {
    if (!hasLocationFailed) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setAttempt({ canPrompt: false });
    });
    return () => subscription.remove();
  }, [hasLocationFailed]);

  return { outcome, planAgain: () => setAttempt({ canPrompt: true }) };
}
