import { format } from 'date-fns/format';
import { t } from './translate';

/** Optional text: a falsy part is left out. */
type Part = string | false | null | undefined;

export function joinClauses(clauses: readonly Part[]): string {
  return clauses.filter(Boolean).join(', ');
}

/** Joins short facts that share one line on screen. */
export function joinDetails(details: readonly Part[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins `sentences` and ends each one with a full stop, unless it has its own punctuation. */
export function joinSentences(sentences: readonly Part[]): string {
  return sentences
    .filter((sentence): sentence is string => Boolean(sentence))
    .map((sentence) => ('.?!'.includes(sentence.slice(-1)) ? sentence : `${sentence}.`))
    .join(' ');
}

/** "2", "2 and 7", "2, 7 and 12". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t(`common.${conjunction}`, { first: items.slice(0, -1).join(', '), last });
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatDate(epochMs: number): string {
  return format(epochMs, 'd MMM yyyy');
}

/** Sets each letter apart as a capital: a speech engine reads "61m" as "61 metres". */
export function getSpokenServiceNumber(serviceNo: string): string {
  return (serviceNo.toUpperCase().match(/\d+|[A-Z]/g) ?? []).join(' ');
}

export function getSpokenBus(serviceNo: string): string {
  return t('common.spoken.bus', { service: getSpokenServiceNumber(serviceNo) });
}

/** Separates the digits of a stop code, so that it is not read as a quantity. */
export function getSpokenDigits(digits: string): string {
  return [...digits].join(' ');
}

export function getSpokenMinutes(minutes: number): string {
  return t('common.spoken.minutes', { count: minutes });
}

/** Distances are straight-line estimates, so they are given to the nearest 10 m. */
function roundDistance(metres: number): number {
  return Math.max(10, Math.round(metres / 10) * 10);
}

export function formatDistance(metres: number): string {
  return t('common.metres', { metres: roundDistance(metres) });
}

export function getSpokenDistance(metres: number): string {
  return t('common.spoken.metres', { metres: roundDistance(metres) });
}
