import { typedCodeSchema } from './pairingCode';

it.each([
  'K7QM4XTD',
  'k7qm4xtd',
  ' K7QM 4XTD\n',
  'k7-qm-4x-td',
  'K7QM–4XTD',
  'K7QM\u00A04XTD.',
  'Ｋ７ＱＭ４ＸＴＤ',
])('reads %j as the same code', text => {
  expect(typedCodeSchema.parse(text)).toBe('K7QM4XTD');
});

it('reads the letters O, I and L as the digits that they resemble', () => {
  expect(typedCodeSchema.parse('oOiI lL23')).toBe('00111123');
});

it.each([
  ['', 'A code has 8 letters and numbers'],
  ['K7QM4XT', 'A code has 8 letters and numbers'],
  ['K7QM4XTDD', 'A code has 8 letters and numbers'],
  ['K7QM4XTU', 'A code has only numbers and the letters A to Z, never U'],
  ['K7QM/XTD', 'A code has only numbers and the letters A to Z, never U'],
])('names what is wrong with %j', (text, expectedMessage) => {
  expect(typedCodeSchema.safeParse(text).error?.issues.map(issue => issue.message)).toEqual([
    expectedMessage,
  ]);
});
