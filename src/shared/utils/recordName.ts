import { t } from '../i18n/translate';

const MAX_NAME_LENGTH = 40;

export type NameValidation = { isValid: true; name: string } | { isValid: false; message: string };

/** Validates the label of a favourite or the name of a trip. Length is counted in code points. */
export function validateName(input: string): NameValidation {
  const name = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  const length = [...name].length;
  if (length === 0) return { isValid: false, message: t('common.name.empty') };
  if (length > MAX_NAME_LENGTH) {
    const message = t('common.name.tooLong', { length, maxLength: MAX_NAME_LENGTH });
    return { isValid: false, message };
  }
  return { isValid: true, name };
}

/** Shortens a generated default name to the length that `validateName` accepts. */
export function truncateName(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH).join('').trim();
}
