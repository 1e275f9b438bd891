import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { formatStopAddress, getSpokenStopAddress } from '../../../entities/stop/model/stopAddress';
import {
  useAccessibilityFocus,
  type FocusRequest,
} from '../../../shared/hooks/useAccessibilityFocus';
import { joinSentences } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import { AppText } from '../../../shared/ui/AppText';
import { Chip } from '../../../shared/ui/Chip';
import { DisclosureRow } from '../../../shared/ui/DisclosureRow';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { TimelineRow } from '../../../shared/ui/TimelineRow';
import { Touchable } from '../../../shared/ui/Touchable';

interface RouteStopRowProps {
  stop: BusStop;
  stopIndex: number;
  stopCount: number;
  riderStopIndex: number;
  focusRequest: FocusRequest;
  onSelect: (stop: BusStop) => void;
}

export function RouteStopRow({
  stop,
  stopIndex,
  stopCount,
  riderStopIndex,
  focusRequest,
  onSelect,
}: RouteStopRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const rowRef = useAccessibilityFocus(focusRequest);
  const isRiderStop = stopIndex === riderStopIndex;
  // The line is coloured from the rider's stop onwards.
  const incomingColor = stopIndex > riderStopIndex ? 'primary' : 'outline';
  const color = stopIndex >= riderStopIndex ? 'primary' : 'outline';
  const spokenPosition = t(
    isRiderStop ? 'serviceRoute.spoken.yourStop' : 'serviceRoute.spoken.stop',
    {
      stop: getSpokenName(stop.description),
      position: stopIndex + 1,
      total: stopCount,
    },
  );

  return (
    <Touchable
      ref={rowRef}
      spokenLabel={joinSentences([spokenPosition, getSpokenStopAddress(stop)])}
      onPress={() => onSelect(stop)}
    >
      <TimelineRow
        dotColor={color}
        incomingColor={stopIndex > 0 ? incomingColor : null}
        outgoingColor={stopIndex < stopCount - 1 ? color : null}
      >
        <DisclosureRow>
          <AppText variant={isNarrow ? 'label' : 'heading'}>{stop.description}</AppText>
          <View style={layout.wrap}>
            <AppText variant="secondary" color="textSecondary" style={layout.shrink}>
              {formatStopAddress(stop)}
            </AppText>
            {isRiderStop && <Chip label={t('serviceRoute.yourStop')} fillColor="primary" />}
          </View>
        </DisclosureRow>
      </TimelineRow>
    </Touchable>
  );
}
