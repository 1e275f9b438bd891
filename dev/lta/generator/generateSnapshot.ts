import { alea } from 'seedrandom';
import type { LtaRouteRow, LtaStopRow } from '../../../src/entities/network/model/ltaRows';
import type { BusStop } from '../../../src/entities/stop/model/busStop';
import { getDistanceMetres } from '../../../src/shared/utils/geo';
import { pickItem } from '../random';
import type { Snapshot } from '../snapshot';
import { createRoadGrid } from './roadGrid';
import { placeRoadStops } from './roadStops';
import { createServices, type GeneratedService } from './services';

const SEED = 'mynah';
const OPERATORS = ['SBST', 'SMRT', 'TTS', 'GAS'];

const ALL_DAY_TIMETABLE = {
  WD_FirstBus: '0500',
  WD_LastBus: '0459',
  SAT_FirstBus: '0500',
  SAT_LastBus: '0459',
  SUN_FirstBus: '0500',
  SUN_LastBus: '0459',
};

const PEAK_TIMETABLE = {
  WD_FirstBus: '0700',
  WD_LastBus: '0900',
  SAT_FirstBus: '-',
  SAT_LastBus: '-',
  SUN_FirstBus: '-',
  SUN_LastBus: '-',
};

function buildStopRow(stop: BusStop): LtaStopRow {
  return {
    BusStopCode: stop.code,
    RoadName: stop.roadName,
    Description: stop.description,
    Latitude: Number(stop.lat.toFixed(6)),
    Longitude: Number(stop.lng.toFixed(6)),
  };
}

function buildRouteRows(service: GeneratedService, operator: string): LtaRouteRow[] {
  return service.directions.flatMap((stops, directionIndex) => {
    let distanceKm = 0;
    return stops.map((stop, stopIndex): LtaRouteRow => {
      distanceKm += getDistanceMetres(stops[stopIndex - 1] ?? stop, stop) / 1000;
      return {
        ServiceNo: service.serviceNo,
        Operator: operator,
        Direction: directionIndex === 0 ? 1 : 2,
        StopSequence: stopIndex + 1,
        BusStopCode: stop.code,
        Distance: Number(distanceKm.toFixed(1)),
        ...(service.isPeakOnly ? PEAK_TIMETABLE : ALL_DAY_TIMETABLE),
      };
    });
  });
}

/** A fictional bus network on Singapore's geography. Every call returns the same rows. */
export function generateSnapshot(): Snapshot {
  const random = alea(SEED);
  const services = createServices(random, placeRoadStops(random, createRoadGrid()));
  const stops = [...new Set(services.flatMap((service) => service.directions.flat()))];
  return {
    stopRows: stops
      .sort((first, second) => Number(first.code) - Number(second.code))
      .map(buildStopRow),
    routeRows: services.flatMap((service) => buildRouteRows(service, pickItem(random, OPERATORS))),
  };
}
