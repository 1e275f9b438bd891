import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../src/shared/config/theme';
import { t } from '../../src/shared/i18n/translate';
import type { TabParamList } from '../../src/shared/navigation/routes';
import { AppText } from '../../src/shared/ui/AppText';
import { Icon } from '../../src/shared/ui/Icon';
import { useTheme } from '../../src/shared/ui/ThemeProvider';
import { Touchable } from '../../src/shared/ui/Touchable';

/** The screen width that the five labels need at their standard size. */
const MIN_TAB_BAR_WIDTH = 305;

const TAB_ICONS = {
  NearbyTab: 'location',
  FavouritesTab: 'star',
  DetectTab: 'scan',
  PlanTab: 'navigate',
  SettingsTab: 'settings',
} as const;

interface TabButtonProps {
  tabName: keyof TabParamList;
  position: number;
  tabCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  tabName,
  position,
  tabCount,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const name = t(`common.tabs.${tabName}`);
  const icon = TAB_ICONS[tabName];
  // VoiceOver has no tab role, so on iOS the label says it.
  const isIos = Platform.OS === 'ios';

  return (
    <Touchable
      role={isIos ? 'button' : 'tab'}
      aria-selected={isSelected}
      spokenLabel={isIos ? t('common.spoken.tab', { name, position, total: tabCount }) : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primary : colors.surface },
        ]}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? 'onFill' : 'textSecondary'}
        />
      </View>
      <AppText
        variant="tabLabel"
        color={isSelected ? 'primary' : 'textSecondary'}
        maxScale={width / MIN_TAB_BAR_WIDTH}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.small },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 34,
    borderRadius: RADII.round,
  },
});
