import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, type ColorName } from '../../../shared/config/theme';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { joinClauses } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { layout } from '../../../shared/ui/layout';
import { SpokenGroup } from '../../../shared/ui/SpokenGroup';
import { estimateTextWidth } from '../../../shared/ui/textWidth';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { ServiceClassification } from '../model/detection';
import {
  formatResultAge,
  getDetectionMessage,
  type SpokenResult,
} from '../speech/detectionMessages';

/** After this time the bus may have left, so the panel loses its fill and shows its age. */
const MAX_CURRENT_AGE_MS = 8_000;
/** The width of the screen's and the panel's padding, and of the word "Bus". */
const RESERVED_WIDTH = 150;
const ICON_WIDTH = 58;

const APPEARANCES: Record<ServiceClassification, { color: ColorName; icon: IconName }> = {
  target: { color: 'success', icon: 'checkmark-circle' },
  wrongBus: { color: 'danger', icon: 'close-circle' },
  other: { color: 'primary', icon: 'bus' },
};

interface ResultPanelProps {
  result: SpokenResult;
  isPaused: boolean;
}

export function ResultPanel({ result, isPaused }: ResultPanelProps): ReactElement {
  const { colors } = useTheme();
  const { serviceNo, classification, spokenAtMs } = result;
  const { color, icon } = APPEARANCES[classification];
  const ageMs = useCurrentTime(millisecondsInSecond) - spokenAtMs;
  const age = isPaused || ageMs > MAX_CURRENT_AGE_MS ? formatResultAge(ageMs) : null;
  const contentColor = age ? color : 'onFill';
  // The number comes first: it displaces the icon, and shrinks only when it would not fit.
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const numberWidth = estimateTextWidth(serviceNo, 'detectionNumber');
  const isIconVisible = numberWidth + ICON_WIDTH <= availableWidth;

  return (
    <SpokenGroup
      // The label leaves out the seconds: a screen reader would start over each time they changed.
      spokenLabel={joinClauses([getDetectionMessage(result), age && t('detection.spoken.earlier')])}
      style={[
        styles.panel,
        { backgroundColor: colors[age ? 'surface' : color], borderColor: colors[contentColor] },
      ]}
    >
      <View style={layout.tightRow}>
        <View style={styles.bus}>
          <AppText variant="display" color={contentColor} maxScale={1}>
            {t('detection.result.bus')}
          </AppText>
          <AppText
            variant="detectionNumber"
            color={contentColor}
            maxScale={Math.min(1, availableWidth / numberWidth)}
          >
            {serviceNo}
          </AppText>
        </View>
        {isIconVisible && <Icon name={icon} color={contentColor} size={44} />}
      </View>
      {classification !== 'other' && (
        <AppText variant="display" color={contentColor} maxScale={1}>
          {t(`detection.result.${classification}`)}
        </AppText>
      )}
      {age && <AppText variant="label">{age}</AppText>}
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 3,
  },
  bus: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
});
