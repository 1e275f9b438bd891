import { isFillerWord, type QueryWord } from './queryWords';
import type { TermIndex } from './termIndex';
import { findTermMatches, splitIntoTerms, type TermMatches } from './termLookup';

/** One way to read `wordCount` consecutive query words: as `terms`, all of which must match. */
export interface Interpretation {
  wordCount: number;
  terms: readonly TermMatches[];
}

/** The last word may be unfinished, so it is a prefix at any length. */
const MIN_PREFIX_LENGTH = 3;
const MAX_JOINED_WORD_COUNT = 6;

/** For each index of `words`, the interpretations that start there. */
export function interpretQuery(
  termIndex: TermIndex,
  words: readonly QueryWord[],
  allowTypo: boolean,
): Interpretation[][] {
  return words.map((word, startIndex) => {
    const remainingWords = words.slice(startIndex);
    const interpretations = [
      ...interpretAsWritten(termIndex, word, remainingWords.length === 1, allowTypo),
      ...interpretAsSplit(termIndex, word),
      ...interpretAsJoined(termIndex, remainingWords),
    ].filter(({ terms }) => terms.every((termMatches) => termMatches.size > 0));
    return isFillerWord(word) ? [...interpretations, { wordCount: 1, terms: [] }] : interpretations;
  });
}

/** A number word is also read as letters, since "ten" may be the start of "Tengah". */
function interpretAsWritten(
  termIndex: TermIndex,
  { text, tokens }: QueryWord,
  isLastWord: boolean,
  allowTypo: boolean,
): Interpretation[] {
  const spellings = tokens.includes(text) ? [tokens] : [[text], tokens];
  return spellings.map((spelling) => ({
    wordCount: 1,
    terms: spelling.map((token) => {
      const allowPrefix = isLastWord || token.length >= MIN_PREFIX_LENGTH;
      return findTermMatches(termIndex, token, { allowPrefix, allowTypo });
    }),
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

function interpretAsJoined(termIndex: TermIndex, words: readonly QueryWord[]): Interpretation[] {
  const texts = words.slice(0, MAX_JOINED_WORD_COUNT).map(({ text }) => text);
  const interpretations: Interpretation[] = [];
  for (let wordCount = 2; wordCount <= texts.length; wordCount += 1) {
    const joinedText = texts.slice(0, wordCount).join('');
    const allowPrefix = wordCount === words.length;
    interpretations.push({
      wordCount,
      terms: [findTermMatches(termIndex, joinedText, { allowPrefix })],
    });
  }
  return interpretations;
}
