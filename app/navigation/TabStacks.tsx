import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ServiceRouteScreen } from '../../src/features/arrivals/ui/ServiceRouteScreen';
import { StopDetailScreen } from '../../src/features/arrivals/ui/StopDetailScreen';
import { AddFavouriteScreen } from '../../src/features/favourites/ui/AddFavouriteScreen';
import { FavouritesScreen } from '../../src/features/favourites/ui/FavouritesScreen';
import { NearbyScreen } from '../../src/features/nearby/ui/NearbyScreen';
import { PlacePickerScreen } from '../../src/features/planner/ui/PlacePickerScreen';
import { PlanScreen } from '../../src/features/planner/ui/PlanScreen';
import { AboutScreen } from '../../src/features/settings/ui/AboutScreen';
import { SettingsScreen } from '../../src/features/settings/ui/SettingsScreen';
import { useIsMotionReduced } from '../../src/shared/hooks/useIsMotionReduced';
import type { StackParamList } from '../../src/shared/navigation/routes';
import { useNoticeStore } from '../../src/shared/notice/noticeStore';

const Stack = createNativeStackNavigator<StackParamList>();

/** A tab's own screens, followed by the stop and route screens that any tab can open. */
function TabStack({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      screenListeners={{ blur: dismissNotice }}
    >
      {children}
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="ServiceRoute" component={ServiceRouteScreen} />
    </Stack.Navigator>
  );
}

export function NearbyStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Nearby" component={NearbyScreen} />
    </TabStack>
  );
}

export function FavouritesStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="AddFavourite" component={AddFavouriteScreen} />
    </TabStack>
  );
}

export function PlanStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
    </TabStack>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </TabStack>
  );
}
