import { ABBREVIATIONS } from '../../../../src/entities/stop/model/abbreviations';
import { buildNameIndex } from '../../../../src/entities/stop/model/nameIndex';

async function searchNames(names: string[], query: string, limit = 10): Promise<string[]> {
  const nameIndex = await buildNameIndex(names, (name) => ({ name, road: '' }));
  return nameIndex.search(query, limit);
}

describe('matching', () => {
  const contextFreeAbbreviations = ABBREVIATIONS.filter(
    ({ speechRule }) => typeof speechRule === 'boolean',
  );

  it.each(contextFreeAbbreviations)(
    'finds $shortForm by $fullForm',
    async ({ shortForm, fullForm }) => {
      const name = `Acacia ${shortForm}`;

      expect(await searchNames([name], `acacia ${fullForm}`)).toEqual([name]);
    },
  );

  it.each([
    ['amk hub', 'Ang Mo Kio Hub'],
    ['old pier rd', 'Old Pier Road'],
    ['thomson community center', 'Thomson CC'],
    ['senja hawker centre', 'Senja FC'],
    ['lip guan industries', 'Lip Guan Ind'],
    ['6th avenue', 'Sixth Ave'],
    ['suntec tower 2', 'Suntec Twr Two'],
    ['bedok bus interchange', 'Bedok Int'],
    ['changi airport t2', 'Changi Airport Ter 2'],
  ])('accepts the wording "%s" for %s', async (query, name) => {
    expect(await searchNames([name], query)).toEqual([name]);
  });

  it.each([
    ['toapayoh', 'Toa Payoh Int'],
    ['angmokio', 'Ang Mo Kio Int'],
    ['vivo city', 'VivoCity'],
    ['o c b c', 'OCBC Ctr'],
  ])('accepts the joined or split words "%s" for %s', async (query, name) => {
    expect(await searchNames([name], query)).toEqual([name]);
  });

  it.each(['t', 'ten', 'teng int', 'tengah i'])('accepts the prefixes in "%s"', async (query) => {
    expect(await searchNames(['Tengah Int', 'Bedok Int'], query)).toEqual(['Tengah Int']);
  });

  it.each([
    ['dropped', 'opp bgis stn'],
    ['doubled', 'opp buggis stn'],
    ['swapped', 'opp bugis snt'],
    ['wrong', 'ipp bugis stn'],
  ])('accepts a %s letter', async (_kind, query) => {
    expect(await searchNames(['Opp Bugis Stn Exit C'], query)).toEqual(['Opp Bugis Stn Exit C']);
  });

  it.each(['tampines mrt', 'tampines station', 'tampines mrt station'])(
    'finds a rail station by "%s"',
    async (query) => {
      expect(await searchNames(['Tampines MRT', 'Bedok MRT'], query)).toEqual(['Tampines MRT']);
    },
  );

  it('corrects a typo that is a prefix of the next word', async () => {
    expect(await searchNames(['Bras Basah Cplx'], 'bas basah')).toEqual(['Bras Basah Cplx']);
  });

  it('matches "saint" to St. but not to a street', async () => {
    expect(await searchNames(['John St', 'St. John HQ'], 'saint john')).toEqual(['St. John HQ']);
  });

  it('matches "mrt" to a rail station but not to a fire station', async () => {
    expect(await searchNames(['Bugis Fire Stn', 'Bugis Stn Exit A'], 'bugis mrt')).toEqual([
      'Bugis Stn Exit A',
    ]);
  });

  it.each(['blk 462', 'blk 46', 'blk 4611', 'blk 416'])(
    'does not match "%s" to Blk 461',
    async (query) => {
      expect(await searchNames(['Blk 461'], query)).toEqual([]);
    },
  );

  it('does not correct one exit letter to another', async () => {
    expect(await searchNames(['Bugis Stn Exit A'], 'bugis stn exit c')).toEqual([]);
  });

  it.each(['abc', 'qwerty', 'arc qwerty', 'arc arc', 'no such stop', '???', ''])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await searchNames(['Arc 380', 'Lighthouse Sch'], query)).toEqual([]);
    },
  );
});

describe('ranking', () => {
  it('puts an exact name before longer names', async () => {
    const [firstName] = await searchNames(['Opp Blk 10', 'Blk 10A', 'Blk 10'], 'blk 10');

    expect(firstName).toBe('Blk 10');
  });

  it('puts a whole word before a prefix', async () => {
    expect(await searchNames(['Simei Rd', 'Sim Rd'], 'sim')).toEqual(['Sim Rd', 'Simei Rd']);
  });

  it('puts a match without a typo before a corrected one', async () => {
    expect(await searchNames(['PIE', 'Marina Pier'], 'pier')).toEqual(['Marina Pier', 'PIE']);
  });

  it('prefers the word order of the query', async () => {
    const [firstName] = await searchNames(
      ['Opp Blk 5/Loyang Pt', 'Blk 5/Opp Loyang Pt'],
      'blk 5 opp loyang pt',
    );

    expect(firstName).toBe('Blk 5/Opp Loyang Pt');
  });

  it('omits corrections when a whole name matches as typed', async () => {
    expect(await searchNames(['Bef KPE', 'Bef TPE'], 'bef tpe')).toEqual(['Bef TPE']);
  });

  it('keeps the first items of a tie up to the limit', async () => {
    expect(await searchNames(['Blk 3', 'Blk 1', 'Blk 2'], 'blk', 2)).toEqual(['Blk 3', 'Blk 1']);
  });
});

describe('buildNameIndex', () => {
  const names = Array.from({ length: 1_000 }, (_value, index) => `Blk ${index}`);

  it('lets a timer run before it has read every item', async () => {
    const getFields = jest.fn((name: string) => ({ name, road: '' }));
    const readCountAtTimer = new Promise<number>((resolve) => {
      setTimeout(() => resolve(getFields.mock.calls.length), 0);
    });

    await buildNameIndex(names, getFields);

    expect(await readCountAtTimer).toBeLessThan(names.length);
  });

  it('indexes the items of the last chunk', async () => {
    expect(await searchNames(names, '999')).toEqual(['Blk 999']);
  });
});
