import cors from 'cors';
import express, {
  json,
  type Express,
  type NextFunction,
  type Request,
  type Response,
} from 'express';
import { z } from 'zod';
import { buildArrivalServices } from './arrivalServices';
import { LTA_FAULTS, MOCK_ACCOUNT_KEY, type LtaFault } from './mockConfig';
import { sendReply, type Reply } from './sendReply';
import type { Snapshot } from './snapshot';
import { createSnapshotNetwork } from './snapshotNetwork';

const BASE_PATH = '/ltaodataservice';
const METADATA_BASE_URL = `https://datamall2.mytransport.sg${BASE_PATH}`;
const PAGE_SIZE = 500;
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

const pageQuerySchema = z.object({ $skip: z.coerce.number().int().nonnegative().default(0) });
const arrivalQuerySchema = z.object({ BusStopCode: z.string().min(1) });
const faultBodySchema = z.object({ fault: z.enum(LTA_FAULTS) });

function getAccountKey(request: Request): string {
  return request.get('AccountKey') ?? '';
}

function checkAccountKey(request: Request, response: Response, next: NextFunction): void {
  const accountKey = getAccountKey(request);
  if (accountKey.startsWith(MOCK_ACCOUNT_KEY)) next();
  else response.status(accountKey ? 401 : 404).end();
}

function handleInvalidInput(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (error instanceof z.ZodError) {
    response.status(400).json({ error: z.prettifyError(error) });
  } else if (error instanceof SyntaxError) {
    response.status(400).json({ error: `The request body is not valid JSON: ${error.message}` });
  } else {
    next(error);
  }
}

function buildPageReply(request: Request, dataset: string, rows: readonly unknown[]): Reply {
  const { $skip } = pageQuerySchema.parse(request.query);
  return {
    envelope: { 'odata.metadata': `${METADATA_BASE_URL}/$metadata#${dataset}` },
    rowsField: 'value',
    rows: rows.slice($skip, $skip + PAGE_SIZE),
  };
}

/**
 * Serves `snapshot` on LTA DataMall's paths. `PUT /mock/fault` with `{ fault }` applies a fault to
 * later requests with the same `AccountKey`, so clients with distinct keys are isolated.
 */
export function createMockLtaServer(snapshot: Snapshot): Express {
  const network = createSnapshotNetwork(snapshot);
  const faultsByAccountKey = new Map<string, LtaFault>();
  const app = express();

  function addEndpoint(path: string, buildReply: (request: Request) => Reply): void {
    app.get(`${BASE_PATH}/${path}`, (request, response) => {
      const fault = faultsByAccountKey.get(getAccountKey(request)) ?? 'none';
      response.set('Cache-Control', 'no-store');
      sendReply(response, buildReply(request), fault);
    });
  }

  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }), checkAccountKey);

  addEndpoint('BusStops', (request) => buildPageReply(request, 'BusStops', snapshot.stopRows));
  addEndpoint('BusRoutes', (request) => buildPageReply(request, 'BusRoutes', snapshot.routeRows));
  addEndpoint('v3/BusArrival', (request) => {
    const { BusStopCode } = arrivalQuerySchema.parse(request.query);
    return {
      envelope: { 'odata.metadata': `${METADATA_BASE_URL}/v3/BusArrival`, BusStopCode },
      rowsField: 'Services',
      rows: buildArrivalServices(network, BusStopCode, Date.now()),
    };
  });

  app.put('/mock/fault', json(), (request, response) => {
    faultsByAccountKey.set(getAccountKey(request), faultBodySchema.parse(request.body).fault);
    response.status(204).end();
  });

  app.use(handleInvalidInput);
  return app;
}
