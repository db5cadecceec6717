import { compareStrings, sumBy } from '../collections';
import { forEachYielding, type Yielder } from '../iteration';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Assigner, Proposal } from './assignment';
import { getCustomerDirectory, getCustomerName } from './customerDirectory';
import type { CustomerDebts } from './debtIndex';
import { IDENTIFIED_PAYER_BITS, measureNameEvidence, type PaymentRater } from './evidence';
import { CONFIRMATION_SCORE, SUGGESTION_SCORE } from './formula';
import { comparePayerName, REASONS_BY_RELATION } from './identifyPayer';
import { PayerTransfers } from './payerTransfers';
import { findPaymentOption, listPaymentReasons, type PaymentOption } from './paymentOptions';
import { listReasons, type PayerReason } from './reasons';
import type { Transfer } from './transfers';

/** Odds of 8 to 1. These are assigned first, which takes their sales away from the doubtful transfers. */
const HIGH_CONFIDENCE_BITS = 3;
/** Odds of 1 to 2. Rejecting a suggestion is one tap, and finding a sale by hand is several. */
const MINIMUM_SUGGESTION_BITS = -1;
/** A stranger's name needs even odds, since the card gives the merchant nothing else to judge by. */
const DIFFERENT_NAME_BITS = 0;
/** Most customers always pay from one account, so one who has a payer already rarely has another. */
const OTHER_PAYER_BITS = -2.5;
/** An identified payer's transfer is suggested for their Open sales, however badly it fits them. */
const MINIMUM_IDENTIFIED_BITS = 2;
/** Evidence is queued in quarter bits. */
const PRIORITIES_PER_BIT = 4;

interface SuggesterInput {
  debts: CustomerDebts;
  /** The ids of the customers to consider besides those whom the payer identifies. */
  findCustomerIds: (transfer: Transfer) => Iterable<string>;
  ratePayment: PaymentRater;
  /** True if some transfer or alias identifies the customer. */
  hasPayer: (customerId: string) => boolean;
}

/** A customer whose sales a transfer could pay. */
interface Fit {
  customerId: string;
  option: PaymentOption;
  paymentBits: number;
}

interface Candidate {
  fit: Fit;
  reason: PayerReason;
  isIdentified: boolean;
  isAmbiguous: boolean;
  bits: number;
}

/** Weighs the evidence for each customer, and its proposals are never confirmed. */
class Suggester {
  private readonly payerTransfers: PayerTransfers;

  constructor(
    private readonly ledger: Ledger,
    transfers: readonly Transfer[],
    private readonly input: SuggesterInput,
  ) {
    this.payerTransfers = new PayerTransfers(transfers);
  }

  /** Lets an unidentified payer's transfers support each other. Call it for each before `proposeMatch`. */
  recordFits(transfer: Transfer): void {
    if (transfer.identifications.length > 0 || this.payerTransfers.countOthers(transfer) === 0) return;
    this.payerTransfers.addFits(transfer, this.listFits(transfer, this.input.findCustomerIds(transfer)));
  }

  /** The best customer's sales, if the odds against a stranger and all other customers reach `minimumBits`. */
  proposeMatch(transfer: Transfer, minimumBits: number): Proposal | null {
    const customerIds = new Set(this.input.findCustomerIds(transfer));
    for (const { customerId } of transfer.identifications) customerIds.add(customerId);
    for (const customerId of this.payerTransfers.listBestCustomerIds(transfer)) customerIds.add(customerId);
    const [best, ...others] = this.listFits(transfer, customerIds)
      .map((fit) => this.rateFit(transfer, fit))
      .sort(
        (first, second) =>
          second.bits - first.bits || compareStrings(first.fit.customerId, second.fit.customerId),
      );
    if (!best) return null;

    // Between namesakes the merchant has to choose anyway, so they do not cancel each other out.
    const alternatives = best.isIdentified ? others.filter((other) => !other.isIdentified) : others;
    const bits = best.bits - Math.log2(1 + sumBy(alternatives, (alternative) => 2 ** alternative.bits));
    if (bits < minimumBits || (best.reason === 'different_name' && bits < DIFFERENT_NAME_BITS)) return null;
    const { debts } = best.fit.option;
    return {
      debts,
      priority: Math.round(bits * PRIORITIES_PER_BIT),
      score: Math.min(CONFIRMATION_SCORE - 1, SUGGESTION_SCORE + Math.max(0, Math.round(bits))),
      reasons: listReasons(best, listPaymentReasons(transfer, debts, getSettings(this.ledger))),
    };
  }

  private listFits(transfer: Transfer, customerIds: Iterable<string>): Fit[] {
    const settings = getSettings(this.ledger);
    const hasOtherTransfer = (amount: number): boolean =>
      this.payerTransfers.hasOtherWithAmount(transfer, amount);
    const fits: Fit[] = [];
    for (const customerId of customerIds) {
      // A rejected guess is not repeated with the customer's next sale.
      const isRejected =
        transfer.rejectedCustomerIds.includes(customerId) &&
        !transfer.identifications.some((identification) => identification.customerId === customerId);
      if (isRejected) continue;
      const option = findPaymentOption(transfer, customerId, this.input.debts, settings, hasOtherTransfer);
      if (option)
        fits.push({
          customerId,
          option,
          paymentBits: this.input.ratePayment(transfer.amount, option.likelihood),
        });
    }
    return fits;
  }

  private rateFit(transfer: Transfer, fit: Fit): Candidate {
    const { customerId, paymentBits } = fit;
    const identification = transfer.identifications.find((other) => other.customerId === customerId);
    if (identification) {
      const bits = Math.max(MINIMUM_IDENTIFIED_BITS, IDENTIFIED_PAYER_BITS + paymentBits);
      return {
        fit,
        reason: identification.reason,
        isIdentified: true,
        isAmbiguous: identification.isAmbiguous,
        bits,
      };
    }

    const comparison = comparePayerName(this.ledger, transfer.payer, customerId);
    const { nameIndex } = getCustomerDirectory(this.ledger);
    const bits =
      measureNameEvidence(comparison, getCustomerName(this.ledger, customerId), nameIndex) +
      (this.input.hasPayer(customerId) ? OTHER_PAYER_BITS : 0) +
      this.payerTransfers.getSupportBits(transfer, customerId) +
      paymentBits;
    const reason = REASONS_BY_RELATION[comparison.relation];
    const isAmbiguous =
      reason === 'similar_name' &&
      (transfer.identifications.length > 0 || transfer.payer.name?.hasAlternative === true);
    return { fit, reason, isIdentified: false, isAmbiguous, bits };
  }
}

/** Suggests sales for the transfers that `assigner` has not assigned yet. */
export async function runSuggestionPass(
  ledger: Ledger,
  allTransfers: readonly Transfer[],
  assigner: Assigner,
  input: SuggesterInput,
  context: Yielder,
): Promise<void> {
  const transfers = assigner.listUnassigned(allTransfers);
  const suggester = new Suggester(ledger, transfers, input);
  await forEachYielding(transfers, context, (transfer) => suggester.recordFits(transfer));
  for (const minimumBits of [HIGH_CONFIDENCE_BITS, MINIMUM_SUGGESTION_BITS]) {
    await assigner.assignGreedily(transfers, (transfer) => suggester.proposeMatch(transfer, minimumBits));
  }
}
