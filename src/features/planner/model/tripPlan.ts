import type { LocationFailure, LocationResult } from '../../../entities/location/model/locateRider';
import type { BusNetwork } from '../../../entities/network/model/busNetwork';
import { t } from '../../../shared/i18n/translate';
import type { TripEndpoint } from '../../../shared/navigation/routes';
import type { Coordinates } from '../../../shared/utils/geo';
import type { Place, Planner, PlanResult } from './planner';

const LABEL_RADIUS_METRES = 1_000;

export interface TripPlan {
  origin: Place;
  destination: Place;
  departureMs: number;
  isLocationApproximate: boolean;
  result: PlanResult;
}

export type TripOutcome = TripPlan | { locationFailure: LocationFailure };

interface TripDependencies {
  planner: Planner;
  network: BusNetwork;
  getLocation: () => Promise<LocationResult>;
}

/** A saved trip keeps these coordinates, so "Current location" would be the wrong name later. */
function createNamedPlace(network: BusNetwork, coordinates: Coordinates): Place {
  const [nearest] = network.spatialIndex.findWithin(coordinates, LABEL_RADIUS_METRES);
  const name = nearest
    ? t('trips.nearStop', { stop: nearest.item.description })
    : t('trips.savedLocation');
  return { ...coordinates, name };
}

/** Plans a trip that leaves now. The rider is located only if an endpoint is their location. */
export async function createTripPlan(
  from: TripEndpoint,
  to: TripEndpoint,
  { planner, network, getLocation }: TripDependencies,
): Promise<TripOutcome> {
  async function planBetween(
    origin: Place,
    destination: Place,
    isLocationApproximate = false,
  ): Promise<TripPlan> {
    const request = { origin, destination, departureMs: Date.now() };
    return { ...request, isLocationApproximate, result: await planner.planTrip(request) };
  }

  if (from !== 'currentLocation' && to !== 'currentLocation') return planBetween(from, to);

  const location = await getLocation();
  if (location.status !== 'located') return { locationFailure: location.status };
  const riderPlace = createNamedPlace(network, location.coordinates);
  return planBetween(
    from === 'currentLocation' ? riderPlace : from,
    to === 'currentLocation' ? riderPlace : to,
    location.isApproximate,
  );
}
