import type { Response } from 'express';
import type { LtaFault } from './mockConfig';

/** `delay` is shorter than the app's 8 s request timeout, and `timeout` is longer. */
const LATENCY_MS = { delay: 3_000, timeout: 12_000 };
const ERROR_STATUS = { rateLimit: 429, refusal: 401, failure: 503 };
const QUOTA_FAULT_BODY = {
  fault: {
    faultstring: 'Rate limit quota violation. Quota limit exceeded.',
    detail: { errorcode: 'policies.ratelimit.QuotaViolation' },
  },
};

export interface Reply {
  /** The body's other fields. */
  envelope: Record<string, string>;
  rowsField: 'value' | 'Services';
  rows: readonly unknown[];
}

/** Sends `reply` as `fault` delays, empties or replaces it. */
export function sendReply(response: Response, reply: Reply, fault: LtaFault): void {
  function sendRows(rows: readonly unknown[]): void {
    response.json({ ...reply.envelope, [reply.rowsField]: rows });
  }

  switch (fault) {
    case 'none':
      sendRows(reply.rows);
      break;
    case 'emptyReply':
      sendRows([]);
      break;
    case 'delay':
    case 'timeout': {
      const timer = setTimeout(() => sendRows(reply.rows), LATENCY_MS[fault]);
      response.on('close', () => clearTimeout(timer));
      break;
    }
    case 'quota':
      response.status(500).json(QUOTA_FAULT_BODY);
      break;
    default:
      response.status(ERROR_STATUS[fault]).end();
  }
}
