import type { BusStop } from '../../../src/entities/stop/model/busStop';
import { getDistanceMetres } from '../../../src/shared/utils/geo';
import { pickItem, type Random } from '../random';
import { CORRIDORS, type Corridor } from './corridors';
import { getFixedStop, INTERCHANGES } from './fixedStops';
import { findNearest } from './math';
import type { RoadEdge } from './roadStops';
import { createRouter, type Router, type StopSequence } from './router';

const MAX_TRUNK_NUMBER = 199;
const MAX_TRUNK_SPAN_METRES = 12_000;
const TRUNKS_PER_EXPRESS_SERVICE = 20;
const FIRST_FEEDER_NUMBER = 225;
const LOOPS_PER_SUFFIXED_PAIR = 20;

export interface GeneratedService {
  serviceNo: string;
  /** The stops of direction 1, then those of direction 2 unless the service is a loop. */
  directions: BusStop[][];
  isPeakOnly?: boolean;
}

function buildDirections(
  origin: BusStop,
  sequences: readonly StopSequence[],
  destination: BusStop,
): [outbound: BusStop[], inbound: BusStop[]] {
  return [
    [origin, ...sequences.flatMap(({ outbound }) => outbound), destination],
    [destination, ...sequences.toReversed().flatMap(({ inbound }) => inbound), origin],
  ];
}

function createCorridorServices(router: Router, corridor: Corridor): GeneratedService[] {
  const outbound = corridor.outboundCodes.map(getFixedStop);
  const inbound = corridor.inboundCodes.map(getFixedStop);
  return corridor.services.map(([serviceNo, originCode, destinationCode]) => {
    const origin = getFixedStop(originCode);
    const destination = getFixedStop(destinationCode);
    const sequences = [
      router.allocatePath(origin, outbound.at(0) ?? origin),
      { outbound, inbound },
      router.allocatePath(outbound.at(-1) ?? origin, destination),
    ];
    return { serviceNo, directions: buildDirections(origin, sequences, destination) };
  });
}

function createTrunkService(random: Random, router: Router, serviceNo: string): GeneratedService {
  const origin = pickItem(random, INTERCHANGES);
  const destinations = INTERCHANGES.filter(
    (stop) => stop !== origin && getDistanceMetres(origin, stop) < MAX_TRUNK_SPAN_METRES,
  );
  const destination = pickItem(random, destinations);
  const sequence = router.allocatePath(origin, destination);
  return { serviceNo, directions: buildDirections(origin, [sequence], destination) };
}

/** Calls at every third stop of the trunk service, and at its last. */
function createExpressService({ serviceNo, directions }: GeneratedService): GeneratedService {
  return {
    serviceNo: `${serviceNo}e`,
    directions: directions.map((stops) =>
      stops.filter((_, index) => index % 3 === 0 || index === stops.length - 1),
    ),
    isPeakOnly: true,
  };
}

/** Covers each unserved edge with a loop from the nearest interchange, one service each way round. */
function createFeederServices(router: Router, edges: readonly RoadEdge[]): GeneratedService[] {
  const nearestInterchanges = edges.map((edge) => findNearest(INTERCHANGES, edge.from));
  const loops = INTERCHANGES.flatMap((interchange) =>
    edges.flatMap((edge, index) =>
      nearestInterchanges[index] === interchange && !router.isServed(edge)
        ? [buildDirections(interchange, [router.allocateLoop(interchange, edge)], interchange)]
        : [],
    ),
  );
  return loops.flatMap(([outbound, inbound], index) => {
    const number = FIRST_FEEDER_NUMBER + 2 * index;
    const isSuffixed = index % LOOPS_PER_SUFFIXED_PAIR === 0;
    return [
      { serviceNo: isSuffixed ? `${number}G` : String(number), directions: [outbound] },
      { serviceNo: isSuffixed ? `${number}W` : String(number + 1), directions: [inbound] },
    ];
  });
}

/** Services that together call at every fixed stop and every stop of `edges`. */
export function createServices(random: Random, edges: readonly RoadEdge[]): GeneratedService[] {
  const router = createRouter(edges);
  const corridorServices = CORRIDORS.flatMap((corridor) =>
    createCorridorServices(router, corridor),
  );
  const trunkServices = Array.from({ length: MAX_TRUNK_NUMBER }, (_, index) => String(index + 1))
    .filter((serviceNo) => corridorServices.every((service) => service.serviceNo !== serviceNo))
    .map((serviceNo) => createTrunkService(random, router, serviceNo));
  const expressServices = trunkServices
    .filter((_, index) => index % TRUNKS_PER_EXPRESS_SERVICE === 0)
    .map(createExpressService);
  const feederServices = createFeederServices(router, edges);
  return [...corridorServices, ...trunkServices, ...expressServices, ...feederServices];
}
