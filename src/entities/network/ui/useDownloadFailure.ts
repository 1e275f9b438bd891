import { t } from '../../../shared/i18n/translate';
import type { StateContent } from '../../../shared/ui/StateMessage';
import { useNetworkStore } from '../store/networkStore';

/** The message and action for a failed first download, or null when none has failed. */
export function useDownloadFailure(): StateContent | null {
  const failure = useNetworkStore((state) => (state.network ? null : state.failure));
  const syncNetwork = useNetworkStore((state) => state.syncNetwork);

  if (!failure) return null;
  const message = t(`sync.failure.${failure}`);
  if (failure === 'missingKey') return { icon: 'key-outline', title: t('sync.noData'), message };
  return {
    icon: 'cloud-offline-outline',
    title: t('sync.notDownloaded'),
    message,
    action: { label: t('common.retry'), onPress: () => void syncNetwork() },
  };
}
