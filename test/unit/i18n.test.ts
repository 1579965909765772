import {nameInput} from 'data/schemas/inputs';
import {setLanguage, t} from 'i18n';

test('a name that looks like a placeholder stays as typed', () => {
  expect(t('common.versus', {team: '%{opponent} $&', opponent: '<b>'})).toBe(
    '%{opponent} $& v <b>',
  );
});

test('a language without a catalogue falls back to English', () => {
  setLanguage('ja-JP');
  expect([1, 2].map(count => t('home.playerCount', {count}))).toEqual([
    '1 player',
    '2 players',
  ]);
});

test.each([
  ['𠮷'.repeat(40), true],
  ['e\u0301'.repeat(40), true],
  ['x'.repeat(41), false],
  [' \n ', false],
])('a name is 1 to 40 characters in any script %#', (name, isValid) => {
  expect(nameInput.safeParse(name).success).toBe(isValid);
});
