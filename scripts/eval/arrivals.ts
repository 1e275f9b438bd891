import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { getArrivalLabel } from '../../src/entities/arrival/model/arrivalLabel';
import { arrivalReplySchema } from '../../src/entities/arrival/model/arrivalReply';
import { buildArrivalRows } from '../../src/entities/arrival/model/arrivalRows';
import { readCases } from './readCases';
import { requireNetwork, type EvalSuite } from './suite';

const caseSchema = z.object({
  id: z.string(),
  stopCode: z.string(),
  now: z.iso.datetime({ offset: true }),
  response: arrivalReplySchema,
  expectedMinutes: z.record(z.string(), z.array(z.number())),
});

interface RowResult {
  serviceNo: string;
  minutes: number[];
}

/** Every expected bus as "service:minutes", in a fixed order. */
function listBuses(rows: readonly RowResult[]): string[] {
  return rows
    .flatMap(({ serviceNo, minutes }) => minutes.map((minute) => `${serviceNo}:${minute}`))
    .sort();
}

export const evaluateArrivals: EvalSuite = (casesPath, optionalNetwork) => {
  const network = requireNetwork(optionalNetwork);
  const failureLines: string[] = [];

  const results = readCases(casesPath, caseSchema).map(
    ({ id, stopCode, now, response, expectedMinutes }) => {
      const nowMs = Date.parse(now);
      const arrivals = { services: response, fetchedAtMs: nowMs };
      const rows = buildArrivalRows({ network, stopCode, arrivals, nowMs }).map((row) => ({
        serviceNo: row.serviceNo,
        minutes: row.buses.map((bus) => bus.minutes),
        label: getArrivalLabel(row),
      }));

      const actual = listBuses(rows);
      const expected = listBuses(
        Object.entries(expectedMinutes).map(([serviceNo, minutes]) => ({ serviceNo, minutes })),
      );
      if (!isDeepStrictEqual(actual, expected)) {
        failureLines.push(`${id}: expected ${expected.join(' ')}, received ${actual.join(' ')}`);
      }
      return { id, rows };
    },
  );

  const summaryLines = [`${results.length - failureLines.length} of ${results.length} cases match`];
  return { results, summaryLines, failureLines };
};
