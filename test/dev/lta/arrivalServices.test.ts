import { millisecondsInHour } from 'date-fns/constants';
import { buildArrivalServices, type ArrivalService } from '../../../dev/lta/arrivalServices';
import { createSnapshotNetwork } from '../../../dev/lta/snapshotNetwork';
import { SAMPLE_SNAPSHOT } from './sampleSnapshot';

type ArrivalSlot = ArrivalService['NextBus'];

const MONDAY_NOON_MS = Date.parse('2027-01-11T12:00:00+08:00');
const network = createSnapshotNetwork(SAMPLE_SNAPSHOT);

function getSlots(stopCode: string, nowMs: number): ArrivalSlot[] {
  return buildArrivalServices(network, stopCode, nowMs).flatMap((service) => [
    service.NextBus,
    service.NextBus2,
    service.NextBus3,
  ]);
}

function getHourlySlots(stopCode: string): ArrivalSlot[][] {
  return Array.from({ length: 48 }, (_, hour) =>
    getSlots(stopCode, MONDAY_NOON_MS + hour * millisecondsInHour),
  );
}

function getHourlyBuses(stopCode: string): ArrivalSlot[] {
  return getHourlySlots(stopCode)
    .flat()
    .filter((slot) => slot.EstimatedArrival !== '');
}

describe('buildArrivalServices', () => {
  it('lists services in string order', () => {
    const services = buildArrivalServices(network, '10000', MONDAY_NOON_MS);

    expect(services.map((service) => service.ServiceNo)).toEqual(['175', '2']);
  });

  it('lists no service at an unknown stop', () => {
    expect(buildArrivalServices(network, '99999', MONDAY_NOON_MS)).toEqual([]);
  });

  it('gives the origin, destination and Singapore time of a bus', () => {
    expect(getSlots('10002', MONDAY_NOON_MS)[0]).toMatchObject({
      OriginCode: '10000',
      DestinationCode: '10003',
      EstimatedArrival: expect.stringMatching(/^2027-01-11T12:\d\d:\d\d\+08:00$/),
    });
  });

  it('keeps an estimate until the bus arrives', () => {
    const [{ EstimatedArrival }] = getSlots('10002', MONDAY_NOON_MS);

    expect(getSlots('10002', Date.parse(EstimatedArrival))[0]).toMatchObject({ EstimatedArrival });
  });

  it('moves the second bus to the first slot once the first bus has left', () => {
    const [firstBus, { EstimatedArrival, Type }] = getSlots('10002', MONDAY_NOON_MS);

    const [nextBus] = getSlots('10002', Date.parse(firstBus.EstimatedArrival) + 1_000);

    expect(nextBus).toMatchObject({ EstimatedArrival, Type });
  });

  it('has a bus of an all-day service due at every hour', () => {
    const estimates = getHourlySlots('10002').map(([nextBus]) => nextBus.EstimatedArrival);

    expect(estimates).not.toContain('');
  });

  it.each([
    ['08:00', 1],
    ['12:00', 0],
  ])('keeps a peak-only service to its timetable at %s', (time, expectedServiceCount) => {
    const nowMs = Date.parse(`2027-01-11T${time}:00+08:00`);

    expect(buildArrivalServices(network, '10020', nowMs)).toHaveLength(expectedServiceCount);
  });

  it.each([
    ['Load', ['SEA', 'SDA', 'LSD']],
    ['Type', ['SD', 'DD', 'BD']],
    ['Feature', ['WAB', '']],
    ['Monitored', [0, 1]],
  ] as const)('varies %s', (field, expectedValues) => {
    const values = getHourlyBuses('10002').map((bus) => bus[field]);

    expect(new Set(values)).toEqual(new Set<unknown>(expectedValues));
  });

  it('reports SEA for every scheduled bus', () => {
    const scheduledBuses = getHourlyBuses('10002').filter((bus) => bus.Monitored === 0);

    expect(new Set(scheduledBuses.map((bus) => bus.Load))).toEqual(new Set(['SEA']));
  });

  it('numbers both visits of a loop', () => {
    const visitNumbers = getHourlyBuses('10011').map((bus) => bus.VisitNumber);

    expect(new Set(visitNumbers)).toEqual(new Set(['1', '2']));
  });

  it('keeps every key in a blank slot', () => {
    const slots = getHourlySlots('10030').flat();
    const blankSlot = slots.find((slot) => slot.EstimatedArrival === '');

    expect(Object.keys(blankSlot ?? {})).toEqual(Object.keys(slots[0]));
  });
});
