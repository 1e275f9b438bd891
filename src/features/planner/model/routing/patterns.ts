import type { RailLine } from '../../../../entities/rail/model/railLines';
import type { BusRoute } from '../../../../entities/route/model/busRoute';
import type { OperatingHours, Timetable } from '../../../../entities/route/model/timetable';
import { getDistanceMetres } from '../../../../shared/utils/geo';
import type { BusPattern, Call, NodeLookup, RailPattern, TransitNode } from './transitGraph';
import { getBusSeconds, getMrtSegmentSeconds } from './travelTimes';

/** 05:30 to 23:30 at every station, an approximation of the real first and last trains. */
const MRT_HOURS: OperatingHours = [5 * 60 + 30, 23 * 60 + 30];
const MRT_TIMETABLE: Timetable = { weekday: MRT_HOURS, saturday: MRT_HOURS, sunday: MRT_HOURS };

export function buildBusPattern(route: BusRoute, getNode: NodeLookup): BusPattern {
  return {
    mode: 'bus',
    serviceOrLine: route.serviceNo,
    direction: route.direction,
    calls: route.stops.map(({ stopCode, distanceKm, timetable }, stopIndex) => ({
      node: getNode(stopCode),
      offsetSeconds: getBusSeconds(distanceKm, stopIndex),
      timetable,
    })),
  };
}

function buildRailCalls(nodes: readonly TransitNode[]): Call[] {
  let offsetSeconds = 0;
  return nodes.map((node, callIndex) => {
    const previousNode = nodes[callIndex - 1];
    if (previousNode) {
      offsetSeconds += getMrtSegmentSeconds(getDistanceMetres(previousNode, node) / 1000);
    }
    return { node, offsetSeconds, timetable: MRT_TIMETABLE };
  });
}

/** A circular route becomes two laps, so that a ride can continue past its last station. */
export function buildRailPatterns(line: RailLine, getNode: NodeLookup): RailPattern[] {
  return line.routes.flatMap(({ stations, isCircular }) => {
    const lapNodes = stations.map((station) => getNode(station.name));
    const forwardNodes = isCircular ? [...lapNodes, ...lapNodes] : lapNodes;
    return [forwardNodes, [...forwardNodes].reverse()].map((nodes): RailPattern => ({
      mode: 'mrt',
      serviceOrLine: line.id,
      calls: buildRailCalls(nodes),
      isCircular,
    }));
  });
}
