import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DetectScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { Screen } from '../../../shared/ui/Screen';
import { CameraUnavailable } from './CameraUnavailable';
import { Scanner } from './Scanner';
import { useCameraAccess } from './useCameraAccess';

export function DetectScreen({ navigation, route }: DetectScreenProps): ReactElement {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const { access, requestAccess } = useCameraAccess();
  const stop = route.params ?? null;

  // Leaving the tab unmounts the scanner, so no camera session or result outlives a visit.
  if (!isFocused || access === null) return <Screen />;
  if (access !== 'granted') {
    const actions = {
      undetermined: requestAccess,
      denied: system.openAppSettings,
      noCamera: () => navigation.navigate('NearbyTab'),
    };
    return <CameraUnavailable reason={access} stop={stop} onAction={actions[access]} />;
  }
  return (
    <Scanner
      key={stop?.stopCode}
      stop={stop}
      onTargetsChange={(targetServiceNumbers) => navigation.setParams({ targetServiceNumbers })}
    />
  );
}
