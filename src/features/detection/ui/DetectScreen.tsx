import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DetectScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { Screen } from '../../../shared/ui/Screen';
import { CameraUnavailable } from './CameraUnavailable';
import { Scanner } from './Scanner';
import { useCameraAccess } from './useCameraAccess';
import { useStopExpiry } from './useStopExpiry';

function DetectSession({ navigation, route }: DetectScreenProps): ReactElement {
  const { system } = useServices();
  const { access, requestAccess } = useCameraAccess();
  const stop = route.params ?? null;

  if (access === null) return <Screen />;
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

export function DetectScreen(props: DetectScreenProps): ReactElement {
  const isFocused = useIsFocused();
  useStopExpiry(props.navigation);

  // Leaving the tab unmounts the session, so neither the camera nor a result outlives a visit.
  return isFocused ? <DetectSession {...props} /> : <Screen />;
}
