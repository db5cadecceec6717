import { memoize } from '../collections';
import { getMonth, type Period } from '../dates';
import { forEachYielding, sortYielding } from '../iteration';
import { compareSalesByAge, getBankLineStatus, getRemainingAmount, listOpenSales } from '../ledger/balances';
import type { ActionContext } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import { listInPeriod } from '../ledger/periods';
import type { BankLine, Match } from '../ledger/records';
import { Assigner } from './assignment';
import { CandidateSearch } from './candidateSearch';
import { getCustomerDirectory, getCustomerName } from './customerDirectory';
import { createOpenDebt, CustomerDebts, isPayableByTransfer } from './debtIndex';
import { createPaymentRater } from './evidence';
import { CONFIRMATION_SCORE, proposeByFormula, SUGGESTION_SCORE } from './formula';
import { listCustomerAliases } from './linePayer';
import { listAssignedMatches, reserveSuggestion } from './matchChanges';
import { preparePayerReaders } from './payer/payerReader';
import { Progress } from './progress';
import { runSuggestionPass } from './suggestionPass';
import { compareLinesByDate, createTransferReader, type Transfer } from './transfers';

/** Where each stage ends, by its measured share of a run's time. */
const STAGE_ENDS = { wording: 0.2, payers: 0.5, debts: 0.6, formula: 0.7, suggestions: 0.95 };

/** The state of one run. Each step reads the ledger and changes only this. */
class MatchingRun {
  /** The period's unmatched lines. */
  private readonly transfers: Transfer[] = [];
  private readonly identifiedCustomerIds = new Set<string>();
  private readonly debts = new CustomerDebts();
  private readonly assigner: Assigner;
  /** Deletions of other periods' suggestions. */
  private readonly staleMatches: Match[] = [];

  constructor(
    private readonly ledger: Ledger,
    /** All of the period's lines, in an order that is the same on every phone. */
    private readonly lines: readonly BankLine[],
    private readonly context: ActionContext,
    private readonly progress: Progress,
  ) {
    this.assigner = new Assigner(getSettings(ledger).amountTolerance, context);
  }

  async readTransfers(): Promise<void> {
    const { ledger, lines, context, progress } = this;
    progress.startStage(STAGE_ENDS.wording, 1);
    await preparePayerReaders(ledger, new Set(lines.map((line) => getMonth(line.date))), context);
    progress.startStage(STAGE_ENDS.payers, lines.length);
    const readTransfer = createTransferReader(ledger);
    await forEachYielding(lines, context, (line) => {
      const transfer = readTransfer(line);
      for (const { customerId } of transfer.identifications) this.identifiedCustomerIds.add(customerId);
      if (getBankLineStatus(ledger, line) === 'Unmatched') this.transfers.push(transfer);
      progress.advance();
    });
  }

  async readDebts(): Promise<void> {
    const { ledger, context, progress } = this;
    const sales = await sortYielding(
      listOpenSales(ledger).filter(isPayableByTransfer),
      compareSalesByAge,
      context,
    );
    progress.startStage(STAGE_ENDS.debts, sales.length);
    await forEachYielding(sales, context, (sale) => {
      this.debts.add(createOpenDebt(ledger, sale, getRemainingAmount(ledger, sale.id)));
      progress.advance();
    });
  }

  /** Confirmations come first, so that the suggestions are those that a second run would make. */
  async applyFormula(): Promise<void> {
    const settings = getSettings(this.ledger);
    this.progress.startStage(STAGE_ENDS.formula, this.transfers.length);
    for (const minimumScore of [CONFIRMATION_SCORE, SUGGESTION_SCORE]) {
      await this.assigner.assignGreedily(this.transfers, (transfer) => {
        this.progress.advance();
        return proposeByFormula(transfer, this.debts, settings, minimumScore);
      });
    }
  }

  /** The suggestions of other periods keep their sales, unless the formula has just taken those. */
  async reserveOtherSuggestions(): Promise<void> {
    const otherLineIds = new Set(
      this.ledger.matches.listBy('state', 'Suggested').map((match) => match.bankLineId),
    );
    for (const { line } of this.transfers) otherLineIds.delete(line.id);
    await forEachYielding([...otherLineIds].sort(), this.context, (bankLineId) => {
      this.staleMatches.push(...reserveSuggestion(this.ledger, bankLineId, this.debts.bySaleId));
    });
  }

  async suggestUnassignedTransfers(): Promise<void> {
    const { ledger, context, progress } = this;
    const search = new CandidateSearch(getCustomerDirectory(ledger).nameIndex);
    await forEachYielding([...this.debts.bySaleId.values()], context, (debt) => {
      if (debt.remainingAmount > 0) search.add(debt, getCustomerName(ledger, debt.customerId));
    });
    const transfers = this.assigner.listUnassigned(this.transfers);
    // A transfer is searched about twice.
    progress.startStage(STAGE_ENDS.suggestions, 2 * transfers.length);
    const findCustomerIds = (transfer: Transfer): Set<string> => {
      progress.advance();
      return search.findCustomerIds(transfer);
    };
    const hasPayer = memoize(
      (customerId: string) =>
        this.identifiedCustomerIds.has(customerId) || listCustomerAliases(ledger, customerId).length > 0,
    );
    const input = {
      debts: this.debts,
      findCustomerIds,
      hasPayer,
      ratePayment: createPaymentRater(this.lines),
    };
    await runSuggestionPass(ledger, transfers, this.assigner, input, context);
  }

  async listChangedMatches(): Promise<Match[]> {
    return this.staleMatches.concat(
      await listAssignedMatches(this.ledger, this.transfers, this.assigner, this.context),
    );
  }
}

/**
 * Matches the unmatched bank lines of `period` with the Open sales of any month, and replaces their
 * earlier suggestions. An unchanged ledger gives no records. Commit with the origin `automatic`.
 */
export async function runMatching(
  ledger: Ledger,
  period: Period,
  context: ActionContext,
  onProgress?: (fraction: number) => void,
): Promise<ChangeSet> {
  const progress = new Progress(onProgress);
  const lines = await sortYielding(listInPeriod(ledger.bankLines, period), compareLinesByDate, context);
  const run = new MatchingRun(ledger, lines, context, progress);
  await run.readTransfers();
  await run.readDebts();
  await run.applyFormula();
  await run.reserveOtherSuggestions();
  await run.suggestUnassignedTransfers();
  const matches = await run.listChangedMatches();
  progress.finish();
  return matches.length > 0 ? { matches } : {};
}
