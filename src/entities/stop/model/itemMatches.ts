import { getInterpretations, type Query } from './interpretations';
import type { TermIndex } from './termIndex';
import type { MatchKind, TermMatches } from './termLookup';

/** How the query words read so far match one item. */
export interface ItemMatch {
  itemIndex: number;
  penalty: number;
  typoCount: number;
  unmatchedNameWordCount: number;
  /** Bit `wordIndex` is set for each of the item's words that a query word has used. */
  usedWordMask: number;
  lastWordIndex: number;
  lastPhraseIndex: number;
}

interface MatchState {
  matchesByItemIndex: Map<number, ItemMatch>;
  /** True until the query has had a required word: any item can still begin to match. */
  acceptsNewItems: boolean;
}

/** A prefix exceeds the order and road penalties together, so an exact word is always preferred. */
const MATCH_PENALTIES: Record<MatchKind, number> = { exact: 0, prefix: 7, typo: 100 };
const WORD_ORDER_PENALTY = 2;
/** Applies once to each run of words that match in the road. */
const ROAD_PENALTY = 4;
/** For a match that starts inside a phrase, such as "park" in "car park". */
const PARTIAL_PHRASE_PENALTY = 6;
const UNMATCHED_NAME_WORD_PENALTY = 1;
const PARTIAL_NAME_PENALTY = 4;

/** The items of `state` that also match one more query word, each with its lowest penalty. */
function matchTerm(
  state: MatchState,
  termMatches: TermMatches,
  mustBeAdjacent: boolean,
): MatchState {
  const matchesByItemIndex = new Map<number, ItemMatch>();
  termMatches.forEach((kind, { postings, phraseIndex }) => {
    for (const { itemIndex, wordIndex, nameWordCount } of postings) {
      const previous = state.matchesByItemIndex.get(itemIndex);
      if (!previous && !state.acceptsNewItems) continue;

      const usedWordMask = previous?.usedWordMask ?? 0;
      const lastWordIndex = previous?.lastWordIndex ?? -1;
      let penalty = (previous?.penalty ?? 0) + MATCH_PENALTIES[kind];
      let unmatchedNameWordCount = previous?.unmatchedNameWordCount ?? nameWordCount;

      const continuesPhrase =
        wordIndex === lastWordIndex && phraseIndex - 1 === previous?.lastPhraseIndex;
      if (!continuesPhrase) {
        const isUsed = (usedWordMask & (1 << wordIndex)) !== 0;
        const isAdjacent = wordIndex === lastWordIndex + 1;
        if (isUsed || (mustBeAdjacent && !isAdjacent)) continue;
        if (phraseIndex > 0) penalty += PARTIAL_PHRASE_PENALTY;
        if (!isAdjacent) penalty += WORD_ORDER_PENALTY;
        if (wordIndex < nameWordCount) unmatchedNameWordCount -= 1;
        else if (lastWordIndex < nameWordCount) penalty += ROAD_PENALTY;
      }

      if (penalty >= (matchesByItemIndex.get(itemIndex)?.penalty ?? Infinity)) continue;
      matchesByItemIndex.set(itemIndex, {
        itemIndex,
        penalty,
        typoCount: (previous?.typoCount ?? 0) + (kind === 'typo' ? 1 : 0),
        unmatchedNameWordCount,
        usedWordMask: usedWordMask | (1 << wordIndex),
        lastWordIndex: wordIndex,
        lastPhraseIndex: phraseIndex,
      });
    }
  });
  return { matchesByItemIndex, acceptsNewItems: false };
}

export function isWholeName(match: ItemMatch): boolean {
  return match.unmatchedNameWordCount === 0;
}

/** 0 for an exact name; a worse match has a higher value. */
export function getTotalPenalty({ penalty, unmatchedNameWordCount }: ItemMatch): number {
  if (unmatchedNameWordCount === 0) return penalty;
  return penalty + PARTIAL_NAME_PENALTY + unmatchedNameWordCount * UNMATCHED_NAME_WORD_PENALTY;
}

function mergeStates(first: MatchState, second: MatchState): MatchState {
  const matchesByItemIndex = new Map(first.matchesByItemIndex);
  second.matchesByItemIndex.forEach((match, itemIndex) => {
    const otherMatch = matchesByItemIndex.get(itemIndex);
    if (!otherMatch || getTotalPenalty(match) < getTotalPenalty(otherMatch)) {
      matchesByItemIndex.set(itemIndex, match);
    }
  });
  return { matchesByItemIndex, acceptsNewItems: first.acceptsNewItems || second.acceptsNewItems };
}

/** The items that match every query word under some sequence of interpretations, in no order. */
export function findItemMatches(termIndex: TermIndex, query: Query): ItemMatch[] {
  // `states[n]` holds the items that match the first n query words.
  const states: (MatchState | undefined)[] = [
    { matchesByItemIndex: new Map(), acceptsNewItems: true },
  ];
  query.words.forEach((_word, startIndex) => {
    const startState = states[startIndex];
    if (!startState) return;
    for (const { wordCount, terms } of getInterpretations(termIndex, query, startIndex)) {
      const state = terms.reduce(
        (previousState, termMatches, index) => matchTerm(previousState, termMatches, index > 0),
        startState,
      );
      if (state.matchesByItemIndex.size === 0 && !state.acceptsNewItems) continue;
      const otherState = states[startIndex + wordCount];
      states[startIndex + wordCount] = otherState ? mergeStates(otherState, state) : state;
    }
  });
  return [...(states[query.words.length]?.matchesByItemIndex.values() ?? [])];
}
