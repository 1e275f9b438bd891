import memoize from 'memoize';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { locateRider } from '../../../entities/location/model/locateRider';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { useAsyncValue } from '../../../shared/hooks/useAsyncValue';
import type { TripEndpoint } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { createLocalPlanner } from '../model/routing/localPlanner';
import { createTripPlan, type TripOutcome } from '../model/tripPlan';

/** One planner for each network, so that its graph is built once. */
const getPlanner = memoize(createLocalPlanner, { cache: new WeakMap() });

interface TripPlanState {
  /** Null while planning, and while an endpoint or the stop data is missing. */
  outcome: TripOutcome | null;
  planAgain: () => void;
}

/** Plans when an endpoint changes and on request. Nothing else replaces the rider's plan. */
export function useTripPlan(
  origin: TripEndpoint | null,
  destination: TripEndpoint | null,
): TripPlanState {
  const { location } = useServices();
  const network = useNetworkStore((state) => state.network);
  const latestRequest = { origin, destination, network, canPrompt: true };
  const [request, setRequest] = useState(latestRequest);

  const hasNewEndpoint = origin !== request.origin || destination !== request.destination;
  const hasFirstNetwork = network !== null && request.network === null;
  if (hasNewEndpoint || hasFirstNetwork) setRequest(latestRequest);

  const loadOutcome = useMemo(() => {
    const { origin: from, destination: to, network: requestNetwork, canPrompt } = request;
    if (!from || !to || !requestNetwork) return null;
    return () =>
      createTripPlan(from, to, {
        planner: getPlanner(requestNetwork),
        network: requestNetwork,
        getLocation: () => locateRider(location, { canPrompt }),
      });
  }, [location, request]);
  const outcome = useAsyncValue(loadOutcome);
  const hasLocationFailed = outcome !== null && 'locationFailure' in outcome;

  // The rider may switch location on while the app is in the background.
  useEffect(() => {
    if (!hasLocationFailed) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setRequest({ ...request, canPrompt: false });
    });
    return () => subscription.remove();
  }, [hasLocationFailed, request]);

  return { outcome, planAgain: () => setRequest(latestRequest) };
}
