import * as fc from 'fast-check';

import { compareWords } from './compareWords';
import { tokenize } from './tokenize';

function compare(first, second) {
  return compareWords(tokenize(first)[0].word, tokenize(second)[0].word);
}

describe('compareWords', () => {
  it.each([
    ['المصري', 'مصري'],
    ['عبد الله', 'عبدالله'],
    ['أبو العبد', 'ابوعبد'],
    ['داوود', 'داود'],
    ['رنا', 'رنة'],
    ['AL-MASRI', 'Elmasri'],
  ])('takes %s and %s for one spelling', (first, second) => {
    expect(compare(first, second)).toBe('same');
  });

  it.each([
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
  ])('hears %s as %s', (first, second) => {
    expect(compare(first, second)).toBe('sound');
  });

  it.each([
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
  ])('keeps %s only near %s', (first, second) => {
    expect(compare(first, second)).toBe('near');
  });

  it.each([
    ['خليل', 'منصور'],
    ['KHALIL', 'منصور'],
    ['ABU SALEM', 'سالم'],
    ['علي', 'علا'],
  ])('finds nothing between %s and %s', (first, second) => {
    expect(compare(first, second)).toBe('none');
  });

  it('gives the same answer in both directions', () => {
    const words = fc.oneof(
      fc.stringMatching(/^[abdehilmou]{1,24}$/),
      fc.stringMatching(/^[ابدعلمهوي]{1,24}$/),
    );
    fc.assert(
      fc.property(words, words, (first, second) => {
        expect(compare(first, second)).toBe(compare(second, first));
      }),
    );
  });
});
