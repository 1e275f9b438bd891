import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config/theme';
import { useAccessibilityFocus } from '../../../shared/hooks/useAccessibilityFocus';
import { joinClauses } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { AppText } from '../../../shared/ui/AppText';
import { BackButton } from '../../../shared/ui/BackButton';
import { Card } from '../../../shared/ui/Card';
import { layout } from '../../../shared/ui/layout';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { StatusLine } from '../../../shared/ui/StatusLine';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { formatCautions, formatGoal, getSpokenCautions } from '../speech/openingMessage';
import { ChangeTargetsButton } from './ChangeTargetsButton';

interface GoalPanelProps {
  stop: DetectParams | null;
  isPaused: boolean;
  hasResult: boolean;
  onTargetsChange: (targetServiceNumbers: readonly string[]) => void;
}

export function GoalPanel({
  stop,
  isPaused,
  hasResult,
  onTargetsChange,
}: GoalPanelProps): ReactElement {
  const { isStacked, isNarrow } = useTheme();
  const titleRef = useAccessibilityFocus(true);

  // The opening message speaks the goal, so the title does not say it a second time.
  const title = (
    <SpokenGroup
      ref={titleRef}
      role="heading"
      spokenLabel={joinClauses([t('detection.title'), isPaused && t('detection.paused')])}
      style={stop && !isStacked && layout.fill}
    >
      <AppText variant={stop ? 'label' : 'heading'} style={!stop && layout.centredText}>
        {isPaused ? t('detection.paused') : formatGoal(stop?.targetServiceNumbers ?? [])}
      </AppText>
      {stop && (
        <AppText variant="secondary" color="textSecondary">
          {stop.stopName}
        </AppText>
      )}
    </SpokenGroup>
  );
  if (!stop) return <Card style={styles.panel}>{title}</Card>;

  const changeButton = stop.serviceNumbers.length > 0 && (
    <ChangeTargetsButton stop={stop} onTargetsChange={onTargetsChange} />
  );
  // With very large text, the cautions and a result together would cover the camera.
  const cautions = isNarrow && hasResult ? '' : formatCautions(stop);
  return (
    <Card style={styles.panel}>
      <View style={layout.spread}>
        <BackButton />
        {!isStacked && title}
        {changeButton}
      </View>
      {isStacked && title}
      {cautions !== '' && (
        <StatusLine
          icon="alert-circle-outline"
          color="warning"
          title={cautions}
          spokenLabel={getSpokenCautions(stop)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.small, padding: SPACING.gap } });
