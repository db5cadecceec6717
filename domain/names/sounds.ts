/** How each Arabic consonant is written in Latin letters, as regular expression alternatives. */
const CONSONANT_SPELLINGS: Record<string, string> = {
  ب: 'b|p',
  ت: 't',
  ث: 'th|t|s',
  ج: 'j|g|dj',
  ح: 'h',
  خ: 'kh|k',
  د: 'd',
  ذ: 'th|dh|z|d',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'sh|ch',
  ص: 's',
  ض: 'd|dh|z',
  ط: 't',
  ظ: 'z|dh|th|d',
  غ: 'gh|g',
  ف: 'f|v|ph',
  ق: 'q|k|g',
  ك: 'k',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
};

/** Long vowels must be written. That is what tells MAHMOUD from محمد and SAMIRA from سمير. */
const VOWEL_SPELLINGS: Record<string, string> = {
  ا: 'aa?|e',
  و: '[ou]{0,2}[wv]|[ou]{1,2}',
  ي: '[iy]{1,2}|ee',
  ع: '[aeiou]{0,2}',
  ء: '[aeiou]?',
};
const INITIAL_SPELLINGS: Record<string, string> = { ا: '[aeiou]{1,2}', ع: '[aeiou]{1,2}' };
/** Names are folded, so a final ه may stand for ة or ا, and a final ي for ى. */
const FINAL_SPELLINGS: Record<string, string> = {
  ه: '[ae]{1,2}h?|[ae]t|i?h',
  ي: '[aeou]?[iy]{1,2}|ee?|a',
  ع: '[aeiou]{0,3}h?',
  ن: 'ne?',
};

/** The و of «عمرو» is silent, and so may be the ل of «الدين». */
const IRREGULAR_ENDINGS = [
  ['عمرو', 'amr(?:ou?|u)?'],
  ['الدين', '[aeiu]?l?d(?:i|ee)ne?'],
] as const;

/** Arabic does not write short vowels. */
const SHORT_VOWEL = '(?:[aeiou]|ou)?';
/** Before the last consonant of a given name, `o` or `u` stands for a long vowel, as in MAHMUD. */
const LAST_SHORT_VOWEL = '[aei]?';

const LATIN_DIGRAPHS = /kh|gh|sh|ch|th|dh|dj|ph|[a-z]/g;
/** The Arabic letter that each Latin consonant most often stands for. */
const ARABIC_BY_LATIN = new Map(
  'khخ ghغ shش chش thث dhض djج phف bب pب tت jج gج hه dد rر zز sس fف vف qك kك lل mم nن'
    .split(' ')
    .map((pair) => [pair.slice(0, -1), pair.slice(-1)]),
);
/** Arabic letters that Latin spelling does not tell from another. */
const MERGED_CONSONANTS: Record<string, string> = { ح: 'ه', ط: 'ت', ص: 'س', ض: 'د', ق: 'ك', ظ: 'ز', ذ: 'ز' };

/** Consonants that some spelling confuses. ل and ه are left out: articles and digraphs add them. */
const SOUND_CLASSES = ['تثدزسش', 'جخغك', 'ب', 'ف', 'ر', 'م', 'ن'];

export function removeDoubledLetters(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}

/** The consonants of a folded word in either script, as Arabic letters. */
export function getConsonants(word: string, isArabic: boolean): string {
  const letters = isArabic
    ? word
    : (word.match(LATIN_DIGRAPHS) ?? []).map((part) => ARABIC_BY_LATIN.get(part) ?? '');
  let consonants = '';
  for (const letter of letters) {
    if (letter in CONSONANT_SPELLINGS) consonants += MERGED_CONSONANTS[letter] ?? letter;
  }
  return removeDoubledLetters(consonants).replace(/ه$/, '');
}

/** An index key that all spellings of one name share, in both scripts. Many other names share it too. */
export function getSoundKey(consonants: string): string {
  let key = '';
  for (const consonant of consonants) {
    const classIndex = SOUND_CLASSES.findIndex((soundClass) => soundClass.includes(consonant));
    if (classIndex >= 0 && !key.endsWith(String(classIndex))) key += classIndex;
  }
  return key;
}

function getSpellings(letters: string, index: number): string {
  const letter = letters.charAt(index);
  const isLast = index === letters.length - 1;
  const spellings =
    (index === 0 ? INITIAL_SPELLINGS[letter] : undefined) ??
    (isLast ? FINAL_SPELLINGS[letter] : undefined) ??
    CONSONANT_SPELLINGS[letter] ??
    VOWEL_SPELLINGS[letter] ??
    '';
  // LENA is لينا and RAED is رائد, but SAMER is not سمير.
  const isInLastSyllable = index === letters.length - 2 && !letters.endsWith('ه');
  const allowsE = !isInLastSyllable || letters[index - 1] === 'ا';
  return letter === 'ي' && index > 0 && allowsE ? `${spellings}|e` : spellings;
}

function getPrecedingVowel(letters: string, index: number, isFamilyName: boolean): string {
  const letter = letters.charAt(index);
  const isLast = index === letters.length - 1;
  if (index === 0 || letter === 'ا' || (isLast && 'هي'.includes(letter))) return '';
  const endsInTwoConsonants =
    isLast && letter in CONSONANT_SPELLINGS && letters.charAt(index - 1) in CONSONANT_SPELLINGS;
  // YUSUF has its `u` from the و before it.
  return endsInTwoConsonants && !isFamilyName && !letters.includes('و') ? LAST_SHORT_VOWEL : SHORT_VOWEL;
}

/** True for a letter that Latin spelling may leave out: the second of a pair, or the ي of EMAN. */
function isOptionalLetter(letters: string, index: number): boolean {
  return letters[index] === letters[index - 1] || (index === 1 && /^[اع][اوي]./.test(letters));
}

/** The source of a regular expression for the Latin spellings of `word`, without doubled consonants. */
export function buildSpellingPattern(word: string, isFamilyName: boolean): string {
  const [ending = '', endingPattern = ''] = IRREGULAR_ENDINGS.find(([text]) => word.endsWith(text)) ?? [];
  const letters = word.slice(0, word.length - ending.length);
  const patterns = [...letters].map((_, index) => {
    const quantifier = isOptionalLetter(letters, index) ? '?' : '';
    return `${getPrecedingVowel(letters, index, isFamilyName)}(?:${getSpellings(letters, index)})${quantifier}`;
  });
  return patterns.join('') + endingPattern;
}

/** Writes each `c` outside `ch` as the `s` or `k` that it sounds like. */
export function simplifyLatin(text: string): string {
  return text.includes('c') ? text.replace(/c(?=[eiy])/g, 's').replace(/c(?!h)/g, 'k') : text;
}
