import type { DetectParams } from '../../src/shared/navigation/routes';
import type { BoundingBox, OcrLine } from '../../src/shared/services/camera';
import type { Conditions } from '../devState';

export const FRAME_WIDTH = 720;
export const FRAME_HEIGHT = 1280;

export const SAMPLE_STOP: DetectParams = {
  stopCode: '01012',
  stopName: 'Hotel Grand Pacific',
  serviceNumbers: ['2', '7', '12', '12e', '32', '33', '61M', '175', '190'],
  targetServiceNumbers: ['12'],
};

/** Something in view, with the text that OCR would read from it. */
export interface SceneObject {
  kind: 'bus' | 'pole' | 'sign';
  box: BoundingBox;
  lines: OcrLine[];
}

const APPROACH_FRAME_COUNT = 5;
const TRAFFIC_CYCLE_FRAME_COUNT = 27;
const TRAFFIC_GAP_FRAME_COUNT = 12;
const TRAFFIC_SERVICE_NUMBERS = ['12', '147', '7', '61M'];

function createLine(text: string, centreX: number, y: number, height: number): OcrLine {
  const width = text.length * height * 0.7;
  return { text, box: { x: centreX - width / 2, y, width, height } };
}

function createBus(serviceNo: string, centreX: number, width: number): SceneObject {
  const y = 590 - width * 0.95;
  return {
    kind: 'bus',
    box: { x: centreX - width / 2, y, width, height: width * 1.3 },
    lines: [
      createLine(serviceNo, centreX + width * 0.2, y + width * 0.12, width * 0.14),
      createLine('SBS 3482 U', centreX, y + width * 1.16, width * 0.045),
    ],
  };
}

function createApproachingBus(serviceNo: string, frameIndex: number): SceneObject {
  const progress = Math.min(1, frameIndex / APPROACH_FRAME_COUNT);
  return createBus(serviceNo, FRAME_WIDTH / 2, 280 + 120 * progress);
}

function createPole(): SceneObject {
  const texts = [SAMPLE_STOP.stopCode, '2 7 12', '12e 32 33', '61M 175 190'];
  return {
    kind: 'pole',
    box: { x: 190, y: 240, width: 340, height: 270 },
    lines: texts.map((text, lineIndex) => createLine(text, 360, 275 + lineIndex * 55, 36)),
  };
}

function createSign(text: string): SceneObject {
  const height = Math.min(130, 680 / text.length);
  return {
    kind: 'sign',
    box: { x: 100, y: 300, width: 520, height: 280 },
    lines: [createLine(text, 360, 440 - height / 2, height)],
  };
}

/** A different bus pulls in every 9 s. */
function createTraffic(frameIndex: number): SceneObject[] {
  const cycleIndex = Math.floor(frameIndex / TRAFFIC_CYCLE_FRAME_COUNT);
  const serviceNo = TRAFFIC_SERVICE_NUMBERS[cycleIndex % TRAFFIC_SERVICE_NUMBERS.length];
  const busFrameIndex = (frameIndex % TRAFFIC_CYCLE_FRAME_COUNT) - TRAFFIC_GAP_FRAME_COUNT;
  return serviceNo && busFrameIndex >= 0 ? [createApproachingBus(serviceNo, busFrameIndex)] : [];
}

type SceneBuilder = (frameIndex: number, signText: string) => SceneObject[];

export const SCENES: Record<Conditions['scene'], SceneBuilder> = {
  traffic: createTraffic,
  emptyRoad: () => [],
  yourBus: (frameIndex) => [createApproachingBus('12', frameIndex)],
  wrongBus: (frameIndex) => [createApproachingBus('147', frameIndex)],
  twoBuses: () => [createBus('7', 200, 280), createBus('12', 520, 300)],
  flickeringSign: (frameIndex) => [createBus(frameIndex < 4 ? '75' : '175', 360, 400)],
  stopPole: () => [createPole()],
  typedSign: (_frameIndex, signText) => [createSign(signText)],
};
