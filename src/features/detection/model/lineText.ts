import { removeLabelledNumbers, startsWithUnit } from './labelledNumbers';
import type { ServiceList } from './serviceList';
import { parseServiceToken } from './serviceToken';

/** Includes the letters that `parseServiceToken` may repair. */
const DIGITS = '(?=[OoIl]{0,2}\\d)[\\dOoIl]{1,3}';
/** After a space, only a letter that LTA uses is a suffix. */
const SUFFIX = '(?:[A-Za-z]| [ABCEGMTWXem])?';
const TOKEN = `(?<token>${DIGITS}${SUFFIX})`;

/**
 * The layouts of a bus display, in order of precedence. A plate has up to 3 letters beside its
 * digits, so a destination that precedes the number or is merged with it needs 4.
 */
const DISPLAY_LAYOUTS = [
  // 61M, 61 M, Bus 12
  `^(?:(?:Bus|BUS) ?)?${TOKEN}$`,
  // 970 BT PANJANG
  `^${TOKEN} (?<destination>.{3,})$`,
  // BT PANJANG 970
  `^(?<destination>.*[A-Za-z]{4}.*|.{7,}) ${TOKEN}$`,
  // 14Bedok, 12eBedok
  '^(?<token>\\d{1,3}[A-Za-z]?)(?<destination>[A-Z][a-z]{2}.+)$',
  // 14BEDOK
  '^(?<token>\\d{1,3})(?<destination>(?<possibleSuffix>[A-Z])[A-Z]{2} ?[A-Z]{2}.*)$',
  // BEDOK14. A single merged digit is more often the end of a misread "AVE 3".
  '^(?<destination>.*[A-Za-z]{4})(?<token>\\d{2,3}[A-Za-z]?)$',
].map((pattern) => new RegExp(pattern));

/** Arrows and separators between the parts of a display. */
const SEPARATORS = /(?:\s[-–—]\s|[\s<>«»《》→►▶·•])+/g;
/** Words only. One digit after a letter is a misread letter, as in "ANG MO KI0". */
const WORDS = /^(?:[A-Za-z]\d?|[ .,'’&/()-])+$/;
/** Distance signs show round numbers, and LTA's M suffix is upper case. */
const DISTANCE = /0 ?m$/;

function isDestination(text: string): boolean {
  return WORDS.test(text) && !startsWithUnit(text);
}

function matchDisplayLayout(text: string): Partial<Record<string, string>> {
  for (const layout of DISPLAY_LAYOUTS) {
    const groups = layout.exec(text)?.groups;
    if (groups) return groups;
  }
  return {};
}

/**
 * The normalized service number in one OCR line, or null. The line must have the layout of a bus
 * display, which plates, prices, times, phone numbers and rows of numbers do not.
 */
export function parseLineText(text: string, knownServices: ServiceList): string | null {
  if (!/\d/.test(text)) return null;

  const displayText = removeLabelledNumbers(text.replace(SEPARATORS, ' ').trim());
  const { token, destination, possibleSuffix } = matchDisplayLayout(displayText);
  if (!token || DISTANCE.test(token)) return null;
  if (destination && !isDestination(destination)) return null;
  // "12EASTCOAST" may be 12 or 12e.
  if (possibleSuffix && knownServices.has(token + possibleSuffix)) return null;

  return parseServiceToken(token.replace(' ', ''), knownServices);
}
