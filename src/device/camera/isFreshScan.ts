import type { Scan } from './scan';

/** A longer interval between two scans means that the system interrupted the camera. */
const MAX_SCAN_INTERVAL_MS = 1_500;

/**
 * Whether `scan` may count as a frame in the vote. `previousScan` is null for the first scan after
 * the camera starts or resumes.
 *
 * The plugin returns its last completed recognition with no frame id, and returns it again while
 * it is busy or after an error that it swallows. Counted twice, one misreading would win the vote.
 */
export function isFreshScan(scan: Scan, previousScan: Scan | null): boolean {
  // The recognition predates the pause or interruption.
  if (previousScan === null) return false;
  if (scan.timestampMs - previousScan.timestampMs > MAX_SCAN_INTERVAL_MS) return false;

  // Empty recognitions are all equal, and each must count to push old votes out of the window.
  if (scan.recognition.blocks.length === 0) return true;

  // Every word's box and corner points are compared, so one pixel of jitter lets a stationary sign
  // through. An exact repeat never expires: a failing recogniser returns it indefinitely.
  return JSON.stringify(scan.recognition) !== JSON.stringify(previousScan.recognition);
}
