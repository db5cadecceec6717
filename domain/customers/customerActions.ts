import { createMetadata, type ActionContext } from '../ledger/changes';
import { getCustomer } from '../ledger/customerIdentity';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Customer } from '../ledger/records';
import { normalizeName } from '../names/normalizeName';
import { getNationalNumber } from '../phones';

/** `name` has passed `parseName`, and `phone` has passed `parsePhone`. */
export type CustomerDetails = Pick<Customer, 'name' | 'phone'>;

/** A new record, for the caller's change set. */
export function createCustomer({ name, phone }: CustomerDetails, context: ActionContext): Customer {
  return {
    ...createMetadata(context.createId()),
    name,
    normalizedName: normalizeName(name),
    phone,
    mergedIntoId: null,
    createdAt: context.now,
  };
}

/**
 * The surviving customers whom `details` cannot be told apart from. Two people may share a name
 * only if both have a phone and the numbers differ. A name that was merged away leads to its survivor.
 */
export function listDuplicateCustomers(ledger: Ledger, { name, phone }: CustomerDetails): Customer[] {
  const namesakes = ledger.customers
    .listBy('normalizedName', normalizeName(name))
    .flatMap(({ id }) => getCustomer(ledger, id) ?? []);
  return [...new Set(namesakes)].filter(
    (customer) => !phone || !customer.phone || getNationalNumber(customer.phone) === getNationalNumber(phone),
  );
}

export function updateCustomer(
  ledger: Ledger,
  customerId: string,
  { name, phone }: CustomerDetails,
): ChangeSet {
  const customer = getCustomer(ledger, customerId);
  if (!customer || (customer.name === name && customer.phone === phone)) return {};
  return { customers: [{ ...customer, name, normalizedName: normalizeName(name), phone }] };
}

/** Sales, aliases and reminders keep their `customerId`, so a merge is one or two records. */
export function mergeCustomers(
  ledger: Ledger,
  { duplicateId, survivorId }: { duplicateId: string; survivorId: string },
): ChangeSet {
  const duplicate = getCustomer(ledger, duplicateId);
  const survivor = getCustomer(ledger, survivorId);
  if (!duplicate || !survivor || duplicate === survivor) return {};

  const customers: Customer[] = [{ ...duplicate, mergedIntoId: survivor.id }];
  if (!survivor.phone && duplicate.phone) customers.push({ ...survivor, phone: duplicate.phone });
  return { customers };
}
