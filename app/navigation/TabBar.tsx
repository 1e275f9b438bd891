import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParamList } from '../../src/shared/navigation/routes';
import { NoticeBar } from '../../src/shared/notice/NoticeBar';
import { useTheme } from '../../src/shared/ui/ThemeProvider';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  function selectTab(route: { key: string; name: string }): void {
    // A selected tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    // Navigating without params also clears Detect's stop.
    navigation.navigate(route.name);
  }

  return (
    <View>
      <NoticeBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tabName={route.name as keyof TabParamList}
            position={index + 1}
            tabCount={state.routes.length}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', borderTopWidth: 1 } });
