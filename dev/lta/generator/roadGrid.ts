import { RAIL_STATIONS } from '../../../src/entities/rail/model/railStations';
import { getDistanceMetres, type Coordinates } from '../../../src/shared/utils/geo';
import { isBuiltUp } from './builtUpArea';
import { findNearest } from './math';

const SOUTH_WEST_CORNER: Coordinates = { lat: 1.255, lng: 103.625 };
const ROW_COUNT = 34;
const COLUMN_COUNT = 58;
/** About 780 m, which fits two stops. */
const SPACING_DEGREES = 0.007;
const CURVE_AMPLITUDE_DEGREES = 0.003;
const DOWNTOWN_CENTRE: Coordinates = { lat: 1.297, lng: 103.8525 };
const DOWNTOWN_RADIUS_METRES = 900;

export interface Junction extends Coordinates {
  row: number;
  column: number;
  stationName?: string;
}

export interface RoadSegment {
  start: Junction;
  end: Junction;
  /** Identifies the row or column that the segment lies on. */
  lineIndex: number;
}

/** Downtown has fixed stops instead of grid roads. */
function isOutsideDowntown(position: Coordinates): boolean {
  return getDistanceMetres(DOWNTOWN_CENTRE, position) > DOWNTOWN_RADIUS_METRES;
}

function createJunction(row: number, column: number): Junction {
  const { lat, lng } = SOUTH_WEST_CORNER;
  return {
    row,
    column,
    lat: lat + row * SPACING_DEGREES + Math.sin(column / 2) * CURVE_AMPLITUDE_DEGREES,
    lng: lng + column * SPACING_DEGREES + Math.sin(row / 2) * CURVE_AMPLITUDE_DEGREES,
  };
}

function moveJunctionsToStations(junctions: readonly Junction[]): void {
  for (const { name, lat, lng } of RAIL_STATIONS.filter(isOutsideDowntown)) {
    const availableJunctions = junctions.filter((junction) => !junction.stationName);
    Object.assign(findNearest(availableJunctions, { lat, lng }), { lat, lng, stationName: name });
  }
}

/** A curved grid of roads over the built-up area, with a junction at each suburban MRT station. */
export function createRoadGrid(): RoadSegment[] {
  const junctions = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) =>
    createJunction(Math.floor(index / COLUMN_COUNT), index % COLUMN_COUNT),
  ).filter((junction) => isBuiltUp(junction) && isOutsideDowntown(junction));
  moveJunctionsToStations(junctions);

  function findJunction(row: number, column: number): Junction | undefined {
    return junctions.find((junction) => junction.row === row && junction.column === column);
  }

  const segments: RoadSegment[] = [];
  for (const start of junctions) {
    const east = findJunction(start.row, start.column + 1);
    const north = findJunction(start.row + 1, start.column);
    if (east) segments.push({ start, end: east, lineIndex: 2 * start.row });
    if (north) segments.push({ start, end: north, lineIndex: 2 * start.column + 1 });
  }
  return segments;
}
