import {
  formatList,
  getSpokenServiceNumber,
  joinSentences,
} from '../../../src/shared/i18n/phrases';

it.each([
  ['190', '190'],
  ['61M', '61 M'],
  ['12e', '12 E'],
  ['NR1', 'N R 1'],
])('speaks service %s as "%s"', (serviceNo, expected) => {
  expect(getSpokenServiceNumber(serviceNo)).toBe(expected);
});

it.each([
  [[], ''],
  [['2'], '2'],
  [['2', '7', '12'], '2, 7 or 12'],
])('formats the list %j', (items, expected) => {
  expect(formatList(items, 'or')).toBe(expected);
});

it('joins sentences without doubling their punctuation', () => {
  expect(joinSentences(['One.', null, 'Two?', '', 'Three'])).toBe('One. Two? Three.');
});

it('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  jest.resetModules();
  const { getSpokenMinutes } = jest.requireActual('../../../src/shared/i18n/phrases');

  expect([1, 2].map(getSpokenMinutes)).toEqual(['1 minute', '2 minutes']);
  pluralRules.mockRestore();
});
