import memoize from 'memoize';
import { isStopCode, type BusStop } from './busStop';
import { buildNameIndex, type NameIndex } from './nameIndex';
import { isFillerWord, parseQueryWords } from './queryWords';

export type StopSearchResult =
  | { status: 'blank' }
  | { status: 'exactCode'; stop: BusStop }
  | { status: 'matches'; stops: BusStop[]; hasMore: boolean }
  | { status: 'unknownCode' | 'shortCode' | 'longCode'; digits: string }
  | { status: 'noMatch' | 'busNumber' };

export interface StopSearch {
  searchStops: (query: string) => StopSearchResult;
}

const MAX_RESULT_COUNT = 30;
const STOP_CODE_LENGTH = 5;
/** "Bus 190" would otherwise find Blk 190, which that bus may not serve. */
const BUS_NUMBER_PATTERN = /^\s*(bus|service)\s*\d{1,3}\s*[a-z]?\W*$/i;

/** A 5-digit word of `query`, or all its digits if it has only numbers and filler words. */
function parseCodeDigits(query: string): string | null {
  const texts = parseQueryWords(query)
    .filter((word) => !isFillerWord(word))
    .map(({ text }) => text);
  const digits = texts.find(isStopCode) ?? texts.join('');
  return /^\d+$/.test(digits) ? digits : null;
}

function searchStops(
  stops: readonly BusStop[],
  nameIndex: NameIndex<BusStop>,
  query: string,
): StopSearchResult {
  if (query.trim() === '') return { status: 'blank' };
  if (BUS_NUMBER_PATTERN.test(query)) return { status: 'busNumber' };

  const digits = parseCodeDigits(query);
  if (digits !== null && isStopCode(digits)) {
    const stop = stops.find(({ code }) => code === digits);
    return stop ? { status: 'exactCode', stop } : { status: 'unknownCode', digits };
  }

  const matchingStops = nameIndex.search(query, MAX_RESULT_COUNT + 1);
  if (matchingStops.length > 0) {
    return {
      status: 'matches',
      stops: matchingStops.slice(0, MAX_RESULT_COUNT),
      hasMore: matchingStops.length > MAX_RESULT_COUNT,
    };
  }
  if (digits === null) return { status: 'noMatch' };
  return { status: digits.length < STOP_CODE_LENGTH ? 'shortCode' : 'longCode', digits };
}

async function buildStopSearch(stops: readonly BusStop[]): Promise<StopSearch> {
  const nameIndex = await buildNameIndex(stops, (stop) => ({
    name: stop.description,
    road: stop.roadName,
  }));
  return { searchStops: (query) => searchStops(stops, nameIndex, query) };
}

/** The search over `stops`, built once for each array. */
export const loadStopSearch = memoize(buildStopSearch, { cache: new WeakMap() });
