import * as fc from 'fast-check';

import { LIMITS } from '../ledger/limits';
import { foldText, normalizeName } from './normalizeName';

describe('normalizeName', () => {
  // Row hashes cover these outputs: a changed value makes imported rows look new.
  test.each([
    ['diacritics', 'مُحَمَّد', 'محمد'],
    ['tatweel', 'محـــمد', 'محمد'],
    ['alef variants', 'أحمد إياد آدم', 'احمد اياد ادم'],
    ['teh marbuta', 'هبة', 'هبه'],
    ['alef maksura', 'مصطفى', 'مصطفي'],
    ['Persian letters', 'کریم ھاني', 'كريم هاني'],
    ['presentation forms', '\ufee3\ufea4\ufee4\ufeaa', 'محمد'],
    ['whitespace', ' سامي \t\n\u00a0يوسف ', 'سامي يوسف'],
    ['Latin case', 'SAMI Yousef', 'sami yousef'],
    ['direction marks', '\u200fسامي\u202c', 'سامي'],
    ['Arabic-Indic digits', 'محل ٢٤', 'محل 24'],
    ['Arabic noise words', 'حوالة من احمد خليل', 'من احمد خليل'],
    ['Latin noise words', 'TRANSFER FROM SAMI', 'sami'],
    ['a spaced عبد', 'عبد الله', 'عبدالله'],
    ['a spaced أبو', 'أبو سالم', 'ابوسالم'],
  ])('folds %s', (_, name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });

  test('keeps a word that only contains a noise word', () => {
    expect(normalizeName('Fromm Transfers')).toBe('fromm transfers');
  });

  test('keeps عبد apart from a following family name', () => {
    expect(normalizeName('عبد خليل')).toBe('عبد خليل');
  });

  test('truncates text that NFKC expands beyond the stored limit', () => {
    expect(normalizeName('\ufdfa'.repeat(LIMITS.nameLength))).toHaveLength(LIMITS.normalizedTextLength);
  });

  test('ignores inserted diacritics, tatweel and direction marks', () => {
    const letters = fc.constantFrom(...'ابتجدرسعلمنهوية ');
    const marks = fc.constantFrom('', '\u064e', '\u0651', '\u0640', '\u200f');
    fc.assert(
      fc.property(fc.array(fc.tuple(letters, marks), { maxLength: 30 }), (pairs) => {
        const plainName = pairs.map(([letter]) => letter).join('');
        expect(normalizeName(pairs.flat().join(''))).toBe(normalizeName(plainName));
      }),
    );
  });

  test('returns trimmed, single-spaced text for any input', () => {
    const words = fc.array(fc.constantFrom('حوالة', 'from', 'أبو', 'عبد', 'الله', 'ـ', '', '\n'));
    const texts = fc.oneof(
      words.map((list) => list.join(' ')),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(texts, (text) => !/^ | $| {2}|[^\S ]/.test(normalizeName(text))),
      { numRuns: 2000 },
    );
  });
});

test('foldText keeps noise words and compound spacing', () => {
  expect(foldText('حوالة  أبو سالم')).toBe('حواله ابو سالم');
});

test('normalizeName does not cut an emoji in half at the length limit', () => {
  const name = 'م'.repeat(LIMITS.normalizedTextLength - 1);
  expect(normalizeName(`${name}🌹`)).toBe(name);
});
