import type { Snapshot } from '../../../dev/lta/snapshot';
import type { LtaRouteRow, LtaStopRow } from '../../../src/entities/network/model/ltaRows';

const STOP_COUNT = 620;
const STOP_SPACING_KM = 10;

function createStopRow(index: number): LtaStopRow {
  return {
    BusStopCode: String(10_000 + index),
    RoadName: 'Sample Rd',
    Description: `Blk ${index}`,
    Latitude: 1.3,
    Longitude: 103.8,
  };
}

function createRouteRows(serviceNo: string, stopCodes: string[], lastBus = '2300'): LtaRouteRow[] {
  return stopCodes.map((stopCode, index) => ({
    ServiceNo: serviceNo,
    Operator: 'SBST',
    Direction: 1,
    StopSequence: index + 1,
    BusStopCode: stopCode,
    Distance: index * STOP_SPACING_KM,
    WD_FirstBus: '0600',
    WD_LastBus: lastBus,
  }));
}

/** Service 225 is a loop. Service 651 runs from 06:00 to 09:00, and the others until 23:00. */
export const SAMPLE_SNAPSHOT: Snapshot = {
  stopRows: Array.from({ length: STOP_COUNT }, (_, index) => createStopRow(index)),
  routeRows: [
    ...createRouteRows('2', ['10000', '10001', '10002', '10003']),
    ...createRouteRows('175', ['10000', '10003']),
    ...createRouteRows('225', ['10010', '10011', '10012', '10011', '10010']),
    ...['7', '12', '32', '33'].flatMap((serviceNo) =>
      createRouteRows(serviceNo, ['10030', '10031']),
    ),
    ...createRouteRows('651', ['10020', '10021'], '0900'),
  ],
};
