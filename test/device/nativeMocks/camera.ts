/** Replaces the Nitro objects under VisionCamera and the OCR plugin, whose JavaScript still runs. */
import type {
  CameraOrientation,
  FrameOutputOptions,
  PermissionStatus,
} from 'react-native-vision-camera';
import type { Text, TextRecognitionConfig } from 'react-native-vision-camera-ocr-plus';

interface FrameOptions {
  /** What ML Kit finds in the frame. `scanText` returns it on its next call. */
  recognition?: Text;
  /** No recognition completes, as when the recogniser is busy or swallows an error. */
  isRecognizerStalled?: boolean;
  /** Thrown by `getNativeBuffer`. */
  bufferError?: Error;
  orientation?: CameraOrientation;
}

function createFrame(options: FrameOptions) {
  return {
    width: 1920,
    height: 1080,
    orientation: options.orientation ?? 'left',
    getNativeBuffer() {
      if (options.bufferError) throw options.bufferError;
      return { pointer: options, release: () => {} };
    },
    dispose: jest.fn(),
  };
}

type MockFrame = ReturnType<typeof createFrame>;

function createInitialState() {
  return {
    permissionStatus: 'authorized' as PermissionStatus,
    /** The status after `requestCameraPermission`. */
    permissionResponse: 'authorized' as PermissionStatus,
    hasBackCamera: true,
    isRunning: false,
    scanCount: 0,
    recognizerConfigs: [] as TextRecognitionConfig[],
    frameOutputOptions: undefined as FrameOutputOptions | undefined,
    frameCallback: undefined as ((frame: MockFrame) => void) | undefined,
    frameDroppedCallback: undefined as ((reason: string) => void) | undefined,
    errorListener: undefined as ((error: Error) => void) | undefined,
  };
}

export const nativeCamera = {
  ...createInitialState(),
  /** Delivers one frame. Callbacks follow in a microtask, so call this in an async `act`. */
  emitFrame(options: FrameOptions = {}): MockFrame {
    const frame = createFrame(options);
    nativeCamera.frameCallback?.(frame);
    return frame;
  },
  reset(): void {
    Object.assign(nativeCamera, createInitialState());
  },
};

const SUBSCRIPTION = { remove: () => {} };

function createTextRecognizer() {
  let lastResult: Text | undefined;
  return {
    configure: (config: TextRecognitionConfig) => nativeCamera.recognizerConfigs.push(config),
    scanFrame({ recognition = { resultText: '', blocks: [] }, isRecognizerStalled }: FrameOptions) {
      nativeCamera.scanCount += 1;
      // Nitro converts the native struct to a new JavaScript object on each call.
      const completedResult = structuredClone(lastResult);
      if (!isRecognizerStalled) lastResult = recognition;
      return completedResult;
    },
  };
}

function createCameraSession() {
  return {
    configure: async () => [{ dispose: () => {} }],
    async start() {
      nativeCamera.isRunning = true;
    },
    async stop() {
      nativeCamera.isRunning = false;
    },
    addOnErrorListener(listener: (error: Error) => void) {
      nativeCamera.errorListener = listener;
      return SUBSCRIPTION;
    },
    dispose: () => {},
  };
}

function createFrameOutput(options: FrameOutputOptions) {
  nativeCamera.frameOutputOptions = options;
  return {
    thread: { id: 'camera' },
    setOnFrameCallback(callback: (frame: MockFrame) => void) {
      nativeCamera.frameCallback = callback;
    },
    setOnFrameDroppedCallback(callback: (reason: string) => void) {
      nativeCamera.frameDroppedCallback = callback;
    },
  };
}

function createCameraFactory() {
  return {
    get cameraPermissionStatus() {
      return nativeCamera.permissionStatus;
    },
    async requestCameraPermission() {
      nativeCamera.permissionStatus = nativeCamera.permissionResponse;
      return nativeCamera.permissionStatus === 'authorized';
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => SUBSCRIPTION,
      getDefaultCamera: (position: string) =>
        position === 'back' && nativeCamera.hasBackCamera ? { id: 'back' } : undefined,
    }),
    createCameraSession: async () => createCameraSession(),
    createFrameOutput,
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      currentOrientation: 'up',
      startOrientationUpdates: () => {},
      stopOrientationUpdates: () => {},
    }),
  };
}

const mockHybridObjectFactories: Record<string, () => object> = {
  CameraFactory: createCameraFactory,
  FrameConverter: () => ({}),
  TextRecognizer: createTextRecognizer,
  WorkletQueueFactory: () => ({ wrapThreadInQueue: () => ({}) }),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name: string) => mockHybridObjectFactories[name]?.() },
  callback: (value: unknown) => value,
  getHostComponent: (name: string) => name,
}));

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  // The library's own mock has the wrong signature for each of these two functions.
  scheduleOnRuntime: (_runtime: unknown, worklet: () => void) => worklet(),
  createSynchronizable(initialValue: unknown) {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking(nextValue: unknown) {
        value = nextValue;
      },
    };
  },
}));

// Jest resolves the plugin's CommonJS build, which has a syntax error in 2.0.1. Metro bundles src/.
jest.mock('react-native-vision-camera-ocr-plus', () =>
  jest.requireActual('react-native-vision-camera-ocr-plus/src'),
);
