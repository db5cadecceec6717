import { appendToGroup } from '../../collections';
import { forEachYielding } from '../../iteration';
import { createMetadata, type ActionContext } from '../../ledger/changes';
import { getCustomer } from '../../ledger/customerIdentity';
import { deriveIdFromHash } from '../../ledger/ids';
import type { Ledger } from '../../ledger/ledger';
import type { Customer } from '../../ledger/records';
import { getNationalNumber } from '../../phones';
import type { SaleRow } from '../rows/parsedRows';
import { hashYielding } from './hashYielding';

/** A name with one phone number, or with none. The first row that has both gives the spelling. */
interface Person {
  row: SaleRow;
  nationalNumber: string;
  /** The id that this person gets as a new customer, on any phone. */
  derivedId: string;
  /** The id of the sale that `row` is stored as, if it was imported earlier. */
  saleId: string;
}

export interface CustomerResolution {
  getCustomerId: (row: SaleRow) => string;
  /** The customers to create, and existing ones with a phone number added, by id. */
  changedCustomers: ReadonlyMap<string, Customer>;
}

function getPhoneKey(phone: string | null): string {
  return phone === null ? '' : getNationalNumber(phone);
}

function getPersonKey(row: SaleRow): string {
  return `customer|${row.normalizedName}|${getPhoneKey(row.phone)}`;
}

async function listPeople(
  rows: readonly SaleRow[],
  rowHashes: readonly string[],
  context: ActionContext,
): Promise<Person[]> {
  const firstRows = new Map<string, Pick<Person, 'row' | 'saleId'>>();
  await forEachYielding(rows, context, (row, index) => {
    const key = getPersonKey(row);
    if (!firstRows.has(key)) firstRows.set(key, { row, saleId: deriveIdFromHash(rowHashes[index] ?? '') });
  });
  const hashes = await hashYielding([...firstRows.keys()], context);
  const people: Person[] = [];
  await forEachYielding([...firstRows.values()], context, ({ row, saleId }, index) => {
    people.push({
      row,
      saleId,
      nationalNumber: getPhoneKey(row.phone),
      derivedId: deriveIdFromHash(hashes[index] ?? ''),
    });
  });
  return people;
}

function createCustomer({ row, derivedId }: Person, context: ActionContext): Customer {
  const { name, normalizedName, phone } = row;
  return {
    ...createMetadata(derivedId),
    name,
    normalizedName,
    phone,
    mergedIntoId: null,
    createdAt: context.now,
  };
}

/** The customer whom an earlier import gave the person's row. An edited sale may have another's id. */
function findEarlierCustomer(ledger: Ledger, { saleId }: Person): Customer | undefined {
  const sale = ledger.sales.get(saleId);
  return sale && !sale.edited ? getCustomer(ledger, sale.customerId) : undefined;
}

/** The customer of each of the people who share one name. It never chooses between two namesakes. */
function resolveNamesakes(ledger: Ledger, people: Person[], context: ActionContext): Map<Person, Customer> {
  const records = ledger.customers.listBy('normalizedName', people[0]?.row.normalizedName ?? '');
  const customerByNumber = new Map<string, Customer>();
  const namesakes = new Map<string, Customer>();
  for (const record of records) {
    const customer = getCustomer(ledger, record.id) ?? record;
    namesakes.set(customer.id, customer);
    customerByNumber.set(getPhoneKey(customer.phone), customer);
    if (record.phone) customerByNumber.set(getPhoneKey(record.phone), customer);
  }
  // The derived id finds a customer whom the merchant has renamed, or given another number, since.
  const findKnownCustomer = (person: Person): Customer | undefined =>
    customerByNumber.get(person.nationalNumber) ??
    getCustomer(ledger, person.derivedId) ??
    (records.length === 0 ? findEarlierCustomer(ledger, person) : undefined);

  const withPhone = people.filter(({ nationalNumber }) => nationalNumber !== '');
  const withoutPhone = people.find(({ nationalNumber }) => nationalNumber === '');
  const hasOneNewNumber = withPhone.filter((person) => !findKnownCustomer(person)).length === 1;
  const resolved = new Map<Person, Customer>();
  for (const person of withPhone) {
    const phoneless = hasOneNewNumber && namesakes.size === 1 ? customerByNumber.get('') : undefined;
    const customer =
      findKnownCustomer(person) ??
      (phoneless ? { ...phoneless, phone: person.row.phone } : createCustomer(person, context));
    resolved.set(person, customer);
  }
  for (const customer of resolved.values()) namesakes.set(customer.id, customer);
  if (withoutPhone) {
    const known = findKnownCustomer(withoutPhone);
    const onlyNamesake = namesakes.size === 1 ? [...namesakes.values()][0] : undefined;
    const customer = known ? (namesakes.get(known.id) ?? known) : onlyNamesake;
    resolved.set(withoutPhone, customer ?? createCustomer(withoutPhone, context));
  }
  return resolved;
}

/** Finds or creates each row's customer, by normalized name and then by phone number. */
export async function resolveCustomers(
  ledger: Ledger,
  rows: readonly SaleRow[],
  rowHashes: readonly string[],
  context: ActionContext,
): Promise<CustomerResolution> {
  const peopleByName = new Map<string, Person[]>();
  await forEachYielding(await listPeople(rows, rowHashes, context), context, (person) =>
    appendToGroup(peopleByName, person.row.normalizedName, person),
  );
  const customerIdByKey = new Map<string, string>();
  const changedCustomers = new Map<string, Customer>();
  await forEachYielding([...peopleByName.values()], context, (people) => {
    resolveNamesakes(ledger, people, context).forEach((customer, person) => {
      customerIdByKey.set(getPersonKey(person.row), customer.id);
      if (ledger.customers.get(customer.id) !== customer) changedCustomers.set(customer.id, customer);
    });
  });
  return { getCustomerId: (row) => customerIdByKey.get(getPersonKey(row)) ?? '', changedCustomers };
}
