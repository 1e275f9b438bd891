import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { StateMessage } from '../../../shared/ui/StateMessage';
import { useNetworkStore } from '../store/networkStore';
import { SyncProgressBar } from './SyncProgressBar';
import { useDownloadFailure } from './useDownloadFailure';

/** What a screen shows in place of its content while there is no stop data. */
export function NetworkPending(): ReactElement {
  const progress = useNetworkStore((state) => state.progress);
  const downloadFailure = useDownloadFailure();

  if (downloadFailure) return <EmptyState {...downloadFailure} />;
  if (!progress) return <SkeletonCards label={t('sync.loading')} />;
  return (
    <StateMessage
      icon="cloud-download-outline"
      title={t('sync.downloadingTitle')}
      message={t('sync.downloadingMessage')}
    >
      <SyncProgressBar progress={progress} />
    </StateMessage>
  );
}
