import type { Place } from '../../../../../src/features/planner/model/planner';
import { createPlace, planTrip, summarizeItineraries, type RouteFixture } from './builders';

const origin = createPlace('Origin', 0);
const junction = createPlace('Junction', 2000);
const destination = createPlace('Destination', 4000);

/** A route that takes `minutes` from its first stop to its last. */
function createTimedRoute(serviceNo: string, stops: Place[], minutes: number): RouteFixture {
  const segmentKm = (minutes / (stops.length - 1) - 0.5) * (18 / 60);
  return { serviceNo, stops, distancesKm: stops.map((_, stopIndex) => stopIndex * segmentKm) };
}

/** A route from `origin` to `destination` through a stop that no other service has. */
function createDirectRoute(serviceNo: string, minutes: number): RouteFixture {
  const middleStop = createPlace(`Stop of ${serviceNo}`, 2000, 500 * Number(serviceNo));
  return createTimedRoute(serviceNo, [origin, middleStop, destination], minutes);
}

async function planSummaries(routes: RouteFixture[], to = destination): Promise<string[]> {
  return summarizeItineraries(await planTrip(routes, origin, to));
}

describe('alternatives', () => {
  it('offers the three fastest, sorted by time', async () => {
    const routes = [
      createDirectRoute('1', 26),
      createDirectRoute('2', 20),
      createDirectRoute('3', 28),
      createDirectRoute('4', 23),
    ];

    expect(await planSummaries(routes)).toEqual(['2', '4', '1']);
  });

  it('leaves out one that takes over 15 minutes longer than the fastest', async () => {
    const routes = [
      createDirectRoute('1', 20),
      createDirectRoute('2', 35),
      createDirectRoute('3', 36),
    ];

    expect(await planSummaries(routes)).toEqual(['1', '2']);
  });

  it('leaves out one that takes over twice as long as the fastest', async () => {
    const routes = [
      createDirectRoute('1', 10),
      createDirectRoute('2', 20),
      createDirectRoute('3', 21),
    ];

    expect(await planSummaries(routes)).toEqual(['1', '2']);
  });

  it('leaves out a slower service along the same stops', async () => {
    const stops = [origin, junction, destination];
    const routes = [createTimedRoute('1', stops, 21), createTimedRoute('2', stops, 20)];

    expect(await planSummaries(routes)).toEqual(['2']);
  });

  it('prefers less walking between equally fast journeys', async () => {
    const routes = [
      createTimedRoute('1', [createPlace('Side', 0, 200), junction, destination], 17),
      createTimedRoute('2', [origin, junction, destination], 20),
    ];

    expect(await planSummaries(routes)).toEqual(['2']);
  });
});

describe('transfers', () => {
  const firstBus = createTimedRoute('8', [origin, junction], 10);
  const secondBus = createTimedRoute('9', [junction, destination], 10);
  const firstBusAgain: RouteFixture = { ...secondBus, serviceNo: '8', direction: 2 };

  it('leaves out a transfer that saves 2 minutes', async () => {
    expect(await planSummaries([firstBus, secondBus, createDirectRoute('1', 27)])).toEqual(['1']);
  });

  it('offers a transfer that saves 3 minutes', async () => {
    const routes = [firstBus, secondBus, createDirectRoute('1', 28)];

    expect(await planSummaries(routes)).toEqual(['8 > 9', '1']);
  });

  it('offers the best direct bus however slow it is', async () => {
    const routes = [firstBus, secondBus, createDirectRoute('1', 90), createDirectRoute('2', 80)];

    expect(await planSummaries(routes)).toEqual(['8 > 9', '2']);
  });

  it('does not board a service again to save 3 minutes', async () => {
    const routes = [firstBus, firstBusAgain, createDirectRoute('1', 28)];

    expect(await planSummaries(routes)).toEqual(['1']);
  });

  it('boards a service again to save 4 minutes', async () => {
    const routes = [firstBus, firstBusAgain, createDirectRoute('1', 29)];

    expect(await planSummaries(routes)).toEqual(['8 > 8', '1']);
  });
});

describe('short trips', () => {
  const nearbyStop = createPlace('Nearby', 390);

  it('offers walking alone without any stop nearby', async () => {
    expect(await planSummaries([], nearbyStop)).toEqual(['walk']);
  });

  it('offers a bus that beats the walk', async () => {
    const routes = [createTimedRoute('1', [origin, nearbyStop], 2)];

    expect(await planSummaries(routes, nearbyStop)).toEqual(['1', 'walk']);
  });

  it('leaves out a bus that is no faster than the walk', async () => {
    const routes = [createTimedRoute('1', [origin, nearbyStop], 6)];

    expect(await planSummaries(routes, nearbyStop)).toEqual(['walk']);
  });

  it('leaves out an alternative that walks about as far as the trip is long', async () => {
    const shop = createPlace('Shop', 500);
    const routes = [
      createTimedRoute('1', [origin, shop], 6),
      createTimedRoute('2', [createPlace('Side', 0, 250), createPlace('Rear', 500, 250)], 2),
    ];

    expect(await planSummaries(routes, shop)).toEqual(['1']);
  });
});
