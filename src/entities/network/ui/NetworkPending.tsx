import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconRow } from '../../../shared/ui/IconRow';
import { SkeletonCards } from '../../../shared/ui/SkeletonCards';
import { useNetworkStore } from '../store/networkStore';
import { SyncProgressBar } from './SyncProgressBar';
import { useDownloadFailure } from './useDownloadFailure';

/** What a screen shows in place of its content while there is no stop data. */
export function NetworkPending(): ReactElement {
  const progress = useNetworkStore((state) => state.progress);
  const downloadFailure = useDownloadFailure();

  if (downloadFailure) return <EmptyState {...downloadFailure} />;
  if (!progress) return <SkeletonCards spokenLabel={t('sync.loading')} />;
  return (
    <Card>
      <IconRow
        icon="cloud-download-outline"
        title={t('sync.downloadingTitle')}
        detail={t('sync.downloadingMessage')}
      />
      <SyncProgressBar progress={progress} />
    </Card>
  );
}
