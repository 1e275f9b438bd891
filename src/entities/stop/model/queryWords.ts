import { tokenizeText } from './tokenize';

export interface QueryWord {
  /** The word, or the digits of a number that was written in words. */
  text: string;
  /** The tokens that `text` was parsed from. */
  tokens: readonly string[];
}

const UNIT_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const NUMBERS_BY_WORD: ReadonlyMap<string, number> = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const ZERO_ALIASES = new Set(['o', 'oh']);
const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
]);
const SCALES = [
  { word: 'thousand', factor: 1000 },
  { word: 'hundred', factor: 100 },
];

/** Words that people add around a name or code. A match need not contain them. */
const FILLER_WORDS = new Set(
  'along and at bus code near no number of on slash stop the'.split(' '),
);

interface ParsedNumber {
  value: number;
  endIndex: number;
}

function parseBelowHundred(tokens: readonly string[], startIndex: number): ParsedNumber | null {
  const token = tokens[startIndex] ?? '';
  const value = ZERO_ALIASES.has(token) ? 0 : NUMBERS_BY_WORD.get(token);
  if (value === undefined) return null;

  const unitValue = NUMBERS_BY_WORD.get(tokens[startIndex + 1] ?? '') ?? 0;
  return value >= 20 && unitValue >= 1 && unitValue <= 9
    ? { value: value + unitValue, endIndex: startIndex + 2 }
    : { value, endIndex: startIndex + 1 };
}

/** Parses a number such as "four hundred and sixty one", using `SCALES` from `scaleIndex` on. */
function parseNumber(
  tokens: readonly string[],
  startIndex: number,
  scaleIndex = 0,
): ParsedNumber | null {
  const scale = SCALES[scaleIndex];
  if (!scale) return parseBelowHundred(tokens, startIndex);

  const multiplier = parseNumber(tokens, startIndex, scaleIndex + 1);
  if (!multiplier || tokens[multiplier.endIndex] !== scale.word) return multiplier;

  const scaleEndIndex = multiplier.endIndex + 1;
  const remainderIndex = tokens[scaleEndIndex] === 'and' ? scaleEndIndex + 1 : scaleEndIndex;
  const remainder = parseNumber(tokens, remainderIndex, scaleIndex + 1);
  return {
    value: multiplier.value * scale.factor + (remainder?.value ?? 0),
    endIndex: remainder?.endIndex ?? scaleEndIndex,
  };
}

function parseWord(tokens: readonly string[], startIndex: number): QueryWord {
  const token = tokens[startIndex] ?? '';
  const repeatCount = REPEAT_COUNTS.get(token);
  const parsedNumber = parseNumber(tokens, repeatCount ? startIndex + 1 : startIndex);
  if (!parsedNumber) return { text: token, tokens: [token] };
  return {
    text: String(parsedNumber.value).repeat(repeatCount ?? 1),
    tokens: tokens.slice(startIndex, parsedNumber.endIndex),
  };
}

/** The words of `query`, with dictated numbers as digits: "street twenty one" gives street, 21. */
export function parseQueryWords(query: string): QueryWord[] {
  const tokens = tokenizeText(query);
  const words: QueryWord[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const word = parseWord(tokens, tokenIndex);
    words.push(word);
    tokenIndex += word.tokens.length;
  }
  return words;
}

export function isFillerWord({ text }: QueryWord): boolean {
  return FILLER_WORDS.has(text);
}
