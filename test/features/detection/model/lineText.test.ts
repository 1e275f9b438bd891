import { parseLineText } from '../../../../src/features/detection/model/lineText';
import { createServiceList } from '../../../../src/features/detection/model/serviceList';

const NO_SERVICES = createServiceList([]);
const KNOWN_SERVICES = createServiceList(['10', '12', '12e', '51', '100', '190']);

describe('parseLineText', () => {
  it.each([
    ['61M', '61M'],
    ['61m', '61M'],
    ['61 M', '61M'],
    [' 7 ', '7'],
    ['Bus 12', '12'],
    ['190 KAMPONG BAHRU', '190'],
    ['61 M EUNOS INT', '61M'],
    ['179 NTU', '179'],
    ['14 > BEDOK', '14'],
    ['14 - BEDOK', '14'],
    ['SHENTON WAY 106', '106'],
    ['ANG MO KIO 166', '166'],
    ['166 ANG MO KI0', '166'],
    ['JURONG EAST 51', '51'],
    ['MARINA BAY 97', '97'],
    ['KENT RIDGE TERMINAL 95', '95'],
    ['74 HOUGANG AVE 8', '74'],
    ['HOUGANG AVE 8 74', '74'],
    ['14Bedok', '14'],
    ['12ePasir Ris', '12E'],
    ['154BOONLAY', '154'],
    ['CLEMENTI147', '147'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseLineText(text, NO_SERVICES)).toBe(expected);
  });

  describe.each([
    ['a plate', ['SBS 1234 M', 'SBS1234M', 'SMB 123 A', 'SMB123A', 'SG 12 T', '1234 M']],
    ['a price', ['$2', 'S$ 5', '2.50', 'Meals from $5', 'ONLY $ 5', '50% OFF', '90 cents']],
    ['a time', ['10:45', '7.30am', '7 AM', '9pm', '5 min', '24HOURS', '7 am to 9 am']],
    ['a date', ['8/9', '25 DEC', '1st Jan']],
    ['a phone number', ['6123 4567', '1800 123 456', 'Call 999', '+65']],
    ['an address', ['Blk 123', 'BLK123A', 'OppBlk123', 'AVE 8', 'HOUGANG AVE 8', '#01-23']],
    ['a numbered road', ['BISHAN ST 13', 'YISHUNST81', 'BEDOK NORTH AUE 10', 'YISHUNAE2']],
    ['a sign', ['EXIT 12', 'Berth 3', 'Terminal 2', '100m', '50 m', '60 km/h', '7 ELEVEN']],
    ['a station code', ['EW22', 'EW22 Dover', 'Dover EW22']],
    ['a row of services', ['14 74 74e', '2 12', '1012e33']],
    ['headlights', ['00', 'OO', '0 0']],
    ['a number with an unrecognized character', ['口34', '34?']],
  ])('with %s', (_, texts) => {
    it.each(texts)('rejects "%s"', (text) => {
      expect(parseLineText(text, KNOWN_SERVICES)).toBeNull();
    });
  });

  it('repairs a token beside a destination', () => {
    expect(parseLineText('I9O KAMPONG BAHRU', KNOWN_SERVICES)).toBe('190');
  });

  it('rejects a merged destination whose first letter may be a known suffix', () => {
    expect(parseLineText('12EASTCOAST', KNOWN_SERVICES)).toBeNull();
  });
});
