import { isFillerWord, type QueryWord } from './queryWords';
import type { TermIndex } from './termIndex';
import { findTermMatches, splitIntoTerms, type TermMatches } from './termLookup';
import { hasDigit } from './tokenize';

/** Which inexact matches a query accepts. */
export type MatchMode = 'prefixes' | 'prefixesAndTypos' | 'typos';

export interface Query {
  words: readonly QueryWord[];
  mode: MatchMode;
}

/** One way to read `wordCount` consecutive query words: as `terms`, adjacent and in order. */
export interface Interpretation {
  wordCount: number;
  terms: readonly TermMatches[];
}

const MIN_PREFIX_LENGTH = 3;
const MAX_JOINED_WORD_COUNT = 6;

function canBePrefix({ words, mode }: Query, wordIndex: number, token: string): boolean {
  if (mode === 'typos') return false;

  const isBesideNumber = [words[wordIndex - 1], words[wordIndex + 1]].some(
    (word) => word !== undefined && hasDigit(word.text),
  );
  // Such a letter is nearly always part of the number, as in "119D", and rarely a word, as in "T2".
  if (token.length === 1 && isBesideNumber) return mode === 'prefixesAndTypos';
  return wordIndex === words.length - 1 || token.length >= MIN_PREFIX_LENGTH;
}

/** A number word is also read as letters, since "ten" may be the start of "Tengah". */
function interpretAsWritten(
  termIndex: TermIndex,
  query: Query,
  wordIndex: number,
  { text, tokens }: QueryWord,
): Interpretation[] {
  const spellings = tokens.includes(text) ? [tokens] : [[text], tokens];
  return spellings.map((spelling) => ({
    wordCount: 1,
    terms: spelling.map((token) =>
      findTermMatches(termIndex, token, {
        allowPrefix: canBePrefix(query, wordIndex, token),
        allowTypo: query.mode !== 'prefixes',
      }),
    ),
  }));
}

function interpretAsSplit(termIndex: TermIndex, { text }: QueryWord): Interpretation[] {
  return splitIntoTerms(termIndex, text)
    .filter((split) => split.length > 1)
    .map((split) => ({
      wordCount: 1,
      terms: split.map((term) => findTermMatches(termIndex, term)),
    }));
}

function interpretAsJoined(
  termIndex: TermIndex,
  remainingWords: readonly QueryWord[],
): Interpretation[] {
  const interpretations: Interpretation[] = [];
  let joinedTexts = '';
  let joinedTokens = '';
  remainingWords.slice(0, MAX_JOINED_WORD_COUNT).forEach(({ text, tokens }, index) => {
    joinedTexts += text;
    joinedTokens += tokens.join('');
    if (index === 0) return;
    const allowPrefix = index === remainingWords.length - 1;
    for (const spelling of new Set([joinedTexts, joinedTokens])) {
      const terms = [findTermMatches(termIndex, spelling, { allowPrefix })];
      interpretations.push({ wordCount: index + 1, terms });
    }
  });
  return interpretations;
}

/** The interpretations of `query` that start at `wordIndex` and whose terms are all indexed. */
export function getInterpretations(
  termIndex: TermIndex,
  query: Query,
  wordIndex: number,
): Interpretation[] {
  const word = query.words[wordIndex];
  if (!word) return [];

  const interpretations = [
    ...interpretAsWritten(termIndex, query, wordIndex, word),
    ...interpretAsSplit(termIndex, word),
    ...interpretAsJoined(termIndex, query.words.slice(wordIndex)),
  ].filter(({ terms }) => terms.every((termMatches) => termMatches.size > 0));
  return isFillerWord(word) ? [...interpretations, { wordCount: 1, terms: [] }] : interpretations;
}
