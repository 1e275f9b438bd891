import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
}

export function IconBadge({ icon, size = 48 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.tint, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} color="primary" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
  },
});
