import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../../shared/config/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { useTheme } from '../../../shared/ui/ThemeProvider';

export function StopPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      <Icon name="bus" color="onFill" />
    </View>
  );
}

export function ClusterPin({ stopCount }: { stopCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.tint, borderColor: colors.primary }]}>
      <AppText variant="label" color="primary">
        {stopCount}
      </AppText>
    </View>
  );
}

/** Its ring is wider than a pin, so it still shows when the rider stands at a stop. */
export function RiderPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.riderRing, { borderColor: colors.success }]}>
      <View style={[styles.riderDot, { backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.minTarget,
    minHeight: SIZES.minTarget,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.round,
    borderWidth: 3,
  },
  riderRing: { padding: 22, borderRadius: RADII.round, borderWidth: 4 },
  riderDot: { width: 20, height: 20, borderRadius: RADII.round },
});
