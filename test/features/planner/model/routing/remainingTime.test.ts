import type { RailLine } from '../../../../../src/entities/rail/model/railLines';
import type { Place } from '../../../../../src/features/planner/model/planner';
import { buildTransitGraph } from '../../../../../src/features/planner/model/routing/buildTransitGraph';
import { createRemainingTimeBound } from '../../../../../src/features/planner/model/routing/remainingTime';
import { createNetwork, createPlace } from './builders';

const westStation = createPlace('West', 0);
const eastStation = createPlace('East', 12_000);
const village = createPlace('Village', 13_500);
const farm = createPlace('Farm', 15_000);
const network = createNetwork([{ serviceNo: '1', stops: [village, farm] }]);
const railLine: RailLine = {
  id: 'EWL',
  routes: [{ stations: [westStation, eastStation], isCircular: false }],
};

function getMinRemainingMinutes(from: Place, destination: Place, railLines = [railLine]): number {
  const graph = buildTransitGraph(network, railLines);
  const [node] = graph.findNodesNear(from);
  if (!node) throw new RangeError(`No node is near "${from.name}"`);
  return createRemainingTimeBound(graph, destination)(node);
}

describe('the remaining time bound', () => {
  it('uses 60 km/h to a station', () => {
    expect(getMinRemainingMinutes(westStation, eastStation)).toBeCloseTo(12);
  });

  it('adds a transfer and uses 18 km/h beyond the nearest station', () => {
    expect(getMinRemainingMinutes(westStation, farm)).toBeCloseTo(12 + 5 + 10);
  });

  it('adds no transfer when the nearest station is within walking distance', () => {
    expect(getMinRemainingMinutes(westStation, createPlace('Mall', 12_300))).toBeCloseTo(12 + 1);
  });

  it('adds no transfer when a bus alone is faster', () => {
    expect(getMinRemainingMinutes(village, farm)).toBeCloseTo(5);
  });

  it('uses 18 km/h when there are no stations', () => {
    expect(getMinRemainingMinutes(village, farm, [])).toBeCloseTo(5);
  });
});
