import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { CameraViewProps } from '../../src/shared/services/camera';
import { useDevState } from '../devState';
import { SceneDrawing } from './SceneDrawing';
import { FRAME_HEIGHT, FRAME_WIDTH, SCENES } from './scenes';

const FRAME_INTERVAL_MS = 333;

function ScenePlayer({ isActive, onFrame, onOcrResult, onError }: CameraViewProps): ReactElement {
  const { scene, signText, camera } = useDevState();
  const [frameIndex, setFrameIndex] = useState(0);
  const objects = SCENES[scene](frameIndex, signText);

  const emitFrame = useEffectEvent(() => {
    if (camera === 'error') onError(new Error('The camera control is set to "error"'));
    if (camera !== 'working') return;
    onFrame();
    onOcrResult({
      width: FRAME_WIDTH,
      height: FRAME_HEIGHT,
      lines: objects.flatMap(({ lines }) => lines),
    });
    setFrameIndex(frameIndex + 1);
  });

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return <SceneDrawing objects={objects} />;
}

/** Draws the chosen scene and reports its text as OCR results. A new scene starts at frame 0. */
export function StubCameraView(props: CameraViewProps): ReactElement {
  const scene = useDevState((state) => state.scene);
  return <ScenePlayer key={scene} {...props} />;
}
