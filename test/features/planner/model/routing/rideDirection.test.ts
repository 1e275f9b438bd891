import type { Place } from '../../../../../src/features/planner/model/planner';
import {
  createPlace,
  getItineraries,
  getRideLegs,
  getStationPlace,
  planTrip,
  type RouteFixture,
} from './builders';

const interchange = createPlace('Interchange', 0);
const market = createPlace('Market', 2000);
const school = createPlace('School', 4000);
const park = createPlace('Park', 6000);
const library = createPlace('Library', 4000, 2000);
const clinic = createPlace('Clinic', 2000, 2000);

async function planDirection(
  routes: RouteFixture[],
  origin: Place,
  destination: Place,
): Promise<string | undefined> {
  const result = await planTrip(routes, origin, destination);
  return getItineraries(result).flatMap(getRideLegs)[0]?.towardsName;
}

describe('the direction of a bus', () => {
  const loop = {
    serviceNo: '1',
    stops: [interchange, market, school, park, library, clinic, interchange],
  };
  const detour = {
    serviceNo: '2',
    stops: [interchange, market, clinic, library, market, school, park],
  };

  it('is the turning point on the outbound half of a loop', async () => {
    expect(await planDirection([loop], market, school)).toBe('Park');
  });

  it('is the terminus on the inbound half of a loop', async () => {
    expect(await planDirection([loop], park, clinic)).toBe('Interchange');
  });

  it('is the turning point of a loop that ends at another berth', async () => {
    const otherBerth = createPlace('Interchange', 80);
    const route = { serviceNo: '3', stops: [interchange, market, park, otherBerth] };

    expect(await planDirection([route], interchange, market)).toBe('Park');
  });

  it('is the turning point of a detour at the first of two calls at a stop', async () => {
    expect(await planDirection([detour], market, clinic)).toBe('Library');
  });

  it('is the terminus at the second of two calls at a stop', async () => {
    expect(await planDirection([detour], market, school)).toBe('Park');
  });
});

describe('the direction of a Circle Line train', () => {
  it.each([
    ['Dakota', 'Tai Seng', 'Paya Lebar MRT'],
    ['Tai Seng', 'Dakota', 'MacPherson MRT'],
    ['Dakota', 'Bras Basah', 'Dhoby Ghaut MRT'],
    ['Bras Basah', 'Dakota', 'Prince Edward Road MRT'],
  ] as const)('from %s to %s is %s', async (from, to, expectedName) => {
    expect(await planDirection([], getStationPlace(from), getStationPlace(to))).toBe(expectedName);
  });
});
