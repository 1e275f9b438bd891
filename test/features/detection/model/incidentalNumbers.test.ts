import type { Reading } from '../../../../src/features/detection/model/detection';
import { removeIncidentalNumbers } from '../../../../src/features/detection/model/incidentalNumbers';
import type { OcrLine } from '../../../../src/shared/services/camera';
import { createFrame, createLine, createReading } from './builders';

const DISPLAY = createReading('147', { x: 500, y: 150, height: 50 });
const PLATE = createLine('SBS 1234 M', { x: 400, y: 580, height: 24 });

function filterReadings(readings: Reading[], otherLines: OcrLine[] = []): Reading[] {
  const numberLines = readings.map(({ serviceNo, box }) => ({ text: serviceNo, box }));
  return removeIncidentalNumbers(readings, createFrame([...numberLines, ...otherLines]));
}

describe('removeIncidentalNumbers', () => {
  it('keeps the display above a plate', () => {
    expect(filterReadings([DISPLAY], [PLATE])).toEqual([DISPLAY]);
  });

  it('removes a fleet number near a plate', () => {
    expect(filterReadings([createReading('58', { x: 350, y: 500, height: 18 })], [PLATE])).toEqual(
      [],
    );
  });

  it('removes a smaller number far below a display', () => {
    const sticker = createReading('60', { x: 350, y: 480, height: 24 });

    expect(filterReadings([DISPLAY, sticker])).toEqual([DISPLAY]);
  });

  it('keeps the smaller display of a more distant bus', () => {
    const displays = [DISPLAY, createReading('33', { x: 680, y: 290, height: 18 })];

    expect(filterReadings(displays, [PLATE])).toEqual(displays);
  });

  it('removes a number whose label is a separate line', () => {
    const label = createLine('Blk', { y: 120, height: 24 });

    expect(filterReadings([createReading('123')], [label])).toEqual([]);
  });

  it('removes small print in a frame with taller text', () => {
    expect(
      filterReadings([createReading('9', { height: 10 })], [createLine('SALE', { x: 900 })]),
    ).toEqual([]);
  });

  it('keeps small but legible text in a high-resolution frame', () => {
    const reading = createReading('9', { height: 20 });
    const lines = [createLine('9', { height: 20 }), createLine('SALE', { x: 900 })];

    expect(removeIncidentalNumbers([reading], { width: 2160, height: 3840, lines })).toEqual([
      reading,
    ]);
  });
});
