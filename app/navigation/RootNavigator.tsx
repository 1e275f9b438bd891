import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';
import { useAutomaticSync } from '../../src/entities/network/store/useAutomaticSync';
import { useSettingsStore } from '../../src/entities/settings/store/settingsStore';
import { WelcomeScreen } from '../../src/features/onboarding/ui/WelcomeScreen';
import type { TabParamList } from '../../src/shared/navigation/routes';
import { useTheme } from '../../src/shared/ui/ThemeProvider';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<{ Welcome: undefined; Tabs: undefined }>();

export function RootNavigator({
  ref,
}: {
  ref?: Ref<NavigationContainerRef<TabParamList>>;
}): ReactElement {
  const { colors, themeName } = useTheme();
  const hasCompletedFirstLaunch = useSettingsStore(
    (state) => state.settings.hasCompletedFirstLaunch,
  );
  useAutomaticSync();

  const navigationTheme = {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer ref={ref} theme={navigationTheme}>
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <RootStack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {hasCompletedFirstLaunch ? (
          <RootStack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
