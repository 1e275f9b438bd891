/** The form in which service numbers are compared. LTA's suffix case varies (12e, 850E). */
export function normalizeServiceNumber(serviceNo: string): string {
  return serviceNo.toUpperCase();
}

export function isSameService(first: string, second: string): boolean {
  return normalizeServiceNumber(first) === normalizeServiceNumber(second);
}

function getSortKey(serviceNo: string): string {
  return normalizeServiceNumber(serviceNo).replace(/\d+/, (digits) => digits.padStart(4, '0'));
}

/** Natural order: 2, 12, 12e, 175, NR1. */
export function compareServiceNumbers(first: string, second: string): number {
  const firstKey = getSortKey(first);
  const secondKey = getSortKey(second);
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

export function includesService(serviceNumbers: readonly string[], serviceNo: string): boolean {
  return serviceNumbers.some((candidate) => isSameService(candidate, serviceNo));
}

/** Removes `serviceNo` from `serviceNumbers`, or adds it in natural order. */
export function toggleService(serviceNumbers: readonly string[], serviceNo: string): string[] {
  return includesService(serviceNumbers, serviceNo)
    ? serviceNumbers.filter((candidate) => !isSameService(candidate, serviceNo))
    : [...serviceNumbers, serviceNo].sort(compareServiceNumbers);
}
