import type { ReactElement } from 'react';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { SyncProgressBar } from '../../../entities/network/ui/SyncProgressBar';
import { formatCount } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { StatusLine } from '../../../shared/ui/StatusLine';

export function FirstDownloadStatus(): ReactElement | null {
  const network = useNetworkStore((state) => state.network);
  const progress = useNetworkStore((state) => state.progress);
  const readyMessage = network && t('sync.ready', { stopCount: formatCount(network.stops.length) });
  useAnnouncement(readyMessage, { kind: 'guidance' });

  if (progress) return <SyncProgressBar progress={progress} announcementKind="guidance" />;
  if (!readyMessage) return null;
  return <StatusLine icon="checkmark-circle" color="success" title={readyMessage} />;
}
