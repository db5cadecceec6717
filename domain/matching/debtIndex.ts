import { appendToGroup, findPartitionIndex, memoize } from '../collections';
import { toDayNumber } from '../dates';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, Sale } from '../ledger/records';
import type { Debt } from './allocation';

/** An Open sale during a run. `remainingAmount` falls as transfers are assigned to it. */
export interface OpenDebt extends Debt {
  /** After merges. */
  customerId: string;
  dayNumber: number;
}

export const getDayNumber = memoize(toDayNumber);

/** A Cash sale is linked to a transfer only by hand. */
export function isPayableByTransfer(sale: Sale): boolean {
  return sale.method !== 'Cash';
}

export function createOpenDebt(ledger: Ledger, sale: Sale, remainingAmount: Agorot): OpenDebt {
  const customerId = resolveCustomerId(ledger, sale.customerId);
  return { sale, remainingAmount, customerId, dayNumber: getDayNumber(sale.date) };
}

const NO_DEBTS: OpenDebt[] = [];

/** Groups of debts in date order. A lookup costs the same however large its group is. */
export class DebtIndex {
  private readonly groups = new Map<string | number, OpenDebt[]>();

  /** Add debts oldest first. */
  add(key: string | number, debt: OpenDebt): void {
    appendToGroup(this.groups, key, debt);
  }

  /**
   * Up to `count` unsettled debts dated `dayNumber` or earlier, newest first, and up to
   * `laterCount` dated after it. Settled debts that it passes are dropped, so none is passed twice.
   */
  listAround(key: string | number, dayNumber: number, count: number, laterCount = 1): OpenDebt[] {
    const debts = this.groups.get(key) ?? NO_DEBTS;
    const found: OpenDebt[] = [];
    let laterIndex = findPartitionIndex(debts, (debt) => debt.dayNumber <= dayNumber);
    for (let index = laterIndex - 1; index >= 0 && found.length < count; index -= 1) {
      const debt = debts[index];
      if (debt && debt.remainingAmount > 0) found.push(debt);
      else laterIndex -= debts.splice(index, 1).length;
    }
    const totalCount = found.length + laterCount;
    while (laterIndex < debts.length && found.length < totalCount) {
      const debt = debts[laterIndex];
      if (debt && debt.remainingAmount > 0) {
        found.push(debt);
        laterIndex += 1;
      } else {
        debts.splice(laterIndex, 1);
      }
    }
    return found;
  }
}

/** The lookups that both passes need. Amounts in keys are those at the time of `add`. */
export class CustomerDebts {
  /** Oldest first. */
  readonly bySaleId = new Map<string, OpenDebt>();
  private readonly byCustomer = new DebtIndex();
  private readonly byCustomerAndAmount = new DebtIndex();

  /** Add debts oldest first. */
  add(debt: OpenDebt): void {
    this.bySaleId.set(debt.sale.id, debt);
    this.byCustomer.add(debt.customerId, debt);
    this.byCustomerAndAmount.add(debt.customerId + debt.remainingAmount, debt);
  }

  listNearest(customerId: string, dayNumber: number, count: number, laterCount: number): OpenDebt[] {
    return this.byCustomer.listAround(customerId, dayNumber, count, laterCount);
  }

  listNearestWithAmount(customerId: string, amount: Agorot, dayNumber: number, count: number): OpenDebt[] {
    const key = customerId + amount;
    const debts = this.byCustomerAndAmount.listAround(key, dayNumber, count, count);
    const oldest = debts[count - 1];
    if (!oldest || oldest.dayNumber > dayNumber) return debts;
    // `count` may have cut off the first sales of a busy day, and those win ties.
    return [...debts, ...this.byCustomerAndAmount.listAround(key, oldest.dayNumber - 1, 0, count)];
  }
}
