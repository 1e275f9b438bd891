import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const nativeMap = { animateToRegion: jest.fn() };

function MockMapView({ ref, ...props }: ViewProps & { ref: Ref<typeof nativeMap> }): ReactElement {
  useImperativeHandle(ref, () => nativeMap);
  return <View testID="native-map" {...props} />;
}

function MockMarker(props: ViewProps): ReactElement {
  return <View testID="native-marker" {...props} />;
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: MockMapView,
  Marker: MockMarker,
}));
