import type { Ledger } from '../ledger/ledger';
import type { Customer } from '../ledger/records';
import { normalizeName } from '../names/normalizeName';
import { formatPhone, parsePhone } from '../phones';
import { listDuplicateCustomers, type CustomerDetails } from './customerActions';
import { parseName, type NameError } from './customerName';

export interface CustomerFormValues {
  name: string;
  phone: string;
}

export interface CustomerFormValidation {
  /** Null while the form cannot be saved. */
  details: CustomerDetails | null;
  nameError?: NameError;
  isPhoneInvalid: boolean;
  /** Another customer whom the typed details cannot be told apart from. */
  duplicate?: Customer;
}

export function toCustomerFormValues({ name, phone }: Customer): CustomerFormValues {
  return { name, phone: phone ? formatPhone(phone) : '' };
}

/** A duplicate blocks a rename only: namesakes who already exist must be able to get a phone each. */
export function validateCustomerForm(
  ledger: Ledger,
  customer: Customer,
  values: CustomerFormValues,
): CustomerFormValidation {
  const name = parseName(values.name);
  const phone = parsePhone(values.phone);
  const isPhoneInvalid = !phone.ok && phone.error === 'invalid';
  if (!name.ok) return { details: null, nameError: name.error, isPhoneInvalid };
  if (isPhoneInvalid) return { details: null, isPhoneInvalid };

  const details = { name: name.value, phone: phone.ok ? phone.value : null };
  const duplicate = listDuplicateCustomers(ledger, details).find(({ id }) => id !== customer.id);
  const isRenamed = normalizeName(details.name) !== customer.normalizedName;
  return { details: duplicate && isRenamed ? null : details, isPhoneInvalid, duplicate };
}
