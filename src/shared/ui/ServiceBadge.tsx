import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../config/theme';
import { AppText } from './AppText';
import { useTheme } from './ThemeProvider';

export function ServiceBadge({ serviceNo }: { serviceNo: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <AppText variant="subtitle" color="onFill">
        {serviceNo}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    minHeight: SIZES.minTarget,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.badge,
  },
});
