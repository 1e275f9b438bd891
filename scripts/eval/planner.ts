import { z } from 'zod';
import type { BusNetwork } from '../../src/entities/network/model/busNetwork';
import type { Itinerary, Place, PlanResult } from '../../src/features/planner/model/planner';
import { createLocalPlanner } from '../../src/features/planner/model/routing/localPlanner';
import { readCases } from './readCases';
import { requireNetwork, type EvalSuite } from './suite';

const MAX_EXCESS_MINUTES = 5;

const plannerCaseSchema = z.object({
  id: z.string(),
  originStopCode: z.string(),
  destinationStopCode: z.string(),
  departureTime: z.iso.datetime({ offset: true }),
  bestDirectBusMinutes: z.number().nullish(),
  bestOneTransferBusMinutes: z.number().nullish(),
});

type PlannerCase = z.infer<typeof plannerCaseSchema>;

interface Outcome {
  plannerCase: PlannerCase;
  result: PlanResult;
  durationMs: number;
}

interface Check {
  description: string;
  isApplicable: (plannerCase: PlannerCase) => boolean;
  isPassed: (outcome: Outcome) => boolean;
}

function getStopPlace(network: BusNetwork, stopCode: string): Place {
  const stop = network.stopsByCode.get(stopCode);
  if (!stop) throw new Error(`Stop code ${stopCode} is not in the --data snapshot`);
  return { name: stop.description, lat: stop.lat, lng: stop.lng };
}

function getItineraries(result: PlanResult): Itinerary[] {
  return result.status === 'found' ? result.itineraries : [];
}

function isNextMorning(result: PlanResult): boolean {
  return result.status === 'found' && result.isNextMorning;
}

/** Infinity when there is no plan. */
function getBestPlanMinutes(result: PlanResult): number {
  return getItineraries(result)[0]?.totalMin ?? Infinity;
}

/** Infinity when the case has no bus time. */
function getBestBusMinutes(plannerCase: PlannerCase): number {
  return Math.min(
    plannerCase.bestDirectBusMinutes ?? Infinity,
    plannerCase.bestOneTransferBusMinutes ?? Infinity,
  );
}

function isDirectBusOrWalk({ legs }: Itinerary): boolean {
  const rideLegs = legs.filter((leg) => leg.mode !== 'walk');
  return rideLegs.length <= 1 && rideLegs.every((leg) => leg.mode === 'bus');
}

const CHECKS: readonly Check[] = [
  {
    description: 'A plan is found',
    isApplicable: () => true,
    isPassed: ({ result }) => result.status === 'found',
  },
  {
    description: `The best plan is at most ${MAX_EXCESS_MINUTES} minutes over the best bus time`,
    isApplicable: (plannerCase) => Number.isFinite(getBestBusMinutes(plannerCase)),
    isPassed: ({ plannerCase, result }) =>
      !isNextMorning(result) &&
      getBestPlanMinutes(result) <= getBestBusMinutes(plannerCase) + MAX_EXCESS_MINUTES,
  },
  {
    description: 'A direct bus or a walk is listed where a direct bus exists',
    isApplicable: (plannerCase) => typeof plannerCase.bestDirectBusMinutes === 'number',
    isPassed: ({ result }) =>
      !isNextMorning(result) && getItineraries(result).some(isDirectBusOrWalk),
  },
];

function describeResult(result: PlanResult): string {
  if (result.status !== 'found') return result.status;
  return `${getBestPlanMinutes(result)} min${result.isNextMorning ? ' next morning' : ''}`;
}

function describeFailure(check: Check, { plannerCase, result }: Outcome): string {
  const plan = describeResult(result);
  const busMinutes = getBestBusMinutes(plannerCase);
  const bus = Number.isFinite(busMinutes) ? `${busMinutes} min` : 'none';
  return `${plannerCase.id} fails "${check.description}" (best plan: ${plan}, best bus: ${bus})`;
}

export const evaluatePlanner: EvalSuite = async (casesPath, optionalNetwork) => {
  const network = requireNetwork(optionalNetwork);
  const planner = createLocalPlanner(network);
  const outcomes: Outcome[] = [];
  for (const plannerCase of readCases(casesPath, plannerCaseSchema)) {
    const startMs = performance.now();
    const result = await planner.planTrip({
      origin: getStopPlace(network, plannerCase.originStopCode),
      destination: getStopPlace(network, plannerCase.destinationStopCode),
      departureMs: Date.parse(plannerCase.departureTime),
    });
    outcomes.push({ plannerCase, result, durationMs: performance.now() - startMs });
  }

  const summaryLines: string[] = [];
  const failureLines: string[] = [];
  for (const check of CHECKS) {
    const applicable = outcomes.filter(({ plannerCase }) => check.isApplicable(plannerCase));
    const failures = applicable.filter((outcome) => !check.isPassed(outcome));
    const passedCount = applicable.length - failures.length;
    summaryLines.push(`${check.description}: ${passedCount} of ${applicable.length}`);
    failureLines.push(...failures.map((outcome) => describeFailure(check, outcome)));
  }
  const nextMorningCount = outcomes.filter(({ result }) => isNextMorning(result)).length;
  summaryLines.push(`Planned for the next morning instead: ${nextMorningCount}`);

  return {
    results: outcomes.map(({ plannerCase, result, durationMs }) => ({
      id: plannerCase.id,
      itineraries: getItineraries(result),
      durationMs,
    })),
    summaryLines,
    failureLines,
  };
};
