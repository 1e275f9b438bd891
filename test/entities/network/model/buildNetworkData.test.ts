import { createSnapshotNetwork } from '../../../../dev/lta/snapshotNetwork';
import { createRouteRows, SAMPLE_SNAPSHOT } from '../../../fakes/sampleNetwork';

function buildRoutes(routeRows) {
  return createSnapshotNetwork({ ...SAMPLE_SNAPSHOT, routeRows }).routes;
}

function getStopCodes(routeRows) {
  return buildRoutes(routeRows)[0].stops.map(({ stopCode }) => stopCode);
}

it('orders stops by StopSequence', () => {
  expect(getStopCodes(createRouteRows('2', ['01012', '01013', '01112']).reverse())).toEqual([
    '01012',
    '01013',
    '01112',
  ]);
});

it('leaves out a stop that does not exist', () => {
  expect(getStopCodes(createRouteRows('2', ['01012', 'CTE', '01112']))).toEqual(['01012', '01112']);
});

it('merges a stop that is listed twice in a row', () => {
  expect(getStopCodes(createRouteRows('2', ['01012', '01012', '01112']))).toEqual([
    '01012',
    '01112',
  ]);
});

it('skips a malformed route row', () => {
  expect(
    getStopCodes([null, { ServiceNo: 2 }, ...createRouteRows('2', ['01012', '01112'])]),
  ).toHaveLength(2);
});

it('skips a malformed stop row', () => {
  const [validRow] = SAMPLE_SNAPSHOT.stopRows;
  const stopRows = [
    validRow,
    { ...validRow, BusStopCode: '1013' },
    { ...validRow, BusStopCode: '01014', Latitude: null },
  ];

  expect(createSnapshotNetwork({ stopRows, routeRows: [] }).stops).toHaveLength(1);
});

it('drops a route with one known stop', () => {
  expect(buildRoutes(createRouteRows('2', ['01012', 'CTE']))).toEqual([]);
});

it.each([null, 0])(
  'replaces a Distance of %s with the straight line from the previous stop',
  (distance) => {
    const rows = createRouteRows('2', ['10499', '01012', '01013']);
    rows[2].Distance = distance;

    expect(buildRoutes(rows)[0].stops[2].distanceKm).toBeCloseTo(3.12, 2);
  },
);
