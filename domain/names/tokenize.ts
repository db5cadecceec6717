import { memoize } from '../collections';
import { removeInvisibleMarks } from '../text';
import { getNameWord, isFamilyShaped, type NameWord } from './nameWord';
import { foldText } from './normalizeName';

export interface Token {
  word: NameWord;
  /** The word as the text has it. */
  spelling: string;
  /** The text between the previous word and this one, including any code. */
  gap: string;
  /** True if punctuation, a number or a change of script separates it from the previous word. */
  startsSegment: boolean;
}

const ARABIC_LETTERS = '\\u0621-\\u065f\\u0670-\\u06d3\\ufb50-\\ufdfb\\ufe70-\\ufefc';
/** Latin and Hebrew letters, and the apostrophes that stand for ع or ء. */
const OTHER_LETTERS = "A-Za-z\\u00c0-\\u024f\\u05d0-\\u05ea'’`";
/** The gap before a word, then the word. Latin letters that touch a digit are part of a code. */
const GAP_AND_WORD = new RegExp(
  `([^${ARABIC_LETTERS}${OTHER_LETTERS}]*)([${ARABIC_LETTERS}]+|[${OTHER_LETTERS}]+(?:\\d[\\dA-Za-z]*)?)`,
  'g',
);
const DIGIT = /\d/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’`]/g;
/** Two spaces inside a name are a slip. More pad a field of the statement. */
const SPACE_GAP = /^[ \u00a0]{0,2}$/;
const COMPOUND_GAP = /^ ?[-.] ?$/;

/** Words that form one name with the next word. */
const LEADING_PARTICLE = /^(?:(?:ابو|عبد)?ال|ابو|(?:abou|ab[ou]|abe?d)?[aeu]l|(?:abou|ab[ou])l?|abd)$/;
/** «عبد» and ABED are also names by themselves, and join only a word that has the article. */
const SERVANT_PARTICLE = /^(?:عبد|abed)$/;
const WORD_WITH_ARTICLE = /^(?:ال|ربه$|[ae]l$|[ae]l.{4})/;
/** Words that form one name with the previous word, as in «نصر الله» and SALAH EDDIN. */
const TRAILING_PARTICLE =
  /^(?:الله|الدين|الهدي|الاسلام|[ae]lh[ou]da|[ae]l[ei]slam|allah|ullah|(?:[aeu][ld])?d(?:i|ee)ne?)$/;
/** Words that start a two-word family name, as in «الشيخ علي». Each is also a title or a whole family name. */
const FAMILY_PARTICLE = /^(?:(?:ال)?(?:شيخ|حا?ج)|بني|(?:[ae]l)?(?:sh[ae]i?kh|hajj?)|bani)$/;
/** «بن» and «بنت» stand between the parts of a name and add nothing to it. */
const LINEAGE_WORD = /^(?:بن|بنت|bin|bint)$/;

const foldWord = memoize((spelling: string): string => {
  const text = foldText(spelling);
  return /[\u00c0-\u024f'’`]/.test(text) ? text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '') : text;
});

const classifyWord = memoize((text: string) => ({
  isLeadingParticle: LEADING_PARTICLE.test(text),
  isServantParticle: SERVANT_PARTICLE.test(text),
  hasArticle: WORD_WITH_ARTICLE.test(text),
  isTrailingParticle: TRAILING_PARTICLE.test(text),
  isSkipped: text === '' || LINEAGE_WORD.test(text),
  isCode: DIGIT.test(text),
}));

function isCompound(firstText: string, secondText: string): boolean {
  const first = classifyWord(firstText);
  const second = classifyWord(secondText);
  return first.isLeadingParticle || (first.isServantParticle && second.hasArticle);
}

function joinTokens(first: Token, second: Token): Token {
  return {
    word: getNameWord(first.word.text + second.word.text),
    spelling: first.spelling + (second.gap.includes('-') ? '-' : ' ') + second.spelling,
    gap: first.gap,
    startsSegment: first.startsSegment,
  };
}

/** Appends `token`, or joins it to the last of `tokens` if the two form a compound name. */
function appendToken(tokens: Token[], token: Token, canJoin: boolean): void {
  const previous = tokens.at(-1);
  if (!previous || !canJoin) {
    tokens.push(token);
    return;
  }
  if (classifyWord(token.word.text).isTrailingParticle || isCompound(previous.word.text, token.word.text)) {
    tokens.pop();
    const joined = joinTokens(previous, token);
    // In HOSSAM-EL-DIN, the joined ELDIN is itself a trailing particle.
    appendToken(tokens, joined, classifyWord(joined.word.text).isTrailingParticle);
  } else {
    tokens.push(token);
  }
}

/** Joins the last two words of `name` if they are one family name. Only their position tells it from a title. */
export function joinFamilyName(name: Token[]): Token[] {
  const particle = name.at(-2);
  const last = name.at(-1);
  if (name.length < 3 || !particle || !last || last.startsSegment) return name;
  const isCompoundFamily = FAMILY_PARTICLE.test(particle.word.text) && !isFamilyShaped(last.word);
  return isCompoundFamily ? [...name.slice(0, -2), joinTokens(particle, last)] : name;
}

/** Splits a name or a bank description into words. Numbers and punctuation only end segments. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let skippedCode = '';
  for (const [, gap = '', spelling = ''] of removeInvisibleMarks(text).matchAll(GAP_AND_WORD)) {
    const foldedText = foldWord(spelling);
    const { isCode, isSkipped } = classifyWord(foldedText);
    if (isCode) skippedCode += gap + spelling;
    if (isCode || isSkipped) continue;

    const word = getNameWord(foldedText);
    const previousWord = tokens.at(-1)?.word;
    const isContinuous = skippedCode === '' && previousWord?.isArabic === word.isArabic;
    const isSpace = gap === ' ' || SPACE_GAP.test(gap);
    const canJoin = isContinuous && (isSpace || COMPOUND_GAP.test(gap));
    const followsInitial = canJoin && previousWord.text.length === 1 && gap.startsWith('.');
    const startsSegment = !(isContinuous && isSpace) && !followsInitial;
    appendToken(tokens, { word, spelling, gap: skippedCode + gap, startsSegment }, canJoin);
    skippedCode = '';
  }
  return tokens;
}
