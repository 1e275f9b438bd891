import SearchableMap from 'minisearch/SearchableMap';
import { NUMBERS_BY_WORD } from './queryWords';
import type { PostingList, TermIndex } from './termIndex';
import { hasDigit } from './tokenize';

export type MatchKind = 'exact' | 'prefix' | 'typo';

/** The indexed words that one query word matches, each with its closest kind of match. */
export type TermMatches = ReadonlyMap<PostingList, MatchKind>;

interface LookupOptions {
  allowPrefix?: boolean;
  allowTypo?: boolean;
}

const MAX_SPLIT_TERM_COUNT = 4;
const MIN_SPLIT_TERM_LENGTH = 2;

const numberWordTree = new SearchableMap<number>();
for (const [word, value] of NUMBERS_BY_WORD) numberWordTree.set(word, value);

/** The keys of `tree` that differ from `word` by one dropped, added, wrong or swapped letter. */
function findCorrections<Value>(tree: SearchableMap<Value>, word: string): string[] {
  const corrections = [...tree.fuzzyGet(word, 1).keys()];
  // `fuzzyGet` counts a swap as two edits.
  for (let index = 1; index < word.length; index += 1) {
    const swappedWord =
      word.slice(0, index - 1) +
      word.charAt(index) +
      word.charAt(index - 1) +
      word.slice(index + 1);
    if (tree.has(swappedWord)) corrections.push(swappedWord);
  }
  // A single letter identifies an exit or a block, as a number does.
  return corrections.filter((term) => !hasDigit(term) && (word.length > 1 || term.length > 1));
}

/** A number matches only itself, whatever the options. */
export function findTermMatches(
  termIndex: TermIndex,
  word: string,
  { allowPrefix = false, allowTypo = false }: LookupOptions = {},
): TermMatches {
  const matches = new Map<PostingList, MatchKind>();
  const addMatches = (kind: MatchKind, postingLists: readonly PostingList[] = []): void => {
    for (const postingList of postingLists) {
      if (!matches.has(postingList)) matches.set(postingList, kind);
    }
  };

  addMatches('exact', termIndex.get(word));
  if (hasDigit(word)) return matches;

  if (allowPrefix) {
    for (const postingLists of termIndex.atPrefix(word).values())
      addMatches('prefix', postingLists);
  }
  if (allowTypo && !NUMBERS_BY_WORD.has(word)) {
    for (const term of findCorrections(termIndex, word)) addMatches('typo', termIndex.get(term));
    for (const numberWord of findCorrections(numberWordTree, word)) {
      addMatches('typo', termIndex.get(String(NUMBERS_BY_WORD.get(numberWord))));
    }
  }
  return matches;
}

/** Every way to write `text` as a sequence of terms: "toapayoh" gives [[toa, payoh]]. */
export function splitIntoTerms(
  termIndex: TermIndex,
  text: string,
  maxTermCount = MAX_SPLIT_TERM_COUNT,
): string[][] {
  const splits = termIndex.has(text) ? [[text]] : [];
  if (maxTermCount === 1 || hasDigit(text)) return splits;

  for (let length = MIN_SPLIT_TERM_LENGTH; length < text.length; length += 1) {
    const term = text.slice(0, length);
    if (!termIndex.has(term)) continue;
    for (const otherTerms of splitIntoTerms(termIndex, text.slice(length), maxTermCount - 1)) {
      splits.push([term, ...otherTerms]);
    }
  }
  return splits;
}
