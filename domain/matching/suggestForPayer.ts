import { addToTotal, appendToGroup, sumBy } from '../collections';
import { addMonths, getMonth } from '../dates';
import { forEachYielding, sortYielding } from '../iteration';
import { compareSalesByAge, getAllocation, getBankLineStatus, getRemainingAmount } from '../ledger/balances';
import type { ActionContext } from '../ledger/changes';
import { sumAllocation } from '../ledger/conflicts';
import { listCustomerIds } from '../ledger/customerIdentity';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Agorot, BankLine, Match } from '../ledger/records';
import { Assigner } from './assignment';
import { createOpenDebt, CustomerDebts, isPayableByTransfer } from './debtIndex';
import { createPaymentRater } from './evidence';
import { proposeByFormula, SUGGESTION_SCORE } from './formula';
import { removeCertainty } from './identifyPayer';
import { listAssignedMatches, listStoredSuggestions } from './matchChanges';
import { getMatchCustomerId } from './matchCustomer';
import { listPayerLines, readPayer } from './payer/payerReader';
import { isStrongSuggestion } from './reasons';
import { runSuggestionPass } from './suggestionPass';
import { compareLinesByDate, createTransferReader, type Transfer } from './transfers';

/** A statement that is under review rarely reaches further from the confirmed line. A run covers the rest. */
const MONTH_OFFSETS = [-1, 0, 1];

/** The confirmed payers' other lines that still need the merchant's attention, with the payers' customers. */
async function findOtherLines(
  ledger: Ledger,
  confirmedMatches: readonly Match[],
  context: ActionContext,
): Promise<Map<BankLine, string[]>> {
  const confirmedLineIds = new Set(confirmedMatches.map((match) => match.bankLineId));
  const searchKeys = new Set<string>();
  const customerIdsByLine = new Map<BankLine, string[]>();
  for (const match of confirmedMatches) {
    const confirmedLine = ledger.bankLines.get(match.bankLineId);
    const customerId = getMatchCustomerId(ledger, match);
    const payerKey = confirmedLine && readPayer(ledger, confirmedLine).keys[0];
    if (!confirmedLine || !customerId || !payerKey) continue;
    for (const month of MONTH_OFFSETS.map((offset) => addMonths(getMonth(confirmedLine.date), offset))) {
      const searchKey = `${month} ${customerId} ${payerKey}`;
      if (searchKeys.has(searchKey)) continue;
      searchKeys.add(searchKey);
      await forEachYielding(await listPayerLines(ledger, month, payerKey, context), context, (line) => {
        if (confirmedLineIds.has(line.id) || getBankLineStatus(ledger, line) !== 'Unmatched') return;
        if (!listStoredSuggestions(ledger, line.id).some(isStrongSuggestion)) {
          appendToGroup(customerIdsByLine, line, customerId);
        }
      });
    }
    await context.yieldThread();
  }
  return customerIdsByLine;
}

/** What the customers will still owe after `confirmedMatches`, less the suggestions that stay. */
async function collectDebts(
  ledger: Ledger,
  customerIds: ReadonlySet<string>,
  confirmedMatches: readonly Match[],
  replacedLineIds: ReadonlySet<string>,
  context: ActionContext,
): Promise<CustomerDebts> {
  const paidAmounts = new Map<string, Agorot>();
  for (const match of confirmedMatches) {
    const stored = ledger.matches.get(match.id);
    const storedAmount = stored?.state === 'Confirmed' ? sumAllocation(getAllocation(ledger, stored)) : 0;
    addToTotal(paidAmounts, match.saleId, sumAllocation(match) - storedAmount);
  }

  const debts = new CustomerDebts();
  const sales = [...customerIds]
    .flatMap((customerId) => listCustomerIds(ledger, customerId))
    .flatMap((id) => ledger.sales.listBy('customerId', id))
    .filter((sale) => isPayableByTransfer(sale) && getRemainingAmount(ledger, sale.id) > 0);
  await forEachYielding(await sortYielding(sales, compareSalesByAge, context), context, (sale) => {
    const keptSuggestions = ledger.matches
      .listBy('saleId', sale.id)
      .filter((match) => match.state === 'Suggested' && !replacedLineIds.has(match.bankLineId));
    const amount =
      getRemainingAmount(ledger, sale.id) -
      (paidAmounts.get(sale.id) ?? 0) -
      sumBy(keptSuggestions, sumAllocation);
    if (amount > 0) debts.add(createOpenDebt(ledger, sale, amount));
  });
  return debts;
}

/**
 * Suggests sales for the other unmatched lines of the payers whose matches `confirmation` confirms.
 * `confirmation` is not applied yet. Commit `mergeChanges(confirmation, result)`.
 */
export async function suggestForPayer(
  ledger: Ledger,
  confirmation: ChangeSet,
  context: ActionContext,
): Promise<ChangeSet> {
  const confirmedMatches = (confirmation.matches ?? []).filter(
    (match): match is Match => !match.deleted && match.state === 'Confirmed',
  );
  const customerIdsByLine = await findOtherLines(ledger, confirmedMatches, context);
  if (customerIdsByLine.size === 0) return {};

  const lines = await sortYielding([...customerIdsByLine.keys()], compareLinesByDate, context);
  const readTransfer = createTransferReader(ledger);
  const transfers: Transfer[] = [];
  // The customer of an earlier guess stays a candidate: one payer may pay for two relatives.
  const guessedIds = new Map<Transfer, string[]>();
  const customerIds = new Set<string>();
  await forEachYielding(lines, context, (line) => {
    const learned = readTransfer(line, customerIdsByLine.get(line));
    const transfer = { ...learned, identifications: learned.identifications.map(removeCertainty) };
    const lineGuessedIds = listStoredSuggestions(ledger, line.id).flatMap(
      (match) => getMatchCustomerId(ledger, match) ?? [],
    );
    transfers.push(transfer);
    guessedIds.set(transfer, lineGuessedIds);
    for (const id of lineGuessedIds) customerIds.add(id);
    for (const { customerId } of transfer.identifications) customerIds.add(customerId);
  });

  const replacedLineIds = new Set([
    ...lines.map(({ id }) => id),
    ...confirmedMatches.map((match) => match.bankLineId),
  ]);
  const debts = await collectDebts(ledger, customerIds, confirmedMatches, replacedLineIds, context);
  const settings = getSettings(ledger);
  const assigner = new Assigner(settings.amountTolerance, context);
  await assigner.assignGreedily(transfers, (transfer) =>
    proposeByFormula(transfer, debts, settings, SUGGESTION_SCORE),
  );
  const input = {
    debts,
    findCustomerIds: (transfer: Transfer) => guessedIds.get(transfer) ?? [],
    hasPayer: () => false,
    ratePayment: createPaymentRater(lines),
  };
  await runSuggestionPass(ledger, transfers, assigner, input, context);

  return { matches: await listAssignedMatches(ledger, transfers, assigner, context) };
}
