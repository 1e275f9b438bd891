import type { Reading } from '../../../../src/features/detection/model/detection';
import {
  findPoleZones,
  removePoleReadings,
} from '../../../../src/features/detection/model/stopPole';
import type { OcrLine } from '../../../../src/shared/services/camera';
import { createLine, createReading } from './builders';

const STOP_CODE = createLine('01012', { x: 900, y: 100, height: 20 });

function createCell(serviceNo: string, rowIndex: number, columnIndex = 0): Reading {
  return createReading(serviceNo, {
    x: 900 + columnIndex * 36,
    y: 160 + rowIndex * 30,
    height: 20,
  });
}

function filterReadings(lines: OcrLine[], readings: Reading[]): Reading[] {
  return removePoleReadings(readings, findPoleZones(lines, readings));
}

describe('stop pole', () => {
  it('rejects a number below a stop code', () => {
    expect(filterReadings([STOP_CODE], [createCell('12', 0)])).toEqual([]);
  });

  it.each(['14 74 74e', '1212e33'])('rejects a number next to the row "%s"', (text) => {
    const row = createLine(text, { x: 900, y: 160, height: 20 });

    expect(filterReadings([row], [createCell('147', 1)])).toEqual([]);
  });

  it('rejects a grid of separate cells without a stop code', () => {
    const cells = [createCell('12', 0, 0), createCell('33', 0, 1), createCell('147', 0, 2)];

    expect(filterReadings([], cells)).toEqual([]);
  });

  it("rejects a cell outside the stop code's zone that adjoins a cell inside it", () => {
    expect(filterReadings([STOP_CODE], [createCell('12', 2), createCell('33', 3)])).toEqual([]);
  });

  it('accepts a bus away from the pole', () => {
    const bus = createReading('12', { x: 600, y: 160, height: 20 });

    expect(filterReadings([STOP_CODE], [createCell('12', 0), bus])).toEqual([bus]);
  });

  it('accepts a much taller number that adjoins the pole', () => {
    const bus = createReading('33', { x: 840, y: 150, height: 50 });

    expect(filterReadings([STOP_CODE], [createCell('12', 0), bus])).toEqual([bus]);
  });

  it('accepts a number above a five-digit fleet number', () => {
    const bus = createReading('33', { x: 900, y: 60, height: 20 });

    expect(filterReadings([STOP_CODE], [bus])).toEqual([bus]);
  });

  it('accepts two adjacent numbers', () => {
    const buses = [createCell('12', 0, 0), createCell('33', 0, 1)];

    expect(filterReadings([], buses)).toEqual(buses);
  });
});
