import { assert, property, string } from 'fast-check';
import type { BusStop } from '../../../../src/entities/stop/model/busStop';
import { loadStopSearch, type StopSearch } from '../../../../src/entities/stop/model/stopSearch';

function createStop(code: string, description: string, roadName: string): BusStop {
  return { code, description, roadName, lat: 1.3, lng: 103.85 };
}

const HOTEL_STOP = createStop('01012', 'Hotel Grand Pacific', 'Victoria St');
const STOPS = [
  HOTEL_STOP,
  createStop('01013', "St. Joseph's Ch", 'Victoria St'),
  createStop('10001', 'Opp Blk 461', 'Ang Mo Kio Ave 3'),
  createStop('10002', 'Blk 461', 'Tampines St 44'),
  createStop('10003', 'Blk 119A', 'Rivervale Dr'),
  createStop('10004', 'Blk 119D', 'Rivervale Dr'),
  createStop('10005', 'Aft Jurong Port Rd', 'Jln Buroh'),
  createStop('10006', 'Aft Jln Buroh', 'Jurong Port Rd'),
];

let stopSearch: StopSearch;

beforeAll(async () => {
  stopSearch = await loadStopSearch(STOPS);
});

function getMatchingCodes(query: string): string[] {
  const result = stopSearch.searchStops(query);
  return result.status === 'matches' ? result.stops.map((stop) => stop.code) : [];
}

describe('search by code', () => {
  it.each([
    '01012',
    ' 01012. ',
    '0 1 0 1 2',
    '01-012',
    '０１０１２',
    'zero one zero one two',
    'oh one oh twelve',
    'bus stop 01012',
    'stop number 0 1 0 1 2',
    'B01012',
  ])('reads "%s" as the code 01012', (query) => {
    expect(stopSearch.searchStops(query)).toEqual({ status: 'exactCode', stop: HOTEL_STOP });
  });

  it.each([
    ['01014', 'unknownCode'],
    ['0101', 'shortCode'],
    ['010123', 'longCode'],
  ])('reports %s as %s', (digits, status) => {
    expect(stopSearch.searchStops(digits)).toEqual({ status, digits });
  });
});

describe('search by name', () => {
  it.each([
    "St. Joseph's Ch",
    'SAINT JOSEPH’S CHURCH.',
    '  st\u00a0josephs   church ',
    'st joseph church',
  ])('finds the church by "%s"', (query) => {
    expect(getMatchingCodes(query)).toEqual(['01013']);
  });

  it.each(['461', 'block 4 6 1', 'block four sixty one'])(
    'finds a block number by "%s"',
    (query) => {
      expect(getMatchingCodes(query)).toEqual(['10002', '10001']);
    },
  );

  it.each(['blk 119d', 'block 119 d'])(
    'reads the letter in "%s" as part of the number',
    (query) => {
      expect(getMatchingCodes(query)).toEqual(['10004']);
    },
  );

  it('finds every stop on a road', () => {
    expect(getMatchingCodes('victoria street')).toEqual(['01012', '01013']);
  });

  it.each(['blk 461 amk ave 3', 'block 461 on ang mo kio avenue three', 'avenue thre block 461'])(
    'narrows a name by the road in "%s"',
    (query) => {
      expect(getMatchingCodes(query)).toEqual(['10001']);
    },
  );

  it('reads the first words as the name and the last as the road', () => {
    expect(getMatchingCodes('after jalan buroh jurong port road')).toEqual(['10006', '10005']);
  });

  it.each([
    [30, false],
    [31, true],
  ])('returns 30 of %i matches with hasMore %s', async (stopCount, hasMore) => {
    const stops = Array.from({ length: stopCount }, (_value, index) =>
      createStop(String(20_000 + index), `Blk ${index}`, 'Bedok Rd'),
    );
    const { searchStops } = await loadStopSearch(stops);

    expect(searchStops('bedok')).toEqual({ status: 'matches', stops: stops.slice(0, 30), hasMore });
  });
});

describe('other input', () => {
  it.each(['', ' \u00a0\n'])('reports %j as blank', (query) => {
    expect(stopSearch.searchStops(query)).toEqual({ status: 'blank' });
  });

  it.each(['hello world', '(*', '巴士站', 'constructor'])('reports no match for "%s"', (query) => {
    expect(stopSearch.searchStops(query)).toEqual({ status: 'noMatch' });
  });

  it('reports no match for a query of more than 200 characters', () => {
    expect(stopSearch.searchStops(`${'the '.repeat(50)}hotel`)).toEqual({ status: 'noMatch' });
  });

  it('gives the same result for any text with or without surrounding spaces', () => {
    assert(
      property(string({ unit: 'grapheme' }), (query) => {
        expect(stopSearch.searchStops(` ${query} `)).toEqual(stopSearch.searchStops(query));
      }),
    );
  });
});

describe('loadStopSearch', () => {
  it('reuses the search of the same array', async () => {
    expect(await loadStopSearch(STOPS)).toBe(stopSearch);
  });

  it('builds a new search for another array', async () => {
    const { searchStops } = await loadStopSearch([]);

    expect(searchStops('hotel')).toEqual({ status: 'noMatch' });
  });
});
