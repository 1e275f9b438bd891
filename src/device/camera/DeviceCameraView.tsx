import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../shared/services/camera';
import { useOcrFrameOutput } from './useOcrFrameOutput';

export function DeviceCameraView(props: CameraViewProps): ReactElement {
  const frameOutput = useOcrFrameOutput(props);
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={props.isActive}
      outputs={[frameOutput]}
      // Without this constraint the preview's preferred resolution takes priority.
      constraints={[{ resolutionBias: frameOutput }]}
      allowHapticsAndSystemSoundsPlayback
      onError={props.onError}
    />
  );
}
