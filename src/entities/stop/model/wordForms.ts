import { ABBREVIATIONS } from './abbreviations';
import { appendValue } from './multimap';
import { NUMBERS_BY_WORD } from './queryWords';
import { getSpokenName } from './spokenName';
import { tokenizeText } from './tokenize';

/** Other spellings and names of a word, which are not abbreviations. */
const SYNONYM_PAIRS = [
  ['centre', 'center'],
  ['harbour', 'harbor'],
  ['kampong', 'kampung'],
  ['mosque', 'masjid'],
  ['neighbourhood', 'neighborhood'],
  ['sungei', 'sungai'],
  ['tanjong', 'tanjung'],
  ['theatre', 'theater'],
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
  ['fourth', '4th'],
  ['fifth', '5th'],
  ['sixth', '6th'],
  ['seventh', '7th'],
] as const;

/** Forms that find a word, although that word does not find them. */
const ONE_WAY_FORMS = {
  // "at" is a filler word, so this typo of "aft" would be skipped instead of corrected.
  after: ['at'],
  blocks: ['block', 'blk'],
  fc: ['hawker centre'],
  ii: ['2'],
  mrt: ['station', 'stn', 'mrt station', 'lrt station'],
};

/** LTA writes "Stn" alone for a rail station, and names the kind of any other station. */
const RAIL_STATION_PATTERN =
  /\b(?:mrt |(?<!\b(?:caltex|fire|petrol|police|power|pumping|railway|service|sub) ))station\b/g;

const formsByWord = new Map<string, string[]>();
const shortFormsByPhrase = new Map<string, string>();

for (const abbreviation of ABBREVIATIONS) {
  const shortForm = tokenizeText(abbreviation.shortForm).join(' ');
  const fullForm = abbreviation.fullForm.toLowerCase();
  appendValue(formsByWord, shortForm, fullForm);
  if (fullForm.includes(' ')) shortFormsByPhrase.set(fullForm, shortForm);
  else appendValue(formsByWord, fullForm, shortForm);
}
for (const [word, synonym] of SYNONYM_PAIRS) {
  appendValue(formsByWord, word, synonym);
  appendValue(formsByWord, synonym, word);
}
for (const [word, forms] of Object.entries(ONE_WAY_FORMS)) {
  for (const form of forms) appendValue(formsByWord, word, form);
}
for (const [word, value] of NUMBERS_BY_WORD) appendValue(formsByWord, word, String(value));

const PHRASE_PATTERN = new RegExp(`\\b(?:${[...shortFormsByPhrase.keys()].join('|')})\\b`, 'g');

/**
 * The words under which `name` is indexed. A phrase that has an abbreviation counts as one word,
 * so "Opp Ang Mo Kio Stn" gives opposite, amk and mrt.
 */
export function getIndexWords(name: string): string[] {
  return tokenizeText(getSpokenName(name))
    .join(' ')
    .replace(PHRASE_PATTERN, (phrase) => shortFormsByPhrase.get(phrase) ?? phrase)
    .replace(RAIL_STATION_PATTERN, 'mrt')
    .split(' ')
    .filter((word) => word !== '');
}

function getForms(word: string): string[] {
  return [word, ...(formsByWord.get(word) ?? [])];
}

/**
 * The terms that find `indexWord`, grouped by their index in a phrase: "fc" gives
 * [{fc, food, hawker}, {centre, ctr, center}].
 */
export function getTermsByPhraseIndex(indexWord: string): Set<string>[] {
  const termSets: Set<string>[] = [];
  for (const form of getForms(indexWord)) {
    const phraseWords = form.split(' ');
    phraseWords.forEach((word, phraseIndex) => {
      const terms = (termSets[phraseIndex] ??= new Set());
      const wordForms = phraseWords.length > 1 ? getForms(word) : [word];
      for (const term of wordForms) if (!term.includes(' ')) terms.add(term);
    });
  }
  return termSets;
}
