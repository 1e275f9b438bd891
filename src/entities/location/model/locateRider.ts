import pTimeout from 'p-timeout';
import type { LocationService } from '../../../shared/services/location';
import type { Coordinates } from '../../../shared/utils/geo';

const FIX_TIMEOUT_MS = 15_000;
/** Stops are about 300 m apart, so a vaguer fix can put the wrong one first. */
const MAX_PRECISE_ACCURACY_METRES = 150;

export type LocationFailure = 'denied' | 'servicesOff' | 'noFix';

export type LocationResult =
  | { status: 'located'; coordinates: Coordinates; isApproximate: boolean }
  | { status: LocationFailure };

/** Gets one fix. With `canPrompt`, asks for permission if the rider has not yet decided. */
export async function locateRider(
  location: LocationService,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationResult> {
  try {
    let permission = await location.getPermission();
    if (permission === 'undetermined' && canPrompt) permission = await location.requestPermission();
    // iOS reports the permission as denied while location services are off, so this comes first.
    if (!(await location.isEnabled())) return { status: 'servicesOff' };
    if (permission !== 'granted') return { status: 'denied' };

    const { lat, lng, accuracyMetres } = await pTimeout(location.getCurrentFix(), {
      milliseconds: FIX_TIMEOUT_MS,
    });
    const isApproximate = accuracyMetres !== null && accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
    return { status: 'located', coordinates: { lat, lng }, isApproximate };
  } catch {
    return { status: 'noFix' };
  }
}
