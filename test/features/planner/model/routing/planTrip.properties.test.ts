import * as fc from 'fast-check';
import type { Itinerary } from '../../../../../src/features/planner/model/planner';
import { buildTransitGraph } from '../../../../../src/features/planner/model/routing/buildTransitGraph';
import { findJourneys } from '../../../../../src/features/planner/model/routing/findJourneys';
import type { Journey } from '../../../../../src/features/planner/model/routing/journey';
import { planTrip } from '../../../../../src/features/planner/model/routing/planTrip';
import { getRideLegs } from './builders';
import { listAllJourneys, type ReferenceJourney } from './exhaustiveSearch';
import { scenarioArbitrary, type Scenario } from './scenarios';

function checkScenarios(assertScenario: (scenario: Scenario) => void, runCount = 100): void {
  fc.assert(fc.property(scenarioArbitrary, assertScenario), { seed: 190, numRuns: runCount });
}

/** The itineraries for the departure time itself, not for the next morning. */
function planScenario({ network, railLines, request }: Scenario): Itinerary[] {
  const result = planTrip(buildTransitGraph(network, railLines), request);
  return result.status === 'found' && !result.isNextMorning ? result.itineraries : [];
}

/** A transfer has to save 3 minutes, which is the same as costing 3 minutes. */
function getLowestCost(journeys: readonly (Journey | ReferenceJourney)[]): number {
  return Math.min(...journeys.map((journey) => journey.totalMinutes + 3 * journey.rides.length));
}

function isDirectBus(rides: readonly { mode: string }[]): boolean {
  return rides.length === 1 && rides[0]?.mode === 'bus';
}

describe('compared with exhaustive search, the planner', () => {
  it('finds the optimal journey', () => {
    checkScenarios((scenario) => {
      const graph = buildTransitGraph(scenario.network, scenario.railLines);

      const journeys = findJourneys(graph, scenario.request);

      expect(getLowestCost(journeys)).toBe(getLowestCost(listAllJourneys(scenario)));
    }, 1000);
  });

  it('offers an itinerary exactly when a journey exists', () => {
    checkScenarios((scenario) => {
      expect(planScenario(scenario).length > 0).toBe(listAllJourneys(scenario).length > 0);
    });
  });

  it('is never more than 5 minutes slower than the best bus-only journey', () => {
    checkScenarios((scenario) => {
      const busMinutes = listAllJourneys(scenario)
        .filter(({ rides }) => rides.every((ride) => ride.mode === 'bus'))
        .map((journey) => journey.totalMinutes);

      const bestMinutes = planScenario(scenario)[0]?.totalMin ?? Infinity;

      expect(bestMinutes).toBeLessThanOrEqual(Math.min(...busMinutes) + 5);
    });
  });

  it('offers the best direct bus', () => {
    checkScenarios((scenario) => {
      const expectedMinutes = listAllJourneys(scenario)
        .filter((journey) => isDirectBus(journey.rides))
        .map((journey) => journey.totalMinutes);

      const offeredMinutes = planScenario(scenario)
        .filter((itinerary) => isDirectBus(getRideLegs(itinerary)))
        .map((itinerary) => itinerary.totalMin);

      expect(Math.min(...offeredMinutes)).toBe(Math.min(...expectedMinutes));
    });
  });

  it('offers only journeys that exist, with their exact times', () => {
    checkScenarios((scenario) => {
      const validKeys = listAllJourneys(scenario).map(({ rides, totalMinutes }) =>
        JSON.stringify([
          totalMinutes,
          rides.map((ride) => [ride.serviceOrLine, ride.from.name, ride.to.name]),
        ]),
      );

      const offeredKeys = planScenario(scenario).map((itinerary) =>
        JSON.stringify([
          itinerary.totalMin,
          getRideLegs(itinerary).map((leg) => [leg.serviceOrLine, leg.fromName, leg.toName]),
        ]),
      );

      expect(validKeys).toEqual(expect.arrayContaining(offeredKeys));
    });
  });
});

describe('every itinerary', () => {
  it('has a total that is the sum of its parts', () => {
    checkScenarios((scenario) => {
      for (const itinerary of planScenario(scenario)) {
        const parts = [
          ...itinerary.legs.map((leg) => leg.minutes),
          ...getRideLegs(itinerary).map((leg) => leg.waitMinutes),
        ];

        expect(parts.reduce((sum, minutes) => sum + minutes)).toBe(itinerary.totalMin);
      }
    });
  });

  it('saves at least 3 minutes over each one with fewer rides', () => {
    checkScenarios((scenario) => {
      const itineraries = planScenario(scenario);

      const savingsMinutes = itineraries.flatMap((itinerary) =>
        itineraries
          .filter((other) => getRideLegs(other).length < getRideLegs(itinerary).length)
          .map((other) => other.totalMin - itinerary.totalMin),
      );

      expect(Math.min(...savingsMinutes)).toBeGreaterThanOrEqual(3);
    });
  });
});
