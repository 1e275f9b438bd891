import type { BoundingBox, OcrResult } from '../../../shared/services/camera';

export interface OcrFrame extends OcrResult {
  /** From a monotonic clock, so that a change of the system time affects no rule. */
  timestampMs: number;
}

export type ServiceClassification = 'target' | 'wrongBus' | 'other';

export interface StopServices {
  serviceNumbers: readonly string[];
  /** The services that the rider is waiting for. */
  targetServiceNumbers: readonly string[];
}

export interface Detection {
  /** In LTA's spelling: 12e, 61M. */
  serviceNo: string;
  /** The share of the vote window that contains the number: 2/3 or 1. */
  confidence: number;
  /** The `timestampMs` of the frame that produced the detection. */
  seenAtMs: number;
  classification: ServiceClassification;
  /** The previously announced fragment (47) that this detection (147) corrects. */
  correctedServiceNo: string | null;
}

/** One occurrence of a service number in one frame. */
export interface Reading {
  /** In the form of `normalizeServiceNumber`. */
  serviceNo: string;
  /** The box of the whole OCR line, including any destination text. */
  box: BoundingBox;
}

export interface FrameReadings {
  timestampMs: number;
  readings: readonly Reading[];
}
