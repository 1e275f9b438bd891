import type { Transfer, TransferTable, TransitNode } from './transitGraph';

export function buildTransferTable(
  targetNodes: readonly TransitNode[],
  nodeCount: number,
): TransferTable {
  const table = new Array<Transfer[] | undefined>(nodeCount);
  for (const node of new Set(targetNodes)) {
    for (const transfer of node.incomingTransfers) {
      (table[transfer.from.index] ??= []).push(transfer);
    }
  }
  return table;
}
