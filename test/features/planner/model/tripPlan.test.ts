import { createTripPlan } from '../../../../src/features/planner/model/tripPlan';
import { createFakePlanner } from '../../../fakes/fakePlanner';
import { SAMPLE_NETWORK } from '../../../fakes/sampleNetwork';

const BISHAN = { name: 'Bishan MRT', lat: 1.3509, lng: 103.8487 };

function createDependencies(locationResult) {
  return {
    planner: createFakePlanner(),
    network: SAMPLE_NETWORK,
    getLocation: jest.fn(async () => locationResult),
  };
}

it('does not locate the rider for a trip between two places', async () => {
  const dependencies = createDependencies({ status: 'denied' });

  await createTripPlan(BISHAN, BISHAN, dependencies);

  expect(dependencies.getLocation).not.toHaveBeenCalled();
});

it.each([
  [{ lat: 1.2971, lng: 103.8528 }, 'Near Hotel Grand Pacific'],
  [{ lat: 1.2, lng: 103.9 }, 'Saved location'],
])('names the current location %j "%s"', async (coordinates, name) => {
  const dependencies = createDependencies({ status: 'located', coordinates });

  await createTripPlan('currentLocation', BISHAN, dependencies);

  expect(dependencies.planner.requests).toMatchObject([
    { origin: { ...coordinates, name }, destination: BISHAN },
  ]);
});

it('reports why the rider could not be located', async () => {
  const outcome = await createTripPlan(
    BISHAN,
    'currentLocation',
    createDependencies({ status: 'servicesOff' }),
  );

  expect(outcome).toEqual({ locationFailure: 'servicesOff' });
});
