import { memoize } from '../../collections';
import type { NameWord } from '../../names/nameWord';
import { foldText } from '../../names/normalizeName';

/**
 * - `origin`: the payer's name follows.
 * - `recipient`: the merchant or their branch follows.
 * - `memo`: free text follows, which names the payer only if nothing else does.
 * - `cash`: the line may be a deposit that names no payer.
 * - `reversal`: the line returns the merchant's own money, so whoever it names did not pay.
 * - `filler`: any other word of banking.
 */
export type WordRole = 'origin' | 'recipient' | 'memo' | 'cash' | 'reversal' | 'filler';

/**
 * Everyday words of banking, for statements too short to learn their wording from. None may be a
 * name: «على» is left out because it folds to «علي». Arabic words also match with a prefix.
 */
const WORDS_BY_ROLE: Record<WordRole, string> = {
  origin: `من بواسطة مرسل دافع آمر مودع
    from frm by sender payer remitter ordering originator depositor`,
  recipient: `إلى لصالح مستفيد مستلم فرع
    to beneficiary payee recipient favor favour branch`,
  memo: `ملاحظة ملاحظات سبب غرض البيان مقابل عن ثمن بدل
    for note notes memo purpose reason details remarks`,
  cash: `نقدي نقدا نقد كاش صراف شيك شيكات مقاصة فائدة فوائد أرباح
    cash atm cheque check chq clearing interest profit`,
  reversal: `عكس معكوس معكوسة مرتجع مرتجعة إرجاع ترجيع راجعة إعادة معادة استرداد استرجاع مسترد مستردة
    مردود مردودة مرفوض مرفوضة إلغاء ملغاة ملغية
    reversal reversed reverse rev rvsl return returned rtn refund refunded rejected cancelled canceled`,
  filler: `حوالة حوالات تحويل تحويلات محول وارد واردة صادر صادرة إيداع دفع دفعة دفعات استلام قبض قيد دائن سداد تسديد
    إلكتروني إلكترونية فوري فورية داخلي داخلية خارجي خارجية محلي محلية بنكي بنكية بنك مصرف مصرفي مصرفية
    موبايل جوال هاتف إنترنت تطبيق خدمة محفظة حساب حسابك حسابكم حسابات رقم مرجع مبلغ أموال مالية قيمة
    شيكل شيقل تاريخ عملية حركة عميل زبون تاجر اسم طرف طريق قبل عبر في تم عمولة رسوم رصيد
    فاتورة طلبية بضاعة مشتريات لصديق للآخرين
    transfer transfers trf trsf tfr xfer ft remittance payment payments pay pmt paid deposit dep credit cr
    credited incoming inward received receive instant internal external local domestic wire swift
    electronic online internet mobile app bank banking wallet account acct acc iban ref reference no number
    amount ils nis funds fund money transaction txn trx customer merchant friend name via of the your
    fee fees commission salary balance invoice order purchase pos qr ussd sms iburaq buraq`,
};

const ROLES_BY_WORD = new Map(
  Object.entries(WORDS_BY_ROLE).flatMap(([role, words]) =>
    words.split(/\s+/).map((word) => [foldText(word), role as WordRole] as const),
  ),
);
/** With the article, these banking words are family names. */
const FAMILY_NAMES = new Set(['الصراف', 'التاجر', 'الزبون']);

/** The article and the prepositions that Arabic attaches to a word. */
const ARABIC_PREFIX = /^(?:بال|وال|ال|لل|ب|ل|و)(?=.{3})/;

export const getWordRole = memoize(({ text }: NameWord): WordRole | null => {
  if (FAMILY_NAMES.has(text)) return null;
  return ROLES_BY_WORD.get(text) ?? ROLES_BY_WORD.get(text.replace(ARABIC_PREFIX, '')) ?? null;
});
