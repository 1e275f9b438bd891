import type { FrameType } from 'react-native-vision-camera-ocr-plus';
import type { BoundingBox, OcrResult } from '../../shared/services/camera';
import type { Scan } from './scan';

/** The plugin miscalculates `x` and `y` on both platforms. Its centre and size are correct. */
function convertBox({ boundingCenterX, boundingCenterY, width, height }: FrameType): BoundingBox {
  return { x: boundingCenterX - width / 2, y: boundingCenterY - height / 2, width, height };
}

export function convertScan(scan: Scan): OcrResult {
  // The plugin rotates the buffer upright before recognition, so boxes are in the rotated image.
  const isSideways = scan.frameOrientation === 'left' || scan.frameOrientation === 'right';
  return {
    width: isSideways ? scan.frameHeight : scan.frameWidth,
    height: isSideways ? scan.frameWidth : scan.frameHeight,
    lines: scan.recognition.blocks
      .flatMap((block) => block.lines)
      .map((line) => ({ text: line.lineText, box: convertBox(line.lineFrame) })),
  };
}
