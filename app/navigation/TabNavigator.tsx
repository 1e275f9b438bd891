import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DetectScreen } from '../../src/features/detection/ui/DetectScreen';
import type { TabParamList } from '../../src/shared/navigation/routes';
import { TabBar } from './TabBar';
import { FavouritesStack, NearbyStack, PlanStack, SettingsStack } from './TabStacks';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    // With `history`, Back in Detect returns to the stop that opened it, whichever tab that is in.
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="NearbyTab" component={NearbyStack} />
      <Tabs.Screen name="FavouritesTab" component={FavouritesStack} />
      <Tabs.Screen name="DetectTab" component={DetectScreen} />
      <Tabs.Screen name="PlanTab" component={PlanStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
