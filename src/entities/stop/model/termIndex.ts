import SearchableMap from 'minisearch/SearchableMap';
import { appendValue } from './multimap';
import { getIndexWords, getTermsByPhraseIndex } from './wordForms';

export interface NameFields {
  name: string;
  road: string;
}

/** One occurrence of a word. An item's road words are numbered after its name words. */
export interface Posting {
  itemIndex: number;
  wordIndex: number;
  nameWordCount: number;
}

/** Every occurrence of one indexed word. */
export interface PostingList {
  postings: readonly Posting[];
  /** The term's index in the phrase that the word abbreviates: 1 for "park" under "cp". */
  phraseIndex: number;
}

/** A radix tree from each searchable term to the words that it can stand for. */
export type TermIndex = SearchableMap<PostingList[]>;

/** Matching records an item's used words in one 32-bit mask. */
const MAX_WORD_COUNT = 31;
const CHUNK_SIZE = 150;

async function visitInChunks<Value>(
  values: readonly Value[],
  visitValue: (value: Value, index: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < values.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    values
      .slice(startIndex, startIndex + CHUNK_SIZE)
      .forEach((value, offset) => visitValue(value, startIndex + offset));
  }
}

/** Yields to the event loop after every `CHUNK_SIZE` items or words. */
export async function buildTermIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => NameFields,
): Promise<TermIndex> {
  const postingsByWord = new Map<string, Posting[]>();
  const wordsByRoad = new Map<string, string[]>();
  await visitInChunks(items, (item, itemIndex) => {
    const { name, road } = getFields(item);
    const nameWords = getIndexWords(name);
    const roadWords = wordsByRoad.get(road) ?? getIndexWords(road);
    wordsByRoad.set(road, roadWords);
    [...nameWords, ...roadWords].slice(0, MAX_WORD_COUNT).forEach((word, wordIndex) => {
      appendValue(postingsByWord, word, { itemIndex, wordIndex, nameWordCount: nameWords.length });
    });
  });

  const termIndex: TermIndex = new SearchableMap();
  await visitInChunks([...postingsByWord], ([word, postings]) => {
    getTermsByPhraseIndex(word).forEach((terms, phraseIndex) => {
      const postingList = { postings, phraseIndex };
      for (const term of terms) termIndex.update(term, (lists = []) => [...lists, postingList]);
    });
  });
  return termIndex;
}
