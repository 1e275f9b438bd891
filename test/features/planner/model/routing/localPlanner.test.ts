import { createPlace, getItineraries, planTrip, summarizeItineraries } from './builders';

const west = createPlace('West', 0);
const centre = createPlace('Centre', 3000);
const east = createPlace('East', 6000);
const eastbound = { serviceNo: '1', stops: [west, centre, east] };

describe('bus itineraries', () => {
  it('times a ride at 18 km/h plus 30 s a stop', async () => {
    const result = await planTrip([eastbound], west, east);

    expect(result).toEqual({
      status: 'found',
      isNextMorning: false,
      itineraries: [
        {
          totalMin: 21,
          legs: [
            {
              mode: 'bus',
              serviceOrLine: '1',
              fromName: 'West',
              fromStopCode: '10000',
              toName: 'East',
              direction: 1,
              towardsName: 'East',
              stopNames: ['Centre', 'East'],
              minutes: 21,
              waitMinutes: 0,
            },
          ],
        },
      ],
    });
  });

  it('walks to and from the stops at 4 km/h', async () => {
    const result = await planTrip(
      [eastbound],
      createPlace('Home', 0, 200),
      createPlace('Office', 6000, 399),
    );

    expect(getItineraries(result)[0]?.legs).toMatchObject([
      { mode: 'walk', fromName: 'Home', toName: 'West', distanceMetres: 200, minutes: 3 },
      { mode: 'bus' },
      { mode: 'walk', fromName: 'East', toName: 'Office', distanceMetres: 399, minutes: 6 },
    ]);
  });

  it('counts a very short walk as one minute', async () => {
    const result = await planTrip([eastbound], createPlace('Home', 0, 10), east);

    expect(getItineraries(result)[0]?.legs[0]).toMatchObject({ distanceMetres: 10, minutes: 1 });
  });

  it('adds 5 minutes to the ride after a transfer', async () => {
    const routes = [
      { serviceNo: '1', stops: [west, centre], distancesKm: [0, 3.1] },
      { serviceNo: '2', stops: [centre, east], distancesKm: [0, 3.1] },
    ];

    const result = await planTrip(routes, west, east);

    expect(getItineraries(result)).toMatchObject([
      {
        totalMin: 27,
        legs: [
          { minutes: 11, waitMinutes: 0 },
          { minutes: 11, waitMinutes: 5 },
        ],
      },
    ]);
  });

  it.each([
    [399, ['1 > walk > 2']],
    [401, []],
  ])('limits a transfer to 400 m: at %i m it finds %j', async (gapMetres, expectedSummaries) => {
    const routes = [
      { serviceNo: '1', stops: [west, centre] },
      { serviceNo: '2', stops: [createPlace('Side', 3000, gapMetres), east] },
    ];

    expect(summarizeItineraries(await planTrip(routes, west, east))).toEqual(expectedSummaries);
  });

  it('does not take a third bus', async () => {
    const farEast = createPlace('Far East', 9000);
    const routes = [
      { serviceNo: '1', stops: [west, centre] },
      { serviceNo: '2', stops: [centre, east] },
      { serviceNo: '3', stops: [east, farEast] },
    ];

    expect(await planTrip(routes, west, farEast)).toEqual({ status: 'noRoute' });
  });

  it('does not ride backwards', async () => {
    expect(await planTrip([eastbound], east, west)).toEqual({ status: 'noRoute' });
  });

  it("changes buses at a loop's terminus instead of riding through it", async () => {
    const loop = { serviceNo: '1', stops: [west, centre, east, west] };

    const result = await planTrip([loop], east, centre);

    expect(getItineraries(result)).toMatchObject([
      { legs: [{ toName: 'West' }, { fromName: 'West', waitMinutes: 5 }] },
    ]);
  });

  it('boards at the later of two calls at one stop', async () => {
    const route = { serviceNo: '1', stops: [centre, west, centre, east] };

    const result = await planTrip([route], centre, east);

    expect(getItineraries(result)).toMatchObject([{ legs: [{ stopNames: ['East'] }] }]);
  });

  it('times a ride by straight lines where LTA has missing or decreasing distances', async () => {
    const result = await planTrip([{ ...eastbound, distancesKm: [8, null, 2] }], west, east);

    expect(getItineraries(result)).toMatchObject([{ totalMin: 21 }]);
  });
});

describe('results without an itinerary', () => {
  const remotePlace = createPlace('Remote', 0, 401);

  it.each([
    ['samePlace', west, { ...west, name: 'Current location' }],
    ['noStopNearOrigin', remotePlace, east],
    ['noStopNearDestination', centre, remotePlace],
  ])('reports %s', async (status, origin, destination) => {
    expect(await planTrip([eastbound], origin, destination)).toEqual({ status });
  });
});
