import type { PaymentMethod } from '../../ledger/records';
import { containsPhrase, listPhrases, splitWords, toPhrase } from '../../words';
import { isMonthWord } from '../cells/dates';

const SUMMARY_WORDS = new Set(
  listPhrases(
    'المجموع|المجاميع|الإجمالي|الإجماليات|الرصيد|ملخص|summary|turnover|total|totals|subtotal|balance|bal|sum|יתרה|יתרת|סה|סהכ',
  ),
);
/** Words that can accompany a summary word. Any other word, such as a name, makes the row a transaction. */
const SUMMARY_QUALIFIERS = new Set(
  listPhrases(
    'الافتتاحي|الإفتتاحى|الختامي|السابق|الحالي|النهائي|الابتدائي|المدور|منقول|مرحل|المتاح|المتوفر|الفعلي|' +
      'الدفتري|الكلي|العام|الفرعي|الجزئي|الصافي|أول|آخر|بداية|نهاية|الحركة|الشيكات|الجاري|النقدي|movements|المدة|الفترة|الشهر|الشهري|اليوم|اليومي|' +
      'الأسبوع|السنة|الصفحة|الحركات|العمليات|المعاملات|الحوالات|المبالغ|المبلغ|المبيعات|الفواتير|الطلبات|' +
      'الإيداعات|السحوبات|الدائن|الدائنة|المدين|المدينة|المستلمة|المدفوعة|الواردة|الصادرة|الحساب|الكشف|' +
      'الإغلاق|الافتتاح|عدد|في|كما|حتى|ما|قبل|قبله|بعد|بعده|من|إلى|بتاريخ|لغاية|تاريخ|شيكل|بالشيكل|' +
      'opening|closing|previous|prior|current|available|beginning|starting|start|ending|end|final|ledger|' +
      'book|brought|carried|forward|forwarded|fwd|down|bf|cf|grand|sub|net|daily|monthly|day|month|period|' +
      'page|of|for|as|at|on|the|to|from|and|credit|credits|debit|debits|deposits|withdrawals|amount|sales|' +
      'transactions|account|statement|ils|nis|פתיחה|סגירה|קודמת|נוכחית',
  ),
);
/** A quick test on normalized text that most transactions fail. */
const SUMMARY_HINT = /مجموع|ملخص|صافي|turnover|مجاميع|جمالي|رصيد|total|bal|sum|forward|יתר|סה/;
/** These start only a summary, whatever follows them. */
const SUMMARY_START =
  /^((brought|carried) forward|(opening|closing) balance|صافي (حركات|حركه|مبيعات)|رصيد (افتتاحي|ختامي|مدور|منقول|مرحل))( |$)/;
/** «و», «لل» and «بال» are written as part of the next word. */
const ATTACHED_PARTICLE = /^(?:وال|لل|بال|و)/;
const FOOTER_TEXT =
  /^(صفحه|page|نهايه كشف|end of|انتهي|هذا كشف|this (is|statement)|تاريخ طباعه|printed|يتبع|continued|شكرا|thank you)( |$)/;

function isSummaryPart(word: string): boolean {
  const isKnown = [word, word.replace(ATTACHED_PARTICLE, '')].some(
    (form) => SUMMARY_WORDS.has(form) || SUMMARY_QUALIFIERS.has(form),
  );
  return isKnown || /^(\d+|.)$/.test(word) || isMonthWord(word);
}

/** True for «الرصيد الافتتاحي» and "Total credits", but not for «تحويل رصيد من أحمد». */
export function isSummaryText(normalizedText: string): boolean {
  if (!SUMMARY_HINT.test(normalizedText)) return false;
  const words = splitWords(normalizedText);
  if (SUMMARY_START.test(words.join(' '))) return true;
  return words.some((word) => SUMMARY_WORDS.has(word)) && words.every(isSummaryPart);
}

/** True for rules, page numbers and closing remarks, which do not continue the description above them. */
export function isFooterText(text: string): boolean {
  const phrase = toPhrase(text);
  return phrase === '' || FOOTER_TEXT.test(phrase);
}

function hasAnyPhrase(text: string, phrases: readonly string[]): boolean {
  const phrase = toPhrase(text);
  return phrases.some((part) => containsPhrase(phrase, part));
}

const CANCELLED_WORDS = listPhrases(
  'ملغي|ملغية|ملغاة|ملغى|ملغ|إلغاء|لاغي|لاغية|مرتجع|مرتجعة|راجع|مرفوض|مرفوضة|فشل|فشلت|فاشلة|معكوسة|غير ناجحة|' +
    'cancelled|canceled|void|voided|refunded|returned|rejected|declined|failed|reversed|בוטל|מבוטל',
);
const PENDING_WORDS = listPhrases(
  'معلق|معلقة|قيد الانتظار|قيد التنفيذ|قيد المعالجة|غير مكتملة|pending|processing',
);

export function isCancelledText(text: string): boolean {
  return hasAnyPhrase(text, CANCELLED_WORDS);
}

export function isPendingText(text: string): boolean {
  return hasAnyPhrase(text, PENDING_WORDS);
}

/** Wallets come first, since «تحويل جوال باي» also has a bank's word. */
const METHOD_WORDS: readonly [PaymentMethod, string[]][] = [
  [
    'Wallet',
    listPhrases(
      'محفظة|محفظتي|جوال باي|جوال بي|جوالباي|بال باي|بال بي|بالباي|ريفلكت|مالتشات|wallet|ewallet|jawwal|' +
        'jawwalpay|palpay|pal pay|reflect|malchat|ארנק',
    ),
  ],
  ['Cash', listPhrases('نقد|نقدي|نقدا|نقدية|كاش|عند الاستلام|cash|cod|מזומן')],
  ['Bank', listPhrases('بنك|بنكي|بنكية|مصرف|حوالة|تحويل|تطبيق|براق|bank|transfer|wire|iburaq|bop|בנק|העברה')],
];

export function findPaymentMethod(text: string): PaymentMethod | null {
  return METHOD_WORDS.find(([, phrases]) => hasAnyPhrase(text, phrases))?.[0] ?? null;
}
