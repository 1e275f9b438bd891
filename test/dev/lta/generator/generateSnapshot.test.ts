import { generateSnapshot } from '../../../../dev/lta/generator/generateSnapshot';
import { createSnapshotNetwork } from '../../../../dev/lta/snapshotNetwork';
import {
  getBoardingServiceNumbers,
  getBoardingVisits,
  getStopOnRoute,
} from '../../../../src/entities/network/model/busNetwork';
import { parseRouteRows } from '../../../../src/entities/network/model/ltaRows';
import { RAIL_STATIONS } from '../../../../src/entities/rail/model/railStations';
import { isOperatingAt } from '../../../../src/entities/route/model/timetable';

const snapshot = generateSnapshot();
const network = createSnapshotNetwork(snapshot);
const routeRows = parseRouteRows(snapshot.routeRows);

describe('generated network', () => {
  it('is the same on every call', () => {
    expect(generateSnapshot()).toEqual(snapshot);
  });

  it('has more than 5,000 stops, all valid and distinct', () => {
    expect(network.stops.length).toBeGreaterThan(5_000);
    expect(network.stops).toHaveLength(snapshot.stopRows.length);
  });

  it('has 20,000 to 27,000 route rows over more than 400 services', () => {
    expect(routeRows.length).toBeGreaterThan(20_000);
    expect(routeRows.length).toBeLessThan(27_000);
    expect(network.serviceNumbers.length).toBeGreaterThan(400);
  });

  it('gives no two routes the same service number and direction', () => {
    expect(routeRows.filter((row) => row.StopSequence === 1)).toHaveLength(network.routes.length);
  });

  it('never decreases the distance along a route', () => {
    const decreasingRows = routeRows.filter(
      (row, index) =>
        row.StopSequence > 1 && Number(row.Distance) < Number(routeRows[index - 1].Distance),
    );

    expect(decreasingRows).toEqual([]);
  });

  it('spaces stops 300 to 500 m apart on average', () => {
    const totalKm = network.routes.reduce(
      (sum, { stops }) => sum + stops[stops.length - 1].distanceKm,
      0,
    );
    const meanSpacingKm = totalKm / (routeRows.length - network.routes.length);

    expect(meanSpacingKm).toBeGreaterThan(0.3);
    expect(meanSpacingKm).toBeLessThan(0.5);
  });

  it('reaches every stop by bus from 01012', () => {
    const reachedCodes = new Set(['01012']);
    for (const stopCode of reachedCodes) {
      for (const { route, stopIndex } of getBoardingVisits(network, stopCode)) {
        reachedCodes.add(route.stops[stopIndex + 1].stopCode);
      }
    }

    expect(reachedCodes.size).toBe(network.stops.length);
  });

  it('has a stop within 300 m of every MRT station', () => {
    const unservedStations = RAIL_STATIONS.filter(
      (station) => network.spatialIndex.findWithin(station, 300).length === 0,
    );

    expect(unservedStations).toEqual([]);
  });

  it('runs all but a few peak-only services at 03:30 on a Sunday', () => {
    const idleRoutes = network.routes.filter(
      ({ stops }) => !isOperatingAt(stops[0].timetable, { dayOfWeek: 0, minuteOfDay: 210 }),
    );

    expect(idleRoutes.length).toBeGreaterThan(0);
    expect(idleRoutes.length).toBeLessThan(20);
  });
});

describe('downtown stops', () => {
  it.each([
    { code: '01012', description: 'Hotel Grand Pacific', lat: 1.29685, lng: 103.85254 },
    { code: '01013', description: "St. Joseph's Ch", roadName: 'Victoria St' },
    { code: '03129', description: 'UIC Bldg', roadName: 'Shenton Way' },
  ])('has $code $description', (expectedStop) => {
    expect(network.stopsByCode.get(expectedStop.code)).toMatchObject(expectedStop);
  });

  it.each([
    ['01012', '2 7 12 12e 32 33 61M 175 190 851 960'],
    ['01013', '130 133 145 197 980'],
  ])('serves %s with %s', (stopCode, expectedServices) => {
    expect(getBoardingServiceNumbers(network, stopCode).join(' ')).toBe(expectedServices);
  });

  it('serves 03129 with 52 services', () => {
    expect(getBoardingServiceNumbers(network, '03129')).toHaveLength(52);
  });

  it('runs service 12 from 01012 to Pasir Ris Int', () => {
    const destinations = getBoardingVisits(network, '01012')
      .filter(({ route }) => route.serviceNo === '12')
      .map(({ route }) => getStopOnRoute(network, route, -1).description);

    expect(destinations).toEqual(['Pasir Ris Int']);
  });

  it('has at least 10 stops within 500 m of a position beside 01012', () => {
    const neighbours = network.spatialIndex.findWithin({ lat: 1.2971, lng: 103.8528 }, 500);

    expect(neighbours.length).toBeGreaterThanOrEqual(10);
  });
});
