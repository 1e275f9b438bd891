import { z } from 'zod';
import { loadStopSearch, type StopSearchResult } from '../../src/entities/stop/model/stopSearch';
import { readCases } from './readCases';
import { requireNetwork, type EvalSuite } from './suite';

const TOP_RESULT_COUNT = 5;

const searchCaseSchema = z.object({
  id: z.string(),
  query: z.string(),
  expectedStopCodes: z.array(z.string()),
});

function getStopCodes(result: StopSearchResult): string[] {
  if (result.status === 'exactCode') return [result.stop.code];
  return result.status === 'matches' ? result.stops.map((stop) => stop.code) : [];
}

export const evaluateSearch: EvalSuite = async (casesPath, network) => {
  const { searchStops } = await loadStopSearch(requireNetwork(network).stops);
  const outcomes = readCases(casesPath, searchCaseSchema).map((searchCase) => {
    const startMs = performance.now();
    const stopCodes = getStopCodes(searchStops(searchCase.query));
    const durationMs = performance.now() - startMs;
    const topStopCodes = stopCodes.slice(0, TOP_RESULT_COUNT);
    const hitIndex = topStopCodes.findIndex((code) => searchCase.expectedStopCodes.includes(code));
    return { ...searchCase, stopCodes, durationMs, topStopCodes, hitIndex };
  });

  const failures = outcomes.filter(({ hitIndex }) => hitIndex === -1);
  const firstCount = outcomes.filter(({ hitIndex }) => hitIndex === 0).length;
  const formatShare = (count: number): string =>
    `${count} of ${outcomes.length} (${((100 * count) / Math.max(outcomes.length, 1)).toFixed(1)}%)`;

  return {
    results: outcomes.map(({ id, stopCodes, durationMs }) => ({ id, stopCodes, durationMs })),
    summaryLines: [
      `Expected stop in the top ${TOP_RESULT_COUNT}: ${formatShare(outcomes.length - failures.length)}`,
      `Expected stop first: ${formatShare(firstCount)}`,
    ],
    failureLines: failures.map(
      ({ id, query, expectedStopCodes, topStopCodes }) =>
        `${id}: "${query}" expected ${expectedStopCodes.join(' or ')}, got [${topStopCodes.join(', ')}]`,
    ),
  };
};
