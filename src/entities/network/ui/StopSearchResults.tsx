import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { StateMessage } from '../../../shared/ui/StateMessage';
import type { BusStop } from '../../stop/model/busStop';
import {
  getNoResultMessage,
  getResultCountMessage,
  getResultStops,
} from '../../stop/model/searchMessages';
import type { StopSearchResult } from '../../stop/model/stopSearch';
import type { BusNetwork } from '../model/busNetwork';
import { StopCard } from './StopCard';
import type { StopSearchState } from './useStopSearch';

const TYPING_DEBOUNCE_MS = 1_000;

/** Announces `text` once the rider stops typing `query`. */
function useSearchAnnouncement(text: string, query: string): void {
  useAnnouncement(text, { debounceMs: TYPING_DEBOUNCE_MS, revision: query });
}

export function ResultCount({ text, query }: { text: string; query: string }): ReactElement {
  useSearchAnnouncement(text, query);
  return (
    <AppText role="heading" variant="label" color="textSecondary">
      {text}
    </AppText>
  );
}

function NoResult({ result, query }: { result: StopSearchResult; query: string }): ReactElement {
  const noResultMessage = getNoResultMessage(result);
  useSearchAnnouncement(noResultMessage.spokenLabel, query);
  return <StateMessage icon="search" {...noResultMessage} />;
}

interface StopSearchResultsProps {
  network: BusNetwork;
  search: StopSearchState;
  onSelect: (stop: BusStop) => void;
}

export function StopSearchResults({
  network,
  search,
  onSelect,
}: StopSearchResultsProps): ReactElement {
  const { result, query } = search;
  if (!result) return <SkeletonCards label={t('search.loading')} />;
  const stops = getResultStops(result);
  if (stops.length === 0) return <NoResult result={result} query={query} />;

  return (
    <>
      <ResultCount text={getResultCountMessage(result)} query={query} />
      {stops.map((stop) => (
        <StopCard key={stop.code} network={network} stop={stop} onSelect={onSelect} />
      ))}
    </>
  );
}
