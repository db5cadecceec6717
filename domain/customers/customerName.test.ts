import { parseName } from './customerName';

test('collapses white space and removes invisible marks', () => {
  expect(parseName(' \u200fأحمد \n خليل ')).toEqual({ ok: true, value: 'أحمد خليل' });
});

test.each(['', '  ', '\u200f'])('%j is empty', (text) => {
  expect(parseName(text)).toEqual({ ok: false, error: 'empty' });
});

test('removes the characters that the server refuses, and keeps an emoji', () => {
  expect(parseName('أحمد\u0000 🌹\ud83c')).toEqual({ ok: true, value: 'أحمد 🌹' });
});

test.each([1, 80])('accepts %i characters', (length) => {
  expect(parseName('م'.repeat(length)).ok).toBe(true);
});

test('rejects 81 characters', () => {
  expect(parseName('م'.repeat(81))).toEqual({ ok: false, error: 'too_long' });
});
