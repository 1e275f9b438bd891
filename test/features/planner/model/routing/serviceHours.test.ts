import { getNextMorningMs } from '../../../../../src/features/planner/model/routing/serviceHours';
import {
  createPlace,
  getStationPlace,
  planTrip,
  summarizeItineraries,
  type RouteFixture,
} from './builders';

const west = createPlace('West', 0);
const centre = createPlace('Centre', 3100);
const east = createPlace('East', 6000);

describe('operating hours', () => {
  const dayBus: RouteFixture = { serviceNo: '1', stops: [west, east] };

  it('leaves out a faster service that is not running', async () => {
    const routes: RouteFixture[] = [
      { serviceNo: '651', stops: [west, east], hours: ['0700', '0900'] },
      { serviceNo: '2', stops: [west, east], distancesKm: [0, 9] },
    ];

    expect(summarizeItineraries(await planTrip(routes, west, east))).toEqual(['2']);
  });

  it.each([
    ['0600', '1216', false],
    ['0600', '1215', true],
    ['1216', '2300', false],
  ])(
    'checks a connection running %s to %s at its boarding time of 12:16',
    async (firstBus, lastBus, isNextMorning) => {
      const routes: RouteFixture[] = [
        { serviceNo: '1', stops: [west, centre] },
        { serviceNo: '2', stops: [centre, east], hours: [firstBus, lastBus] },
      ];

      expect(await planTrip(routes, west, east)).toMatchObject({ isNextMorning });
    },
  );

  it("uses Friday's timetable after midnight on Saturday", async () => {
    const lateBus: RouteFixture = { ...dayBus, hours: ['0600', '0030'] };

    const result = await planTrip([lateBus], west, east, '2027-01-16T00:20:00+08:00');

    expect(result).toMatchObject({ status: 'found', isNextMorning: false });
  });

  it('plans for the morning when nothing is running', async () => {
    const result = await planTrip([dayBus], west, east, '2027-01-13T02:00:00+08:00');

    expect(result).toMatchObject({ status: 'found', isNextMorning: true });
  });

  it('finds no route on Friday night when the service does not run on Saturday', async () => {
    const result = await planTrip([dayBus], west, east, '2027-01-15T23:30:00+08:00');

    expect(result).toEqual({ status: 'noRoute' });
  });

  it.each([
    ['05:29', true],
    ['05:30', false],
    ['23:30', false],
    ['23:31', true],
  ])('runs the MRT from 05:30 to 23:30: at %s isNextMorning is %s', async (time, isNextMorning) => {
    const result = await planTrip(
      [],
      getStationPlace('Bedok'),
      getStationPlace('Eunos'),
      `2027-01-13T${time}:00+08:00`,
    );

    expect(result).toMatchObject({ status: 'found', isNextMorning });
  });
});

describe('getNextMorningMs', () => {
  it.each([
    ['2027-01-13T02:15:42+08:00', '2027-01-13T07:00:00+08:00'],
    ['2027-01-13T07:00:00+08:00', '2027-01-14T07:00:00+08:00'],
    ['2027-01-13T23:50:00+08:00', '2027-01-14T07:00:00+08:00'],
  ])('moves %s to %s', (time, expectedTime) => {
    expect(getNextMorningMs(Date.parse(time))).toBe(Date.parse(expectedTime));
  });
});
