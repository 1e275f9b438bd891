import type { BusNetwork } from '../../../../entities/network/model/busNetwork';
import { RAIL_LINES } from '../../../../entities/rail/model/railLines';
import type { Planner } from '../planner';
import { buildTransitGraph } from './buildTransitGraph';
import { planTrip } from './planTrip';
import type { TransitGraph } from './transitGraph';

/** Plans on the device. The graph is built by the first plan, so creating a planner is cheap. */
export function createLocalPlanner(network: BusNetwork): Planner {
  let graph: TransitGraph | undefined;
  return {
    planTrip: (request) =>
      new Promise((resolve) => {
        graph ??= buildTransitGraph(network, RAIL_LINES);
        resolve(planTrip(graph, request));
      }),
  };
}
