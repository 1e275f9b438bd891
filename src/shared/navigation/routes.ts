import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinates } from '../utils/geo';

/** The stop that Detect checks each bus against. */
export interface DetectParams {
  stopCode: string;
  stopName: string;
  serviceNumbers: readonly string[];
  targetServiceNumbers: readonly string[];
  /** Services that call at this stop in both directions, which a number cannot tell apart. */
  twoWayServiceNumbers?: readonly string[];
}

export type TripEndpoint = 'currentLocation' | (Coordinates & { name: string });
export type TripField = 'origin' | 'destination';

/** The screens of every tab's stack. */
export type StackParamList = {
  Nearby: undefined;
  Favourites: { focusStopCode?: string; isDuplicate?: boolean } | undefined;
  AddFavourite: undefined;
  Plan: Partial<Record<TripField, TripEndpoint | null>> | undefined;
  PlacePicker: { field: TripField };
  Settings: undefined;
  About: undefined;
  /** `plannedBus` is the bus of a plan's leg. It replaces the stop's pinned services. */
  StopDetail: { stopCode: string; plannedBus?: { serviceNo: string; direction: 1 | 2 } };
  /** `direction` is null for a service that the downloaded routes do not have at this stop. */
  ServiceRoute: { serviceNo: string; direction: 1 | 2 | null; stopCode: string };
};

export type TabParamList = {
  NearbyTab: undefined;
  FavouritesTab: undefined;
  DetectTab: DetectParams | undefined;
  PlanTab: undefined;
  SettingsTab: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = CompositeScreenProps<
  NativeStackScreenProps<StackParamList, Name>,
  BottomTabScreenProps<TabParamList>
>;

export type DetectScreenProps = BottomTabScreenProps<TabParamList, 'DetectTab'>;
