import { parseQueryWords } from '../../../../src/entities/stop/model/queryWords';

function parseTexts(query: string): string[] {
  return parseQueryWords(query).map(({ text }) => text);
}

describe('parseQueryWords', () => {
  it.each([
    ['twenty-one', ['21']],
    ['four sixty one', ['4', '61']],
    ['four hundred and sixty one', ['461']],
    ['three thousand thirty two', ['3032']],
    ['thirteen fourteen', ['13', '14']],
    ['oh double one', ['0', '11']],
    ['one hundred and market', ['100', 'and', 'market']],
    ['double bay', ['double', 'bay']],
  ])('parses the numbers in "%s"', (query, expected) => {
    expect(parseTexts(query)).toEqual(expected);
  });

  it('separates a number from the letters around it', () => {
    expect(parseTexts('Blk119D')).toEqual(['blk', '119', 'd']);
  });

  it('keeps an ordinal as one word', () => {
    expect(parseTexts('6th Ave')).toEqual(['6th', 'ave']);
  });
});
