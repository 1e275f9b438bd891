import type { Journey } from './journey';
import { isIntuitive, isNearDuplicate } from './journeyQuality';

const MAX_JOURNEY_COUNT = 3;
const MAX_ALTERNATIVE_EXTRA_MINUTES = 15;
const MAX_ALTERNATIVE_TIME_RATIO = 2;
const MIN_SAVING_PER_TRANSFER_MINUTES = 3;
const MIN_COUNTERINTUITIVE_SAVING_MINUTES = 4;

/** Infinity when `journeys` is empty. */
function getFastestMinutes(journeys: readonly Journey[]): number {
  return Math.min(...journeys.map((journey) => journey.totalMinutes));
}

/** The total time above which a journey is too slow to offer beside the fastest of `journeys`. */
function getMaxAlternativeMinutes(journeys: readonly Journey[]): number {
  const fastestMinutes = getFastestMinutes(journeys);
  return Math.min(
    fastestMinutes + MAX_ALTERNATIVE_EXTRA_MINUTES,
    fastestMinutes * MAX_ALTERNATIVE_TIME_RATIO,
  );
}

function compareJourneys(first: Journey, second: Journey): number {
  return (
    first.totalMinutes - second.totalMinutes ||
    first.rides.length - second.rides.length ||
    first.walkMetres - second.walkMetres
  );
}

function isDirectBus({ rides }: Journey): boolean {
  return rides.length === 1 && rides[0]?.pattern.mode === 'bus';
}

/** Whether `journey` has more rides than one of `others` and saves too little time for them. */
function hasNeedlessTransfer(journey: Journey, others: readonly Journey[]): boolean {
  return others.some((other) => {
    const extraRideCount = journey.rides.length - other.rides.length;
    const savedMinutes = other.totalMinutes - journey.totalMinutes;
    return extraRideCount > 0 && savedMinutes < extraRideCount * MIN_SAVING_PER_TRANSFER_MINUTES;
  });
}

/** The longest total time at which `rideCount` rides are offered beside `journeys` of fewer. */
export function getMaxTotalMinutes(rideCount: number, journeys: readonly Journey[]): number {
  const limitsMinutes = journeys.filter(isIntuitive).map(({ rides, totalMinutes }) => {
    const extraRideCount = rideCount - rides.length;
    return totalMinutes - extraRideCount * MIN_SAVING_PER_TRANSFER_MINUTES;
  });
  return Math.min(...limitsMinutes);
}

/** Keeps a counterintuitive journey only if it is the best by a clear margin. */
function removeCounterintuitive(sortedJourneys: readonly Journey[]): Journey[] {
  const best = sortedJourneys.find((journey) => !hasNeedlessTransfer(journey, sortedJourneys));
  const intuitiveJourneys = sortedJourneys.filter(isIntuitive);
  const maxMinutes = getFastestMinutes(intuitiveJourneys) - MIN_COUNTERINTUITIVE_SAVING_MINUTES;
  return best && best.totalMinutes <= maxMinutes ? [best, ...intuitiveJourneys] : intuitiveJourneys;
}

function getEligibleJourneys(sortedJourneys: readonly Journey[]): Journey[] {
  const maxMinutes = getMaxAlternativeMinutes(sortedJourneys);
  const journeys = removeCounterintuitive(
    sortedJourneys.filter((journey) => journey.totalMinutes <= maxMinutes),
  );
  // The best direct bus is offered even when it is not eligible.
  const competitors = [...journeys, ...sortedJourneys.filter(isDirectBus)];
  return journeys.filter((journey) => !hasNeedlessTransfer(journey, competitors));
}

/** The fastest journey, then the fastest with the fewest rides, then the others by time. */
function prioritizeJourneys(sortedJourneys: readonly Journey[]): Journey[] {
  const [fastest] = sortedJourneys;
  const [simplest] = [...sortedJourneys].sort(
    (first, second) => first.rides.length - second.rides.length || compareJourneys(first, second),
  );
  return fastest && simplest ? [...new Set([fastest, simplest, ...sortedJourneys])] : [];
}

/**
 * Chooses up to three journeys that really differ, fastest first. `walkingJourney` is null when
 * the destination is too far to walk; otherwise it is offered, with only the rides that beat it.
 */
export function selectJourneys(
  rideJourneys: readonly Journey[],
  walkingJourney: Journey | null,
): Journey[] {
  const sortedJourneys = rideJourneys
    .filter((journey) => !walkingJourney || journey.totalMinutes < walkingJourney.totalMinutes)
    .sort(compareJourneys);
  const bestDirectBus = sortedJourneys.find(isDirectBus);
  const selected = [walkingJourney, bestDirectBus].flatMap((journey) => journey ?? []);

  for (const journey of prioritizeJourneys(getEligibleJourneys(sortedJourneys))) {
    if (selected.length === MAX_JOURNEY_COUNT) break;
    if (!selected.some((other) => isNearDuplicate(journey, other))) selected.push(journey);
  }
  return selected.sort(compareJourneys);
}
