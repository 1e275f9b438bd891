import type { MatchMode } from './interpretations';
import { findItemMatches, getTotalPenalty, isWholeName, type ItemMatch } from './itemMatches';
import { isFillerWord, parseQueryWords, type QueryWord } from './queryWords';
import { buildTermIndex, type NameFields, type TermIndex } from './termIndex';

export interface NameIndex<Item> {
  /** At most `limit` items that match every word of `query`, best first. */
  search: (query: string, limit: number) => Item[];
}

/** Longer than any name plus road. It bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 200;
const MAX_TYPO_COUNT = 2;
const CHARACTERS_PER_TYPO = 5;

/** Almost any short text is one typo away from some word, so typos need a longer query. */
function getTypoLimit(words: readonly QueryWord[]): number {
  const characterCount = words
    .filter((word) => !isFillerWord(word))
    .reduce((count, { text }) => count + text.length, 0);
  return Math.min(MAX_TYPO_COUNT, Math.floor(characterCount / CHARACTERS_PER_TYPO));
}

function findMatches(
  termIndex: TermIndex,
  words: readonly QueryWord[],
  limit: number,
): ItemMatch[] {
  const typoFreeMatches = findItemMatches(termIndex, { words, mode: 'prefixes' });
  if (typoFreeMatches.length >= limit || typoFreeMatches.some(isWholeName)) return typoFreeMatches;

  const typoLimit = typoFreeMatches.length > 0 ? 0 : getTypoLimit(words);
  const findWithTypos = (mode: MatchMode): ItemMatch[] =>
    findItemMatches(termIndex, { words, mode }).filter(
      (match) => match.typoCount <= typoLimit || (match.typoCount === 1 && isWholeName(match)),
    );
  const matches = findWithTypos('prefixesAndTypos');
  // In "bas basah" for Bras Basah, "bas" as a prefix consumes the word that "basah" must match.
  return matches.length > 0 ? matches : findWithTypos('typos');
}

/** The best `limit` items, by penalty and then by their order in `items`. */
function selectBestItems<Item>(
  items: readonly Item[],
  matches: readonly ItemMatch[],
  limit: number,
): Item[] {
  // A typed array sorts natively, without an interpreted comparator call for each pair.
  const sortKeys = new Float64Array(
    matches.map((match) => getTotalPenalty(match) * items.length + match.itemIndex),
  ).sort();
  return [...sortKeys.subarray(0, limit)]
    .map((sortKey) => items[sortKey % items.length])
    .filter((item) => item !== undefined);
}

/** Builds the index in short chunks that yield to the event loop. */
export async function buildNameIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => NameFields,
): Promise<NameIndex<Item>> {
  const termIndex = await buildTermIndex(items, getFields);
  return {
    search: (query, limit) => {
      if (query.length > MAX_QUERY_LENGTH) return [];
      return selectBestItems(items, findMatches(termIndex, parseQueryWords(query), limit), limit);
    },
  };
}
