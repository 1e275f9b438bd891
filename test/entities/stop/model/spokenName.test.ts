import { getSpokenName } from '../../../../src/entities/stop/model/spokenName';

describe('getSpokenName', () => {
  it.each([
    ['Opp Blk 461', 'Opposite Block 461'],
    ["Aft Upp S'goon Rd", 'After Upper Serangoon Road'],
    ['Blk 306 CP', 'Block 306 Car Park'],
    ['Hse No. 45', 'House Number 45'],
    ['Kent Ridge Ter', 'Kent Ridge Terminal'],
    ['Mera Terr P/G', 'Mera Terrace Playground'],
  ])('expands the abbreviations in %s', (name, expected) => {
    expect(getSpokenName(name)).toBe(expected);
  });

  it.each([
    ["St. Joseph's Ch", "Saint Joseph's Church"],
    ["St.Gabriel's Sec Sch", "Saint Gabriel's Secondary School"],
    ["Opp St Andrew's Village", "Opposite Saint Andrew's Village"],
    ['Victoria St', 'Victoria Street'],
    ['Queen St Ter', 'Queen Street Terminal'],
    ['Yishun St. 21', 'Yishun Street 21'],
    ['Opp ST Engineering', 'Opposite ST Engineering'],
    ['AFT ST KINETICS', 'After ST Kinetics'],
  ])('distinguishes Saint, Street and ST in %s', (name, expected) => {
    expect(getSpokenName(name)).toBe(expected);
  });

  it.each([
    ['Min of Defence', 'Ministry of Defence'],
    ['Kwong Min Rd', 'Kwong Min Road'],
    ['British High Comm', 'British High Commission'],
    ['Yishun Comm Hosp', 'Yishun Community Hospital'],
    ['Yew Tee Ind Est', 'Yew Tee Industrial Estate'],
  ])('uses the neighbouring words in %s', (name, expected) => {
    expect(getSpokenName(name)).toBe(expected);
  });

  it.each([
    'Tampines MRT',
    'Thomson CC',
    'Apple SG',
    'CT Hub',
    'Lip Guan Ind',
    'Drop-Off',
    'NUH',
    '',
  ])('leaves "%s" unchanged', (name) => {
    expect(getSpokenName(name)).toBe(name);
  });

  it.each([
    ["OPP ST. THERESA'S HME", "Opposite Saint Theresa's Home"],
    ['YALE-NUS COLLEGE', 'Yale-NUS College'],
    ['BLK 92B HDB CP', 'Block 92B HDB Car Park'],
  ])('keeps capitals only for the initialisms in %s', (name, expected) => {
    expect(getSpokenName(name)).toBe(expected);
  });

  it.each([
    ['Punggol Stn/Waterway Pt', 'Punggol Station, Waterway Point'],
    ['Bet Blks 13/14', 'Between Blocks 13 and 14'],
    ['The Pinnacle@Duxton', 'The Pinnacle at Duxton'],
    ['Cycle & Carriage', 'Cycle and Carriage'],
  ])('replaces the symbol in %s', (name, expected) => {
    expect(getSpokenName(name)).toBe(expected);
  });
});
