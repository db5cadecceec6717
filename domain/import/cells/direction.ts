import { listPhrases, splitWords } from '../../words';

export type Direction = 'credit' | 'debit';

const CREDIT_WORDS = new Set(
  listPhrases(
    'cr|crdt|credit|credited|deposit|incoming|inward|received|receive|' +
      'دائن|دائنة|داين|إيداع|وارد|واردة|مستلم|مستلمة|استلام|قبض|مقبوض|إضافة|זכות|זיכוי|הפקדה',
  ),
);
const DEBIT_WORDS = new Set(
  listPhrases(
    'dr|db|dbit|debit|debited|withdrawal|withdraw|outgoing|outward|sent|send|fee|fees|purchase|' +
      'مدين|مدينة|سحب|صادر|صادرة|مرسل|مرسلة|إرسال|صرف|خصم|عمولة|رسوم|شراء|חובה|חיוב|משיכה',
  ),
);
/** These state a direction only when they are the whole text. */
const DIRECTION_BY_SYMBOL = new Map<string, Direction>([
  ...['+', 'c', 'in', 'له', 'money in', 'cash in', 'transfer in'].map((text) => [text, 'credit'] as const),
  ...['-', 'd', 'out', 'منه', 'عليه', 'money out', 'cash out', 'transfer out'].map(
    (text) => [text, 'debit'] as const,
  ),
]);

/** The direction that `text` states. Null if it states none, or both. */
export function findDirection(text: string): Direction | null {
  const words = splitWords(text);
  const symbolDirection = DIRECTION_BY_SYMBOL.get(words.join(' ') || text.trim());
  if (symbolDirection) return symbolDirection;
  const isCredit = words.some((word) => CREDIT_WORDS.has(word));
  const isDebit = words.some((word) => DEBIT_WORDS.has(word));
  if (isCredit === isDebit) return null;
  return isCredit ? 'credit' : 'debit';
}

/** Initials of «دائن» and «مدين». Beside an amount, «د» may instead mean dinars. */
const DIRECTION_BY_INITIAL = new Map<string, Direction>([
  ['د', 'credit'],
  ['م', 'debit'],
]);

/** The direction that a cell of a direction column states. */
export function findDirectionMark(text: string): Direction | null {
  return DIRECTION_BY_INITIAL.get(text.trim()) ?? findDirection(text);
}
