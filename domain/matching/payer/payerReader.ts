import { appendToGroup, memoize } from '../../collections';
import { addMonths, getMonth } from '../../dates';
import { forEachYielding, type Yielder } from '../../iteration';
import type { Ledger } from '../../ledger/ledger';
import { getSettings } from '../../ledger/merchant';
import type { BankLine, CalendarDate, CalendarMonth } from '../../ledger/records';
import { parseCustomerName } from '../../names/compareNames';
import { getNationalNumber } from '../../phones';
import { getCustomerDirectory, prepareCustomerDirectory } from '../customerDirectory';
import { createTextSplitter, type Description, type SplitText } from './description';
import { extractName, type PayerName } from './extractName';
import { learnWording } from './wording';

/** Who sent a transfer, as far as its description says. Lines with one name and phone share the object. */
export interface Payer {
  name: PayerName | null;
  /** National numbers, without the merchant's own. */
  phoneNumbers: string[];
  /** The alias key first. Empty if the description names no payer. */
  keys: string[];
}

type PayerReader = (line: BankLine) => Payer;
type NameReader = (description: Description) => PayerName | null;

/** Wording with a share of 2% still occurs ten times in this many lines. More would only cost time. */
const MAXIMUM_SAMPLE_SIZE = 500;
/** A month with fewer lines borrows from its neighbors, so that learned wording outlasts the month. */
const MINIMUM_SAMPLE_SIZE = 100;
const NEIGHBOR_MONTH_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
/** A number that accompanies this many different payers is the merchant's or the bank's. */
const SHARED_PHONE_PAYER_COUNT = 3;

interface ReaderCache {
  version: string;
  readersByMonth: Map<CalendarMonth, PayerReader>;
  /** By month, then by alias key. */
  lineIdsByMonth: Map<CalendarMonth, Map<string, string[]>>;
  split: (payerText: string) => SplitText;
}

const caches = new WeakMap<Ledger, ReaderCache>();

/** Matches and aliases are no input, so confirming keeps the cache. A line's text never changes. */
function getCache(ledger: Ledger): ReaderCache {
  const { customers, importBatches, merchants, bankLines } = ledger;
  const version = `${customers.revision} ${importBatches.revision} ${merchants.revision} ${bankLines.stored.length}`;
  const previous = caches.get(ledger);
  if (previous?.version === version) return previous;
  const cache = {
    version,
    readersByMonth: new Map(),
    lineIdsByMonth: new Map(),
    split: previous?.split ?? createTextSplitter(),
  };
  caches.set(ledger, cache);
  return cache;
}

/** Ids are random, so selecting by id gives a fair sample that is the same on every phone. */
function sampleLines(ledger: Ledger, month: CalendarMonth): BankLine[] {
  let lines: BankLine[] = [];
  for (const offset of NEIGHBOR_MONTH_OFFSETS) {
    if (lines.length >= MINIMUM_SAMPLE_SIZE) break;
    lines = lines.concat(ledger.bankLines.listBy('month', addMonths(month, offset)));
  }
  if (lines.length <= MAXIMUM_SAMPLE_SIZE) return lines;
  const idLimit = Math.ceil((0xffff * MAXIMUM_SAMPLE_SIZE) / lines.length);
  return lines.filter((line) => parseInt(line.id.slice(0, 4), 16) <= idLimit);
}

/** The sample's descriptions that differ in more than their references, in the same order on every phone. */
function listDistinctTexts(lines: readonly BankLine[], { split }: ReaderCache): SplitText[] {
  const textsByKey = new Map(lines.map((line) => split(line.payerText)).map((text) => [text.key, text]));
  return [...textsByKey.keys()].sort().flatMap((key) => textsByKey.get(key) ?? []);
}

function findSharedPhones(texts: SplitText[], readName: NameReader): string[] {
  const payersByPhone = new Map<string, string[]>();
  for (const { description, phoneNumbers } of texts) {
    if (phoneNumbers.length === 0) continue;
    const payer = readName(description)?.words[0]?.soundKey ?? phoneNumbers.join();
    for (const phoneNumber of phoneNumbers) appendToGroup(payersByPhone, phoneNumber, payer);
  }
  return [...payersByPhone]
    .filter(([, payers]) => new Set(payers).size >= SHARED_PHONE_PAYER_COUNT)
    .map(([phoneNumber]) => phoneNumber);
}

/** Words that may be unknown wording are not learned if a phone number can be learned instead. */
function listKeys(name: PayerName | null, phoneNumbers: string[]): string[] {
  if (phoneNumbers.length === 0) return name?.keys ?? [];
  const phoneKey = phoneNumbers.map((number) => `0${number}`).join(' ');
  return name?.isLikelyName ? [...name.keys, phoneKey] : [phoneKey, ...(name?.keys ?? [])];
}

function learnMonth(ledger: Ledger, month: CalendarMonth, cache: ReaderCache): PayerReader {
  const { businessName, phone } = getSettings(ledger);
  const { nameIndex } = getCustomerDirectory(ledger);
  const texts = listDistinctTexts(sampleLines(ledger, month), cache);
  const wording = learnWording(
    texts.map(({ description, phoneNumbers }) => ({ phrases: description.phrases, phoneNumbers })),
    nameIndex,
  );
  const model = { nameIndex, wording, businessName: parseCustomerName(businessName ?? '') };
  const readName = memoize((description: Description) => extractName(description, model));
  const merchantPhones = [...findSharedPhones(texts, readName), ...(phone ? [getNationalNumber(phone)] : [])];

  const payersByIdentity = new Map<string, Payer>();
  const readText = memoize((text: SplitText): Payer => {
    const name = readName(text.description);
    const phoneNumbers = text.phoneNumbers.filter((number) => !merchantPhones.includes(number));
    const keys = listKeys(name, phoneNumbers);
    const identity = `${name?.spelling}|${name?.hasAlternative}|${keys.join()}`;
    const payer = payersByIdentity.get(identity) ?? { name, phoneNumbers, keys };
    payersByIdentity.set(identity, payer);
    return payer;
  });
  return (line) => readText(cache.split(line.payerText));
}

/** Reads the payer of `line` with the wording learned from its month. Its cost does not grow with history. */
export function readPayer(ledger: Ledger, line: BankLine): Payer {
  return getMonthReader(ledger, getMonth(line.date))(line);
}

/** A faster `readPayer` for many lines. Use it for one revision of `ledger` only. */
export function createPayerReader(ledger: Ledger): PayerReader {
  const getReader = memoize((date: CalendarDate) => getMonthReader(ledger, getMonth(date)));
  return (line) => getReader(line.date)(line);
}

function getMonthReader(ledger: Ledger, month: CalendarMonth): PayerReader {
  const cache = getCache(ledger);
  const reader = cache.readersByMonth.get(month) ?? learnMonth(ledger, month, cache);
  cache.readersByMonth.set(month, reader);
  return reader;
}

/** Does the work of the first `readPayer` in each of `months` without blocking the thread. */
export async function preparePayerReaders(
  ledger: Ledger,
  months: Iterable<CalendarMonth>,
  context: Yielder,
): Promise<void> {
  await prepareCustomerDirectory(ledger, context);
  const { nameIndex } = getCustomerDirectory(ledger);
  for (const month of months) {
    const { split, readersByMonth } = getCache(ledger);
    if (readersByMonth.has(month)) continue;
    await forEachYielding(sampleLines(ledger, month), context, (line) => {
      // The first lookup of a word compiles spelling patterns, which is most of what learning costs.
      for (const { words } of split(line.payerText).description.phrases) words.forEach(nameIndex.listStems);
    });
    await context.yieldThread();
    getMonthReader(ledger, month);
  }
}

/** The lines of `month` whose payer an alias with `key` denotes. The first call for a month reads them all. */
export async function listPayerLines(
  ledger: Ledger,
  month: CalendarMonth,
  key: string,
  context: Yielder,
): Promise<BankLine[]> {
  const { lineIdsByMonth } = getCache(ledger);
  const lineIdsByKey = lineIdsByMonth.get(month) ?? new Map<string, string[]>();
  const lines = lineIdsByMonth.has(month) ? [] : ledger.bankLines.listBy('month', month);
  if (lines.length > 0) {
    await preparePayerReaders(ledger, [month], context);
    const read = getMonthReader(ledger, month);
    await forEachYielding(lines, context, (line) => {
      for (const lineKey of read(line).keys) appendToGroup(lineIdsByKey, lineKey, line.id);
    });
    lineIdsByMonth.set(month, lineIdsByKey);
  }
  return (lineIdsByKey.get(key) ?? []).flatMap((id) => ledger.bankLines.get(id) ?? []);
}
