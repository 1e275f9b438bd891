import * as fc from 'fast-check';
import type { BusNetwork } from '../../../../../src/entities/network/model/busNetwork';
import type { RailLine } from '../../../../../src/entities/rail/model/railLines';
import type { Place, PlanRequest } from '../../../../../src/features/planner/model/planner';
import { getDistanceMetres } from '../../../../../src/shared/utils/geo';
import { createNetwork, createPlace, WEDNESDAY_NOON, type RouteFixture } from './builders';

/** A small random network and a trip on it. */
export interface Scenario {
  network: BusNetwork;
  railLines: RailLine[];
  request: PlanRequest;
}

const TOWN_COUNT = 6;
const TOWN_SPACING_METRES = 2500;
const TOWN_WIDTH_METRES = 420;

/** Places lie in a row of towns. Most pairs in one town are within walking distance. */
function createPlaceArbitrary(name: string, townIndex: number): fc.Arbitrary<Place> {
  return fc
    .tuple(fc.nat(TOWN_WIDTH_METRES), fc.nat(TOWN_WIDTH_METRES))
    .map(([eastMetres, northMetres]) =>
      createPlace(name, townIndex * TOWN_SPACING_METRES + eastMetres, northMetres),
    );
}

function createPlacesArbitrary(namePrefix: string, placesPerTown: number): fc.Arbitrary<Place[]> {
  return fc.tuple(
    ...Array.from({ length: placesPerTown * TOWN_COUNT }, (_, index) =>
      createPlaceArbitrary(`${namePrefix} ${index}`, index % TOWN_COUNT),
    ),
  );
}

/** Cumulative distances in steps of 0.1 km, as LTA gives them. */
function getRoadDistancesKm(stops: readonly Place[], detourRatio: number): number[] {
  let distanceMetres = 0;
  return stops.map((stop, stopIndex) => {
    distanceMetres += getDistanceMetres(stops[stopIndex - 1] ?? stop, stop) * detourRatio;
    return Math.ceil(distanceMetres / 100) / 10;
  });
}

/** Routes may loop and repeat stops. Some have ended by noon, and some end during the trip. */
function createRoutesArbitrary(places: readonly Place[]): fc.Arbitrary<RouteFixture[]> {
  const routeArbitrary = fc.record({
    stops: fc.array(fc.constantFrom(...places), { minLength: 2, maxLength: 5 }),
    detourRatio: fc.constantFrom(1, 1.2, 1.5),
    lastBus: fc.constantFrom('2300', '2300', '2300', '1240', '1215', '0900'),
  });
  return fc.array(routeArbitrary, { minLength: 3, maxLength: 7 }).map((routes) =>
    routes.map(({ stops, detourRatio, lastBus }, routeIndex) => ({
      serviceNo: String(routeIndex + 1),
      stops,
      distancesKm: getRoadDistancesKm(stops, detourRatio),
      hours: ['0600', lastBus],
    })),
  );
}

function createRailLinesArbitrary(places: Place[]): fc.Arbitrary<RailLine[]> {
  return fc.tuple(
    ...(['NSL', 'EWL'] as const).map((id) =>
      fc
        .shuffledSubarray(places, { minLength: 2, maxLength: 3 })
        .map((stations) => ({ id, routes: [{ stations, isCircular: false }] })),
    ),
  );
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.noBias(
  fc.record({
    network: createPlacesArbitrary('Stop', 2).chain(createRoutesArbitrary).map(createNetwork),
    railLines: createPlacesArbitrary('Station', 1).chain(createRailLinesArbitrary),
    request: fc.record({
      origin: createPlaceArbitrary('Origin', 1),
      destination: createPlaceArbitrary('Destination', TOWN_COUNT - 1),
      departureMs: fc.constant(Date.parse(WEDNESDAY_NOON)),
    }),
  }),
);
