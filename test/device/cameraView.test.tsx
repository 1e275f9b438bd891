import { createRecognition, nativeCamera, resetNativeMocks } from './nativeMocks';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { isWorkletFunction } from 'react-native-worklets';
import { cameraService } from '../../src/device/camera/cameraService';
import { createFrameScanner } from '../../src/device/camera/frameScanner';
import type { CameraViewProps, OcrResult } from '../../src/shared/services/camera';

type FrameOptions = Parameters<typeof nativeCamera.emitFrame>[0];

const SCAN_INTERVAL_MS = 333;
const FRAME_INTERVAL_MS = 33;
const SIGN = { recognition: createRecognition('61M') };
const STALLED = { isRecognizerStalled: true };
const EMPTY = {};

const onFrame = jest.fn();
const onOcrResult = jest.fn<void, [OcrResult]>();
const onError = jest.fn();

function createView(props: Partial<CameraViewProps> = {}) {
  return <cameraService.View isActive {...{ onFrame, onOcrResult, onError }} {...props} />;
}

async function emitFrames(frames: FrameOptions[], intervalMs = SCAN_INTERVAL_MS) {
  const emittedFrames = frames.map((options) => {
    jest.advanceTimersByTime(intervalMs);
    return nativeCamera.emitFrame(options);
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return emittedFrames;
}

function getReportedTexts(): string[][] {
  return onOcrResult.mock.calls.map(([result]) => result.lines.map((line) => line.text));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetNativeMocks();
  await renderAsync(createView());
});

describe('session', () => {
  it('runs while active', () => {
    expect(nativeCamera.isRunning).toBe(true);
  });

  it('stops when inactive', async () => {
    await screen.rerenderAsync(createView({ isActive: false }));

    expect(nativeCamera.isRunning).toBe(false);
  });

  it('requests 1080p frames', () => {
    expect(nativeCamera.frameOutputOptions?.targetResolution).toEqual({
      width: 1080,
      height: 1920,
    });
  });

  it('requests RGB frames only on Android', () => {
    const expectedFormat = Platform.select({ android: 'rgb', ios: 'yuv' });

    expect(nativeCamera.frameOutputOptions?.pixelFormat).toBe(expectedFormat);
  });

  it("disables the plugin's frame skipping", () => {
    expect(nativeCamera.recognizerConfigs[0]?.frameSkipThreshold).toBe(1);
  });

  it('keeps one native recogniser across renders', async () => {
    await screen.rerenderAsync(createView({ onFrame: () => {} }));

    expect(nativeCamera.recognizerConfigs).toHaveLength(1);
  });

  it('reports a session error', () => {
    const error = new Error('Camera in use');

    nativeCamera.errorListener?.(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('frames', () => {
  it('processes frames in a worklet', () => {
    expect(isWorkletFunction(createFrameScanner(jest.fn()).processFrame)).toBe(true);
  });

  it('scans 3 of 30 frames a second', async () => {
    await emitFrames(Array(90).fill(EMPTY), FRAME_INTERVAL_MS);

    expect(nativeCamera.scanCount).toBe(9);
  });

  it('keeps scanning after the system clock moves back', async () => {
    await emitFrames([EMPTY]);
    jest.setSystemTime(Date.now() - 3_600_000);

    await emitFrames([EMPTY]);

    expect(nativeCamera.scanCount).toBe(2);
  });

  it('calls onFrame for scans that yield no result', async () => {
    await emitFrames([SIGN, STALLED, STALLED, STALLED]);

    expect(onFrame).toHaveBeenCalledTimes(4);
  });

  it('disposes of scanned and skipped frames', async () => {
    const frames = await emitFrames([SIGN, SIGN], FRAME_INTERVAL_MS);

    expect(frames.map((frame) => frame.dispose.mock.calls.length)).toEqual([1, 1]);
  });

  it('disposes of a frame when scanText throws', async () => {
    const [frame] = await emitFrames([{ bufferError: new Error('No HardwareBuffer') }]);

    expect(frame?.dispose).toHaveBeenCalledTimes(1);
  });

  it('reports an error thrown by scanText', async () => {
    await emitFrames([{ bufferError: new Error('No HardwareBuffer') }]);

    expect(onError).toHaveBeenCalledWith(new Error('scanText failed: Error: No HardwareBuffer'));
  });

  it('logs no warning for a dropped frame', () => {
    const warnSpy = jest.spyOn(console, 'warn');

    nativeCamera.frameDroppedCallback?.('frame-was-late');

    expect(warnSpy).not.toHaveBeenCalled();
  });
});

describe('result filtering', () => {
  it('reports a recognition once however long the plugin repeats it', async () => {
    await emitFrames([SIGN, ...Array(60).fill(STALLED)]);

    expect(getReportedTexts()).toEqual([['61M']]);
  });

  it('drops a repeated recognition after a render with new callbacks', async () => {
    await emitFrames([SIGN, STALLED]);
    await screen.rerenderAsync(createView({ onOcrResult: (result) => onOcrResult(result) }));

    await emitFrames([STALLED, STALLED]);

    expect(getReportedTexts()).toEqual([['61M']]);
  });

  it('reports a stationary sign again when one corner point moves by a pixel', async () => {
    const recognition = createRecognition('61M');
    recognition.blocks[0].lines[0].elements[0].elementCornerPoints[0].x += 1;

    await emitFrames([SIGN, { recognition }, STALLED]);

    expect(getReportedTexts()).toEqual([['61M'], ['61M']]);
  });

  it('reports every empty recognition between two readings', async () => {
    await emitFrames([SIGN, EMPTY, EMPTY, SIGN, STALLED]);

    expect(getReportedTexts()).toEqual([['61M'], [], [], ['61M']]);
  });

  it('drops a recognition from before a pause, and its repeats', async () => {
    await emitFrames([SIGN]);
    await screen.rerenderAsync(createView({ isActive: false }));
    await screen.rerenderAsync(createView());

    await emitFrames([STALLED, { recognition: createRecognition('190') }, STALLED]);

    expect(getReportedTexts()).toEqual([['190']]);
  });

  it('drops a recognition from before a system interruption', async () => {
    await emitFrames([SIGN]);

    await emitFrames([EMPTY], 2_000);

    expect(onOcrResult).not.toHaveBeenCalled();
  });

  it('reports no result that arrives while inactive', async () => {
    await emitFrames([SIGN]);
    await screen.rerenderAsync(createView({ isActive: false }));

    await emitFrames([EMPTY]);

    expect(onOcrResult).not.toHaveBeenCalled();
  });

  it('calls the onOcrResult of the latest render', async () => {
    const latestCallback = jest.fn();
    await emitFrames([SIGN]);
    await screen.rerenderAsync(createView({ onOcrResult: latestCallback }));

    await emitFrames([EMPTY]);

    expect(latestCallback).toHaveBeenCalledTimes(1);
  });
});

describe('geometry', () => {
  it("derives a box from its centre, not from the plugin's x and y", async () => {
    const box = { x: 100, y: 400, width: 240, height: 90 };

    await emitFrames([{ recognition: createRecognition('147', box) }, EMPTY]);

    expect(onOcrResult.mock.lastCall?.[0].lines).toEqual([{ text: '147', box }]);
  });

  it.each([
    { orientation: 'left', width: 1080, height: 1920 },
    { orientation: 'right', width: 1080, height: 1920 },
    { orientation: 'up', width: 1920, height: 1080 },
    { orientation: 'down', width: 1920, height: 1080 },
  ] as const)(
    'reports $width × $height for orientation $orientation',
    async ({ orientation, width, height }) => {
      await emitFrames([{ orientation }, { orientation }]);

      expect(onOcrResult).toHaveBeenCalledWith({ width, height, lines: [] });
    },
  );
});
