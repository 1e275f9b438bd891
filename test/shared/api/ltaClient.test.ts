import { z } from 'zod';
import { createLtaClient } from '../../../src/shared/api/ltaClient';
import { createFakeConnectivity } from '../../fakes/fakeConnectivity';
import { FAKE_LTA_CONFIG, installFakeLta } from '../../fakes/fakeLta';

const QUOTA_FAULT = {
  fault: {
    faultstring: 'Identifier : test',
    detail: { errorcode: 'policies.ratelimit.QuotaViolation' },
  },
};

let lta, connectivity, client;

beforeEach(() => {
  jest.useFakeTimers();
  lta = installFakeLta();
  connectivity = createFakeConnectivity();
  client = createLtaClient(FAKE_LTA_CONFIG, connectivity);
});

/** Resolves to the failure, or to null when the request succeeds. */
function requestStops() {
  return client.fetchJson('BusStops', { $skip: 0 }, z.object({ value: z.array(z.unknown()) })).then(
    () => null,
    (error) => error.failure,
  );
}

it('sends the AccountKey and no identifier', async () => {
  await requestStops();

  expect(lta.requests[0].headers.toJSON()).toEqual({
    Accept: expect.any(String),
    AccountKey: 'test',
  });
  expect(lta.requests[0].withCredentials).toBe(false);
});

it('sends nothing when the build has no key', async () => {
  client = createLtaClient({ ...FAKE_LTA_CONFIG, accountKey: null }, connectivity);

  expect(await requestStops()).toBe('missingKey');
  expect(lta.requests).toEqual([]);
});

it('sends nothing when offline', async () => {
  connectivity.setOnline(false);

  expect(await requestStops()).toBe('offline');
  expect(lta.requests).toEqual([]);
});

it.each([
  [7_999, null],
  [8_001, 'timeout'],
])('settles a reply that takes %d ms with failure %s', async (delayMs, expectedFailure) => {
  lta.delayMs = delayMs;

  const request = requestStops();
  await jest.advanceTimersByTimeAsync(8_000);

  expect(await request).toBe(expectedFailure);
});

it.each([
  [401, ''],
  [404, ''],
  [500, { value: [] }],
  [200, '<html>Sign in to this Wi-Fi network</html>'],
])('reports HTTP %d with body %j as unavailable', async (status, data) => {
  lta.getOverride = () => ({ status, data });

  expect(await requestStops()).toBe('unavailable');
});

it.each([
  [429, ''],
  [500, QUOTA_FAULT],
])('pauses every request for 60 s after a rate limit with HTTP %d', async (status, data) => {
  lta.getOverride = jest.fn().mockReturnValueOnce({ status, data });
  await requestStops();

  jest.advanceTimersByTime(59_999);
  expect(await requestStops()).toBe('rateLimited');

  jest.advanceTimersByTime(1);
  expect(await requestStops()).toBeNull();
  expect(lta.requests).toHaveLength(2);
});
