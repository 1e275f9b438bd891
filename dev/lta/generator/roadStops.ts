import type { BusStop } from '../../../src/entities/stop/model/busStop';
import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';
import type { Random } from '../random';
import { findNearest, interpolateValue } from './math';
import type { RoadSegment } from './roadGrid';
import { describeLandmark, getRoadName, pickDescriptions } from './stopNames';
import { TOWNS } from './towns';

const STOP_SPACING_METRES = 390;
const KERB_OFFSET_METRES = 14;
/** A code starts with an odd four-digit number above 1000, which no fixed stop's code does. */
const FIRST_CODE_PREFIX = 1001;

/** One direction of a road segment. Both lists of stops are in this direction's order. */
export interface RoadEdge {
  from: Coordinates;
  to: Coordinates;
  stops: BusStop[];
  oppositeStops: BusStop[];
}

/** A positive `offsetMetres` is to the left of the direction from `start` to `end`. */
function getKerbPosition(
  segment: RoadSegment,
  fraction: number,
  offsetMetres: number,
): Coordinates {
  const { start, end } = segment;
  const offsetRatio = offsetMetres / getDistanceMetres(start, end);
  return {
    lat: interpolateValue(start.lat, end.lat, fraction) + (end.lng - start.lng) * offsetRatio,
    lng: interpolateValue(start.lng, end.lng, fraction) - (end.lat - start.lat) * offsetRatio,
  };
}

/** Places named pairs of stops along each segment, and returns both of its directions. */
export function placeRoadStops(random: Random, segments: readonly RoadSegment[]): RoadEdge[] {
  const namedStations = new Set<string>();
  let codePrefix = FIRST_CODE_PREFIX;

  function createStopPair(segment: RoadSegment, fraction: number): [BusStop, BusStop] {
    const left = getKerbPosition(segment, fraction, KERB_OFFSET_METRES);
    const right = getKerbPosition(segment, fraction, -KERB_OFFSET_METRES);
    const town = findNearest(TOWNS, segment.start);
    const roadName = getRoadName(town, segment.lineIndex);
    const stationName = [segment.start, segment.end]
      .filter((junction) => getDistanceMetres(junction, left) < STOP_SPACING_METRES)
      .map((junction) => junction.stationName)
      .find((name) => name && !namedStations.has(name));
    if (stationName) namedStations.add(stationName);
    const descriptions = stationName
      ? describeLandmark(`${stationName} Stn`)
      : pickDescriptions(random, town);
    codePrefix += 2;
    return [
      { ...left, roadName, code: `${codePrefix}1`, description: descriptions[0] },
      { ...right, roadName, code: `${codePrefix}9`, description: descriptions[1] },
    ];
  }

  return segments.flatMap((segment) => {
    const { start, end } = segment;
    const pairCount = Math.round(getDistanceMetres(start, end) / STOP_SPACING_METRES);
    const pairs = Array.from({ length: pairCount }, (_, index) =>
      createStopPair(segment, (index + 0.5) / pairCount),
    );
    const leftStops = pairs.map(([left]) => left);
    const rightStops = pairs.map(([, right]) => right);
    return [
      { from: start, to: end, stops: leftStops, oppositeStops: rightStops },
      {
        from: end,
        to: start,
        stops: rightStops.toReversed(),
        oppositeStops: leftStops.toReversed(),
      },
    ];
  });
}
