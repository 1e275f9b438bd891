import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../../shared/config/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { layout } from '../../../shared/ui/layout';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import { Touchable } from '../../../shared/ui/Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The native switch is smaller than 48 pt and has no check mark. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      spokenLabel={label}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <AppText variant="label" style={layout.fill}>
        {label}
      </AppText>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]}>
          {isOn && <Icon name="checkmark" color="primary" size={18} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.minTarget },
  track: { width: 58, padding: 3, borderRadius: RADII.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADII.round,
  },
});
