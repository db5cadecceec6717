import { countDaysBetween, getMonth, addMonths } from '../dates';
import { getRemainingAmount, getUnallocatedAmount, listOpenSales } from '../ledger/balances';
import { getCustomer } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { BankLine, Sale } from '../ledger/records';
import { getLinePayer, listLineAliases } from './linePayer';
import type { MatchReason } from './reasons';

export interface PairRating {
  /** Integer from 0 to 100. */
  score: number;
  reasons: MatchReason[];
}

export interface RankedSale extends PairRating {
  sale: Sale;
}

export interface RankedLine extends PairRating {
  line: BankLine;
}

/** The score and reasons of one pair, for a manual link. */
export function ratePair(ledger: Ledger, line: BankLine, sale: Sale): PairRating {
  const customer = getCustomer(ledger, sale.customerId);
  const payerTokens = getLinePayer(ledger, line).key?.split(' ') ?? [];
  const customerTokens = customer?.normalizedName.split(' ') ?? [];
  const reasons: MatchReason[] = [];
  let similarity = 0;
  if (listLineAliases(ledger, line).some((alias) => alias.customerId === customer?.id)) {
    similarity = 1;
    reasons.push('known_payer');
  } else if (customerTokens.length > 1 && customerTokens.at(-1) === payerTokens.at(-1)) {
    const isSameName = customerTokens[0] === payerTokens[0];
    similarity = isSameName ? 1 : 0.5;
    reasons.push(isSameName ? 'same_name' : 'same_family');
  }
  const isSameAmount = getRemainingAmount(ledger, sale.id) === getUnallocatedAmount(ledger, line.id);
  if (isSameAmount) reasons.push('same_amount');
  const dayGap = Math.abs(countDaysBetween(sale.date, line.date));
  const dateShare = Math.max(0, 1 - dayGap / Math.max(1, getSettings(ledger).dateWindowDays));
  return { score: Math.round(60 * similarity + (isSameAmount ? 30 : 0) + 10 * dateShare), reasons };
}

/** Every Open sale, best candidate for `line` first. */
export function rankSalesForLine(ledger: Ledger, line: BankLine): RankedSale[] {
  return listOpenSales(ledger)
    .map((sale) => ({ sale, ...ratePair(ledger, line, sale) }))
    .sort((first, second) => second.score - first.score);
}

/** The lines that are not ignored and have an unallocated amount, best candidate for `sale` first. */
export function rankLinesForSale(ledger: Ledger, sale: Sale): RankedLine[] {
  return [-1, 0, 1, 2]
    .flatMap((offset) => ledger.bankLines.listBy('month', addMonths(getMonth(sale.date), offset)))
    .filter((line) => !line.ignored && getUnallocatedAmount(ledger, line.id) > 0)
    .map((line) => ({ line, ...ratePair(ledger, line, sale) }))
    .sort((first, second) => second.score - first.score);
}
