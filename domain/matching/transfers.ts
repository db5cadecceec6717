import { compareStrings, memoize } from '../collections';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, BankLine } from '../ledger/records';
import { getDayNumber, type OpenDebt } from './debtIndex';
import { identifyPayer, markAmbiguous, removeCertainty, type Identification } from './identifyPayer';
import { getMatchCustomerId } from './matchCustomer';
import { createPayerReader, type Payer } from './payer/payerReader';
import { createRecordedPaymentTest } from './recordedPayments';

/** A bank line with what the matcher knows about it. */
export interface Transfer {
  line: BankLine;
  amount: Agorot;
  dayNumber: number;
  payer: Payer;
  identifications: readonly Identification[];
  /** True if the merchant may have recorded this transfer by hand, as a payment. */
  isRecorded: boolean;
  /** The sales that the merchant rejected for this line, and their customers. */
  rejectedSaleIds: readonly string[];
  rejectedCustomerIds: readonly string[];
}

/** A rejection may mean the wrong customer, so their other sales are only suggested for that line. */
function markRejectedCustomersAmbiguous(
  identifications: Identification[],
  customerIds: string[],
): Identification[] {
  if (customerIds.length === 0) return identifications;
  return identifications.map((identification) =>
    customerIds.includes(identification.customerId) ? markAmbiguous(identification) : identification,
  );
}

/** `learnedCustomerIds` are the customers for whom the payer's alias is about to be stored. */
type TransferReader = (line: BankLine, learnedCustomerIds?: readonly string[]) => Transfer;

/** Oldest first, in the same order on every phone. */
export function compareLinesByDate(first: BankLine, second: BankLine): number {
  return compareStrings(first.date, second.date) || compareStrings(first.id, second.id);
}

/** The result caches what it learns about each payer, so use it for one revision of `ledger` only. */
export function createTransferReader(ledger: Ledger): TransferReader {
  const readPayer = createPayerReader(ledger);
  const identifyCachedPayer = memoize((payer: Payer) => identifyPayer(ledger, payer));
  const isRecordedPayment = createRecordedPaymentTest(ledger);
  return (line, learnedCustomerIds) => {
    const payer = readPayer(line);
    const identifications = learnedCustomerIds
      ? identifyPayer(ledger, payer, learnedCustomerIds)
      : identifyCachedPayer(payer);
    const rejectedSaleIds: string[] = [];
    const rejectedCustomerIds: string[] = [];
    for (const match of ledger.matches.listBy('bankLineId', line.id)) {
      if (match.state !== 'Rejected') continue;
      rejectedSaleIds.push(match.saleId);
      const customerId = getMatchCustomerId(ledger, match);
      if (customerId) rejectedCustomerIds.push(customerId);
    }
    const isRecorded = identifications.some(({ customerId }) => isRecordedPayment(line, customerId));
    return {
      line,
      amount: line.amount,
      dayNumber: getDayNumber(line.date),
      payer,
      identifications: markRejectedCustomersAmbiguous(
        isRecorded ? identifications.map(removeCertainty) : identifications,
        rejectedCustomerIds,
      ),
      isRecorded,
      rejectedSaleIds,
      rejectedCustomerIds,
    };
  };
}

export function removeRejectedDebts(debts: OpenDebt[], { rejectedSaleIds }: Transfer): OpenDebt[] {
  return rejectedSaleIds.length === 0
    ? debts
    : debts.filter(({ sale }) => !rejectedSaleIds.includes(sale.id));
}
