import type { BusDetector } from '../../../../src/features/detection/model/busDetector';
import type {
  Detection,
  FrameReadings,
  OcrFrame,
  Reading,
} from '../../../../src/features/detection/model/detection';
import type { OcrLine } from '../../../../src/shared/services/camera';

export const FRAME_INTERVAL_MS = 333;

interface Placement {
  x?: number;
  y?: number;
  height?: number;
}

export function createLine(
  text: string,
  { x = 300, y = 150, height = 40 }: Placement = {},
): OcrLine {
  return { text, box: { x, y, width: text.length * height * 0.5, height } };
}

export function createReading(serviceNo: string, placement?: Placement): Reading {
  return { serviceNo, box: createLine(serviceNo, placement).box };
}

export function createFrame(lines: readonly OcrLine[], timestampMs = 0): OcrFrame {
  return { timestampMs, width: 1280, height: 720, lines };
}

export function createHistory(readingsByFrame: readonly Reading[][]): FrameReadings[] {
  return readingsByFrame.map((readings, index) => ({
    timestampMs: index * FRAME_INTERVAL_MS,
    readings,
  }));
}

/** A string is a frame with one line at the default position. */
export function processFrames(
  detector: BusDetector,
  frameContents: readonly (string | readonly OcrLine[])[],
  { startMs = 0 }: { startMs?: number } = {},
): Detection[] {
  return frameContents.flatMap((content, index) => {
    const lines = typeof content === 'string' ? [createLine(content)] : content;
    return detector.processFrame(createFrame(lines, startMs + index * FRAME_INTERVAL_MS));
  });
}

export function getServiceNumbers(items: readonly { serviceNo: string }[]): string[] {
  return items.map(({ serviceNo }) => serviceNo);
}
