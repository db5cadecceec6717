import { memoize } from '../collections';
import { listFamilyWords, type CustomerName } from '../names/compareNames';
import type { NameIndex } from '../names/nameIndex';
import type { NameWord } from '../names/nameWord';
import { DebtIndex, type OpenDebt } from './debtIndex';
import type { Payer } from './payer/payerReader';
import type { Transfer } from './transfers';

/** If more debtors than this share a word, the word selects only those who owe an equal amount. */
const MAXIMUM_DEBTOR_COUNT = 6;
/** The nearest sales of one amount. If there are more, none stands out from the others. */
const SAME_AMOUNT_COUNT = 4;

/** Finds the few debtors who are worth scoring for a transfer whose payer is not identified. */
export class CandidateSearch {
  private readonly debtorIdsByStem = new Map<string, Set<string>>();
  private readonly debtsByAmount = new DebtIndex();
  private readonly debtsByStemAndAmount = new DebtIndex();

  constructor(private readonly nameIndex: NameIndex) {}

  /** Add debts oldest first. */
  add(debt: OpenDebt, { given, rest }: CustomerName): void {
    this.debtsByAmount.add(debt.remainingAmount, debt);
    for (const key of [...(given ? [`<${given.stem}`] : []), ...rest.map((word) => `>${word.stem}`)]) {
      this.debtorIdsByStem.set(key, (this.debtorIdsByStem.get(key) ?? new Set()).add(debt.customerId));
      this.debtsByStemAndAmount.add(key + debt.remainingAmount, debt);
    }
  }

  /** The payer's given and family names, as customers spell them. */
  private readonly listKeys = memoize(({ name }: Payer): string[] => {
    const words = name?.words ?? [];
    const listStems = (someWords: NameWord[]): string[] => someWords.flatMap(this.nameIndex.listStems);
    return [
      ...listStems(words.slice(0, 1)).map((stem) => `<${stem}`),
      ...listStems(listFamilyWords(words)).map((stem) => `>${stem}`),
    ];
  });

  /** The debtors who share a rare word with the payer, or owe the transfer's amount since about its date. */
  findCustomerIds({ payer, amount, dayNumber }: Transfer): Set<string> {
    const ids = new Set<string>();
    const debts = this.debtsByAmount.listAround(amount, dayNumber, SAME_AMOUNT_COUNT);
    for (const key of this.listKeys(payer)) {
      const debtorIds = this.debtorIdsByStem.get(key);
      if (!debtorIds) continue;
      if (debtorIds.size <= MAXIMUM_DEBTOR_COUNT) debtorIds.forEach((id) => ids.add(id));
      else debts.push(...this.debtsByStemAndAmount.listAround(key + amount, dayNumber, SAME_AMOUNT_COUNT));
    }
    for (const { customerId } of debts) ids.add(customerId);
    return ids;
  }
}
