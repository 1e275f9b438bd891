import type { Text } from 'react-native-vision-camera-ocr-plus';
import type { BoundingBox } from '../../../src/shared/services/camera';

const DEFAULT_BOX: BoundingBox = { x: 390, y: 700, width: 300, height: 160 };

/** A one-line result as the OCR plugin builds it, including its miscalculated `x` and `y`. */
export function createRecognition(text: string, box: Partial<BoundingBox> = {}): Text {
  const { x, y, width, height } = { ...DEFAULT_BOX, ...box };
  const boundingCenterX = x + width / 2;
  const boundingCenterY = y + height / 2;
  const frame = {
    boundingCenterX,
    boundingCenterY,
    width,
    height,
    x: x - (boundingCenterX - width) / 2,
    y: y + (boundingCenterY - height) / 2,
  };
  const elements = [{ elementText: text, elementFrame: frame, elementCornerPoints: [{ x, y }] }];
  const lines = [{ lineText: text, lineFrame: frame, elements }];
  return { resultText: text, blocks: [{ blockText: text, blockFrame: frame, lines }] };
}
