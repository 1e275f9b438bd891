/** Words that give the following number another meaning. */
const LABELS = [
  ...['AVENUE', 'STREET', 'DR', 'DRIVE', 'LOR', 'LORONG', 'LANE', 'SECTOR', 'BLOCK'],
  ...['BERTH', 'PLATFORM', 'GATE', 'EXIT', 'LEVEL', 'ZONE', 'UNIT'],
  ...['TEL', 'CALL', 'SGD', 'LIMIT', 'MAX'],
  // Only the airport's terminals are numbered: "KENT RIDGE TERMINAL 95" is bus 95.
  'TERMINAL(?= ?[1-5]\\b)',
  'AIRPORT TER',
].join('|');

/**
 * BLK, AVE and ST, also merged with the preceding word. The V of an LED display is often read as
 * U, and its A as R. The lookbehind excludes EAST, WEST and COAST.
 */
const ADDRESS_ABBREVIATIONS = 'BLK|[AR][UV]E|(?<!EA|WE|OA)ST';

/** Words that make the preceding number a time, a quantity, a date or the 7-Eleven shop sign. */
const UNITS = [
  ...['MINS?', 'MINUTES?', 'HRS?', 'HOURS?', 'DAYS?', 'MONTHS?', 'YEARS?', 'AM', 'PM'],
  ...['KM', 'KMH', 'METRES?', 'CENTS?', 'DOLLARS?', 'SEATS?', 'SEATER', 'PAX', 'PASSENGERS'],
  ...['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'],
  'ELEVEN',
].join('|');

const LABELLED_NUMBER = new RegExp(
  `(\\b(?:${LABELS})|${ADDRESS_ABBREVIATIONS})[.:]? ?\\d+[A-Z]?\\b`,
  'gi',
);
const LABEL_LINE = new RegExp(`^(?:${LABELS}|BLK|AVE)[.:]?$`, 'i');
const LEADING_UNIT = new RegExp(`^(?:${UNITS})\\b`, 'i');

/** "74 HOUGANG AVE 8" becomes "74 HOUGANG AVE". */
export function removeLabelledNumbers(text: string): string {
  return text.replace(LABELLED_NUMBER, '$1');
}

export function isLabel(text: string): boolean {
  return LABEL_LINE.test(text);
}

export function startsWithUnit(text: string): boolean {
  return LEADING_UNIT.test(text);
}
