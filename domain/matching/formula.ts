import { compareSalesByAge } from '../ledger/balances';
import type { MerchantSettings } from '../ledger/merchant';
import type { Proposal } from './assignment';
import type { CustomerDebts, OpenDebt } from './debtIndex';
import type { Identification } from './identifyPayer';
import { listPaymentReasons } from './paymentOptions';
import { listReasons } from './reasons';
import { removeRejectedDebts, type Transfer } from './transfers';

export type MatchingSettings = Pick<MerchantSettings, 'amountTolerance' | 'dateWindowDays'>;

export const CONFIRMATION_SCORE = 85;
export const SUGGESTION_SCORE = 60;

const NAME_POINTS = 60;
const AMOUNT_POINTS = 30;
const DATE_POINTS = 10;
/** The nearest sales score highest, so only a customer with dozens a day has more that could win. */
const NEAREST_DEBT_COUNT = 8;
/** Scores are queued in tenths, which still tells days apart in the longest window. */
const PRIORITIES_PER_POINT = 10;

/** The spec's score. A gap outside the window earns no date points, and a window of 0 awards them all. */
export function computeScore(
  similarity: number,
  isSameAmount: boolean,
  dayGap: number,
  window: number,
): number {
  const dateShare = dayGap === 0 ? 1 : Math.max(0, 1 - Math.abs(dayGap) / window);
  return NAME_POINTS * similarity + (isSameAmount ? AMOUNT_POINTS : 0) + DATE_POINTS * dateShare;
}

function listCandidateDebts(
  transfer: Transfer,
  customerId: string,
  debts: CustomerDebts,
  { amountTolerance }: MatchingSettings,
): OpenDebt[] {
  const { amount, dayNumber, rejectedSaleIds } = transfer;
  const count = NEAREST_DEBT_COUNT + rejectedSaleIds.length;
  const candidates = debts.listNearestWithAmount(customerId, amount, dayNumber, count);
  if (amountTolerance > 0) candidates.push(...debts.listNearest(customerId, dayNumber, count, count));
  return removeRejectedDebts(candidates, transfer);
}

/** The transfer's best pair by the spec's formula, among Bank sales within the tolerance and the window. */
export function proposeByFormula(
  transfer: Transfer,
  debts: CustomerDebts,
  settings: MatchingSettings,
  minimumScore: number,
): Proposal | null {
  let best: { debt: OpenDebt; identification: Identification; score: number } | undefined;
  for (const identification of transfer.identifications) {
    for (const debt of listCandidateDebts(transfer, identification.customerId, debts, settings)) {
      const difference = Math.abs(debt.remainingAmount - transfer.amount);
      const dayGap = Math.abs(transfer.dayNumber - debt.dayNumber);
      if (debt.sale.method !== 'Bank' || difference > settings.amountTolerance) continue;
      if (dayGap > settings.dateWindowDays) continue;
      const score = computeScore(
        identification.similarity,
        difference === 0,
        dayGap,
        settings.dateWindowDays,
      );
      if (!best || (score - best.score || compareSalesByAge(best.debt.sale, debt.sale)) > 0) {
        best = { debt, identification, score };
      }
    }
  }
  if (!best || Math.round(best.score) < minimumScore) return null;
  return {
    debts: [best.debt],
    priority: Math.round(best.score * PRIORITIES_PER_POINT),
    score: Math.round(best.score),
    reasons: listReasons(best.identification, listPaymentReasons(transfer, [best.debt], settings)),
  };
}
