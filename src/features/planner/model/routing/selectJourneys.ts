import type { Journey } from './journey';
import { isCounterintuitive, isNearDuplicate } from './journeyQuality';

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
export function getMaxAlternativeMinutes(journeys: readonly Journey[]): number {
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

/** Keeps a counterintuitive journey only if it is the fastest by a clear margin. */
function removeCounterintuitive(sortedJourneys: readonly Journey[]): Journey[] {
  const [fastest] = sortedJourneys;
  const ordinaryJourneys = sortedJourneys.filter((journey) => !isCounterintuitive(journey));
  const maxMinutes = getFastestMinutes(ordinaryJourneys) - MIN_COUNTERINTUITIVE_SAVING_MINUTES;
  return fastest && fastest.totalMinutes <= maxMinutes
    ? [fastest, ...ordinaryJourneys]
    : ordinaryJourneys;
}

/** Whether `journey` has more rides than `other` and saves too little time for them. */
function hasNeedlessTransfer(journey: Journey, other: Journey): boolean {
  const extraRideCount = journey.rides.length - other.rides.length;
  const savedMinutes = other.totalMinutes - journey.totalMinutes;
  return extraRideCount > 0 && savedMinutes < extraRideCount * MIN_SAVING_PER_TRANSFER_MINUTES;
}

function getEligibleJourneys(sortedJourneys: readonly Journey[]): Journey[] {
  const maxMinutes = getMaxAlternativeMinutes(sortedJourneys);
  const journeys = removeCounterintuitive(
    sortedJourneys.filter((journey) => journey.totalMinutes <= maxMinutes),
  );
  const baselines = [...journeys, ...sortedJourneys.filter(isDirectBus)];
  return journeys.filter(
    (journey) => !baselines.some((other) => hasNeedlessTransfer(journey, other)),
  );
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
  const eligibleJourneys = getEligibleJourneys(sortedJourneys);
  const minRideCount = Math.min(...eligibleJourneys.map((journey) => journey.rides.length));

  const fastest = eligibleJourneys[0];
  const bestDirectBus = sortedJourneys.find(isDirectBus);
  const fewestRides = eligibleJourneys.find((journey) => journey.rides.length === minRideCount);
  const selected = [...new Set([walkingJourney, fastest, bestDirectBus ?? fewestRides])].flatMap(
    (journey) => journey ?? [],
  );

  for (const journey of eligibleJourneys) {
    if (selected.length === MAX_JOURNEY_COUNT) break;
    if (!selected.some((other) => isNearDuplicate(journey, other))) selected.push(journey);
  }
  return selected.sort(compareJourneys);
}
