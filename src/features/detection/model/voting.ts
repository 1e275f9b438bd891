import type { FrameReadings } from './detection';

export const VOTE_WINDOW_SIZE = 3;
export const MIN_VOTE_COUNT = 2;
const MAX_FRAME_AGE_MS = 3_000;

export function dropExpiredFrames<Frame extends FrameReadings>(
  frames: readonly Frame[],
  nowMs: number,
): Frame[] {
  return frames.filter(({ timestampMs }) => nowMs - timestampMs <= MAX_FRAME_AGE_MS);
}

/** How many of the last `VOTE_WINDOW_SIZE` of `frames` contain `serviceNo`. */
export function countVotes(frames: readonly FrameReadings[], serviceNo: string): number {
  return frames
    .slice(-VOTE_WINDOW_SIZE)
    .filter(({ readings }) => readings.some((reading) => reading.serviceNo === serviceNo)).length;
}
