import type { Itinerary, PlanRequest, PlanResult } from '../planner';
import { buildItinerary } from './buildItinerary';
import { findJourneys } from './findJourneys';
import { createJourney } from './journey';
import { selectJourneys } from './selectJourneys';
import { getNextMorningMs } from './serviceHours';
import type { TransitGraph } from './transitGraph';
import { MAX_WALK_METRES } from './walk';

export function planTrip(graph: TransitGraph, request: PlanRequest): PlanResult {
  const walkingJourney = createJourney(request, []);
  if (walkingJourney.walkMetres === 0) return { status: 'samePlace' };

  const isWalkable = walkingJourney.walkMetres <= MAX_WALK_METRES;
  if (!isWalkable) {
    if (graph.findNodesNear(request.origin).length === 0) return { status: 'noStopNearOrigin' };
    if (graph.findNodesNear(request.destination).length === 0) {
      return { status: 'noStopNearDestination' };
    }
  }

  function findItineraries(departureMs: number): Itinerary[] {
    const rideJourneys = findJourneys(graph, { ...request, departureMs });
    return selectJourneys(rideJourneys, isWalkable ? walkingJourney : null).map(buildItinerary);
  }

  const currentItineraries = findItineraries(request.departureMs);
  const isNextMorning = currentItineraries.length === 0;
  const itineraries = isNextMorning
    ? findItineraries(getNextMorningMs(request.departureMs))
    : currentItineraries;
  return itineraries.length > 0
    ? { status: 'found', itineraries, isNextMorning }
    : { status: 'noRoute' };
}
