import type { NetworkData } from './busNetwork';
import { IncompleteDataError } from './datasetDownload';

const MIN_STOP_COUNT = 4_500;
const MIN_ROUTE_STOP_COUNT = 15_000;
/** The network changed by 3% in five years, so a loss of 10% means a truncated download. */
const MIN_SHARE_OF_CURRENT = 0.9;

function countRouteStops({ routes }: NetworkData): number {
  return routes.reduce((count, route) => count + route.stops.length, 0);
}

function assertCount(name: string, count: number, minCount: number, currentCount: number): void {
  const requiredCount = Math.max(minCount, Math.floor(currentCount * MIN_SHARE_OF_CURRENT));
  if (count < requiredCount) {
    throw new IncompleteDataError(
      `Downloaded ${count} ${name}, expected at least ${requiredCount}`,
    );
  }
}

/** Throws when `downloaded` is too small to be Singapore's network, or to replace `current`. */
export function assertPlausibleSize(downloaded: NetworkData, current: NetworkData | null): void {
  const baseline = current ?? { stops: [], routes: [] };
  assertCount('stops', downloaded.stops.length, MIN_STOP_COUNT, baseline.stops.length);
  assertCount(
    'route stops',
    countRouteStops(downloaded),
    MIN_ROUTE_STOP_COUNT,
    countRouteStops(baseline),
  );
}
