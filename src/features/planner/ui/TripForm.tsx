import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { SIZES, SPACING } from '../../../shared/config/theme';
import {
  useAccessibilityFocus,
  type FocusRequest,
} from '../../../shared/hooks/useAccessibilityFocus';
import { t } from '../../../shared/i18n/translate';
import type { TripEndpoint, TripField } from '../../../shared/navigation/routes';
import { useAnnouncer } from '../../../shared/speech/AnnouncerContext';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Divider } from '../../../shared/ui/Divider';
import { IconButton } from '../../../shared/ui/IconButton';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { Touchable } from '../../../shared/ui/Touchable';

function getEndpointName(endpoint: TripEndpoint | null): string {
  if (endpoint === 'currentLocation') return t('planner.currentLocation');
  return endpoint?.name ?? t('planner.choose');
}

interface EndpointFieldProps {
  field: TripField;
  endpoint: TripEndpoint | null;
  ref?: RefObject<View | null>;
  onPickPlace: (field: TripField) => void;
}

function EndpointField({ field, endpoint, ref, onPickPlace }: EndpointFieldProps): ReactElement {
  const fieldName = t(`planner.field.${field}`);
  const name = getEndpointName(endpoint);
  return (
    <Touchable
      ref={ref}
      spokenLabel={t('planner.spoken.field', { field: fieldName, place: getSpokenName(name) })}
      onPress={() => onPickPlace(field)}
      style={styles.field}
    >
      <AppText variant="secondary" color="textSecondary">
        {fieldName}
      </AppText>
      <AppText variant="heading" color={endpoint ? 'text' : 'primary'}>
        {name}
      </AppText>
    </Touchable>
  );
}

interface TripFormProps extends Record<TripField, TripEndpoint | null> {
  focusRequest: FocusRequest;
  onPickPlace: (field: TripField) => void;
  onSwap: () => void;
}

export function TripForm({
  origin,
  destination,
  focusRequest,
  onPickPlace,
  onSwap,
}: TripFormProps): ReactElement {
  const { isStacked } = useTheme();
  const originRef = useAccessibilityFocus(focusRequest);
  const announcer = useAnnouncer();

  function swapEndpoints(): void {
    onSwap();
    if (destination)
      announcer.announce(
        t('planner.spoken.swapped', { origin: getSpokenName(getEndpointName(destination)) }),
      );
  }

  const swapButton = (
    <IconButton icon="swap-vertical" spokenLabel={t('planner.swap')} onPress={swapEndpoints} />
  );

  return (
    <Card style={[layout.row, styles.card]}>
      <View style={[layout.fill, !isStacked && layout.tightStack]}>
        <EndpointField ref={originRef} field="origin" endpoint={origin} onPickPlace={onPickPlace} />
        <View style={layout.row}>
          <View style={layout.fill}>
            <Divider />
          </View>
          {isStacked && swapButton}
        </View>
        <EndpointField field="destination" endpoint={destination} onPickPlace={onPickPlace} />
      </View>
      {!isStacked && swapButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap },
  field: { minHeight: SIZES.minTarget },
});
