import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MOCK_ACCOUNT_KEY, type LtaFault } from '../../../dev/lta/mockConfig';
import { createMockLtaServer } from '../../../dev/lta/mockServer';
import { SAMPLE_SNAPSHOT } from './sampleSnapshot';

const STOPS_PATH = '/ltaodataservice/BusStops';
const ARRIVALS_PATH = '/ltaodataservice/v3/BusArrival?BusStopCode=10001';
const APP_TIMEOUT_MS = 8_000;

let server: Server;

function sendRequest(path: string, options: RequestInit = {}): Promise<Response> {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}${path}`, {
    headers: { AccountKey: MOCK_ACCOUNT_KEY },
    signal: AbortSignal.timeout(APP_TIMEOUT_MS),
    ...options,
  });
}

function putFaultBody(body: string): Promise<Response> {
  const headers = { AccountKey: MOCK_ACCOUNT_KEY, 'Content-Type': 'application/json' };
  return sendRequest('/mock/fault', { method: 'PUT', headers, body });
}

function setFault(fault: LtaFault): Promise<Response> {
  return putFaultBody(JSON.stringify({ fault }));
}

beforeEach(async () => {
  server = createMockLtaServer(SAMPLE_SNAPSHOT).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe('endpoints', () => {
  it.each([
    ['BusStops', SAMPLE_SNAPSHOT.stopRows.slice(0, 500)],
    ['BusStops?$skip=500', SAMPLE_SNAPSHOT.stopRows.slice(500)],
    ['BusStops?$skip=1000', []],
    ['BusRoutes', SAMPLE_SNAPSHOT.routeRows],
  ])('serves the page at %s', async (path, expectedRows) => {
    const response = await sendRequest(`/ltaodataservice/${path}`);

    expect(await response.json()).toHaveProperty('value', expectedRows);
  });

  it('serves the arrivals of a stop', async () => {
    const response = await sendRequest(ARRIVALS_PATH);

    expect(await response.json()).toMatchObject({
      BusStopCode: '10001',
      Services: [{ ServiceNo: '2', Operator: 'SBST' }],
    });
  });

  it('allows the AccountKey header in a cacheable preflight', async () => {
    const headers = { 'Access-Control-Request-Headers': 'accountkey' };

    const response = await sendRequest(STOPS_PATH, { method: 'OPTIONS', headers });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'accountkey',
      'access-control-max-age': '7200',
    });
  });
});

describe('input checks', () => {
  it.each([
    [404, {}],
    [401, { AccountKey: 'wrong' }],
    [200, { AccountKey: `${MOCK_ACCOUNT_KEY}-2` }],
  ])('replies %i to headers %j', async (expectedStatus, headers) => {
    expect((await sendRequest(STOPS_PATH, { headers })).status).toBe(expectedStatus);
  });

  it.each([
    ['BusStops?$skip=-1', '$skip'],
    ['BusRoutes?$skip=first', '$skip'],
    ['v3/BusArrival', 'BusStopCode'],
  ])('rejects %s and names %s', async (path, parameterName) => {
    const response = await sendRequest(`/ltaodataservice/${path}`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(parameterName);
  });

  it.each([
    ['{"fault":"unknown"}', 'rateLimit'],
    ['{"fault":', 'not valid JSON'],
  ])('rejects the fault body %s', async (body, expectedMessage) => {
    const response = await putFaultBody(body);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(expectedMessage);
  });
});

describe('faults', () => {
  it.each([
    ['rateLimit', 429],
    ['quota', 500],
    ['refusal', 401],
    ['failure', 503],
  ] as const)('replies to %s with %i', async (fault, expectedStatus) => {
    await setFault(fault);

    expect((await sendRequest(ARRIVALS_PATH)).status).toBe(expectedStatus);
  });

  it("gives LTA's error code for quota", async () => {
    await setFault('quota');

    const body = await (await sendRequest(ARRIVALS_PATH)).json();

    expect(body).toHaveProperty('fault.detail.errorcode', 'policies.ratelimit.QuotaViolation');
  });

  it.each([
    ['value', STOPS_PATH],
    ['Services', ARRIVALS_PATH],
  ])('empties %s for emptyReply', async (field, path) => {
    await setFault('emptyReply');

    expect(await (await sendRequest(path)).json()).toHaveProperty(field, []);
  });

  it("replies late but within the app's timeout for delay", async () => {
    await setFault('delay');
    const startMs = Date.now();

    const response = await sendRequest(ARRIVALS_PATH);

    expect(response.status).toBe(200);
    expect(Date.now() - startMs).toBeGreaterThan(2_000);
  });

  it("exceeds the app's timeout for timeout", async () => {
    await setFault('timeout');

    await expect(sendRequest(ARRIVALS_PATH)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('recovers when the fault is set to none', async () => {
    await setFault('failure');
    await setFault('none');

    expect((await sendRequest(ARRIVALS_PATH)).status).toBe(200);
  });

  it('leaves other account keys unaffected', async () => {
    await setFault('failure');
    const headers = { AccountKey: `${MOCK_ACCOUNT_KEY}-2` };

    expect((await sendRequest(ARRIVALS_PATH, { headers })).status).toBe(200);
  });
});
