import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getDataState } from '../../../entities/network/model/dataState';
import { useNetworkStore } from '../../../entities/network/store/networkStore';
import { SyncProgressBar } from '../../../entities/network/ui/SyncProgressBar';
import { formatCount, formatDate, joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { layout } from '../../../shared/ui/layout';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { StatusLine } from '../../../shared/ui/StatusLine';

export function StopDataCard(): ReactElement {
  const networkState = useNetworkStore((state) => state);
  const { network, syncedAtMs, progress, failure, syncNetwork } = networkState;
  const [refreshCount, setRefreshCount] = useState(0);

  const title = network
    ? t('settings.data.stopCount', { stopCount: formatCount(network.stops.length) })
    : t('sync.noData');
  const ageKey = getDataState(networkState) === 'stale' ? 'stale' : 'updated';
  const age =
    syncedAtMs === null
      ? t('settings.data.never')
      : t(`settings.data.${ageKey}`, { date: formatDate(syncedAtMs) });
  const summary = joinSentences([title, age]);
  const failureMessage =
    failure &&
    joinSentences([t(`sync.failure.${failure}`), network && t('settings.data.preserved')]);

  const hasRefreshEnded = refreshCount > 0 && !progress;
  useAnnouncement(hasRefreshEnded ? (failureMessage ?? summary) : null, { revision: refreshCount });

  function refreshData(): void {
    setRefreshCount(refreshCount + 1);
    void syncNetwork();
  }

  return (
    <Card>
      <View style={layout.spread}>
        <SpokenGroup spokenLabel={summary} style={layout.shrink}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {age}
          </AppText>
        </SpokenGroup>
        <Button
          label={t('settings.data.refresh')}
          variant="secondary"
          isCompact
          onPress={refreshData}
        />
      </View>
      {progress && <SyncProgressBar progress={progress} />}
      {failureMessage && (
        <StatusLine
          icon="cloud-offline-outline"
          color="warning"
          title={t('settings.data.failed')}
          message={failureMessage}
        />
      )}
    </Card>
  );
}
