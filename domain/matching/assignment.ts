import { appendToGroup } from '../collections';
import { forEachYielding, type Yielder } from '../iteration';
import { sumAllocation } from '../ledger/conflicts';
import type { Agorot } from '../ledger/records';
import { allocateAmount, sumDebts, type SaleAllocation } from './allocation';
import type { OpenDebt } from './debtIndex';
import type { MatchReason } from './reasons';
import type { Transfer } from './transfers';

/** The sales that a transfer would best pay, among those still owed. */
export interface Proposal {
  debts: OpenDebt[];
  /** An integer. Higher is served first. */
  priority: number;
  /** Integer from 60 to 100. */
  score: number;
  reasons: MatchReason[];
}

export interface Assignment extends Pick<Proposal, 'score' | 'reasons'> {
  transfer: Transfer;
  allocations: SaleAllocation[];
}

interface QueueEntry {
  transfer: Transfer;
  proposal: Proposal;
  /** What the proposal's sales owed when it was made. */
  owedAmount: Agorot;
}

/** Assigns debts to transfers, so that no sale is assigned more than it owes. */
export class Assigner {
  readonly assignments = new Map<Transfer, Assignment>();

  constructor(
    private readonly tolerance: Agorot,
    private readonly context: Yielder,
  ) {}

  listUnassigned(transfers: readonly Transfer[]): Transfer[] {
    return transfers.filter((transfer) => !this.assignments.has(transfer));
  }

  /**
   * Accepts proposals greedily, highest priority first. A transfer whose sales were taken in the
   * meantime proposes again, so only each transfer's best pair is ever held.
   */
  async assignGreedily(
    transfers: readonly Transfer[],
    proposeMatch: (transfer: Transfer) => Proposal | null,
  ): Promise<void> {
    const queues = new Map<number, QueueEntry[]>();
    /** Accepts a proposal of at least `currentPriority` at once, since no better one is waiting. */
    const submitProposal = (transfer: Transfer, currentPriority: number): void => {
      const proposal = proposeMatch(transfer);
      if (!proposal) return;
      if (proposal.priority >= currentPriority) this.acceptProposal(transfer, proposal);
      else
        appendToGroup(queues, proposal.priority, {
          transfer,
          proposal,
          owedAmount: sumDebts(proposal.debts),
        });
    };
    await forEachYielding(this.listUnassigned(transfers), this.context, (transfer) =>
      submitProposal(transfer, Infinity),
    );

    while (queues.size > 0) {
      const priority = Math.max(...queues.keys());
      await forEachYielding(
        queues.get(priority) ?? [],
        this.context,
        ({ transfer, proposal, owedAmount }) => {
          if (sumDebts(proposal.debts) === owedAmount) this.acceptProposal(transfer, proposal);
          else submitProposal(transfer, priority);
        },
      );
      queues.delete(priority);
      await this.context.yieldThread();
    }
  }

  private acceptProposal(transfer: Transfer, { debts, score, reasons }: Proposal): void {
    const allocations = allocateAmount(transfer.amount, debts, this.tolerance);
    for (const allocation of allocations) {
      const debt = debts.find(({ sale }) => sale === allocation.sale);
      if (debt) debt.remainingAmount -= sumAllocation(allocation);
    }
    this.assignments.set(transfer, { transfer, allocations, score, reasons });
  }
}
