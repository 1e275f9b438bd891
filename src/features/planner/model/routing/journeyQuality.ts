import { getDistanceMetres } from '../../../../shared/utils/geo';
import { getRideCalls, type Journey } from './journey';

/** A journey with more than this share of its ride time in common with another duplicates it. */
const MAX_OVERLAP_RATIO = 0.6;

function hasRepeatedBusService({ rides }: Journey): boolean {
  const serviceNumbers = rides
    .filter(({ pattern }) => pattern.mode === 'bus')
    .map(({ pattern }) => pattern.serviceOrLine);
  return new Set(serviceNumbers).size < serviceNumbers.length;
}

/** Whether the walks to and from some ride are together as long as one walk in its place. */
function hasRedundantRide({ walks }: Journey): boolean {
  return walks.some((walkBefore, walkIndex) => {
    const walkAfter = walks[walkIndex + 1];
    if (!walkAfter) return false;
    const walkedMetres = walkBefore.distanceMetres + walkAfter.distanceMetres;
    return walkedMetres >= getDistanceMetres(walkBefore.from, walkAfter.to);
  });
}

/** Whether `journey` is valid but would look like a mistake to a rider. */
export function isCounterintuitive(journey: Journey): boolean {
  return hasRepeatedBusService(journey) || hasRedundantRide(journey);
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

/** Whether `journey` mostly follows `other`, without saving a transfer. */
export function isNearDuplicate(journey: Journey, other: Journey): boolean {
  return (
    journey.rides.length >= other.rides.length &&
    getOverlapRatio(journey, other) > MAX_OVERLAP_RATIO
  );
}
