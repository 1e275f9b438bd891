import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { StopArrivals } from './arrivalReply';

export const REFRESH_INTERVAL_MS = 30_000;
const MAX_FRESH_AGE_MS = 60_000;

/** The age of `arrivals` in whole minutes once it is over a minute old, and null before that. */
export function getStaleMinutes(arrivals: StopArrivals, nowMs: number): number | null {
  const ageMs = nowMs - arrivals.fetchedAtMs;
  return ageMs > MAX_FRESH_AGE_MS ? millisecondsToMinutes(ageMs) : null;
}
