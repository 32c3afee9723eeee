import { countCharacters } from '../nickname';

it.each([
  ['Work', 4],
  ['لمّة', 3],
  ['🇯🇴', 1],
  ['👨‍👩‍👧', 1],
])('counts %s as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
