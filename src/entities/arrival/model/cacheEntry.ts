import type { ArrivalFailure } from './arrivalFailure';
import { hasEstimates, type ServiceArrivals, type StopArrivals } from './arrivalReply';
import { getOperatingRoutes, type ArrivalRowsInput } from './arrivalRows';
import { REFRESH_INTERVAL_MS } from './freshness';

/** A stop on screen is requested more often than this, so an older failure is from another visit. */
const MAX_FAILURE_AGE_MS = 2 * REFRESH_INTERVAL_MS;

export interface ArrivalCacheEntry {
  /** The last good reply. A failure leaves it in place. */
  arrivals: StopArrivals | null;
  /** Why the latest request failed. */
  failure: ArrivalFailure | null;
  settledAtMs: number;
}

/** A last bus can run later than its timetable, so the cache counts as evidence too. */
function mayHaveBusesDue({ network, stopCode, arrivals, nowMs }: ArrivalRowsInput): boolean {
  if (!network || getOperatingRoutes(network, stopCode, nowMs).length > 0) return true;
  const cachedEstimates = arrivals?.services.flatMap((service) => service.estimates) ?? [];
  return cachedEstimates.some(({ arrivalMs }) => arrivalMs > nowMs);
}

/** The entry that follows `cache` when LTA replies with `services`. */
export function createReplyEntry(
  services: ServiceArrivals[],
  cache: ArrivalRowsInput,
): ArrivalCacheEntry {
  const settledAtMs = cache.nowMs;
  const arrivals = { services, fetchedAtMs: settledAtMs };
  if (hasEstimates(services) || !mayHaveBusesDue(cache))
    return { arrivals, failure: null, settledAtMs };

  const isCacheUseful = cache.arrivals !== null && hasEstimates(cache.arrivals.services);
  return {
    arrivals: isCacheUseful ? cache.arrivals : arrivals,
    failure: 'emptyReply',
    settledAtMs,
  };
}

export function getCurrentFailure(
  entry: ArrivalCacheEntry | undefined,
  nowMs: number,
): ArrivalFailure | null {
  return entry && nowMs - entry.settledAtMs <= MAX_FAILURE_AGE_MS ? entry.failure : null;
}
