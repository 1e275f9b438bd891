/** `unavailable` covers a dropped connection, a refusal, a server error and a malformed reply. */
export type LtaFailure = 'missingKey' | 'offline' | 'timeout' | 'rateLimited' | 'unavailable';

export class LtaError extends Error {
  readonly failure: LtaFailure;

  constructor(failure: LtaFailure, path: string) {
    super(`LTA request to ${path} failed: ${failure}`);
    this.failure = failure;
  }
}

export function getLtaFailure(error: unknown): LtaFailure {
  return error instanceof LtaError ? error.failure : 'unavailable';
}
