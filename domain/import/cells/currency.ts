import { listPhrases, splitWords } from '../../words';

export type Currency = 'shekel' | 'foreign';

const SHEKEL_SIGNS = /₪|ש["״'׳]{0,2}ח|(?:^|[\s\d(#])ش(?:$|[.\s\d)#])/;
const FOREIGN_SIGNS = /[$€£¥₺﷼]|د\.[اأإك]|ج\.م|ر\.س/;
const SHEKEL_WORDS = new Set(
  listPhrases('ils|nis|shekel|shekels|sheqel|sheqels|shekl|شيكل|شيقل|شواكل|شواقل|شكل|שקל|שקלים'),
);
const FOREIGN_WORDS = new Set(
  listPhrases(
    'usd|jod|jd|eur|gbp|egp|sar|aed|qar|kwd|chf|cad|aud|jpy|cny|dollar|dollars|dinar|dinars|euro|euros|' +
      'دولار|دولارات|دينار|دنانير|يورو|جنيه|ريال|درهم|ليرة|דולר|דינר|יורו|אירו',
  ),
);
/** «بالشيكل», «بالدولار». */
const PREPOSITION = /^بال/;

/** The currency that `text` names anywhere. Text that names a foreign currency is foreign. */
export function findCurrency(text: string): Currency | null {
  const words = splitWords(text.replace(/\d+/g, ' ')).map((word) => word.replace(PREPOSITION, ''));
  if (FOREIGN_SIGNS.test(text) || words.some((word) => FOREIGN_WORDS.has(word))) return 'foreign';
  return SHEKEL_SIGNS.test(text) || words.some((word) => SHEKEL_WORDS.has(word)) ? 'shekel' : null;
}

/** ISO 4217's number for the shekel. */
const SHEKEL_NUMERIC_CODE = '376';

/** A currency column's cell: anything that it states, other than shekels, is foreign. */
export function readCurrencyCell(text: string): Currency | null {
  if (text === SHEKEL_NUMERIC_CODE) return 'shekel';
  return findCurrency(text) ?? (splitWords(text).length > 0 ? 'foreign' : null);
}
