import { ABBREVIATIONS, type Abbreviation } from './abbreviations';
import { appendValue } from './multimap';

/** A word such as "Blk", "S'pore" or "P/G", and its optional full stop. */
const WORD_PATTERN = /(\b[a-z]\/[a-z]\b|[a-z\d']+)\.?/gi;
/** In a mixed-case name these are initials: "CT Hub" is not a court. */
const INITIALS_PATTERN = /^(?!AFT|BEF|BLK|OPP)[A-Z]{2,3}$/;

const abbreviationsByShortForm = new Map<string, Abbreviation[]>();
for (const abbreviation of ABBREVIATIONS) {
  appendValue(abbreviationsByShortForm, abbreviation.shortForm, abbreviation);
}

export function isAllCapitals(name: string): boolean {
  return !/[a-z]/.test(name);
}

function findFullForm(name: string, word: string, offset: number): string | undefined {
  const abbreviations = abbreviationsByShortForm.get(word.toLowerCase());
  if (!abbreviations) return undefined;

  const context = `${name.slice(0, offset)}_${name.slice(offset + word.length)}`;
  const isInitials = INITIALS_PATTERN.test(word) && !isAllCapitals(name);
  return abbreviations.find(({ fullForm, speechRule }) => {
    if (isInitials && !fullForm.includes(' ')) return false;
    return typeof speechRule === 'boolean' ? speechRule : speechRule.test(context);
  })?.fullForm;
}

/** Replaces each abbreviation in `name` whose meaning is certain. */
export function expandAbbreviations(name: string): string {
  return name.replace(WORD_PATTERN, (match: string, word: string, offset: number) => {
    const fullForm = findFullForm(name, word, offset);
    if (fullForm === undefined) return match;
    const isJoinedToNextWord = /\w/.test(name.charAt(offset + match.length));
    return isJoinedToNextWord ? `${fullForm} ` : fullForm;
  });
}
