import type { BusNetwork } from '../../src/entities/network/model/busNetwork';

export interface EvalReport {
  /** One result for each case, printed with `--json`. */
  results: readonly object[];
  summaryLines: readonly string[];
  /** One line for each failing case. */
  failureLines: readonly string[];
}

/** `network` is null when the command has no `--data` option. */
export type EvalSuite = (
  casesPath: string,
  network: BusNetwork | null,
) => EvalReport | Promise<EvalReport>;

export function requireNetwork(network: BusNetwork | null): BusNetwork {
  if (!network) throw new Error('This suite requires --data <snapshot directory>');
  return network;
}
