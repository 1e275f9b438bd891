import { getSpokenDigits, joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { BusStop } from './busStop';
import type { StopSearchResult } from './stopSearch';

export function getResultStops(result: StopSearchResult): BusStop[] {
  if (result.status === 'exactCode') return [result.stop];
  return result.status === 'matches' ? result.stops : [];
}

export function getResultCountMessage(result: StopSearchResult): string {
  const count = getResultStops(result).length;
  const isTruncated = result.status === 'matches' && result.hasMore;
  return isTruncated ? t('search.truncatedCount', { count }) : t('search.resultCount', { count });
}

export interface NoResultMessage {
  title: string;
  message: string;
  spokenLabel: string;
}

/** Why a search found no stop, and what to try instead. */
export function getNoResultMessage(result: StopSearchResult): NoResultMessage {
  const cause = 'digits' in result || result.status === 'busNumber' ? result.status : 'noMatch';
  const digits = 'digits' in result ? result.digits : '';
  const message = t(`search.${cause}.message`);
  const spokenTitle = t(`search.${cause}.title`, { digits: getSpokenDigits(digits) });
  return {
    title: t(`search.${cause}.title`, { digits }),
    message,
    spokenLabel: joinSentences([spokenTitle, message]),
  };
}
