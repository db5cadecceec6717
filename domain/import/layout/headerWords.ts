import { groupBy, memoize } from '../../collections';
import type { ImportKind } from '../../ledger/records';
import { containsPhrase, listPhrases, splitWords } from '../../words';
import { findCurrency } from '../cells/currency';
import type { ImportField } from './fields';

/** What a header cell can name: a field, or a column that must not be taken for one. */
export type HeaderRole = ImportField | 'quantity' | 'other';

export interface HeaderMatch {
  role: HeaderRole;
  /** Of two columns with one role, the lower rank is preferred. */
  rank: number;
  /** True if the header has further words that may change its meaning: «كود الزبون», "total cost". */
  hasUnknownWords: boolean;
}

/** Each role's vocabularies, the most preferred first. */
type Vocabulary = Partial<Record<HeaderRole, string[]>>;

const DATE = [
  'التاريخ الفعلي|تاريخ الحركة|تاريخ العملية|تاريخ المعاملة|تاريخ الحوالة|تاريخ التحويل|تاريخ البيع|' +
    'تاريخ الفاتورة|تاريخ الطلب|transaction date|trans date|txn date|trx date|actual date|sale date|' +
    'invoice date|order date|תאריך פעולה|תאריך עסקה',
  'التاريخ|date|datetime|timestamp|created at|תאריך',
  'التاريخ البنكي|تاريخ القيد|تاريخ الترحيل|posting date|post date|booking date|posted',
  'تاريخ الحق|تاريخ الاستحقاق|تاريخ القيمة|تاريخ التسليم|تاريخ الدفع|value date|due date|delivery date|' +
    'payment date|תאריך ערך|יום ערך',
  'اليوم|الوقت|day|time',
];
const CURRENCY = ['العملة|عملة الحساب|عملة الحركة|رمز العملة|currency|ccy|curr|cur|מטבע'];
const PHONE =
  'الجوال|الهاتف|الموبايل|تلفون|تليفون|المحمول|واتساب|واتس|رقم الزبون|رقم التواصل|phone|mobile|tel|' +
  'telephone|whatsapp|טלפון|נייד';
const BALANCE = 'الرصيد|الأرصدة|balance|bal|יתרה|היתרה';

/** Each of `heads` followed by each of `tails`. */
function combinePhrases(heads: string, tails: string): string {
  return heads
    .split('|')
    .flatMap((head) => tails.split('|').map((tail) => `${head} ${tail}`))
    .join('|');
}

const FINAL_AMOUNT = [
  combinePhrases(
    'المبلغ|الإجمالي|المجموع|القيمة',
    'بعد الخصم|بعد الضريبة|شامل الضريبة|مع الضريبة|شامل التوصيل|مع التوصيل',
  ),
  combinePhrases('amount|total', 'after discount|incl vat|including vat|with vat|incl tax|including tax'),
].join('|');
const STAFF_PHONE = [
  combinePhrases('جوال|هاتف|موبايل|تلفون', 'السائق|المندوب|البائع|الموظف|المتجر'),
  combinePhrases('driver|agent|seller|store', 'phone|mobile'),
].join('|');
const EARLIER_BALANCE = 'الرصيد قبل|الرصيد السابق|balance before|previous balance|opening balance';

const BANK_VOCABULARY: Vocabulary = {
  date: DATE,
  payerName: [
    'الدافع|المرسل|المحول|المودع|اسم المحول|payer|sender|remitter|counterparty|שם המעביר',
    'الاسم|اسم الزبون|اسم العميل|name|payee|from|من|שם',
  ],
  payerText: [
    'البيان|الإيضاحات|الإيضاح|الوصف|التفاصيل|الشرح|البيانات|description|details|narrative|narration|' +
      'particulars|desc|תיאור|תאור|פרטים',
    'ملاحظات|ملاحظة|memo|remarks|remark|notes|note|הפעולה|הערות',
  ],
  credit: [
    'دائن|دائنة|داين|مستلمة|المستلم|إيداع|إيداعات|الوارد|واردة|مقبوضات|المقبوض|قبض|له|credit|credits|cr|' +
      'deposit|deposits|paid in|money in|amount in|received|inflow|incoming|זכות|בזכות',
  ],
  debit: [
    'مدين|مدينة|مدفوعة|مدفوعات|سحب|سحوبات|مسحوبات|المسحوب|الصادر|صادرة|منه|عليه|debit|debits|dr|' +
      'withdrawal|withdrawals|paid out|money out|amount out|outflow|outgoing|חובה|בחובה',
  ],
  amount: ['المبلغ|المبالغ|amount|amt|סכום', 'القيمة|value|sum'],
  direction: [
    'نوع الحركة|نوع العملية|نوع القيد|النوع|الاتجاه|type|direction|د م|م د|d c|c d|dc|drcr|indicator|סוג',
  ],
  balance: [BALANCE],
  reference: [
    'المرجع|المرجعي|مرجعي|reference|ref|אסמכתא|אסמכתה',
    'رقم الحركة|رقم العملية|رقم الحوالة|رقم المعاملة|رقم القيد|رقم السند|رقم المستند|transaction id|' +
      'transaction no|transaction number|txn id|document no',
  ],
  bank: ['البنك|المصرف|اسم البنك|bank|bank name|בנק'],
  currency: CURRENCY,
  status: ['الحالة|حالة الحركة|حالة العملية|status|סטטוס'],
  other: [
    `${PHONE}|${EARLIER_BALANCE}|العمولة|الرسوم|الفرع|اسم الفرع|رقم الحساب|اسم الحساب|سعر الصرف|المستفيد|اسم المستفيد|` +
      'اسم المستلم|بنك المرسل|البنك المحول|البنك المراسل|المبلغ الأصلي|العملة الأصلية|fee|fees|commission|' +
      'branch|branch name|account|account name|iban|rate|beneficiary|beneficiary name|sender bank|' +
      'من تاريخ|إلى تاريخ|تاريخ الكشف|مجموع الدائن|from date|to date|statement date|total credit|total credits|' +
      'payer bank|original amount|original currency|foreign amount|credit card|debit card|עמלה',
  ],
};

const SALES_VOCABULARY: Vocabulary = {
  date: DATE,
  customerName: [
    'الزبون|الزبونة|الزبائن|العميل|المشتري|customer|client|buyer|billing name|לקוח|הלקוח',
    'الاسم|المستلم|name|recipient|שם',
  ],
  amount: [
    'الصافي|المبلغ الإجمالي|إجمالي المبلغ|المبلغ الكلي|السعر الإجمالي|المبلغ النهائي|grand total|' +
      `total amount|total price|net amount|${FINAL_AMOUNT}`,
    'الإجمالي|المجموع|المطلوب|total|סה כ',
    'المبلغ|القيمة|amount|amt|value|sum|סכום',
    'السعر|الثمن|الحساب|التحصيل|price|מחיר',
  ],
  familyName: ['العائلة|اسم العائلة|الاسم الأخير|last name|family name|surname|שם משפחה'],
  quantity: ['الكمية|العدد|quantity|qty|כמות'],
  phone: [PHONE],
  method: [
    'طريقة الدفع|وسيلة الدفع|نوع الدفع|طريقة السداد|الطريقة|payment method|payment type|method|אמצעי תשלום',
    'الدفع|payment|תשלום',
  ],
  reference: [
    'المرجع|المرجعي|رقم الفاتورة|رقم الطلب|رقم الطلبية|رقم الطرد|رقم الشحنة|رقم الوصل|رقم البوليصة|' +
      'reference|ref|invoice no|invoice number|invoice id|order no|order number|order id|tracking|' +
      'אסמכתא|מספר הזמנה|מספר חשבונית',
    'الفاتورة|invoice|order',
  ],
  note: [
    'ملاحظات|ملاحظة|note|notes|remarks|comment|comments|הערות',
    'البيان|الوصف|التفاصيل|description|details',
  ],
  currency: CURRENCY,
  status: ['الحالة|حالة الطلب|حالة الفاتورة|status|order status|סטטוס', 'حالة الدفع|payment status'],
  documentType: [
    'النوع|نوع الحركة|نوع العملية|نوع المستند|نوع السند|نوع القيد|نوع الفاتورة|type|transaction type|document type',
  ],
  other: [
    `${BALANCE}|الصنف|المنتج|اسم الصنف|اسم المنتج|اسم المندوب|اسم السائق|اسم البائع|سعر الوحدة|` +
      'سعر القطعة|الخصم|الضريبة|التوصيل|المدفوع|المتبقي|الباقي|العنوان|المدينة|رقم الحساب|item|' +
      'product|item name|product name|unit price|discount|tax|vat|shipping|paid|remaining|address|city|' +
      `email|customer id|subtotal|الربح|الوزن|التراكمي|items|profit|weight|cumulative|${STAFF_PHONE}`,
  ],
};

/** The rank of «السعر» and "price", which can be the price of one unit. */
export const PRICE_RANK = 3;

/** A word of these roles decides a header wherever it stands: "customer phone", «مبلغ الرصيد». */
const ROLE_PRECEDENCE: readonly HeaderRole[] = [
  'balance',
  'date',
  'phone',
  'other',
  'reference',
  'method',
  'status',
  'credit',
  'debit',
  'direction',
  'amount',
  'currency',
];
const MAXIMUM_HEADER_LENGTH = 60;
/** Words that leave a term's meaning as it is. */
const NEUTRAL_WORDS = new Set(
  listPhrases(
    'رقم|الكامل|الرباعي|الثلاثي|الأول|البيع|المبيعات|الطلب|الطلبية|no|number|full|first|sale|sales',
  ),
);
/** "Amount in ILS" names a currency, and "Amount in" a direction. */
const AMOUNT_IN_CURRENCY = /\bamount in (?=[a-z₪])/i;

interface Term extends Pick<HeaderMatch, 'role' | 'rank'> {
  phrase: string;
  precedence: number;
}

/** Terms by their first word. */
function indexTerms(vocabulary: Vocabulary): Map<string, Term[]> {
  const terms = Object.entries(vocabulary).flatMap(([roleName, ranks]) =>
    ranks.flatMap((words, rank) => {
      const role = roleName as HeaderRole;
      // Words as common as «اليوم», «الفاتورة» and "payment" decide nothing beside another term.
      const isCommonWord = ['date', 'reference', 'method'].includes(role) && rank === ranks.length - 1;
      const index = ROLE_PRECEDENCE.includes(role) ? ROLE_PRECEDENCE.indexOf(role) : ROLE_PRECEDENCE.length;
      const precedence = isCommonWord ? ROLE_PRECEDENCE.length + 1 : index;
      return listPhrases(words).map((phrase) => ({ role, rank, phrase, precedence }));
    }),
  );
  return groupBy(terms, ({ phrase }) => phrase.split(' ')[0] ?? '');
}

const getTermIndex = memoize((kind: ImportKind) =>
  indexTerms(kind === 'Bank' ? BANK_VOCABULARY : SALES_VOCABULARY),
);

/** The role that a header cell names. A term that is part of a longer matching term does not count. */
export function matchHeader(label: string, kind: ImportKind): HeaderMatch | null {
  if (label === '' || label.length > MAXIMUM_HEADER_LENGTH) return null;
  const words = splitWords(label.replace(/([a-z])([A-Z])/g, '$1 $2').replace(AMOUNT_IN_CURRENCY, 'amount '));
  const phrase = words.join(' ');
  const candidates = words
    .flatMap((word) => getTermIndex(kind).get(word) ?? [])
    .filter((term) => containsPhrase(phrase, term.phrase));
  const matches = candidates.filter(
    (term) =>
      !candidates.some((other) => other.phrase !== term.phrase && containsPhrase(other.phrase, term.phrase)),
  );
  const roles = matches.map(({ role }) => role);
  // «مدين/دائن» heads either signed amounts or direction marks. The cells tell which.
  if (roles.includes('credit') && roles.includes('debit'))
    return { role: 'amount', rank: 2, hasUnknownWords: false };
  const [best] = matches.sort(
    (first, second) => first.precedence - second.precedence || first.rank - second.rank,
  );
  if (!best) return null;
  const isKnown = (word: string): boolean =>
    /^(\d+|.)$/.test(word) ||
    NEUTRAL_WORDS.has(word) ||
    matches.some((term) => containsPhrase(term.phrase, word)) ||
    findCurrency(word) !== null;
  return { role: best.role, rank: best.rank, hasUnknownWords: !words.every(isKnown) };
}
