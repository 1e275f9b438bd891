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

export function RiderPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.rider, { backgroundColor: colors.success, borderColor: colors.surface }]}
    />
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
  rider: { width: 26, height: 26, borderRadius: RADII.round, borderWidth: 4 },
});
