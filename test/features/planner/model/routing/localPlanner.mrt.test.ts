import {
  createPlace,
  getItineraries,
  getStationPlace,
  planTrip,
  summarizeItineraries,
} from './builders';

const punggolCoast = getStationPlace('Punggol Coast');
const harbourFront = getStationPlace('HarbourFront');

describe('MRT itineraries', () => {
  it('names the line, the terminus and each station', async () => {
    const result = await planTrip([], getStationPlace('Pasir Ris'), getStationPlace('Simei'));

    expect(getItineraries(result)[0]?.legs).toEqual([
      {
        mode: 'mrt',
        serviceOrLine: 'EWL',
        fromName: 'Pasir Ris MRT',
        toName: 'Simei MRT',
        towardsName: 'Tuas Link MRT',
        stopNames: ['Tampines MRT', 'Simei MRT'],
        minutes: 6,
        waitMinutes: 0,
      },
    ]);
  });

  it('times a ride at 60 km/h plus 1 minute a station', async () => {
    const result = await planTrip([], harbourFront, punggolCoast);

    expect(getItineraries(result)[0]?.totalMin).toBe(36);
  });

  it('changes trains at Tanah Merah for the airport branch', async () => {
    const result = await planTrip([], getStationPlace('Bedok'), getStationPlace('Changi Airport'));

    expect(getItineraries(result)[0]?.legs).toMatchObject([
      { serviceOrLine: 'EWL', toName: 'Tanah Merah MRT' },
      { serviceOrLine: 'EWL', towardsName: 'Changi Airport MRT', waitMinutes: 5 },
    ]);
  });

  it.each([
    ['Marina Bay', 'Nicoll Highway', ['Bayfront MRT', 'Promenade MRT', 'Nicoll Highway MRT']],
    ['Nicoll Highway', 'Marina Bay', ['Promenade MRT', 'Bayfront MRT', 'Marina Bay MRT']],
  ] as const)('stays on the Circle Line loop from %s to %s', async (from, to, stopNames) => {
    const result = await planTrip([], getStationPlace(from), getStationPlace(to));

    expect(getItineraries(result)[0]?.legs).toMatchObject([{ serviceOrLine: 'CCL', stopNames }]);
  });
});

describe('itineraries with bus and MRT', () => {
  const northStop = createPlace('North Stn', 50, 0, punggolCoast);
  const northVillage = createPlace('North Village', 0, 3000, punggolCoast);
  const northFarm = createPlace('North Farm', 0, 6000, punggolCoast);
  const southStop = createPlace('South Stn', 50, 0, harbourFront);
  const southBeach = createPlace('South Beach', 0, -3000, harbourFront);
  const routes = [
    { serviceNo: '1', stops: [northFarm, northVillage] },
    { serviceNo: '2', stops: [northVillage, northStop] },
    { serviceNo: '3', stops: [southStop, southBeach] },
  ];

  it('takes a bus at each end of the MRT', async () => {
    const result = await planTrip(routes, northVillage, southBeach);

    expect(summarizeItineraries(result)).toEqual(['2 > walk > NEL > walk > 3']);
  });

  it('takes two buses to reach the MRT', async () => {
    const result = await planTrip(routes, northFarm, harbourFront);

    expect(summarizeItineraries(result)).toEqual(['1 > 2 > walk > NEL']);
  });

  it('does not take a third bus', async () => {
    expect(await planTrip(routes, northFarm, southBeach)).toEqual({ status: 'noRoute' });
  });
});
