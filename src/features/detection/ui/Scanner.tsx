import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config/theme';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { usePlayback } from '../../../shared/speech/usePlayback';
import { layout } from '../../../shared/ui/layout';
import { Screen } from '../../../shared/ui/Screen';
import { getRepeatMessage } from '../speech/detectionMessages';
import { getOpeningMessage } from '../speech/openingMessage';
import { CameraStatusPanel } from './CameraStatusPanel';
import { CameraUnavailable } from './CameraUnavailable';
import { GoalPanel } from './GoalPanel';
import { ResultPanel } from './ResultPanel';
import { ScannerControls } from './ScannerControls';
import { useBusDetection } from './useBusDetection';
import { useCameraStatus, type CameraStatus } from './useCameraStatus';

function getStatusMessage(status: CameraStatus, stop: DetectParams | null): string {
  switch (status) {
    case 'starting':
      return t('detection.status.starting.title');
    case 'scanning':
      return getOpeningMessage(stop);
    case 'paused':
      return joinSentences([t('detection.paused'), t('detection.status.paused.title')]);
  }
}

interface ScannerProps {
  stop: DetectParams | null;
  onTargetsChange: (targetServiceNumbers: readonly string[]) => void;
}

export function Scanner({ stop, onTargetsChange }: ScannerProps): ReactElement {
  const { camera } = useServices();
  const playMessage = usePlayback();
  const { status, isCameraActive, toggleCamera, handleFrame, handleError } = useCameraStatus();
  const { lastResult, processOcrResult } = useBusDetection(stop, isCameraActive);
  const isPaused = status === 'paused';
  useAnnouncement(status === 'failed' ? null : getStatusMessage(status, stop), {
    kind: 'guidance',
  });

  // This unmounts the camera view, so Retry opens a new session.
  if (status === 'failed')
    return <CameraUnavailable reason="failed" stop={stop} onAction={toggleCamera} />;
  return (
    <Screen>
      <View style={layout.fill}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <camera.View
            isActive={isCameraActive}
            onFrame={handleFrame}
            onOcrResult={processOcrResult}
            onError={handleError}
          />
        </View>
        <ScrollView contentContainerStyle={styles.top}>
          <GoalPanel
            stop={stop}
            hasResult={lastResult !== null}
            isPaused={isPaused}
            onTargetsChange={onTargetsChange}
          />
        </ScrollView>
        <View style={styles.bottom}>
          {lastResult ? (
            <ResultPanel result={lastResult} isPaused={isPaused} />
          ) : (
            <CameraStatusPanel status={status} />
          )}
          <ScannerControls
            isPaused={isPaused}
            onToggle={toggleCamera}
            onRepeat={() => playMessage(getRepeatMessage(lastResult, Date.now()))}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACING.card, paddingTop: SPACING.gap },
  bottom: { gap: SPACING.gap, paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
