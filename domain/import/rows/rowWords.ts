import type { PaymentMethod } from '../../ledger/records';
import { hasAnyPhrase, listPhrases, splitWords, toPhrase } from '../../words';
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
  /^((brought|carried) forward|(opening|closing) balance|صافي (حركات|حركه|مبيعات)|رصيد (افتتاحي|ختامي|مدور|منقول|مرحل|(اول|اخر) مده))( |$)/;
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

const CANCELLED_WORDS = listPhrases(
  'ملغي|ملغية|ملغاة|ملغى|ملغ|إلغاء|الإلغاء|لاغي|لاغية|مرتجع|مرتجعة|راجع|مرفوض|مرفوضة|فشل|فشلت|فاشلة|معكوسة|غير ناجحة|' +
    'غير ناجح|فاشل|معكوس|مرجع|إرجاع|مسترجع|مسترجعة|منتهية الصلاحية|unsuccessful|not successful|fail|failure|error|expired|' +
    'cancelled|canceled|void|voided|refunded|returned|rejected|declined|failed|reversed|בוטל|מבוטל',
);
const PENDING_WORDS = listPhrases(
  'معلق|معلقة|قيد الانتظار|قيد التنفيذ|قيد المعالجة|غير مكتملة|غير مكتمل|لم تتم|لم يتم|لم تكتمل|بانتظار|' +
    'pending|processing|in progress|on hold|not completed|incomplete',
);

export function isCancelledText(text: string): boolean {
  return hasAnyPhrase(text, CANCELLED_WORDS);
}

export function isPendingText(text: string): boolean {
  return hasAnyPhrase(text, PENDING_WORDS);
}

/** These are tested on every row of a long statement, so they read the text as the file has it. */
const REVERSAL_TEXT =
  /(?:^|[^\u0621-\u064a])(?:عكس|[اإ]لغاء|[اإ]رجاع|مرتجع[ةه]?|معكوس[ةه]?)(?![\u0621-\u064a])|\b(?:revers(?:al|ed)|returned)\b/i;
const OUTGOING_TEXT = /^(?:\S+ )?(?:صادر[ةه]?|سحب|عمول[ةه]|outgoing|outward|withdrawal|commission)(?: |$)/i;

export function isReversalText(description: string): boolean {
  return REVERSAL_TEXT.test(description);
}

/** True if one of the description's first two words says that money left the account. */
export function isOutgoingText(description: string): boolean {
  return OUTGOING_TEXT.test(description);
}

const CREDIT_DOCUMENT_WORDS = listPhrases(
  'دفعة|قبض|مقبوضات|تحصيل|تسديد|سداد|مرتجع|مردود|مردودات|إشعار دائن|payment|receipt voucher|credit note|return|refund',
);

/** True for the type of a row that lowers a customer's debt. */
export function isCreditDocumentText(text: string): boolean {
  return hasAnyPhrase(text, CREDIT_DOCUMENT_WORDS);
}

/** True for the header of an amount that belongs to a whole invoice, not to one of its items. */
export function isInvoiceTotalLabel(label: string): boolean {
  return hasAnyPhrase(label, listPhrases('الفاتورة|الطلب|الطلبية|invoice|order|grand total'));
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
