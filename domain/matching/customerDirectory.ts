import { appendToGroup, memoize } from '../collections';
import { forEachYielding, type Yielder } from '../iteration';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Customer } from '../ledger/records';
import { parseCustomerName, type CustomerName } from '../names/compareNames';
import { NameIndex } from '../names/nameIndex';
import { getNationalNumber } from '../phones';

/** The customers' names and phone numbers. A merged customer's also identify the survivor. */
interface CustomerDirectory {
  /** The revision of the customers table that it was built from. */
  revision: number;
  nameIndex: NameIndex;
  /** Ids in `nameIndex` are those before merges, and these are after. */
  idsByNationalNumber: Map<string, string[]>;
}

const directories = new WeakMap<Ledger, CustomerDirectory>();
const parseName = memoize(parseCustomerName);

/** The name of a customer, or an empty name until a sync has delivered the record. */
export function getCustomerName(ledger: Ledger, customerId: string): CustomerName {
  return parseName(ledger.customers.get(customerId)?.name ?? '');
}

function createDirectory(ledger: Ledger): CustomerDirectory {
  return { revision: ledger.customers.revision, nameIndex: new NameIndex(), idsByNationalNumber: new Map() };
}

function addCustomer(ledger: Ledger, directory: CustomerDirectory, { id, name, phone }: Customer): void {
  directory.nameIndex.add(id, parseName(name));
  if (phone) {
    appendToGroup(directory.idsByNationalNumber, getNationalNumber(phone), resolveCustomerId(ledger, id));
  }
}

function findCurrentDirectory(ledger: Ledger): CustomerDirectory | undefined {
  const directory = directories.get(ledger);
  return directory?.revision === ledger.customers.revision ? directory : undefined;
}

/** Cached until a customer changes. */
export function getCustomerDirectory(ledger: Ledger): CustomerDirectory {
  const currentDirectory = findCurrentDirectory(ledger);
  if (currentDirectory) return currentDirectory;
  const directory = createDirectory(ledger);
  for (const customer of ledger.customers.list()) addCustomer(ledger, directory, customer);
  directories.set(ledger, directory);
  return directory;
}

/** Fills the cache of `getCustomerDirectory` without blocking the thread. */
export async function prepareCustomerDirectory(ledger: Ledger, context: Yielder): Promise<void> {
  if (findCurrentDirectory(ledger)) return;
  const directory = createDirectory(ledger);
  await forEachYielding(ledger.customers.list(), context, (customer) =>
    addCustomer(ledger, directory, customer),
  );
  directories.set(ledger, directory);
}
