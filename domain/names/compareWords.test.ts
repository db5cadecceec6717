import * as fc from 'fast-check';

import { compareWords } from './compareWords';
import { tokenize } from './tokenize';

function compareFirstWords(first, second) {
  return compareWords(tokenize(first)[0].word, tokenize(second)[0].word);
}

describe('compareWords', () => {
  test.each([
    ['المصري', 'مصري'],
    ['عبد الله', 'عبدالله'],
    ['أبو العبد', 'ابوعبد'],
    ['داوود', 'داود'],
    ['رنا', 'رنة'],
    ['AL-MASRI', 'Elmasri'],
  ])('rates %s and %s as same', (first, second) => {
    expect(compareFirstWords(first, second)).toBe('same');
  });

  test.each([
    ['SAMI', 'سامي'],
    ['YOUSEF', 'يوسف'],
    ['Yusuf', 'يوسف'],
    ['ELMASRI', 'المصري'],
    ['MASRI', 'المصري'],
    ['MUHAMMAD', 'محمد'],
    ['Mahmud', 'محمود'],
    ['ABDUL RAHMAN', 'عبد الرحمن'],
    ['Abdurrahman', 'عبد الرحمن'],
    ['ABDULLAH', 'عبد الله'],
    ['ABED AL KAREEM', 'عبد الكريم'],
    ['Abou Zeid', 'أبو زيد'],
    ['SALAH EDDIN', 'صلاح الدين'],
    ['Nour-El-Din', 'نور الدين'],
    ['NASRALLAH', 'نصر الله'],
    ["Ra'ed", 'رائد'],
    ['EMAN', 'إيمان'],
    ['FATHI', 'فتحي'],
    ['MUSTAFA', 'مصطفى'],
    ['HEBA', 'هبة'],
    ['Amr', 'عمرو'],
    ['Yacine', 'ياسين'],
    ['MOHAMMED', 'Muhammad'],
  ])('rates %s and %s as sound', (first, second) => {
    expect(compareFirstWords(first, second)).toBe('sound');
  });

  test.each([
    ['محمود', 'محمد'],
    ['MAHMOUD', 'محمد'],
    ['MAHMUD', 'محمد'],
    ['MOHAMMED', 'محمود'],
    ['MAHMOUD', 'MOHAMMED'],
    ['HUSSEIN', 'حسن'],
    ['HASAN', 'حسين'],
    ['SAMIRA', 'سمير'],
    ['SAMER', 'سمير'],
    ['AHMAD', 'حمد'],
    ['النابلسي', 'النابلي'],
  ])('rates %s and %s as near', (first, second) => {
    expect(compareFirstWords(first, second)).toBe('near');
  });

  test.each([
    ['خليل', 'منصور'],
    ['KHALIL', 'منصور'],
    ['ABU SALEM', 'سالم'],
    ['علي', 'علا'],
  ])('rates %s and %s as none', (first, second) => {
    expect(compareFirstWords(first, second)).toBe('none');
  });

  test('gives the same answer in both directions', () => {
    const words = fc.oneof(
      fc.stringMatching(/^[abdehilmou]{1,24}$/),
      fc.stringMatching(/^[ابدعلمهوي]{1,24}$/),
    );
    fc.assert(
      fc.property(words, words, (first, second) => {
        expect(compareFirstWords(first, second)).toBe(compareFirstWords(second, first));
      }),
    );
  });
});
