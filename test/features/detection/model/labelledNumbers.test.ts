import {
  isLabel,
  removeLabelledNumbers,
  startsWithUnit,
} from '../../../../src/features/detection/model/labelledNumbers';

describe('removeLabelledNumbers', () => {
  it('removes every labelled number', () => {
    expect(removeLabelledNumbers('Blk 123A Bedok North Ave. 2')).toBe('Blk Bedok North Ave');
  });

  it('removes the number of an abbreviated airport terminal', () => {
    expect(removeLabelledNumbers('36 CHANGI AIRPORT TER 2')).toBe('36 CHANGI AIRPORT TER');
  });

  it.each(['JURONG EAST 51', 'JURONG WEST 99', 'WEST COAST 175'])(
    'does not treat the end of a word in "%s" as ST',
    (text) => {
      expect(removeLabelledNumbers(text)).toBe(text);
    },
  );
});

describe('isLabel', () => {
  it.each([
    ['Blk', true],
    ['EXIT', true],
    ['HOUGANG AVE', false],
  ])('for "%s" is %s', (text, expected) => {
    expect(isLabel(text)).toBe(expected);
  });
});

describe('startsWithUnit', () => {
  it.each([
    ['mins walk', true],
    ['MAR', true],
    ['MARINA CENTRE', false],
  ])('for "%s" is %s', (text, expected) => {
    expect(startsWithUnit(text)).toBe(expected);
  });
});
