import type { OcrResult } from '../../../shared/services/camera';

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
  /** In LTA's spelling (12e) if the service is listed, otherwise in upper case. */
  serviceNo: string;
  /** The share of the vote window that contains the number: 2/3 or 1. */
  confidence: number;
  /** The `timestampMs` of the frame that produced the detection. */
  seenAtMs: number;
  classification: ServiceClassification;
  /** The previously announced fragment (47) that this detection (147) corrects. */
  correctedServiceNo: string | null;
}
