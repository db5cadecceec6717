import { addToTotal, sumBy } from '../collections';
import type { Agorot, BankLine } from '../ledger/records';
import type { CustomerName, NameComparison, NameRelation } from '../names/compareNames';
import type { NameIndex } from '../names/nameIndex';

/*
 * Evidence is in bits: log2 of how much likelier the transfer is if it pays the customer than if
 * it comes from a stranger. Independent evidence adds up, and 0 means even odds.
 */

/** A full name, alias or phone number singles out one person among many thousands. */
export const IDENTIFIED_PAYER_BITS = 14;

/** Rough shares of a customer's payments whose payer has each relation to the customer's name. */
const RELATION_SHARES: Record<NameRelation, number> = {
  same: 0.8,
  sound: 0.8,
  similar: 0.1,
  given: 0.6,
  kunya: 0.6,
  closeRelative: 0.02,
  family: 0.12,
  similarFamily: 0.005,
  namesake: 0.01,
  none: 0.04,
};
/** A customer saved without a family name has relatives whose names show no relation. */
const UNKNOWN_FAMILY_SHARE = 0.16;

/** About one credit in sixteen pays no sale. */
const UNRELATED_CREDIT_SHARE = 0.06;
/** Only about one sale in four is left for this pass, so its chance of fitting counts four times. */
const UNASSIGNED_SALE_BITS = 2;
/** A short statement says little about the account, so it is blended with three days of a busy shop. */
const PRIOR_DAY_COUNT = 3;
const PRIOR_LINE_COUNT = 75;
/** How common one amount is, by the largest step that divides it. */
const AMOUNT_SHARES: readonly (readonly [step: Agorot, share: number])[] = [
  [5000, 0.05],
  [1000, 0.02],
  [500, 0.005],
  [1, 0.0005],
];

export function measureNameEvidence(
  { relation, sharedWords }: NameComparison,
  customerName: CustomerName,
  nameIndex: NameIndex,
): number {
  const share =
    relation === 'none' && customerName.rest.length === 0 ? UNKNOWN_FAMILY_SHARE : RELATION_SHARES[relation];
  const rarityBits = sumBy(sharedWords, (word) => -Math.log2(nameIndex.getShare(word)));
  return Math.min(IDENTIFIED_PAYER_BITS, Math.log2(share) + rarityBits);
}

/** Converts the likelihood of a payment into evidence, given how often strangers send its amount. */
export type PaymentRater = (amount: Agorot, likelihood: number) => number;

/** `lines` are all of the period's, matched or not, so that confirming some does not move the scores. */
export function createPaymentRater(lines: readonly BankLine[]): PaymentRater {
  const countsByAmount = new Map<Agorot, number>();
  const dates = new Set<string>();
  for (const { amount, date } of lines) {
    addToTotal(countsByAmount, amount, 1);
    dates.add(date);
  }
  const totalCount = lines.length + PRIOR_LINE_COUNT;
  const unrelatedCreditsPerDay = (UNRELATED_CREDIT_SHARE * totalCount) / (dates.size + PRIOR_DAY_COUNT);

  return (amount, likelihood) => {
    const priorShare = AMOUNT_SHARES.find(([step]) => amount % step === 0)?.[1] ?? 0;
    const otherCount = Math.max(0, (countsByAmount.get(amount) ?? 0) - 1);
    const amountShare = Math.max(priorShare / 2, (otherCount + priorShare * PRIOR_LINE_COUNT) / totalCount);
    return UNASSIGNED_SALE_BITS + Math.log2(likelihood / (unrelatedCreditsPerDay * amountShare));
  };
}
