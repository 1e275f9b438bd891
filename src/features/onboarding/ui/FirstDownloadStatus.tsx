import type { ReactElement } from 'react';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { SyncProgressBar } from '../../../entities/network/ui/SyncProgressBar';
import { useDownloadFailure } from '../../../entities/network/ui/useDownloadFailure';
import { formatCount } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { Banner } from '../../../shared/ui/Banner';
import { StatusLine } from '../../../shared/ui/StatusLine';

export function FirstDownloadStatus(): ReactElement | null {
  const network = useNetworkStore((state) => state.network);
  const progress = useNetworkStore((state) => state.progress);
  const downloadFailure = useDownloadFailure();
  const readyMessage = network && t('sync.ready', { stopCount: formatCount(network.stops.length) });
  useAnnouncement(readyMessage, { kind: 'guidance' });

  if (downloadFailure) return <Banner {...downloadFailure} announcementKind="guidance" />;
  if (progress) return <SyncProgressBar progress={progress} announcementKind="guidance" />;
  if (!readyMessage) return null;
  return <StatusLine icon="checkmark-circle" color="success" title={readyMessage} />;
}
