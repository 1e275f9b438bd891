import { createSnapshotNetwork } from '../../dev/lta/snapshotNetwork';

/** A Wednesday in Singapore. */
export const WEEKDAY_NOON_MS = Date.parse('2027-01-13T12:00:00+08:00');

function createStopRow(code, description, roadName, lat, lng) {
  return {
    BusStopCode: code,
    Description: description,
    RoadName: roadName,
    Latitude: lat,
    Longitude: lng,
  };
}

export function createRouteRows(
  serviceNo,
  stopCodes,
  { direction = 1, firstBus = '0600', lastBus = '0030' } = {},
) {
  return stopCodes.map((stopCode, stopIndex) => ({
    ServiceNo: serviceNo,
    Operator: 'SBST',
    Direction: direction,
    StopSequence: stopIndex + 1,
    BusStopCode: stopCode,
    Distance: stopIndex * 3,
    WD_FirstBus: firstBus,
    WD_LastBus: lastBus,
    SAT_FirstBus: firstBus,
    SAT_LastBus: lastBus,
    SUN_FirstBus: '-',
    SUN_LastBus: '-',
  }));
}

export const SAMPLE_SNAPSHOT = {
  stopRows: [
    createStopRow('01012', 'Hotel Grand Pacific', 'Victoria St', 1.29685, 103.85254),
    createStopRow('01013', "St. Joseph's Ch", 'Victoria St', 1.29771, 103.85322),
    createStopRow('01112', 'Opp Bugis Stn', 'Victoria St', 1.2999, 103.855),
    createStopRow('10499', 'Kampong Bahru Ter', 'Spooner Rd', 1.2758, 103.8335),
    createStopRow('44009', 'Choa Chu Kang Int', 'Choa Chu Kang Loop', 1.3858, 103.7452),
    createStopRow('77009', 'Pasir Ris Int', 'Pasir Ris Dr 3', 1.3736, 103.9497),
    createStopRow('95129', 'Police Coast Guard', 'Loyang Way', 1.379, 103.972),
  ],
  routeRows: [
    ...createRouteRows('190', ['01012', '01112', '44009']),
    ...createRouteRows('12', ['10499', '01012', '01112', '77009']),
    ...createRouteRows('12', ['77009', '01112', '10499'], { direction: 2 }),
    ...createRouteRows('12e', ['01012', '77009'], { firstBus: '0700', lastBus: '0900' }),
    ...createRouteRows('2', ['01012', '01013', '01112']),
    ...createRouteRows('61M', ['10499', '01013', '44009', '01013', '10499']),
  ],
};

export const SAMPLE_NETWORK = createSnapshotNetwork(SAMPLE_SNAPSHOT);
