import { validateName } from '../../../src/shared/utils/recordName';

it.each([
  ['  Mum’s   place ', 'Mum’s place'],
  ['家', '家'],
  ['🚌'.repeat(40), '🚌'.repeat(40)],
])('accepts %j', (input, name) => {
  expect(validateName(input)).toEqual({ isValid: true, name });
});

it.each([
  [' \u00A0\n', 'Enter a name.'],
  ['x'.repeat(41), 'That is 41 characters. Use 40 or fewer.'],
])('rejects %j and names the cause', (input, message) => {
  expect(validateName(input)).toEqual({ isValid: false, message });
});
