import type { Match } from '../ledger/records';

/** Why the payer is taken to be the customer. A match has at most one of these, listed first. */
export type PayerReason =
  /** The given and family names agree, in the same script. */
  | 'same_name'
  /** The same, apart from a typo. */
  | 'similar_name'
  /** The given and family names sound the same in Arabic and Latin letters. */
  | 'latin_spelling'
  /** The merchant confirmed this payer for the customer before. */
  | 'known_payer'
  /** The description holds the customer's phone number. */
  | 'same_phone'
  /** Only the given name agrees, as when the customer was saved without a family name. */
  | 'same_given_name'
  /** Only the family name agrees: a relative, or a customer saved under a kunya. */
  | 'same_family'
  /** Nothing in the name agrees. The amount and the date are the only evidence. */
  | 'different_name';

/** How the transfer relates to the sales. The screens derive counts and differences from the records. */
export type PaymentReason =
  | 'same_amount'
  /** The amounts differ by no more than the tolerance. */
  | 'within_tolerance'
  | 'sum_of_sales'
  | 'part_payment'
  /** The transfer exceeds what the sales still owe. */
  | 'overpayment'
  | 'same_day'
  /** The transfer came after the date window. */
  | 'late_payment'
  | 'wallet_sale'
  /** The merchant recorded a Bank or Wallet payment of this amount for the customer around that day. */
  | 'recorded_payment';

/** The codes stored in `Match.reasons`. `ambiguous_payer` means that another customer fits as well. */
export type MatchReason = PayerReason | PaymentReason | 'ambiguous_payer';

const IDENTIFYING_REASONS: readonly string[] = [
  'same_name',
  'similar_name',
  'latin_spelling',
  'known_payer',
  'same_phone',
] satisfies PayerReason[];

/** True if the payer's full name, alias or phone number fits this customer only, and the sales cover the transfer. */
export function isStrongSuggestion({ state, reasons }: Pick<Match, 'state' | 'reasons'>): boolean {
  return (
    state === 'Suggested' &&
    reasons.some((reason) => IDENTIFYING_REASONS.includes(reason)) &&
    !reasons.includes('ambiguous_payer') &&
    !reasons.includes('overpayment') &&
    !reasons.includes('recorded_payment')
  );
}

/** The reasons of a match, in the order in which a card shows them. */
export function listReasons(
  payer: { reason: PayerReason; isAmbiguous: boolean },
  paymentReasons: readonly PaymentReason[],
): MatchReason[] {
  return payer.isAmbiguous
    ? [payer.reason, ...paymentReasons, 'ambiguous_payer']
    : [payer.reason, ...paymentReasons];
}
