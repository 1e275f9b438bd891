import axios from 'axios';

export const FAKE_LTA_CONFIG = { baseUrl: 'http://127.0.0.1/ltaodataservice', accountKey: 'test' };

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

/** Answers, in memory, the requests of every axios client that is created after this call. */
export function installFakeLta() {
  const lta = {
    snapshot: { stopRows: [], routeRows: [] },
    pageSize: 500,
    servicesByStopCode: {},
    delayMs: 0,
    /** Returns `{ status, data }` to replace the usual reply to a request. */
    getOverride: (_request) => undefined,
    requests: [],
    getArrivalRequests: () => lta.requests.filter(({ url }) => url === 'v3/BusArrival'),
  };

  function getReplyBody({ url, params }) {
    if (url === 'v3/BusArrival')
      return { Services: lta.servicesByStopCode[params.BusStopCode] ?? [] };
    const rows = url === 'BusStops' ? lta.snapshot.stopRows : lta.snapshot.routeRows;
    return { value: rows.slice(params.$skip, params.$skip + lta.pageSize) };
  }

  axios.defaults.adapter = async (request) => {
    lta.requests.push(request);
    const reply = lta.getOverride(request) ?? { status: 200, data: getReplyBody(request) };
    if (lta.delayMs > 0) await waitUnlessAborted(lta.delayMs, request.signal);
    return { ...reply, headers: {}, config: request };
  };

  return lta;
}
