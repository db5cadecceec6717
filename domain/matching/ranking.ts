import { memoize } from '../collections';
import { getMonth } from '../dates';
import { forEachYielding, type Yielder } from '../iteration';
import {
  getRemainingAmount,
  getUnallocatedAmount,
  listOpenSales,
  listUnallocatedLines,
} from '../ledger/balances';
import { listCustomerIds, resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { BankLine, Sale } from '../ledger/records';
import { compareNames, sharesSound, type NameRelation } from '../names/compareNames';
import { getCustomerName } from './customerDirectory';
import { getDayNumber } from './debtIndex';
import { computeScore } from './formula';
import { identifyPayer, REASONS_BY_RELATION, type Identification } from './identifyPayer';
import { listCustomerAliases } from './linePayer';
import { createPayerReader, preparePayerReaders, readPayer, type Payer } from './payer/payerReader';
import type { MatchReason } from './reasons';

interface PairRating {
  /** The spec's formula, from 0 to 100. */
  score: number;
  /** Only what speaks for the pair. Empty if nothing does. */
  reasons: MatchReason[];
}

interface RankedSale extends PairRating {
  sale: Sale;
}

interface RankedLine extends PairRating {
  line: BankLine;
}

type NameRating = Pick<Identification, 'reason' | 'similarity'> | null;

/** At most a third, so that with an equal amount and date the formula stays below a suggestion. */
const PARTIAL_SIMILARITIES: Partial<Record<NameRelation, number>> = {
  similar: 0.33,
  given: 0.3,
  kunya: 0.3,
  closeRelative: 0.3,
  family: 0.2,
  namesake: 0.1,
};
/** Names are compared only within this many days, so that years of history add little to the cost. */
const NAME_COMPARISON_DAY_COUNT = 62;
/** More than the days between the first and the last date that the ledger accepts. */
const MAXIMUM_DAY_GAP = 40_000;

function rateName(
  ledger: Ledger,
  payer: Payer,
  identifications: Identification[],
  customerId: string,
): NameRating {
  const identification = identifications.find((other) => other.customerId === customerId);
  if (identification) return identification;
  const words = payer.name?.words ?? [];
  const customerName = getCustomerName(ledger, customerId);
  if (!sharesSound(words, customerName)) return null;
  const { relation } = compareNames(words, customerName);
  const similarity = PARTIAL_SIMILARITIES[relation];
  return similarity ? { reason: REASONS_BY_RELATION[relation], similarity } : null;
}

function ratePair(nameRating: NameRating, isSameAmount: boolean, dayGap: number, window: number): PairRating {
  const reasons: MatchReason[] = nameRating ? [nameRating.reason] : [];
  if (isSameAmount) reasons.push('same_amount');
  if (dayGap === 0 && reasons.length > 0) reasons.push('same_day');
  return {
    score: Math.round(computeScore(nameRating?.similarity ?? 0, isSameAmount, dayGap, window)),
    reasons,
  };
}

/** Highest score first, then nearest date. Numeric keys sort natively, far faster than with a comparator. */
function sortRatings<Item extends PairRating>(items: Item[], dayGaps: number[]): Item[] {
  const keys = Float64Array.from(items, ({ score }, index) => {
    const rank = (100 - score) * MAXIMUM_DAY_GAP + Math.abs(dayGaps[index] ?? 0);
    return rank * items.length + index;
  });
  const sortedItems: Item[] = [];
  for (const key of keys.sort()) {
    const item = items[key % items.length];
    if (item) sortedItems.push(item);
  }
  return sortedItems;
}

/** Every Open sale, best candidate for `line` first. */
export function rankSalesForLine(ledger: Ledger, line: BankLine): RankedSale[] {
  const { dateWindowDays } = getSettings(ledger);
  const amount = getUnallocatedAmount(ledger, line.id);
  const dayNumber = getDayNumber(line.date);
  const payer = readPayer(ledger, line);
  const identifications = identifyPayer(ledger, payer);
  const identifiedIds = new Set(
    identifications.flatMap(({ customerId }) => listCustomerIds(ledger, customerId)),
  );
  const rateCustomer = memoize((id: string) =>
    rateName(ledger, payer, identifications, resolveCustomerId(ledger, id)),
  );

  const dayGaps: number[] = [];
  const rankedSales = listOpenSales(ledger).map((sale) => {
    const dayGap = dayNumber - getDayNumber(sale.date);
    dayGaps.push(dayGap);
    const comparesName = Math.abs(dayGap) <= NAME_COMPARISON_DAY_COUNT || identifiedIds.has(sale.customerId);
    const isSameAmount = getRemainingAmount(ledger, sale.id) === amount;
    const { score, reasons } = ratePair(
      comparesName ? rateCustomer(sale.customerId) : null,
      isSameAmount,
      dayGap,
      dateWindowDays,
    );
    return { sale, score, reasons };
  });
  return sortRatings(rankedSales, dayGaps);
}

function isPayerCompared(dayGap: number, dateWindowDays: number): boolean {
  return dayGap >= -dateWindowDays && dayGap <= NAME_COMPARISON_DAY_COUNT;
}

/** Passes the few payers who may identify the customer, so that the others need no lookup. */
function createIdentificationFilter(ledger: Ledger, customerId: string): (payer: Payer) => boolean {
  const names = listCustomerIds(ledger, customerId).map((id) => getCustomerName(ledger, id));
  const aliasKeys = new Set(listCustomerAliases(ledger, customerId).map((alias) => alias.normalizedPayer));
  return ({ name, phoneNumbers, keys }) =>
    phoneNumbers.length > 0 ||
    keys.some((key) => aliasKeys.has(key)) ||
    (name !== null && names.some((customerName) => sharesSound(name.words, customerName)));
}

/** Reads the payers that the first `rankLinesForSale` would, without blocking the thread. */
export async function prepareLineRanking(ledger: Ledger, sale: Sale, context: Yielder): Promise<void> {
  const { dateWindowDays } = getSettings(ledger);
  const dayNumber = getDayNumber(sale.date);
  const lines = listUnallocatedLines(ledger).filter((line) =>
    isPayerCompared(getDayNumber(line.date) - dayNumber, dateWindowDays),
  );
  await preparePayerReaders(ledger, new Set(lines.map((line) => getMonth(line.date))), context);
  await forEachYielding(lines, context, (line) => identifyPayer(ledger, readPayer(ledger, line)));
}

/** The lines that are not ignored and have an unallocated amount, best candidate for `sale` first. */
export function rankLinesForSale(ledger: Ledger, sale: Sale): RankedLine[] {
  const { dateWindowDays } = getSettings(ledger);
  const amount = getRemainingAmount(ledger, sale.id);
  const dayNumber = getDayNumber(sale.date);
  const customerId = resolveCustomerId(ledger, sale.customerId);
  const readLinePayer = createPayerReader(ledger);
  const canIdentifyCustomer = createIdentificationFilter(ledger, customerId);
  const ratePayer = memoize((payer: Payer) =>
    rateName(ledger, payer, canIdentifyCustomer(payer) ? identifyPayer(ledger, payer) : [], customerId),
  );

  const dayGaps: number[] = [];
  const rankedLines = listUnallocatedLines(ledger)
    .filter((line) => !line.ignored)
    .map((line) => {
      const dayGap = getDayNumber(line.date) - dayNumber;
      dayGaps.push(dayGap);
      const comparesName = isPayerCompared(dayGap, dateWindowDays);
      const isSameAmount = getUnallocatedAmount(ledger, line.id) === amount;
      const { score, reasons } = ratePair(
        comparesName ? ratePayer(readLinePayer(line)) : null,
        isSameAmount,
        dayGap,
        dateWindowDays,
      );
      return { line, score, reasons };
    });
  return sortRatings(rankedLines, dayGaps);
}
