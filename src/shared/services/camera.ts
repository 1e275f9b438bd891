import type { ComponentType } from 'react';
import type { PermissionService } from './permission';

/** Pixels in the upright image; `x` and `y` are the top-left corner. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface OcrLine {
  text: string;
  box: BoundingBox;
}

/** The result of one text recognition. `lines` is empty when the image had no text. */
export interface OcrResult {
  width: number;
  height: number;
  lines: readonly OcrLine[];
}

export interface CameraViewProps {
  isActive: boolean;
  /** Called about 3 times a second while the camera delivers frames, with or without a result. */
  onFrame: () => void;
  /** Called once for each recognition that found text. An empty result may repeat. */
  onOcrResult: (result: OcrResult) => void;
  onError: (error: Error) => void;
}

export interface CameraService extends PermissionService {
  hasCamera: () => Promise<boolean>;
  /** Fills its parent with the camera preview. */
  View: ComponentType<CameraViewProps>;
}
