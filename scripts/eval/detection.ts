import { z } from 'zod';
import { normalizeServiceNumber } from '../../src/entities/route/model/serviceNumber';
import { createBusDetector } from '../../src/features/detection/model/busDetector';
import type { Detection } from '../../src/features/detection/model/detection';
import { readCases } from './readCases';
import type { EvalSuite } from './suite';

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const frameSchema = z.object({
  timestampMs: z.number(),
  width: z.number(),
  height: z.number(),
  lines: z.array(z.object({ text: z.string(), box: boxSchema })),
});

const caseSchema = z.object({
  id: z.string(),
  expectedServices: z.array(z.string()),
  stopServices: z.array(z.string()).nullable(),
  frames: z.array(frameSchema),
});

type DetectionCase = z.infer<typeof caseSchema>;

/** Each list has distinct, normalized service numbers. */
interface CaseScore {
  correctServices: string[];
  falseServices: string[];
  missedServices: string[];
}

function detectBuses(
  { stopServices, frames }: DetectionCase,
  knownServiceNumbers: readonly string[],
): Detection[] {
  const detector = createBusDetector({
    knownServiceNumbers,
    stopServices: stopServices && { serviceNumbers: stopServices, targetServiceNumbers: [] },
  });
  return frames.flatMap((frame) => detector.processFrame(frame));
}

/** A fragment counts as false even if a correction follows, because the rider heard it. */
function scoreCase(
  expectedServices: readonly string[],
  detections: readonly Detection[],
): CaseScore {
  const expected = new Set(expectedServices.map(normalizeServiceNumber));
  const announced = new Set(detections.map(({ serviceNo }) => normalizeServiceNumber(serviceNo)));
  return {
    correctServices: [...announced].filter((serviceNo) => expected.has(serviceNo)),
    falseServices: [...announced].filter((serviceNo) => !expected.has(serviceNo)),
    missedServices: [...expected].filter((serviceNo) => !announced.has(serviceNo)),
  };
}

function formatFailure(id: string, { falseServices, missedServices }: CaseScore): string[] {
  const errors = [
    ...falseServices.map((serviceNo) => `false ${serviceNo}`),
    ...missedServices.map((serviceNo) => `missed ${serviceNo}`),
  ];
  return errors.length > 0 ? [`${id}: ${errors.join(', ')}`] : [];
}

export const evaluateDetection: EvalSuite = (casesPath, network) => {
  const outcomes = readCases(casesPath, caseSchema).map((detectionCase) => {
    const detections = detectBuses(detectionCase, network?.serviceNumbers ?? []);
    return {
      id: detectionCase.id,
      detections,
      score: scoreCase(detectionCase.expectedServices, detections),
    };
  });
  const countServices = (key: keyof CaseScore): number =>
    outcomes.reduce((total, { score }) => total + score[key].length, 0);

  return {
    results: outcomes.map(({ id, detections }) => ({
      id,
      detections: detections.map(({ serviceNo, seenAtMs }) => ({ serviceNo, seenAtMs })),
    })),
    summaryLines: [
      `Cases: ${outcomes.length}`,
      `Correct: ${countServices('correctServices')}`,
      `False: ${countServices('falseServices')}`,
      `Missed: ${countServices('missedServices')}`,
    ],
    failureLines: outcomes.flatMap(({ id, score }) => formatFailure(id, score)),
  };
};
