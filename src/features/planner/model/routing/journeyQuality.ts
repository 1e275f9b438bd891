import { getRideCalls, type Journey } from './journey';
import { createWalk } from './walk';

/** A journey with more than this share of its ride time in common with another duplicates it. */
const MAX_OVERLAP_RATIO = 0.6;

/** A change between two routes of one MRT line, as for Changi Airport, is not a repeat. */
function hasRepeatedService({ rides }: Journey): boolean {
  const services = rides.map(({ pattern }) =>
    pattern.mode === 'bus' ? pattern.serviceOrLine : pattern,
  );
  return new Set(services).size < services.length;
}

/** Whether some ride, with the walks to and from it, is no faster than one longer walk. */
function hasRedundantRide({ rides, walks }: Journey): boolean {
  return rides.some((ride, rideIndex) => {
    const walkBefore = walks[rideIndex];
    const walkAfter = walks[rideIndex + 1];
    if (!walkBefore || !walkAfter) return false;
    const minutes = walkBefore.minutes + ride.minutes + walkAfter.minutes;
    return minutes >= createWalk(walkBefore.from, walkAfter.to).minutes;
  });
}

/** False for a journey that is valid but would look like a mistake to a rider. */
export function isIntuitive(journey: Journey): boolean {
  return !hasRepeatedService(journey) && !hasRedundantRide(journey);
}

/** The share of `journey`'s ride time that is on `other`'s services or along its stops. */
function getOverlapRatio(journey: Journey, other: Journey): number {
  const otherServices = new Set(other.rides.map((ride) => ride.pattern.serviceOrLine));
  const otherNodes = new Set(other.rides.flatMap(getRideCalls).map((call) => call.node));
  let sharedMinutes = 0;
  let rideMinutes = 0;
  for (const ride of journey.rides) {
    const calls = getRideCalls(ride);
    const sharedCalls = otherServices.has(ride.pattern.serviceOrLine)
      ? calls
      : calls.filter((call) => otherNodes.has(call.node));
    sharedMinutes += (ride.minutes * sharedCalls.length) / calls.length;
    rideMinutes += ride.minutes;
  }
  return sharedMinutes / rideMinutes;
}

/** Whether `journey` mostly follows `other`, without saving time or a transfer. */
export function isNearDuplicate(journey: Journey, other: Journey): boolean {
  return (
    journey.totalMinutes >= other.totalMinutes &&
    journey.rides.length >= other.rides.length &&
    getOverlapRatio(journey, other) > MAX_OVERLAP_RATIO
  );
}
