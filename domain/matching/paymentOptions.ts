import type { Agorot } from '../ledger/records';
import { sumDebts } from './allocation';
import type { CustomerDebts, OpenDebt } from './debtIndex';
import type { MatchingSettings } from './formula';
import type { PaymentReason } from './reasons';
import { removeRejectedDebts, type Transfer } from './transfers';

/** A way in which a transfer could pay one customer's sales. */
export interface PaymentOption {
  debts: OpenDebt[];
  /** The chance that these sales are paid with this amount on this day. */
  likelihood: number;
}

/** Rough shares of the ways in which a sale gets paid. Only their orders of magnitude matter. */
const PAYMENT_SHARES = { whole: 0.75, twoSales: 0.06, moreSales: 0.015, part: 0.06, unexplained: 0.0002 };
/** A Wallet sale is usually paid to the wallet, not to the bank. */
const WALLET_FACTOR = 0.2;
/** An equal amount is likelier than any one amount within the tolerance. */
const TOLERANCE_FACTOR = 0.1;
/** People pay a part in tens of shekels. */
const PART_STEP: Agorot = 1000;
/** The chance of any one part that is no multiple of `PART_STEP`. */
const UNROUND_PART_SHARE = 0.003;

/** About a third pay on the day, and each further day has about half as many. */
const SAME_DAY_SHARE = 0.35;
const DAILY_DECAY = 0.55;
/** Late payers spread evenly over about five weeks, and thin out after that. */
const LATE_DAILY_SHARE = 0.004;
const LATE_DAY_COUNT = 35;
/** A transfer precedes its sale only when the merchant records the sale late. */
const EARLY_SHARE = 0.005;

/** Sums of up to three are tried among this many newest sales. More would match any amount by chance. */
const RECENT_DEBT_COUNT = 8;
/** A customer who clears their account pays consecutive sales. This bounds how many. */
const MAXIMUM_SALE_COUNT = 40;

function getDelayShare(dayGap: number): number {
  if (dayGap < 0) return EARLY_SHARE * DAILY_DECAY ** -dayGap;
  return (
    SAME_DAY_SHARE * DAILY_DECAY ** dayGap + LATE_DAILY_SHARE * Math.min(1, (LATE_DAY_COUNT / dayGap) ** 3)
  );
}

function getNewestDayNumber(debts: readonly OpenDebt[]): number {
  return debts.reduce((newest, debt) => Math.max(newest, debt.dayNumber), -Infinity);
}

export function listPaymentReasons(
  { amount, dayNumber, isRecorded }: Pick<Transfer, 'amount' | 'dayNumber' | 'isRecorded'>,
  debts: readonly OpenDebt[],
  { amountTolerance, dateWindowDays }: MatchingSettings,
): PaymentReason[] {
  const reasons: PaymentReason[] = debts.length > 1 ? ['sum_of_sales'] : [];
  const excess = amount - sumDebts(debts);
  if (Math.abs(excess) > amountTolerance) reasons.push(excess > 0 ? 'overpayment' : 'part_payment');
  else if (excess !== 0) reasons.push('within_tolerance');
  else if (debts.length === 1) reasons.push('same_amount');

  const dayGap = dayNumber - getNewestDayNumber(debts);
  if (dayGap === 0) reasons.push('same_day');
  if (dayGap > dateWindowDays) reasons.push('late_payment');
  if (debts.some(({ sale }) => sale.method === 'Wallet')) reasons.push('wallet_sale');
  if (isRecorded) reasons.push('recorded_payment');
  return reasons;
}

/** Collects the likeliest way in which one transfer pays one customer. */
class OptionSearch {
  best: PaymentOption | null = null;

  constructor(
    private readonly transfer: Transfer,
    private readonly tolerance: Agorot,
  ) {}

  considerOption(debts: OpenDebt[], share: number): void {
    const methodFactor = debts.some(({ sale }) => sale.method === 'Wallet') ? WALLET_FACTOR : 1;
    const delayShare = getDelayShare(this.transfer.dayNumber - getNewestDayNumber(debts));
    const likelihood = share * methodFactor * delayShare;
    // Debts arrive newest first, so the older sale wins a tie.
    if (!this.best || likelihood >= this.best.likelihood) this.best = { debts, likelihood };
  }

  /** 1 if the transfer equals `total`, less if it is within the tolerance, otherwise 0. */
  rateTotal(total: Agorot): number {
    const difference = Math.abs(total - this.transfer.amount);
    if (difference === 0) return 1;
    return difference <= this.tolerance ? TOLERANCE_FACTOR : 0;
  }

  considerSingleSales(debts: OpenDebt[], hasOtherTransfer: (amount: Agorot) => boolean): void {
    const { amount } = this.transfer;
    for (const debt of debts) {
      const excessDebt = debt.remainingAmount - amount;
      const totalRating = this.rateTotal(debt.remainingAmount);
      if (totalRating > 0) this.considerOption([debt], PAYMENT_SHARES.whole * totalRating);
      else if (excessDebt > 0 && hasOtherTransfer(excessDebt))
        this.considerOption([debt], PAYMENT_SHARES.part);
      else if (excessDebt > 0)
        this.considerOption([debt], PAYMENT_SHARES.part * getPartShare(amount, debt.remainingAmount));
    }
  }

  /** Adds to `chosen`, which owe `total`, one or two of the debts from `startIndex`. */
  considerCombinations(debts: OpenDebt[], chosen: OpenDebt[], total: Agorot, startIndex: number): void {
    for (let index = startIndex; index < Math.min(debts.length, RECENT_DEBT_COUNT); index += 1) {
      const debt = debts[index];
      const newTotal = total + (debt?.remainingAmount ?? 0);
      if (!debt || newTotal > this.transfer.amount + this.tolerance) continue;
      const totalRating = chosen.length > 0 ? this.rateTotal(newTotal) : 0;
      if (totalRating > 0) {
        const share = chosen.length === 1 ? PAYMENT_SHARES.twoSales : PAYMENT_SHARES.moreSales;
        // The more sales there are to choose from, the likelier it is that some add up by chance.
        this.considerOption([...chosen, debt], (share * totalRating) / (debts.length - 1) ** chosen.length);
      } else if (chosen.length < 2) {
        this.considerCombinations(debts, [...chosen, debt], newTotal, index + 1);
      }
    }
  }

  /** Takes `debts` in order until they cover the transfer, and returns those. */
  considerConsecutiveSales(debts: OpenDebt[]): OpenDebt[] {
    const chosen: OpenDebt[] = [];
    let total = 0;
    for (const debt of debts) {
      if (total >= this.transfer.amount) break;
      chosen.push(debt);
      total += debt.remainingAmount;
      const totalRating = chosen.length > 1 ? this.rateTotal(total) : 0;
      if (totalRating > 0) this.considerOption([...chosen], PAYMENT_SHARES.moreSales * totalRating);
    }
    return chosen;
  }
}

function getPartShare(amount: Agorot, owedAmount: Agorot): number {
  return amount % PART_STEP === 0 ? Math.min(0.5, PART_STEP / owedAmount) : UNROUND_PART_SHARE;
}

/**
 * The likeliest way in which `transfer` pays the customer: one sale, several, a part of one, or
 * failing those a payment on account. `hasOtherTransfer` says whether the payer also sent an amount.
 */
export function findPaymentOption(
  transfer: Transfer,
  customerId: string,
  customerDebts: CustomerDebts,
  { amountTolerance, dateWindowDays }: MatchingSettings,
  hasOtherTransfer: (amount: Agorot) => boolean,
): PaymentOption | null {
  const { amount, dayNumber } = transfer;
  const selectPayable = (debts: OpenDebt[]): OpenDebt[] =>
    removeRejectedDebts(debts, transfer).filter((debt) => debt.dayNumber - dayNumber <= dateWindowDays);
  const debts = selectPayable(customerDebts.listNearest(customerId, dayNumber, MAXIMUM_SALE_COUNT, 2));
  if (debts.length === 0) return null;

  const search = new OptionSearch(transfer, amountTolerance);
  search.considerSingleSales(debts, hasOtherTransfer);
  if (debts.length >= MAXIMUM_SALE_COUNT) {
    const equalDebts = customerDebts.listNearestWithAmount(customerId, amount, dayNumber, 1);
    search.considerSingleSales(selectPayable(equalDebts), hasOtherTransfer);
  }
  const dueDebts = debts.filter((debt) => debt.dayNumber <= dayNumber);
  if (dueDebts.length > 1) {
    search.considerCombinations(dueDebts, [], 0, 0);
    search.considerConsecutiveSales(dueDebts);
  }
  const oldestDebts = search.considerConsecutiveSales(dueDebts.reverse());
  if (!search.best && oldestDebts.length > 0) search.considerOption(oldestDebts, PAYMENT_SHARES.unexplained);
  return search.best;
}
