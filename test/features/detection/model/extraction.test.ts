import * as fc from 'fast-check';
import { extractServiceNumbers } from '../../../../src/features/detection/model/extraction';
import { createServiceList } from '../../../../src/features/detection/model/serviceList';
import { createFrame, createLine, getServiceNumbers } from './builders';

const NO_SERVICES = createServiceList([]);
const POLE_CELL = createLine('147', { x: 900, y: 185, height: 20 });
const POLE = [
  createLine('01012', { x: 900, y: 100, height: 20 }),
  createLine('14 74 74e', { x: 900, y: 160, height: 20 }),
  POLE_CELL,
];
const BUS = [
  createLine('HOUGANG AVE 8', { x: 300, y: 120, height: 30 }),
  createLine('74', { x: 550, y: 110, height: 60 }),
  createLine('SBS 1234 M', { x: 390, y: 610, height: 26 }),
];

describe('extractServiceNumbers', () => {
  it('accepts a lone sign of any size at any position', () => {
    const coordinate = fc.integer({ min: 0, max: 719 });
    const size = fc.integer({ min: 1, max: 720 });
    const sign = fc.record({
      text: fc.constantFrom('61M', '12', '7'),
      box: fc.record({ x: coordinate, y: coordinate, width: size, height: size }),
    });

    fc.assert(
      fc.property(sign, (line) => {
        const { readings } = extractServiceNumbers(createFrame([line]), NO_SERVICES, []);

        expect(getServiceNumbers(readings)).toEqual([line.text]);
      }),
      { seed: 1 },
    );
  });

  it('reads only the bus in a frame that also shows the pole', () => {
    const { readings } = extractServiceNumbers(createFrame([...POLE, ...BUS]), NO_SERVICES, []);

    expect(getServiceNumbers(readings)).toEqual(['74']);
  });

  it('rejects a single legible cell where an earlier frame showed the pole', () => {
    const { poleZones } = extractServiceNumbers(createFrame(POLE), NO_SERVICES, []);

    const { readings } = extractServiceNumbers(createFrame([POLE_CELL]), NO_SERVICES, poleZones);

    expect(readings).toEqual([]);
  });
});
