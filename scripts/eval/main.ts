import { parseArgs } from 'node:util';
import { readSnapshot } from '../../dev/lta/snapshot';
import { createSnapshotNetwork } from '../../dev/lta/snapshotNetwork';
import { runCommand } from '../runCommand';
import { evaluateArrivals } from './arrivals';
import { evaluateDetection } from './detection';
import { evaluatePlanner } from './planner';
import { evaluateSearch } from './search';
import type { EvalSuite } from './suite';

const SUITES = new Map<string, EvalSuite>([
  ['detection', evaluateDetection],
  ['search', evaluateSearch],
  ['arrivals', evaluateArrivals],
  ['planner', evaluatePlanner],
]);

const USAGE = `Usage: npm run eval -- <${[...SUITES.keys()].join('|')}> <cases.jsonl> [--data <snapshot directory>] [--json]`;

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { data: { type: 'string' }, json: { type: 'boolean' } },
  });
  const [suiteName = '', casesPath] = positionals;
  const evaluateCases = SUITES.get(suiteName);
  if (!evaluateCases || !casesPath || positionals.length > 2) throw new Error(USAGE);

  const network = values.data ? createSnapshotNetwork(readSnapshot(values.data)) : null;
  const { results, summaryLines, failureLines } = await evaluateCases(casesPath, network);
  const lines = values.json
    ? results.map((result) => JSON.stringify(result))
    : [...failureLines, ...summaryLines];
  console.log(lines.join('\n'));
});
