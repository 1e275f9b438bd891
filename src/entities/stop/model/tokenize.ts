const TOKEN_PATTERN = /\d+(?:st|nd|rd|th)\b|\d+|[a-z]+/g;
/** Apostrophes, combining accents, and soft hyphen and zero-width characters. */
const IGNORED_PATTERN = /['`‘’ʼ′]|[\u0300-\u036f]|[\u00ad\u200b-\u200d]/g;
const DOTTED_INITIAL_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;

/** Splits `text` into lowercase words and numbers: "S'goon 119D" gives sgoon, 119 and d. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(DOTTED_INITIAL_PATTERN, '$1')
    .replace(/&/g, ' and ')
    .replace(/@/g, ' at ');
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}
